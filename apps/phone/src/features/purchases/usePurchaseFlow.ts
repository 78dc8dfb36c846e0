import { useState } from 'react';
import type { Plan, PurchaseOutcome } from '../../services/PurchaseProvider';
import { useRuntime } from '../shell/RuntimeContext';
import type { RestoreOutcome } from './EntitlementManager';

type Outcome = PurchaseOutcome | RestoreOutcome;
type PurchaseNotice = Exclude<Outcome, 'purchased' | 'restored' | 'cancelled'>;

export interface PurchaseFlow {
  runningRequest: 'purchase' | 'restore' | null;
  /** The last outcome, if it needs an explanation. */
  notice: PurchaseNotice | null;
  purchasePlan: (plan: Plan) => void;
  restorePurchases: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { entitlementManager } = useRuntime();
  const [runningRequest, setRunningRequest] = useState<PurchaseFlow['runningRequest']>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function trackRequest(
    kind: 'purchase' | 'restore',
    request: Promise<Outcome>,
  ): Promise<void> {
    setRunningRequest(kind);
    setNotice(null);
    const outcome = await request;
    setRunningRequest(null);
    if (outcome !== 'purchased' && outcome !== 'restored' && outcome !== 'cancelled')
      setNotice(outcome);
  }

  return {
    runningRequest,
    notice,
    purchasePlan: (plan) => void trackRequest('purchase', entitlementManager.purchasePlan(plan)),
    restorePurchases: () => void trackRequest('restore', entitlementManager.restorePurchases()),
  };
}
