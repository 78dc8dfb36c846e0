import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from './tokens';
import { Touchable } from './Touchable';
import { useIsDarkMode } from './useIsDarkMode';

/** The dark `surface` is darker than the track, so it would look sunken. */
const DARK_THUMB_COLOR = '#4A463F';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { fill, surface } = useColors();
  const thumbColor = useIsDarkMode() ? DARK_THUMB_COLOR : surface;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: fill }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: thumbColor }]} />}
            <AppText variant={isSelected ? 'label' : 'body'} isCentered style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  thumb: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
  label: { fontSize: 15 },
});
