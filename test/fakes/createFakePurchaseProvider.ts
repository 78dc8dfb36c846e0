import type {
  OwnedPlan,
  Plan,
  PurchaseOutcome,
  PurchaseProvider,
} from '@reader/phone/src/services/PurchaseProvider';
import { delay } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

const DAY_MS = 86_400_000;

export interface StoreConditions {
  /** The result of the next purchase. `storeUnreachable` also fails every other request. */
  outcome: PurchaseOutcome;
  ownedPlans: OwnedPlan[];
  pendingPlan: Plan | null;
  latencyMs: number;
}

export function createStoreConditions(overrides: Partial<StoreConditions> = {}) {
  return createStore<StoreConditions>(() => ({
    outcome: 'purchased',
    ownedPlans: [],
    pendingPlan: null,
    latencyMs: 0,
    ...overrides,
  }));
}

/** Completes a purchase on the store's side, as a payment or a parent's approval does. */
export function grantPlan(conditions: StoreApi<StoreConditions>, plan: Plan) {
  const dayCount = plan === 'monthly' ? 30 : 365;
  const expiresAt =
    plan === 'lifetime' ? null : new Date(Date.now() + dayCount * DAY_MS).toISOString();
  conditions.setState(({ ownedPlans }) => ({
    ownedPlans: [...ownedPlans, { plan, expiresAt }],
    pendingPlan: null,
  }));
}

export function createFakePurchaseProvider(
  conditions: StoreApi<StoreConditions>,
): PurchaseProvider {
  async function waitForStore() {
    const { latencyMs } = conditions.getState();
    if (latencyMs > 0) await delay(latencyMs);
  }

  async function connectToStore() {
    await waitForStore();
    if (conditions.getState().outcome === 'storeUnreachable') {
      throw new Error('The store is unreachable');
    }
  }

  return {
    async loadOffers() {
      await connectToStore();
      return [
        { plan: 'monthly', displayPrice: '$1.99' },
        { plan: 'yearly', displayPrice: '$9.99' },
        { plan: 'lifetime', displayPrice: '$19.99' },
      ];
    },
    async loadOwnedPlans() {
      await connectToStore();
      return conditions.getState().ownedPlans;
    },
    async purchasePlan(plan) {
      await waitForStore();
      const { outcome } = conditions.getState();
      if (outcome === 'purchased') grantPlan(conditions, plan);
      if (outcome === 'pending') conditions.setState({ pendingPlan: plan });
      return outcome;
    },
    syncPurchases: connectToStore,
    addTransactionListener: (listener) =>
      conditions.subscribe((state, previousState) => {
        if (state.ownedPlans !== previousState.ownedPlans) listener();
      }),
    openSubscriptionManagement: connectToStore,
  };
}
