import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../services/PurchaseProvider';
import { useServices } from '../../services/ServicesContext';
import { useSingleton } from '../../storage/databaseHooks';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { useRuntime } from '../shell/RuntimeContext';
import { PaywallFooter } from './PaywallFooter';
import { PaywallIntro } from './PaywallIntro';
import { PlanOptions } from './PlanOptions';
import { PurchaseSuccess } from './PurchaseSuccess';
import { usePurchaseFlow } from './usePurchaseFlow';

function PlanChooser(): ReactNode {
  const { t } = useTranslation('paywall');
  const { purchaseProvider, haptics } = useServices();
  const flow = usePurchaseFlow();
  const {
    value: offers = [],
    isLoading,
    reload,
  } = useAsyncValue(useCallback(() => purchaseProvider.loadOffers(), [purchaseProvider]));
  const [preferredPlan, setPreferredPlan] = useState<Plan>('yearly');
  const offer = offers.find(({ plan }) => plan === preferredPlan) ?? offers[0];
  const notice = offer || isLoading ? flow.notice : 'storeUnreachable';

  function selectPlan(plan: Plan): void {
    haptics.playEffect('selection');
    setPreferredPlan(plan);
  }

  return (
    <Screen>
      <ScreenHeader dismissKind="close">
        <Button
          variant="text"
          label={t('restore')}
          isBusy={flow.runningRequest === 'restore'}
          isDisabled={flow.runningRequest === 'purchase'}
          onPress={flow.restorePurchases}
        />
      </ScreenHeader>
      <ScreenContent hasFooter>
        <PaywallIntro hasNotice={notice !== null} />
        <PlanOptions
          offers={offers}
          isLoading={isLoading}
          selectedPlan={offer?.plan ?? preferredPlan}
          onSelect={selectPlan}
        />
      </ScreenContent>
      <PaywallFooter
        flow={{ ...flow, notice }}
        offer={offer}
        isLoading={isLoading}
        onReload={reload}
      />
    </Screen>
  );
}

/** A purchase, a restore and an approval that arrives later all succeed by changing the tier. */
export function PaywallScreen(): ReactNode {
  const { tier } = useSingleton(useRuntime().database.entitlement);
  return tier === 'free' ? <PlanChooser /> : <PurchaseSuccess />;
}
