import { Platform } from 'react-native';
import NativeBilling from '../../../modules/NativeBilling';
import { createNativeBillingService } from '../nativeBillingService';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('../../../modules/NativeBilling', () => ({
  getOffers: jest.fn(),
  getPurchases: jest.fn(),
  purchaseOffer: jest.fn(),
  syncPurchases: jest.fn(),
}));

const PRODUCT_IDS = { monthly: 'product.monthly', yearly: 'product.yearly' };
const PRICE = { displayPrice: '$1.99', priceMicros: 1_990_000 };
const OFFERS = [
  { productId: PRODUCT_IDS.monthly, offerToken: 'base', trialDays: 0 },
  { productId: PRODUCT_IDS.monthly, offerToken: 'trial', trialDays: 7 },
  { productId: PRODUCT_IDS.yearly, offerToken: 'base', trialDays: 0 },
].map(offer => ({ ...offer, ...PRICE }));
const PURCHASE = { productId: PRODUCT_IDS.yearly, receipt: 'receipt' };
const HOUR_MS = 3_600_000;

const billing = createNativeBillingService(() => PRODUCT_IDS);

function setPurchase(overrides = {}) {
  NativeBilling.getPurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }]);
}

beforeEach(() => {
  jest.resetAllMocks();
  NativeBilling.getOffers.mockResolvedValue(OFFERS);
  NativeBilling.getPurchases.mockResolvedValue([]);
  NativeBilling.purchaseOffer.mockResolvedValue('purchased');
});

test('a plan has a trial only if the store offers one', async () => {
  expect(await billing.getPlans()).toEqual([
    { id: 'monthly', ...PRICE, trialDays: 7 },
    { id: 'yearly', ...PRICE, trialDays: 0 },
  ]);
});

test('getPlans names a product that the store does not have', async () => {
  NativeBilling.getOffers.mockResolvedValue([OFFERS[0]]);
  await expect(billing.getPlans()).rejects.toThrow(PRODUCT_IDS.yearly);
});

test('purchase selects the advertised trial offer', async () => {
  await billing.purchase('monthly');
  expect(NativeBilling.purchaseOffer).toHaveBeenCalledWith(
    PRODUCT_IDS.monthly,
    'trial',
  );
});

test.each(['cancelled', 'pending', 'refused'])(
  'purchase reports the outcome %s',
  async outcome => {
    NativeBilling.purchaseOffer.mockResolvedValue(outcome);
    expect(await billing.purchase('yearly')).toBe(outcome);
  },
);

test('a subscriber is not charged for a second plan', async () => {
  setPurchase();
  expect(await billing.purchase('monthly')).toBe('purchased');
  expect(NativeBilling.purchaseOffer).not.toHaveBeenCalled();
});

test('a purchase of another product grants no entitlement', async () => {
  setPurchase({ productId: 'product.other' });
  expect(await billing.getEntitlement()).toEqual({
    active: false,
    plan: 'none',
    expiresAt: null,
  });
});

test('a trial is reported with its expiry', async () => {
  const expiresAt = Date.now() + HOUR_MS;
  setPurchase({ isTrial: true, expiresAt });
  expect(await billing.getEntitlement()).toEqual({
    active: true,
    plan: 'trial',
    expiresAt,
  });
});

test.each([
  ['from Google Play', undefined],
  ['in a grace period', Date.now() - HOUR_MS],
])('a purchase %s is active without an expiry', async (_case, expiresAt) => {
  setPurchase({ expiresAt });
  expect(await billing.getEntitlement()).toEqual({
    active: true,
    plan: 'yearly',
    expiresAt: null,
  });
});

test('restore reads the purchases after the store has synchronized', async () => {
  NativeBilling.syncPurchases.mockImplementation(async () => setPurchase());
  expect(await billing.restore()).toMatchObject({ active: true });
});

test.each([
  ['ios', { store: 'appStore', signedTransaction: 'receipt' }],
  ['android', { store: 'playStore', purchaseToken: 'receipt' }],
])('the receipt on %s names its store', async (platform, expectedReceipt) => {
  Platform.OS = platform;
  setPurchase();
  expect(await billing.getReceipt()).toEqual(expectedReceipt);
});

test('there is no receipt without a purchase', async () => {
  expect(await billing.getReceipt()).toBeNull();
});
