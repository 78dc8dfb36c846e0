import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { colors, PRESSED_STYLE } from '../../ui/theme';

/** The selection ring and its gap, on both sides. */
export const SWATCH_FRAME_SIZE = 8;

interface SwatchProps {
  label: string;
  /** Diameter of the content. */
  size: number;
  isSelected: boolean;
  onSelect: () => void;
  backgroundColor?: string;
  children: ReactNode;
}

/** A round radio button that shows its own result. */
export function Swatch(props: SwatchProps): ReactElement {
  const { size, isSelected, backgroundColor } = props;
  const { haptics } = useServices();
  return (
    <Pressable
      role="radio"
      aria-label={props.label}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playEffect('selection');
        props.onSelect();
      }}
      style={({ pressed }) => [
        styles.ring,
        isSelected && styles.selected,
        pressed && PRESSED_STYLE,
      ]}
    >
      <View style={[styles.content, { width: size, height: size, backgroundColor }]}>
        {props.children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: '50%', borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.outline}`,
  },
});
