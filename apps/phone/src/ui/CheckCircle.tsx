import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { radii, useColors } from './tokens';

/** The mark of a checkbox or radio row. The row has the role and the state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactNode {
  const { accent, secondaryText } = useColors();
  if (!isChecked) {
    return <View style={[styles.circle, { borderWidth: 1.5, borderColor: secondaryText }]} />;
  }
  return (
    <View style={[styles.circle, { backgroundColor: accent }]}>
      <Icon icon={Check} size={15} color="onAccent" strokeWidth={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
