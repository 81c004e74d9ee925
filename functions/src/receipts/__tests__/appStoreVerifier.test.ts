import { warn } from 'firebase-functions/logger';
import { createAppStoreVerifier } from '../appStoreVerifier';
import {
  CA_EXTENSION,
  generateChain,
  generateSigningKeys,
  INTERMEDIATE_MARKER,
  signTransaction,
} from './certificateChain';

jest.mock('firebase-functions/logger');

const CATALOG = {
  applicationId: 'app.unlatch.mobile',
  productIds: ['monthly', 'yearly'],
};
const TRANSACTION = {
  bundleId: 'app.unlatch.mobile',
  productId: 'yearly',
  environment: 'Production',
  originalTransactionId: '1000',
  signedDate: Date.parse('2021-06-01'),
  expiresDate: Date.parse('2022-06-01'),
};

async function verifyTransaction(chain, overrides = {}) {
  const verifyReceipt = createAppStoreVerifier(chain.rootCertificate, CATALOG);
  return verifyReceipt(
    await signTransaction(chain, { ...TRANSACTION, ...overrides }),
  );
}

function expectRejection(purchase, expectedCause) {
  expect(purchase).toBeNull();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining(expectedCause));
}

beforeEach(() => jest.clearAllMocks());

describe('transaction', () => {
  test('is accepted although its certificates have expired since signedDate', async () => {
    expect(await verifyTransaction(await generateChain())).toEqual({
      purchaseId: 'appStore:Production:1000',
      expiresAt: TRANSACTION.expiresDate,
      issuedAt: TRANSACTION.signedDate,
    });
  });

  test('from the sandbox has a separate purchaseId', async () => {
    const purchase = await verifyTransaction(await generateChain(), {
      environment: 'Sandbox',
    });

    expect(purchase.purchaseId).toBe('appStore:Sandbox:1000');
  });

  test('grants no time once it is revoked', async () => {
    const purchase = await verifyTransaction(await generateChain(), {
      revocationDate: TRANSACTION.signedDate,
    });

    expect(purchase.expiresAt).toBe(0);
  });

  test.each([
    ['bundleId', 'com.example.other'],
    ['productId', 'other'],
    ['environment', 'Xcode'],
    ['expiresDate', undefined],
  ])('is refused if %s is %s', async (field, value) => {
    const chain = await generateChain();

    expectRejection(await verifyTransaction(chain, { [field]: value }), field);
  });
});

describe('signature', () => {
  test('under another root is refused', async () => {
    const { rootCertificate } = await generateChain();
    const chain = { ...(await generateChain()), rootCertificate };

    expectRejection(await verifyTransaction(chain), 'under trustedRoot');
  });

  test("by a key other than the leaf's is refused", async () => {
    const { privateKey } = await generateSigningKeys();
    const chain = { ...(await generateChain()), signingKey: privateKey };

    expectRejection(await verifyTransaction(chain), 'verification failed');
  });

  test('by a leaf that the intermediate did not sign is refused', async () => {
    const { privateKey } = await generateSigningKeys('P-384');
    const chain = await generateChain({ leaf: { signingKey: privateKey } });

    expectRejection(await verifyTransaction(chain), 'under the intermediate');
  });

  test.each([
    ['leaf certificate lacks extension', { leaf: { extensions: [] } }],
    [
      'leaf certificate is not valid',
      { leaf: { notAfter: new Date('2021-01-01') } },
    ],
    [
      'intermediate certificate is not valid',
      { intermediate: { notBefore: new Date('2021-12-01') } },
    ],
    [
      'intermediate certificate lacks extension',
      { intermediate: { extensions: [CA_EXTENSION] } },
    ],
    [
      'intermediate certificate is not a CA',
      { intermediate: { extensions: [INTERMEDIATE_MARKER] } },
    ],
  ])('is refused if the %s', async (expectedCause, overrides) => {
    const chain = await generateChain(overrides);

    expectRejection(await verifyTransaction(chain), expectedCause);
  });

  test('with an incomplete chain is refused', async () => {
    const chain = await generateChain();
    const x5c = chain.x5c.slice(0, 1);

    expectRejection(await verifyTransaction({ ...chain, x5c }), 'x5c');
  });
});

test('text that is not a JWS is refused', async () => {
  const { rootCertificate } = await generateChain();
  const verifyReceipt = createAppStoreVerifier(rootCertificate, CATALOG);

  expect(await verifyReceipt('receipt')).toBeNull();
});
