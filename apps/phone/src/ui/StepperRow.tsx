import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { MIN_TARGET_SIZE, radii, useColors } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface StepperRowProps {
  label: string;
  value: number;
  /** The selectable values in ascending order. */
  steps: readonly number[];
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow({
  label,
  value,
  steps,
  formatValue = String,
  onChange,
}: StepperRowProps): ReactNode {
  const { t } = useTranslation('common');
  const { haptics } = useServices();
  const hasLargeText = useHasLargeText();
  const buttons = [
    { icon: Minus, name: t('decrease', { label }), step: steps.findLast((step) => step < value) },
    { icon: Plus, name: t('increase', { label }), step: steps.find((step) => step > value) },
  ];

  function selectStep(step: number): void {
    haptics.playEffect('selection');
    onChange(step);
  }

  const stepper = (
    <View style={styles.stepper}>
      <View style={[styles.background, { backgroundColor: useColors().fill }]} />
      {buttons.map(({ icon, name, step }) => (
        <Touchable
          key={name}
          aria-label={name}
          disabled={step === undefined}
          onPress={() => selectStep(step ?? value)}
          style={styles.button}
        >
          <Icon icon={icon} size={18} />
        </Touchable>
      ))}
    </View>
  );
  if (hasLargeText) {
    return <ListRow title={label} subtitle={formatValue(value)} trailing={stepper} />;
  }
  return <ListRow title={label} value={formatValue(value)} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 6,
    bottom: 6,
    borderRadius: radii.pill,
  },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
