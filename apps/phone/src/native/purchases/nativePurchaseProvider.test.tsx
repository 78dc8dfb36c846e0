import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { nativePurchaseProvider } from './nativePurchaseProvider';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual<typeof iap>('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  requestPurchase: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));
const store = jest.mocked(iap);

function createPurchase(purchaseState: iap.PurchaseState) {
  return { productId: 'ebookreader.yearly', purchaseState } as iap.PurchaseIOS;
}

function setOpenTransaction(purchase: iap.PurchaseIOS) {
  store.getAvailablePurchases.mockResolvedValue([purchase]);
  const isStoreKitTransaction = Platform.OS === 'ios' && purchase.purchaseState === 'purchased';
  store.getPendingTransactionsIOS.mockResolvedValue(isStoreKitTransaction ? [purchase] : []);
}

beforeEach(() => {
  jest.resetAllMocks();
  store.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  store.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
});

describe('loadOffers', () => {
  it('returns the localized prices in plan order', async () => {
    store.fetchProducts.mockResolvedValue([
      { id: 'ebookreader.lifetime', displayPrice: '19,99 €' },
      { id: 'ebookreader.monthly', displayPrice: '1,99 €' },
    ] as iap.Product[]);

    expect(await nativePurchaseProvider.loadOffers()).toEqual([
      { plan: 'monthly', displayPrice: '1,99 €' },
      { plan: 'lifetime', displayPrice: '19,99 €' },
    ]);
  });

  it('rejects when the store returns no product', async () => {
    store.fetchProducts.mockResolvedValue([]);

    await expect(nativePurchaseProvider.loadOffers()).rejects.toThrow('offers none');
  });
});

describe('loadOwnedPlans', () => {
  it('finishes a transaction that completed while the app was closed', async () => {
    const purchase = createPurchase('purchased');
    setOpenTransaction(purchase);

    await nativePurchaseProvider.loadOwnedPlans();

    expect(store.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  it('returns a paid plan also when finishing its transaction fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    setOpenTransaction(createPurchase('purchased'));
    store.finishTransaction.mockRejectedValue(new Error('Offline'));

    expect(await nativePurchaseProvider.loadOwnedPlans()).toEqual([
      { plan: 'yearly', expiresAt: null },
    ]);
  });

  it('omits a pending purchase', async () => {
    setOpenTransaction(createPurchase('pending'));

    expect(await nativePurchaseProvider.loadOwnedPlans()).toEqual([]);
  });
});

describe('purchasePlan', () => {
  it.each(['purchased', 'pending'] as const)('returns the reported state %s', async (state) => {
    const outcome = nativePurchaseProvider.purchasePlan('yearly');

    store.purchaseUpdatedListener.mock.lastCall?.[0](createPurchase(state));

    expect(await outcome).toBe(state);
  });

  it('completes when the store answers with the transaction of the current plan', async () => {
    store.requestPurchase.mockResolvedValue(createPurchase('purchased'));

    expect(await nativePurchaseProvider.purchasePlan('monthly')).toBe('purchased');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'storeUnreachable'],
    ['item-unavailable', 'failed'],
  ])('maps the error %s to %s', async (code, expectedOutcome) => {
    store.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));

    expect(await nativePurchaseProvider.purchasePlan('lifetime')).toBe(expectedOutcome);
  });
});
