import { CALLABLE_SCHEMAS } from '@unlatch/relay/contract';
import { randomUUID } from 'node:crypto';
import { postToCallable } from '../../../../tests/support/cloud/callables';

test.each(Object.keys(CALLABLE_SCHEMAS))(
  '%s rejects a request that is not an object',
  async name => {
    const { error } = await postToCallable(name, 'text');

    expect(error.status).toBe('INVALID_ARGUMENT');
  },
);

test('syncEntitlement rejects an oversized receipt', async () => {
  const receipt = { store: 'playStore', purchaseToken: 'a'.repeat(20_000) };

  const { error } = await postToCallable('syncEntitlement', { receipt });

  expect(error.message).toContain('receipt.purchaseToken');
});

test.each([
  ['sendUnlockPush', { reqId: randomUUID() }],
  ['syncEntitlement', { receipt: null }],
  ['deleteAccount', {}],
])('%s rejects a caller without an ID token', async (name, request) => {
  const { error } = await postToCallable(name, request);

  expect(error.status).toBe('UNAUTHENTICATED');
});
