import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NumericSetting } from '../../runtime/Navigator';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/buttons';
import { useRotarySteps } from '../../ui/rotaryHooks';
import { colors } from '../../ui/theme';
import { formatSetting, stepSetting } from './numericSettings';
import { SettingLayout } from './SettingLayout';
import { TextPreview } from './TextPreview';

const LINE_SPACING_PREVIEW_FONT_SIZE = 15;

interface StepperScreenProps {
  setting: NumericSetting;
  excerpt: string;
}

export function StepperScreen({ setting, excerpt }: StepperScreenProps): ReactElement {
  const { t } = useTranslation('wear');
  const { services, store } = useRuntime();
  const value = useReaderState((state) => state.prefs[setting]);

  function changeValue(stepCount: number): void {
    // Several rotary events can arrive between two renders.
    const currentValue = store.state.getState().prefs[setting];
    const nextValue = stepSetting(setting, currentValue, stepCount);
    if (nextValue === currentValue) return;
    services.haptics.playEffect('selection');
    store.updatePrefs({ [setting]: nextValue });
  }
  useRotarySteps(changeValue);

  const preview =
    setting === 'autoPageSeconds' ? (
      <AppText variant="body" color={colors.secondaryText} isCentered style={styles.help}>
        {t('autoPaging.help')}
      </AppText>
    ) : (
      <TextPreview
        text={excerpt}
        maxFontSize={setting === 'lineSpacing' ? LINE_SPACING_PREVIEW_FONT_SIZE : undefined}
      />
    );

  return (
    <SettingLayout title={t(`settings.${setting}`)} preview={preview}>
      <IconButton
        label={t('settings.decrease')}
        icon={Minus}
        isDisabled={stepSetting(setting, value, -1) === value}
        onPress={() => changeValue(-1)}
      />
      <AppText aria-live="polite" variant="value" isCentered style={styles.value}>
        {formatSetting(setting, value, t)}
      </AppText>
      <IconButton
        label={t('settings.increase')}
        icon={Plus}
        isDisabled={stepSetting(setting, value, 1) === value}
        onPress={() => changeValue(1)}
      />
    </SettingLayout>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 46 }, help: { maxWidth: '84%' } });
