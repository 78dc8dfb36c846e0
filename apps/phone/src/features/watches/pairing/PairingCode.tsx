import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { radii, spacing, useColors } from '../../../ui/tokens';

export function PairingCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('pairing');
  return (
    <View
      accessible
      role="img"
      // Spaces make a screen reader say each digit.
      aria-label={t('code', { digits: Array.from(code).join(' ') })}
      style={[styles.surface, { backgroundColor: useColors().surface }]}
    >
      <AppText isCentered isTabular maxFontSizeMultiplier={1.2} style={styles.code}>
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.group, paddingVertical: spacing.lg },
  code: { fontSize: 44, lineHeight: 54, fontWeight: '600', letterSpacing: 4 },
});
