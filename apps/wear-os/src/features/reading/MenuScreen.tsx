import { formatPercent } from '@reader/common/src/page/ProgressBar';
import type { WatchBook } from '@reader/protocol';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/buttons';
import { CenteredScrollView } from '../../ui/CenteredScrollView';
import { Screen } from '../../ui/Screen';
import { colors } from '../../ui/theme';
import { getBookFraction } from './progress';

interface MenuScreenProps {
  book: WatchBook;
  title: string;
  excerpt: string;
}

function MenuButton({
  caption,
  ...buttonProps
}: ComponentProps<typeof IconButton> & { caption?: string }): ReactElement {
  return (
    <View style={styles.button}>
      <IconButton {...buttonProps} />
      <AppText aria-hidden variant="caption">
        {caption ?? buttonProps.label}
      </AppText>
    </View>
  );
}

export function MenuScreen({ book, title, excerpt }: MenuScreenProps): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const isAutoPaging = useReaderState((state) => state.prefs.autoPageMode !== 'off');

  return (
    <Screen>
      <CenteredScrollView>
        <AppText
          role="heading"
          variant="bookHeading"
          isCentered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {t('menu.bookProgress', { percent: formatPercent(getBookFraction(book)) })}
        </AppText>
        <View style={styles.buttons}>
          <MenuButton
            label={t('contents.title')}
            icon={List}
            onPress={() => navigator.pushRoute({ name: 'contents', bookId: book.id })}
          />
          <MenuButton
            label={t('autoPaging.title')}
            caption={t('menu.autoPaging')}
            icon={Timer}
            tone={isAutoPaging ? 'primary' : 'neutral'}
            onPress={() => navigator.pushRoute({ name: 'autoPaging' })}
          />
          <MenuButton
            label={t('settings.title')}
            icon={ALargeSmall}
            onPress={() => navigator.pushRoute({ name: 'settings', excerpt })}
          />
        </View>
      </CenteredScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '70%', marginBottom: 2 },
  buttons: {
    width: '90%',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginTop: 8,
    marginBottom: 18,
  },
  button: { alignItems: 'center', gap: 3 },
});
