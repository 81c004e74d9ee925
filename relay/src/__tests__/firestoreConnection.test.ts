import { ManualClock } from '../../../dev/fakes/manualClock';
import { subscribeToEnvelopes } from '../envelopeSubscription';
import { FirestoreConnection } from '../firestoreConnection';
import { DEFAULT_RELAY_TIMING } from '../relayTimeouts';

// These tests cover the timers. The `.cloud` tests of both clients use the real SDK.
jest.mock('../envelopeDocuments');
jest.mock('firebase/firestore', () => ({
  async terminate(instance) {
    instance.isTerminated = true;
  },
  getDocFromServer: () => new Promise(() => {}),
  onSnapshot: jest.fn(() => () => {}),
}));

const { onSnapshot } = jest.requireMock('firebase/firestore');
const { timeouts } = DEFAULT_RELAY_TIMING;
const stallOperation = () => new Promise(() => {});

let clock;
let instances;
let connection;

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  clock = new ManualClock();
  instances = [];
  const createFirestore = () => {
    instances.push({ isTerminated: false });
    return instances.at(-1);
  };
  connection = new FirestoreConnection(
    { createFirestore },
    { clock, timeouts },
  );
});

describe('an operation', () => {
  test('runs again on a new instance when an established connection stalls', async () => {
    await connection.runOperation(async () => {});
    const operation = jest
      .fn(async () => 'result')
      .mockImplementationOnce(stallOperation);

    const result = connection.runOperation(operation);
    await clock.advanceTime(timeouts.stallTimeoutMs);

    expect(await result).toBe('result');
    expect(instances).toEqual([
      { isTerminated: true },
      { isTerminated: false },
    ]);
  });

  test('does not interrupt a slow handshake', async () => {
    void connection.runOperation(stallOperation);

    await clock.advanceTime(timeouts.operationTimeoutMs - 1);

    expect(instances).toEqual([{ isTerminated: false }]);
  });

  test('terminates its instance on timeout, which discards the queued write', async () => {
    const rejection = connection.runOperation(stallOperation).catch(String);

    await clock.advanceTime(timeouts.operationTimeoutMs);

    expect(await rejection).toContain('timed out');
    expect(instances).toEqual([{ isTerminated: true }]);
  });

  test('runs again after a network error', async () => {
    const operation = jest
      .fn(async () => 'result')
      .mockRejectedValueOnce({ code: 'unavailable' });

    const result = connection.runOperation(operation);
    await clock.advanceTime(timeouts.reconnectDelayMs);

    expect(await result).toBe('result');
  });

  test('rejects immediately when the rules refuse it', async () => {
    const error = { code: 'permission-denied' };

    await expect(
      connection.runOperation(() => Promise.reject(error)),
    ).rejects.toBe(error);
  });

  test('rejects on abortOperations', async () => {
    const result = connection.runOperation(stallOperation);

    connection.abortOperations();

    await expect(result).rejects.toThrow('aborted');
  });
});

test('a stalled best-effort write causes no reconnect', async () => {
  await connection.runOperation(async () => {});

  connection.startBestEffortWrite(stallOperation);
  await clock.advanceTime(timeouts.operationTimeoutMs);

  expect(instances).toEqual([{ isTerminated: false }]);
});

describe('a subscription', () => {
  let connectionStates;
  let subscription;

  function emitSnapshot({ fromCache }) {
    const [, , handleSnapshot] = onSnapshot.mock.lastCall;
    handleSnapshot({ metadata: { fromCache }, docs: [] });
  }

  beforeEach(() => {
    connectionStates = [];
    subscription = subscribeToEnvelopes(connection, { clock, timeouts }, 'id', {
      onConnectionChange: isConnected => connectionStates.push(isConnected),
    });
    emitSnapshot({ fromCache: false });
  });

  test.each([
    ['refuses', () => Promise.reject(new TypeError('fetch failed'))],
    ['drops', stallOperation],
  ])(
    'reconnects once, promptly, after a long outage that %s probes',
    async (_description, failProbe) => {
      fetch.mockImplementation(failProbe);
      emitSnapshot({ fromCache: true });
      await clock.advanceTime(10 * timeouts.keepAliveIntervalMs);
      expect(instances).toHaveLength(1);

      fetch.mockResolvedValue(new Response());
      await clock.advanceTime(timeouts.reconnectDelayMs);

      expect(instances).toHaveLength(2);
    },
  );

  test('waits longer after the server has refused it', async () => {
    const [, , , handleError] = onSnapshot.mock.lastCall;

    handleError({ code: 'permission-denied' });

    await clock.advanceTime(timeouts.refusalRetryDelayMs - 1);
    expect(instances).toHaveLength(1);
    await clock.advanceTime(1);
    expect(instances).toHaveLength(2);
  });

  test('reports a lost connection after offlineDelayMs', async () => {
    emitSnapshot({ fromCache: true });
    await clock.advanceTime(timeouts.offlineDelayMs);

    expect(connectionStates).toEqual([true, false]);
  });

  test('stays connected when it is out of sync only briefly', async () => {
    emitSnapshot({ fromCache: true });
    emitSnapshot({ fromCache: false });
    await clock.advanceTime(timeouts.offlineDelayMs);

    expect(connectionStates).toEqual([true]);
    expect(instances).toHaveLength(1);
  });

  test('reconnects if an expected response and the keep-alive read both stall', async () => {
    subscription.expectResponse();
    await clock.advanceTime(2 * timeouts.stallTimeoutMs);

    expect(instances).toHaveLength(2);
  });

  test('keeps its connection if an expected response arrives', async () => {
    subscription.expectResponse();
    emitSnapshot({ fromCache: false });
    await clock.advanceTime(2 * timeouts.stallTimeoutMs);

    expect(instances).toHaveLength(1);
  });

  test('closes the connection on unsubscribe', () => {
    subscription.unsubscribe();

    expect(instances).toEqual([{ isTerminated: true }]);
  });

  test('sends no probe after unsubscribe', async () => {
    emitSnapshot({ fromCache: true });
    fetch.mockClear();

    subscription.unsubscribe();
    await clock.advanceTime(timeouts.keepAliveIntervalMs);

    expect(fetch).not.toHaveBeenCalled();
  });
});
