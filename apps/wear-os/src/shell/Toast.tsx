import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { AppText } from '../ui/AppText';
import { colors } from '../ui/theme';

export function Toast(): ReactNode {
  const { t } = useTranslation('wear');
  const message = useStore(useRuntime().toast);
  if (!message) return null;

  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <AppText variant="label" isCentered>
        {t(`toast.${message}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: '19%',
    paddingTop: 9,
    paddingBottom: '12%',
    backgroundColor: colors.control,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'none',
  },
});
