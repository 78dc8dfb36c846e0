import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { MIN_TARGET_SIZE, radii, spacing, useColors } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several mutually exclusive choices. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.fill }]}>
        <AppText color={isSelected ? 'background' : 'text'} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls when they do not fit. `label` is read by screen readers. */
export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm - 2, paddingHorizontal: spacing.gutter },
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md + 1,
  },
  label: { fontSize: 14, fontWeight: '500' },
});
