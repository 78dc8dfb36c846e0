import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSingleton } from '../../storage/databaseHooks';
import { AppText } from '../../ui/AppText';
import { CoverFan } from '../../ui/cover/CoverFan';
import { Icon } from '../../ui/Icon';
import { spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useIsShortScreen } from '../../ui/useIsShortScreen';
import { useRuntime } from '../shell/RuntimeContext';

const BENEFIT_KEYS = ['books', 'watches', 'privacy'] as const;

/** The benefits give their space to a notice or to large text, so that the plans stay in view. */
export function PaywallIntro({ hasNotice }: { hasNotice: boolean }): ReactNode {
  const { t } = useTranslation('paywall');
  const { database, transferQueue } = useRuntime();
  const { syncsUsed } = useSingleton(database.entitlement);
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.intro}>
      {!isShortScreen && <CoverFan coverWidth={72} />}
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant={isShortScreen ? 'title' : 'largeTitle'}
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {t('title')}
        </AppText>
        {transferQueue.isPaywallRequired() && (
          <AppText color="secondaryText" isCentered>
            {t(syncsUsed > 0 ? 'freeSyncUsed' : 'freeSyncReserved')}
          </AppText>
        )}
      </View>
      {!hasNotice && !hasLargeText && (
        <View style={[styles.benefits, !isShortScreen && styles.regularBenefits]}>
          {BENEFIT_KEYS.map((key) => (
            <View key={key} style={styles.benefit}>
              <Icon icon={Check} size={20} color="accent" strokeWidth={2.2} />
              <AppText style={styles.benefitText}>{t(`benefits.${key}`)}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md },
  heading: { gap: spacing.xs },
  benefits: { alignSelf: 'center', maxWidth: '100%' },
  regularBenefits: { gap: spacing.sm, paddingVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
