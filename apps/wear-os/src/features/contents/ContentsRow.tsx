import { formatPercent } from '@reader/common/src/page/ProgressBar';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { IconRow, ProgressRow } from '../../ui/rows';
import { colors } from '../../ui/theme';
import { shortenChapterTitle } from '../reading/shortenChapterTitle';
import { BookmarkRow } from './BookmarkRow';
import type { ContentsEntry } from './buildContents';

interface ContentsRowProps {
  bookId: string;
  entry: ContentsEntry;
}

export function ContentsRow({ bookId, entry }: ContentsRowProps): ReactElement {
  const { t } = useTranslation('wear');
  const { receiver, navigator, reportSaveError } = useRuntime();
  const { offset } = entry;

  function jumpToEntry(): void {
    receiver.library.saveReadingOffset(bookId, offset).catch(reportSaveError);
    navigator.popToRoute('reader');
  }

  switch (entry.type) {
    case 'chapter':
      return (
        <ProgressRow
          aria-label={t('progressLabel', {
            title: entry.title,
            percent: formatPercent(entry.fraction),
          })}
          title={shortenChapterTitle(entry.title)}
          fraction={entry.fraction}
          caption={entry.isCurrent ? formatPercent(entry.fraction) : undefined}
          backgroundColor={entry.isCurrent ? colors.accentContainer : colors.surface}
          onPress={jumpToEntry}
        />
      );
    case 'resume':
      return (
        <IconRow
          icon={CornerDownRight}
          label={t('contents.resume', { percent: formatPercent(entry.fraction) })}
          backgroundColor={colors.nestedSurface}
          onPress={jumpToEntry}
        />
      );
    case 'bookmark':
      return (
        <BookmarkRow
          excerpt={entry.excerpt}
          onPress={jumpToEntry}
          onRemove={() =>
            navigator.pushRoute({ name: 'removeBookmark', bookId, offset, excerpt: entry.excerpt })
          }
        />
      );
    case 'gap':
      return (
        <View style={styles.gap}>
          <AppText variant="caption" color={colors.secondaryText} isCentered>
            {t('contents.gap')}
          </AppText>
        </View>
      );
  }
}

const styles = StyleSheet.create({ gap: { flex: 1, justifyContent: 'center' } });
