import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import {
  createFakePurchaseProvider,
  createStoreConditions,
  grantPlan,
  type StoreConditions,
} from '../../../../../test/fakes/createFakePurchaseProvider';
import { openPhoneStorage } from '../../../../../test/support/openPhoneStorage';
import { PLANS } from '../../services/PurchaseProvider';
import type { Entitlement } from '../../storage/rows/entitlement';
import { EntitlementManager } from './EntitlementManager';

const LIFETIME = { plan: 'lifetime', expiresAt: null } as const;
const MONTHLY = { plan: 'monthly', expiresAt: '2020-01-01T00:00:00.000Z' } as const;

async function launchApp(
  conditions: Partial<StoreConditions> = {},
  cached: Partial<Entitlement> = {},
) {
  const { entitlement } = (await openPhoneStorage()).database;
  entitlement.updateValue(cached);
  const store = createStoreConditions(conditions);
  const provider = createFakePurchaseProvider(store);
  const lifecycle = createStore<{ isForeground: boolean }>(() => ({ isForeground: false }));
  const manager = new EntitlementManager(entitlement, provider);
  manager.startRefreshing(lifecycle);

  async function getSettledTier() {
    await delay(0);
    return entitlement.getValue().tier;
  }

  await getSettledTier();
  return { manager, store, provider, lifecycle, getSettledTier };
}

it.each(PLANS)('grants a purchased %s plan', async (plan) => {
  const { manager, getSettledTier } = await launchApp();

  await manager.purchasePlan(plan);

  expect(await getSettledTier()).toBe(plan);
});

it.each(['pending', 'cancelled', 'failed', 'storeUnreachable'] as const)(
  'stays free after the outcome %s',
  async (outcome) => {
    const { manager, getSettledTier } = await launchApp({ outcome });

    await manager.purchasePlan('yearly');

    expect(await getSettledTier()).toBe('free');
  },
);

it('grants a pending purchase when it is approved', async () => {
  const { manager, store, getSettledTier } = await launchApp({ outcome: 'pending' });
  await manager.purchasePlan('yearly');

  grantPlan(store, 'yearly');

  expect(await getSettledTier()).toBe('yearly');
});

it('grants a purchase that completed while the app was closed', async () => {
  const { getSettledTier } = await launchApp({ ownedPlans: [LIFETIME] });

  expect(await getSettledTier()).toBe('lifetime');
});

it('prefers lifetime to a subscription', async () => {
  const { getSettledTier } = await launchApp({ ownedPlans: [MONTHLY, LIFETIME] });

  expect(await getSettledTier()).toBe('lifetime');
});

it('revokes a refunded purchase', async () => {
  const { store, getSettledTier } = await launchApp({ ownedPlans: [LIFETIME] });

  store.setState({ ownedPlans: [] });

  expect(await getSettledTier()).toBe('free');
});

it('revokes a subscription that expired in the background', async () => {
  const { provider, lifecycle, getSettledTier } = await launchApp({ ownedPlans: [MONTHLY] });
  jest.spyOn(provider, 'loadOwnedPlans').mockResolvedValue([]);

  lifecycle.setState({ isForeground: true });

  expect(await getSettledTier()).toBe('free');
});

it('keeps the cached tier past its expiry date while the store is unreachable', async () => {
  const cached = { tier: 'monthly', expiresAt: MONTHLY.expiresAt } as const;

  const { getSettledTier } = await launchApp({ outcome: 'storeUnreachable' }, cached);

  expect(await getSettledTier()).toBe('monthly');
});

it('ignores a slow answer that was requested before a purchase', async () => {
  const { manager, provider, lifecycle, getSettledTier } = await launchApp();
  const slowAnswer = delay(10).then(() => []);
  jest.spyOn(provider, 'loadOwnedPlans').mockReturnValueOnce(slowAnswer);
  lifecycle.setState({ isForeground: true });

  await manager.purchasePlan('yearly');
  await slowAnswer;

  expect(await getSettledTier()).toBe('yearly');
});

it.each<[Partial<StoreConditions>, string]>([
  [{ ownedPlans: [LIFETIME] }, 'restored'],
  [{ ownedPlans: [] }, 'nothingToRestore'],
  [{ outcome: 'storeUnreachable' }, 'storeUnreachable'],
])('answers a restore under %j with %s', async (conditions, expectedOutcome) => {
  const { manager } = await launchApp(conditions);

  expect(await manager.restorePurchases()).toBe(expectedOutcome);
});
