import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Plan, type PlanOffer, PLANS } from '../../services/PurchaseProvider';
import { AppText } from '../../ui/AppText';
import { CheckCircle } from '../../ui/CheckCircle';
import { radii, spacing, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsShortScreen } from '../../ui/useIsShortScreen';

interface PlanOptionsProps {
  /** Without offers, every plan appears without a price. */
  offers: PlanOffer[];
  isLoading: boolean;
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanOptions({
  offers,
  isLoading,
  selectedPlan,
  onSelect,
}: PlanOptionsProps): ReactNode {
  const { t } = useTranslation('paywall');
  const { accent, fill, separator, surface } = useColors();
  const minHeight = useIsShortScreen() ? 56 : 68;

  function renderOption(plan: Plan): ReactNode {
    const offer = offers.find((candidate) => candidate.plan === plan);
    if (!offer && offers.length > 0) return null;
    const isSelected = plan === selectedPlan;
    const border = isSelected
      ? { borderWidth: 2, borderColor: accent }
      : { borderWidth: 1, borderColor: separator };
    return (
      <Touchable
        key={plan}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(plan)}
        style={[styles.option, { minHeight, backgroundColor: surface }]}
      >
        <View style={[styles.border, border]} />
        <CheckCircle isChecked={isSelected} />
        <View style={styles.text}>
          <AppText variant="label">{t(`plans.${plan}.name`)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t(`plans.${plan}.period`)}
          </AppText>
        </View>
        {offer && <AppText variant="label">{offer.displayPrice}</AppText>}
        {isLoading && <View style={[styles.pricePlaceholder, { backgroundColor: fill }]} />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('plansLabel')} style={styles.options}>
      {PLANS.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.group,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  border: { position: 'absolute', inset: 0, borderRadius: radii.group },
  text: { flex: 1 },
  pricePlaceholder: { width: 48, height: 14, borderRadius: radii.pill },
});
