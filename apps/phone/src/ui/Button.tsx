import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { type ColorName, MIN_TARGET_SIZE, radii, spacing, useColors } from './tokens';
import { Touchable } from './Touchable';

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
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { container, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, container && [styles.filled, { backgroundColor: colors[container] }]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} size={20} color={content} />}
      <AppText variant="label" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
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
  label: { flexShrink: 1 },
});
