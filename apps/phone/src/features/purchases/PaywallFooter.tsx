import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanOffer } from '../../services/PurchaseProvider';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { closeScreen } from '../../ui/closeScreen';
import { Footnote } from '../../ui/Footnote';
import { ScreenFooter } from '../../ui/Screen';
import { MIN_TARGET_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { PurchaseFlow } from './usePurchaseFlow';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface PaywallFooterProps {
  flow: PurchaseFlow;
  /** Undefined while the prices load, and when the store has returned none. */
  offer: PlanOffer | undefined;
  isLoading: boolean;
  onReload: () => void;
}

export function PaywallFooter({ flow, offer, isLoading, onReload }: PaywallFooterProps): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { notice } = flow;
  return (
    <ScreenFooter>
      {notice === 'pending' && (
        <Banner tone="accent" icon={Hourglass} message={t('notices.pending')} />
      )}
      {notice && notice !== 'pending' && <Banner message={t(`notices.${notice}`)} />}
      {notice === 'pending' && (
        <Button variant="secondary" label={t('common:done')} onPress={closeScreen} />
      )}
      {offer && notice !== 'pending' && (
        <Button
          label={t(`plans.${offer.plan}.action`, { price: offer.displayPrice })}
          isBusy={flow.runningRequest === 'purchase'}
          isDisabled={flow.runningRequest === 'restore'}
          onPress={() => flow.purchasePlan(offer.plan)}
        />
      )}
      {!offer && (
        <Button
          label={t(isLoading ? 'loading' : 'common:tryAgain')}
          isBusy={isLoading}
          onPress={onReload}
        />
      )}
      <Footnote>{t(offer?.plan === 'lifetime' ? 'lifetimeTerms' : 'subscriptionTerms')}</Footnote>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            onPress={() => router.navigate(`/${page}`)}
            style={styles.link}
          >
            <AppText variant="caption" color="secondaryText" style={styles.linkText}>
              {t(page)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // The links keep full-size targets, which overlap the space around their line.
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    marginVertical: -spacing.lg,
  },
  link: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkText: { textDecorationLine: 'underline' },
});
