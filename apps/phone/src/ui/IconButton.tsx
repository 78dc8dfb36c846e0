import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { MIN_TARGET_SIZE, radii } from './tokens';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Draws a filled circle behind the icon. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      {tone ? <IconCircle icon={icon} tone={tone} /> : <Icon icon={icon} size={24} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
