import type { Plan } from '../../services/PurchaseProvider';

/** The same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'ebookreader.monthly',
  yearly: 'ebookreader.yearly',
  lifetime: 'ebookreader.lifetime',
};
