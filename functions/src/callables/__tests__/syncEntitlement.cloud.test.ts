import { randomUUID } from 'node:crypto';
import { createDevReceipt } from '../../../../dev/functions/devReceipt';
import {
  getHashedPath,
  mergeDocument,
} from '../../../../tests/support/cloud/adminFirestore';
import { exhaustRateLimit } from '../../../../tests/support/cloud/callables';
import {
  createActiveReceipt,
  HOUR_MS,
  signInPhone,
} from '../../../../tests/support/cloud/endpoints';

const INVALID_RECEIPT = { store: 'appStore', signedTransaction: 'invalid' };

const createRevokedReceipt = purchaseId =>
  createDevReceipt({ purchaseId, expiresAt: 0 });

/** Syncs each receipt in turn, and resolves whether the entitlement is then active. */
async function syncReceipts({ cloud }, ...receipts) {
  let entitlement;
  for (const receipt of receipts) {
    entitlement = await cloud.syncEntitlement(receipt);
  }
  return entitlement.isActive;
}

let phone;
let purchaseId;
let activeReceipt;

beforeEach(async () => {
  phone = await signInPhone();
  purchaseId = randomUUID();
  activeReceipt = createActiveReceipt(purchaseId);
});

test('a valid receipt activates the entitlement', async () => {
  expect(await phone.cloud.syncEntitlement(activeReceipt)).toEqual({
    isActive: true,
    serverTime: expect.any(Number),
  });
});

describe.each([
  ['a missing', null],
  ['an invalid', INVALID_RECEIPT],
])('%s receipt', (_description, receipt) => {
  test('activates nothing', async () => {
    expect(await syncReceipts(phone, receipt)).toBe(false);
  });

  test('keeps an active entitlement', async () => {
    expect(await syncReceipts(phone, activeReceipt, receipt)).toBe(true);
  });
});

test('a revocation ends the entitlement', async () => {
  const revokedReceipt = createRevokedReceipt(purchaseId);

  expect(await syncReceipts(phone, activeReceipt, revokedReceipt)).toBe(false);
});

test('the revocation of another purchase keeps the entitlement', async () => {
  const revokedReceipt = createRevokedReceipt(randomUUID());

  expect(await syncReceipts(phone, activeReceipt, revokedReceipt)).toBe(true);
});

test('a receipt from before a revocation does not undo it', async () => {
  await mergeDocument(getHashedPath('purchases', purchaseId), {
    ownerId: phone.userId,
    expiresAt: 0,
    issuedAt: Date.now() + HOUR_MS,
  });

  expect(await syncReceipts(phone, activeReceipt)).toBe(false);
});

test('a purchase entitles only the account that presented it last', async () => {
  const otherPhone = await signInPhone();
  await syncReceipts(phone, activeReceipt);

  expect(await syncReceipts(otherPhone, activeReceipt)).toBe(true);
  expect(await syncReceipts(phone, null)).toBe(false);
});

test('receipts are rate-limited for each account', async () => {
  await exhaustRateLimit('receiptsPerUser', phone.userId);

  await expect(syncReceipts(phone, activeReceipt)).rejects.toMatchObject({
    code: 'rateLimited',
  });
});
