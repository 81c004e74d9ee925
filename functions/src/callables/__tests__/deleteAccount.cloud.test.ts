import { randomUUID } from 'node:crypto';
import {
  getHashedPath,
  mergeDocument,
  readCollection,
  readDocument,
} from '../../../../tests/support/cloud/adminFirestore';
import {
  connectLinkedEndpoints,
  createActiveReceipt,
  createTestEnvelope,
  HOUR_MS,
  signInPhone,
} from '../../../../tests/support/cloud/endpoints';
import { waitUntil } from '../../../../tests/support/waitUntil';

/** Creates an account with a document in each collection, and an envelope in each direction. */
async function createUsedAccount() {
  const { phone, companion } = await connectLinkedEndpoints();
  await phone.cloud.sendEnvelope(createTestEnvelope(phone, companion));
  companion.relay.sendEnvelope(createTestEnvelope(companion, phone));
  await waitUntil(() => phone.received.length === 1);
  return phone;
}

async function countDocuments({ userId, endpointId }) {
  const envelopes = await readCollection('envelopes');
  const purchases = await readCollection('purchases');
  return [
    await readDocument(`phones/${endpointId}`),
    await readDocument(`entitlements/${userId}`),
    ...purchases.filter(({ ownerId }) => ownerId === userId),
    ...envelopes.filter(({ to, from }) => [to, from].includes(endpointId)),
  ].filter(Boolean).length;
}

test("deletes the account's documents and no others", async () => {
  const phone = await createUsedAccount();
  const otherPhone = await createUsedAccount();

  await phone.cloud.deleteAccount();

  expect(await countDocuments(phone)).toBe(0);
  expect(await countDocuments(otherPhone)).toBe(5);
});

test('the same address then signs in to a new account', async () => {
  const { cloud, email, userId } = await signInPhone();

  await cloud.deleteAccount();

  expect((await signInPhone({ email })).userId).not.toBe(userId);
});

test('an active purchase then entitles a new account', async () => {
  const receipt = createActiveReceipt();
  const phone = await signInPhone();
  await phone.cloud.syncEntitlement(receipt);

  await phone.cloud.deleteAccount();

  const { cloud } = await signInPhone();
  expect((await cloud.syncEntitlement(receipt)).isActive).toBe(true);
});

test('a receipt from before a refund does not entitle a new account', async () => {
  const purchaseId = randomUUID();
  const receipt = createActiveReceipt(purchaseId);
  const phone = await signInPhone();
  await mergeDocument(getHashedPath('purchases', purchaseId), {
    ownerId: phone.userId,
    expiresAt: 0,
    issuedAt: Date.now() + HOUR_MS,
  });

  await phone.cloud.deleteAccount();

  const { cloud } = await signInPhone();
  expect((await cloud.syncEntitlement(receipt)).isActive).toBe(false);
});
