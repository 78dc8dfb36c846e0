import {
  ErrorCode,
  type ExpoPurchaseError,
  fetchProducts,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  type PurchaseState,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import type { Plan, PurchaseOutcome } from '../../services/PurchaseProvider';
import { PRODUCT_IDS } from './productIds';

const OUTCOMES_BY_STATE: Record<PurchaseState, PurchaseOutcome> = {
  purchased: 'purchased',
  pending: 'pending',
  unknown: 'failed',
};

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.NetworkError]: 'storeUnreachable',
  [ErrorCode.InitConnection]: 'storeUnreachable',
  [ErrorCode.QueryProduct]: 'storeUnreachable',
  [ErrorCode.ServiceDisconnected]: 'storeUnreachable',
  [ErrorCode.ServiceError]: 'storeUnreachable',
  [ErrorCode.ServiceTimeout]: 'storeUnreachable',
};

function getErrorOutcome(error: unknown): PurchaseOutcome {
  const { code = ErrorCode.Unknown } = error as ExpoPurchaseError;
  return OUTCOMES_BY_ERROR_CODE[code] ?? 'failed';
}

/** Google Play needs the token of the base plan, which is the offer with one pricing phase. */
async function loadBasePlanOffers(sku: string): Promise<{ sku: string; offerToken: string }[]> {
  const [product] = (await fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  const offerToken = product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  )?.offerTokenAndroid;
  return offerToken ? [{ sku, offerToken }] : [];
}

async function openPurchaseSheet(plan: Plan): Promise<Purchase | Purchase[] | null | undefined> {
  const sku = PRODUCT_IDS[plan];
  await initConnection();
  if (plan === 'lifetime') {
    return requestPurchase({
      type: 'in-app',
      request: { apple: { sku }, google: { skus: [sku] } },
    });
  }
  const google = { skus: [sku], subscriptionOffers: await loadBasePlanOffers(sku) };
  return requestPurchase({ type: 'subs', request: { apple: { sku }, google } });
}

/**
 * expo-iap reports the result of a purchase through its listeners. StoreKit can also answer the
 * request with an earlier transaction, which after a change of plan is that of another product.
 */
export function purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
  return new Promise((resolve) => {
    const subscriptions = [
      purchaseUpdatedListener(({ productId, purchaseState }) => {
        if (productId === PRODUCT_IDS[plan]) reportOutcome(OUTCOMES_BY_STATE[purchaseState]);
      }),
      purchaseErrorListener((error) => reportOutcome(getErrorOutcome(error))),
    ];

    function reportOutcome(outcome: PurchaseOutcome): void {
      for (const subscription of subscriptions) subscription.remove();
      resolve(outcome);
    }

    openPurchaseSheet(plan)
      .then((result) => {
        const [purchase] = [result].flat();
        if (purchase) reportOutcome(OUTCOMES_BY_STATE[purchase.purchaseState]);
      })
      .catch((error: unknown) => reportOutcome(getErrorOutcome(error)));
  });
}
