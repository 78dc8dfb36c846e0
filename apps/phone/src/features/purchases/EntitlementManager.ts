import type { AppLifecycle } from '@reader/common/src/services/AppLifecycle';
import type { Unsubscribe } from '@reader/platform';
import { maxBy } from 'es-toolkit';
import {
  type Plan,
  PLANS,
  type PurchaseOutcome,
  type PurchaseProvider,
} from '../../services/PurchaseProvider';
import type { Entitlement } from '../../storage/rows/entitlement';
import type { Singleton } from '../../storage/Singleton';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'storeUnreachable';

/** Keeps the cached tier equal to the store's latest answer. */
export class EntitlementManager {
  /** Rises with each purchase, so that an answer requested before it cannot revoke it. */
  private purchaseCount = 0;

  constructor(
    private readonly entitlement: Singleton<Entitlement>,
    private readonly purchaseProvider: PurchaseProvider,
  ) {}

  /** Asks the store now, on each return to the foreground and after each transaction. */
  startRefreshing(lifecycle: AppLifecycle): Unsubscribe {
    const refreshInBackground = (): void => {
      this.refreshTier().catch(() => {
        // The last known tier holds while the store is unreachable.
      });
    };
    const unsubscribeFromStore = this.purchaseProvider.addTransactionListener(refreshInBackground);
    const unsubscribeFromLifecycle = lifecycle.subscribe(({ isForeground }) => {
      if (isForeground) refreshInBackground();
    });
    refreshInBackground();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
    };
  }

  async purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
    const outcome = await this.purchaseProvider.purchasePlan(plan);
    if (outcome === 'purchased') {
      this.purchaseCount++;
      this.entitlement.updateValue({ tier: plan });
    }
    return outcome;
  }

  async restorePurchases(): Promise<RestoreOutcome> {
    try {
      await this.purchaseProvider.syncPurchases();
      await this.refreshTier();
    } catch {
      return 'storeUnreachable';
    }
    return this.entitlement.getValue().tier === 'free' ? 'nothingToRestore' : 'restored';
  }

  private async refreshTier(): Promise<void> {
    const purchaseCountAtRequest = this.purchaseCount;
    const ownedPlans = await this.purchaseProvider.loadOwnedPlans();
    if (this.purchaseCount !== purchaseCountAtRequest) return;
    const bestPlan = maxBy(ownedPlans, ({ plan }) => PLANS.indexOf(plan));
    this.entitlement.updateValue({
      tier: bestPlan?.plan ?? 'free',
      expiresAt: bestPlan?.expiresAt ?? null,
    });
  }
}
