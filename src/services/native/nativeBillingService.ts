import { Linking, Platform } from 'react-native';
import * as z from 'zod';
import NativeBilling, {
  type StoreOffer,
  type StorePurchase,
} from '../../modules/NativeBilling';
import type {
  BillingService,
  PlanId,
  StoreEntitlement,
} from '../billingService';

type ProductIds = Record<PlanId, string>;

const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];
const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_MANAGEMENT_URL =
  'https://play.google.com/store/account/subscriptions';

const purchaseOutcomeSchema = z.enum([
  'purchased',
  'cancelled',
  'pending',
  'refused',
]);

/** Selects the offer with the longest free trial. */
function selectOffer(offers: StoreOffer[], productId: string): StoreOffer {
  const [bestOffer] = offers
    .filter(offer => offer.productId === productId)
    .sort((left, right) => right.trialDays - left.trialDays);
  if (!bestOffer) {
    throw new Error(`The store has no offer for productId ${productId}`);
  }
  return bestOffer;
}

async function findActivePurchase(
  productIds: ProductIds,
): Promise<StorePurchase | undefined> {
  const purchases = await NativeBilling.getPurchases();
  return purchases.find(({ productId }) =>
    Object.values(productIds).includes(productId),
  );
}

export function createNativeBillingService(
  getProductIds: () => ProductIds,
): BillingService {
  async function getEntitlement(): Promise<StoreEntitlement> {
    const productIds = getProductIds();
    const purchase = await findActivePurchase(productIds);
    if (!purchase) {
      return { active: false, plan: 'none', expiresAt: null };
    }
    const planId =
      purchase.productId === productIds.yearly ? 'yearly' : 'monthly';
    // During a billing grace period the purchase is active and its expiry is in the past.
    const { expiresAt = 0 } = purchase;
    return {
      active: true,
      plan: purchase.isTrial ? 'trial' : planId,
      expiresAt: expiresAt > Date.now() ? expiresAt : null,
    };
  }

  return {
    getEntitlement,

    async getPlans() {
      const productIds = getProductIds();
      const offers = await NativeBilling.getOffers(Object.values(productIds));
      return PLAN_IDS.map(id => {
        const offer = selectOffer(offers, productIds[id]);
        const { displayPrice, priceMicros, trialDays } = offer;
        return { id, displayPrice, priceMicros, trialDays };
      });
    },

    async purchase(planId) {
      const productIds = getProductIds();
      // Google Play would bill the two products concurrently.
      if (await findActivePurchase(productIds)) {
        return 'purchased';
      }
      const productId = productIds[planId];
      const offers = await NativeBilling.getOffers([productId]);
      const { offerToken } = selectOffer(offers, productId);
      const outcome = await NativeBilling.purchaseOffer(productId, offerToken);
      return purchaseOutcomeSchema.parse(outcome);
    },

    async restore() {
      await NativeBilling.syncPurchases();
      return getEntitlement();
    },

    async getReceipt() {
      const purchase = await findActivePurchase(getProductIds());
      if (!purchase) {
        return null;
      }
      return Platform.OS === 'ios'
        ? { store: 'appStore', signedTransaction: purchase.receipt }
        : { store: 'playStore', purchaseToken: purchase.receipt };
    },

    openSubscriptionManagement: () =>
      Linking.openURL(
        Platform.OS === 'ios'
          ? APP_STORE_MANAGEMENT_URL
          : PLAY_STORE_MANAGEMENT_URL,
      ),
  };
}
