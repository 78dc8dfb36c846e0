import type { WatchBook } from '@reader/protocol';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { TextButton } from '../../ui/buttons';
import { MessageScreen } from '../../ui/MessageScreen';
import { colors } from '../../ui/theme';
import { TapZone } from './TapZone';

function MenuZone({ book }: { book: WatchBook }): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const excerpt = t('settings.sampleText');
  return (
    <TapZone
      area="top"
      label={t('reader.menu')}
      onPress={() =>
        navigator.pushRoute({ name: 'menu', bookId: book.id, title: book.title, excerpt })
      }
    />
  );
}

interface BoundaryNoticeProps {
  book: WatchBook;
  offset: number;
  onTurn: (direction: 1 | -1) => void;
}

/** The page after the end of the book, or after the end of a range that is on the watch. */
export function BoundaryNotice({ book, offset, onTurn }: BoundaryNoticeProps): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const hasLaterText = book.storedRanges.some((range) => range.startOffset > offset);
  const message =
    offset >= book.charCount
      ? { icon: BookCheck, title: t('reader.endTitle'), body: book.title }
      : { icon: BookDashed, title: t('reader.missingTitle'), body: t('reader.missingBody') };

  return (
    <>
      <MessageScreen {...message} bodyLineCount={2}>
        {hasLaterText ? (
          <TextButton label={t('reader.skipAhead')} onPress={() => onTurn(1)} />
        ) : (
          <TextButton
            label={t('bookshelf.title')}
            tone="neutral"
            onPress={() => navigator.resetStack()}
          />
        )}
      </MessageScreen>
      <TapZone area="upperLeft" label={t('reader.previousPage')} onPress={() => onTurn(-1)} />
      <MenuZone book={book} />
    </>
  );
}

export function PageErrorNotice(props: { book: WatchBook; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('wear');
  return (
    <>
      <MessageScreen
        icon={TriangleAlert}
        iconColor={colors.warning}
        title={t('reader.errorTitle')}
        body={t('reader.errorBody')}
      >
        <TextButton label={t('tryAgain')} onPress={props.onRetry} />
      </MessageScreen>
      <MenuZone book={props.book} />
    </>
  );
}
