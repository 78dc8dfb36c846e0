import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import { type OwnedPlan, PLANS, type PurchaseProvider } from '../../services/PurchaseProvider';
import { PRODUCT_IDS } from './productIds';
import { purchasePlan } from './purchasePlan';

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** Google Play refunds a purchase that is not acknowledged within 3 days. */
async function finishOpenTransactions(activePurchases: Purchase[]): Promise<void> {
  const openPurchases =
    Platform.OS === 'ios'
      ? await getPendingTransactionsIOS()
      : activePurchases.filter((purchase) => !isAcknowledged(purchase));
  await Promise.all(
    openPurchases.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
  );
}

function getOwnedPlan(purchase: Purchase): OwnedPlan | null {
  const plan = PLANS.find((candidate) => PRODUCT_IDS[candidate] === purchase.productId);
  if (!plan) return null;
  const expirationTime = 'expirationDateIOS' in purchase ? purchase.expirationDateIOS : null;
  return { plan, expiresAt: expirationTime ? new Date(expirationTime).toISOString() : null };
}

// `initConnection` returns at once while the connection is open, and reconnects otherwise.
export const nativePurchaseProvider: PurchaseProvider = {
  async loadOffers() {
    await initConnection();
    const skus = Object.values(PRODUCT_IDS);
    const products = (await fetchProducts({ skus, type: 'all' })) ?? [];
    const offers = PLANS.flatMap((plan) => {
      const displayPrice = products.find(({ id }) => id === PRODUCT_IDS[plan])?.displayPrice;
      return displayPrice ? [{ plan, displayPrice }] : [];
    });
    if (offers.length === 0) throw new Error(`The store offers none of ${skus.join(', ')}`);
    return offers;
  },

  async loadOwnedPlans() {
    await initConnection();
    const purchases = await getAvailablePurchases();
    const activePurchases = purchases.filter(({ purchaseState }) => purchaseState === 'purchased');
    // The user has paid either way, and the next call finishes what this one could not.
    await finishOpenTransactions(activePurchases).catch(console.warn);
    return activePurchases.map(getOwnedPlan).filter((ownedPlan) => ownedPlan !== null);
  },

  purchasePlan,

  async syncPurchases() {
    await initConnection();
    await restorePurchases();
  },

  addTransactionListener(listener) {
    const subscription = purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },

  openSubscriptionManagement: (plan) =>
    deepLinkToSubscriptions({
      skuAndroid: PRODUCT_IDS[plan],
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),
};
