import { createRelayConnector } from '../connectRelay';

test('calls made while the transport loads are forwarded in order', async () => {
  const calls = [];
  const relay = createRelayConnector(async () => ({
    sendUnlockRequest: envelope => calls.push(`send ${envelope.reqId}`),
    cancelUnlockRequest: envelope => calls.push(`cancel ${envelope.reqId}`),
    close: async () => calls.push('close'),
  }))({});

  relay.sendUnlockRequest({ reqId: '1' });
  relay.cancelUnlockRequest({ reqId: '1' });
  await relay.close();

  expect(calls).toEqual(['send 1', 'cancel 1', 'close']);
});

describe('if the transport fails to load', () => {
  const connectRelay = createRelayConnector(async () => {
    throw new Error('firebase.apiKey is not set');
  });

  test('the status names the cause', async () => {
    const onStatusChange = jest.fn();

    await connectRelay({ onStatusChange }).close();

    expect(onStatusChange).toHaveBeenCalledWith({
      state: 'offline',
      reason: expect.stringContaining('firebase.apiKey is not set'),
    });
  });

  test('sendUnpair rejects, so that the daemon keeps the envelope', async () => {
    const relay = connectRelay({ onStatusChange: jest.fn() });

    await expect(relay.sendUnpair({})).rejects.toThrow('unavailable');
  });
});
