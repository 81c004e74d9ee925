import { warn } from 'firebase-functions/logger';
import * as z from 'zod';
import { fetchGoogleApi, type GoogleApi } from '../googleApi';
import type { ProductCatalog, StoreVerifier } from './storeVerifier';

export const PLAY_ORIGIN = 'https://androidpublisher.googleapis.com';
export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Play's responses to a malformed, unknown and long-expired purchase token. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** The states that grant access until `expiryTime`. A cancelled subscription only stops renewing. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime().transform(Date.parse).default(0),
    }),
  ),
});

export function createPlayStoreVerifier(
  api: GoogleApi,
  { applicationId, productIds }: ProductCatalog,
): StoreVerifier {
  const tokensPath = `/androidpublisher/v3/applications/${applicationId}/purchases/subscriptionsv2/tokens`;

  return async purchaseToken => {
    const response = await fetchGoogleApi(
      api,
      `${tokensPath}/${encodeURIComponent(purchaseToken)}`,
    );
    const body = await response.text();
    if (INVALID_TOKEN_STATUSES.includes(response.status)) {
      warn(`purchaseToken was rejected with status ${response.status}`);
      return null;
    }
    if (!response.ok) {
      throw new Error(`Play responded with status ${response.status}: ${body}`);
    }
    const subscription = subscriptionSchema.parse(JSON.parse(body));
    const expiryTimes = subscription.lineItems
      .filter(lineItem => productIds.includes(lineItem.productId))
      .map(lineItem => lineItem.expiryTime);
    if (expiryTimes.length === 0) {
      return null;
    }
    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    return {
      purchaseId: `playStore:${purchaseToken}`,
      expiresAt: isEntitled ? Math.max(...expiryTimes) : 0,
      issuedAt: Date.now(),
    };
  };
}
