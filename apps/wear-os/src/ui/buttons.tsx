import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { colors, PRESSED_STYLE, TOUCH_TARGET_SIZE } from './theme';

const TONES = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  neutral: { backgroundColor: colors.control, color: colors.text },
  destructive: { backgroundColor: colors.destructive, color: colors.onDestructive },
};

interface ButtonProps {
  label: string;
  tone?: keyof typeof TONES;
  onPress: () => void;
}

export function TextButton({ label, tone = 'primary', onPress }: ButtonProps): ReactElement {
  const { backgroundColor, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && PRESSED_STYLE]}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <AppText variant="label" color={color} isCentered numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

export interface IconButtonProps extends ButtonProps {
  icon: LucideIcon;
  isDisabled?: boolean;
  /** Makes it a radio button. */
  isChecked?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  tone = 'neutral',
  isDisabled = false,
  isChecked,
  onPress,
}: IconButtonProps): ReactElement {
  const { backgroundColor, color } = TONES[tone];
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        { backgroundColor },
        pressed && PRESSED_STYLE,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    height: 38,
    minWidth: 84,
    paddingHorizontal: 16,
    borderRadius: 19,
    justifyContent: 'center',
  },
  disabled: { opacity: 0.38 },
});
