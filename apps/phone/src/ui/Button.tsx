import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { type ColorName, MIN_TARGET_SIZE, radii, spacing, useColors } from './tokens';
import { useIsOverdue } from './useIsOverdue';

const SPINNER_DELAY_MS = 300;

const VARIANT_COLORS = {
  primary: { container: 'accent', content: 'onAccent' },
  secondary: { container: 'fill', content: 'text' },
  text: { container: null, content: 'accent' },
  destructive: { container: null, content: 'destructive' },
} satisfies Record<string, { container: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Ignores presses, and shows a spinner unless the wait is short. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { container, content } = VARIANT_COLORS[variant];
  const hasSpinner = useIsOverdue(isBusy, SPINNER_DELAY_MS);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        container && [styles.filled, { backgroundColor: colors[container] }],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!hasSpinner && icon && <Icon icon={icon} size={20} color={content} />}
      <AppText variant="label" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  filled: {
    minHeight: 52,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.38 },
  label: { flexShrink: 1 },
});
