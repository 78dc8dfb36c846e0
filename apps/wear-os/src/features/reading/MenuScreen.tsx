import { formatPercent, ProgressBar } from '@reader/common/src/page/ProgressBar';
import type { WatchBook } from '@reader/protocol';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { ButtonRowScreen } from '../../ui/ButtonRowScreen';
import { colors } from '../../ui/theme';
import { getBookFraction } from './progress';
import { shortenChapterTitle } from './shortenChapterTitle';

interface MenuScreenProps {
  book: WatchBook;
  title: string;
  excerpt: string;
}

export function MenuScreen({ book, title, excerpt }: MenuScreenProps): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const isAutoPaging = useReaderState((state) => state.prefs.autoPageMode !== 'off');
  const fraction = getBookFraction(book);

  return (
    <ButtonRowScreen
      header={
        <AppText role="heading" variant="bookHeading" isCentered numberOfLines={1}>
          {shortenChapterTitle(title)}
        </AppText>
      }
      buttons={[
        {
          label: t('contents.title'),
          icon: List,
          onPress: () => navigator.pushRoute({ name: 'contents', bookId: book.id }),
        },
        {
          label: t('autoPaging.title'),
          caption: t('menu.autoPaging'),
          icon: Timer,
          tone: isAutoPaging ? 'primary' : 'neutral',
          onPress: () => navigator.pushRoute({ name: 'autoPaging' }),
        },
        {
          label: t('settings.title'),
          icon: ALargeSmall,
          onPress: () => navigator.pushRoute({ name: 'settings', excerpt }),
        },
      ]}
      footer={
        <>
          <ProgressBar fraction={fraction} color={colors.accent} style={styles.bar} />
          <AppText variant="caption" color={colors.secondaryText}>
            {t('menu.bookProgress', { percent: formatPercent(fraction) })}
          </AppText>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ bar: { width: '42%', marginVertical: 6 } });
