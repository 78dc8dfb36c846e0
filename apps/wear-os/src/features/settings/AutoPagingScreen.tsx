import { readingPrefsSchema } from '@reader/protocol';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { ButtonRowScreen } from '../../ui/ButtonRowScreen';
import { TextButton } from '../../ui/buttons';

const MODE_ICONS = { off: TimerOff, page: BookOpen, scroll: ChevronsDown };

/** Choosing a mode returns to the page, where it starts at once. */
export function AutoPagingScreen(): ReactElement {
  const { t } = useTranslation('wear');
  const { store, navigator } = useRuntime();
  const { autoPageMode, autoPageSeconds } = useReaderState((state) => state.prefs);

  return (
    <ButtonRowScreen
      header={
        <AppText role="heading" variant="title" isCentered numberOfLines={1}>
          {t('autoPaging.title')}
        </AppText>
      }
      buttons={readingPrefsSchema.shape.autoPageMode.options.map((mode) => ({
        label: t(`autoPaging.modes.${mode}`),
        icon: MODE_ICONS[mode],
        tone: mode === autoPageMode ? 'primary' : 'neutral',
        isChecked: mode === autoPageMode,
        onPress() {
          store.updatePrefs({ autoPageMode: mode });
          navigator.popToRoute('reader');
        },
      }))}
      footer={
        <TextButton
          label={t('autoPaging.interval', { seconds: autoPageSeconds })}
          tone="neutral"
          onPress={() =>
            navigator.pushRoute({ name: 'stepper', setting: 'autoPageSeconds', excerpt: '' })
          }
        />
      }
    />
  );
}
