import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { DeviceIllustration } from '../../../ui/devices/DeviceIllustration';
import { radii, spacing, useColors } from '../../../ui/tokens';
import type { SetupStep } from './setupGuides';

export function SetupStepRow({ step, index }: { step: SetupStep; index: number }): ReactNode {
  const { t } = useTranslation('setup');
  return (
    <View accessible style={styles.row}>
      <View style={[styles.picture, { backgroundColor: useColors().fill }]}>
        <DeviceIllustration device={step.device} icon={step.icon} height={80} />
      </View>
      <View style={styles.text}>
        <AppText variant="captionLabel" color="accent">
          {t('stepNumber', { number: index + 1 })}
        </AppText>
        <AppText variant="headline">{t(`steps.${step.textKey}.title`)}</AppText>
        <AppText color="secondaryText" style={styles.instruction}>
          {t(`steps.${step.textKey}.text`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  picture: { padding: spacing.md, borderRadius: radii.group },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  instruction: { fontSize: 15, lineHeight: 20 },
});
