import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSingleton } from '../../storage/databaseHooks';
import { AppText } from '../../ui/AppText';
import { CoverFan } from '../../ui/cover/CoverFan';
import { Icon } from '../../ui/Icon';
import { spacing } from '../../ui/tokens';
import { useIsShortScreen } from '../../ui/useIsShortScreen';
import { useRuntime } from '../shell/RuntimeContext';

const BENEFIT_KEYS = ['books', 'watches', 'privacy'] as const;

export function PaywallIntro(): ReactNode {
  const { t } = useTranslation('paywall');
  const { database, transferQueue } = useRuntime();
  const { syncsUsed } = useSingleton(database.entitlement);
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.intro}>
      {!isShortScreen && <CoverFan coverWidth={72} />}
      <View>
        <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.3} isCentered>
          {t('title')}
        </AppText>
        {transferQueue.isPaywallRequired() && (
          <AppText color="secondaryText" isCentered>
            {t(syncsUsed > 0 ? 'freeSyncUsed' : 'freeSyncReserved')}
          </AppText>
        )}
      </View>
      <View style={styles.benefits}>
        {BENEFIT_KEYS.map((key) => (
          <View key={key} style={styles.benefit}>
            <Icon icon={Check} size={20} color="accent" strokeWidth={2.2} />
            <AppText style={styles.benefitText}>{t(`benefits.${key}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md },
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
