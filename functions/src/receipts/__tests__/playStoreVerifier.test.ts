import { startGoogleApiServer } from '../../../../tests/support/cloud/googleApiServer';
import { createPlayStoreVerifier } from '../playStoreVerifier';

jest.mock('firebase-functions/logger');

const CATALOG = { applicationId: 'app.unlatch.mobile', productIds: ['yearly'] };
const EXPIRY_TIME = '2030-01-15T10:00:00.123Z';

function buildSubscription(
  state,
  lineItem = { productId: 'yearly', expiryTime: EXPIRY_TIME },
) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [lineItem],
  };
}

async function startPlay(status, body) {
  const { api, requests } = await startGoogleApiServer(status, body);
  return { verifyToken: createPlayStoreVerifier(api, CATALOG), requests };
}

test('requests the subscription with the escaped purchase token', async () => {
  const { verifyToken, requests } = await startPlay(
    200,
    buildSubscription('ACTIVE'),
  );

  await verifyToken('a/b?c');

  expect(requests).toMatchObject([
    {
      method: 'GET',
      url: '/androidpublisher/v3/applications/app.unlatch.mobile/purchases/subscriptionsv2/tokens/a%2Fb%3Fc',
      headers: { authorization: 'Bearer access-token' },
    },
  ]);
});

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'state %s is entitled until expiryTime',
  async state => {
    const { verifyToken } = await startPlay(200, buildSubscription(state));

    expect(await verifyToken('token')).toMatchObject({
      purchaseId: 'playStore:token',
      expiresAt: Date.parse(EXPIRY_TIME),
    });
  },
);

test.each(['ON_HOLD', 'PAUSED', 'EXPIRED'])(
  'state %s is not entitled',
  async state => {
    const { verifyToken } = await startPlay(200, buildSubscription(state));

    expect(await verifyToken('token')).toMatchObject({ expiresAt: 0 });
  },
);

test('a pending purchase, which has no expiryTime, is not entitled', async () => {
  const subscription = buildSubscription('PENDING', { productId: 'yearly' });
  const { verifyToken } = await startPlay(200, subscription);

  expect(await verifyToken('token')).toMatchObject({ expiresAt: 0 });
});

test('refuses a subscription to another product', async () => {
  const { verifyToken } = await startPlay(
    200,
    buildSubscription('ACTIVE', {
      productId: 'other',
      expiryTime: EXPIRY_TIME,
    }),
  );

  expect(await verifyToken('token')).toBeNull();
});

test.each([400, 404, 410])('refuses a token with status %i', async status => {
  const { verifyToken } = await startPlay(status, {});

  expect(await verifyToken('token')).toBeNull();
});

test.each([401, 403, 503])('rejects on status %i', async status => {
  const { verifyToken } = await startPlay(status, {});

  await expect(verifyToken('token')).rejects.toThrow(`status ${status}`);
});
