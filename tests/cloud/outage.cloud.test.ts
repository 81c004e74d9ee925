import { ManualClock } from '../../dev/fakes/manualClock';
import { createFakeServices } from '../../dev/node/createFakeServices';
import { DEFAULT_APP_TIMEOUTS } from '../../src/constants/timeouts';
import { selectIsCloudOffline } from '../../src/store/selectors/cloudSelectors';
import { selectRequest } from '../../src/store/selectors/requestSelectors';
import { approveRequest } from '../../src/store/thunks/approvalThunks';
import { testConnection } from '../../src/store/thunks/connectionThunks';
import {
  APPROVED,
  approveUnlock,
  startCloudPair,
} from '../support/cloud/cloudApp';
import { startFaultProxy } from '../support/cloud/faultProxy';
import { waitForPendingRequest } from '../support/headlessApp';
import { waitUntil } from '../support/waitUntil';

describe('an internet outage', () => {
  async function startPairInOutage() {
    const proxy = await startFaultProxy();
    const pair = await startCloudPair({
      phoneOptions: { address: proxy.address },
      companionOptions: { address: proxy.address },
    });
    proxy.resetConnections();
    return { ...pair, proxy };
  }

  test('does not prevent an unlock on the same network', async () => {
    const pair = await startPairInOutage();
    pair.services.network.setType('wifi');

    expect(await approveUnlock(pair)).toEqual(APPROVED);
  });

  test('is shown until it ends', async () => {
    const { store, proxy } = await startPairInOutage();

    await waitUntil(() =>
      expect(selectIsCloudOffline(store.getState())).toBe(true),
    );
    proxy.resumeForwarding();
    await waitUntil(() =>
      expect(selectIsCloudOffline(store.getState())).toBe(false),
    );
  });

  test('only delays a request that is raised during it', async () => {
    const pair = await startPairInOutage();
    await waitUntil(() => pair.companion.getState().relay === 'offline');

    const unlock = approveUnlock(pair);
    pair.proxy.resumeForwarding();

    expect(await unlock).toEqual(APPROVED);
  });
});

describe('a reply through a stalled connection', () => {
  const ATTEMPT_TIMEOUT_MS = 3_000;
  const RETRY_DELAYS_MS = [1_000, 2_000, 4_000];
  const TOTAL_DURATION_MS = 4 * ATTEMPT_TIMEOUT_MS + 1_000 + 2_000 + 4_000;

  /** The app and the companion run on a manual clock, with the release timeouts. */
  async function approveDuringStall() {
    const proxy = await startFaultProxy();
    const clock = new ManualClock();
    const pair = await startCloudPair({
      phoneOptions: {
        address: proxy.address,
        services: createFakeServices({ clock }),
      },
    });
    const { result } = pair.companion.raiseRequest({ kind: 'sudo' });
    const requestId = await waitForPendingRequest(pair.store);
    const sendEnvelope = jest.spyOn(pair.cloud, 'sendEnvelope');
    proxy.stallAllConnections();
    void pair.store.dispatch(approveRequest(requestId));
    await waitUntil(() => sendEnvelope.mock.calls.length === 1);

    const getRequest = () => selectRequest(pair.store.getState(), requestId);
    return { ...pair, proxy, clock, result, sendEnvelope, getRequest };
  }

  test("is retried 1, 2 and 4 s after each attempt's timeout, and then fails", async () => {
    const { clock, sendEnvelope, getRequest } = await approveDuringStall();

    for (const delayMs of RETRY_DELAYS_MS) {
      sendEnvelope.mockClear();
      await clock.advanceTime(ATTEMPT_TIMEOUT_MS + delayMs - 1);
      expect(sendEnvelope).not.toHaveBeenCalled();
      await clock.advanceTime(1);
      expect(sendEnvelope).toHaveBeenCalledTimes(1);
    }
    await clock.advanceTime(ATTEMPT_TIMEOUT_MS);

    expect(getRequest()).toMatchObject({
      state: 'failed',
      failure: 'unconfirmed',
    });
  });

  test('unlocks if the stall ends during a retry', async () => {
    const { clock, proxy, result } = await approveDuringStall();
    await clock.advanceTime(ATTEMPT_TIMEOUT_MS + RETRY_DELAYS_MS[0]);

    proxy.resumeForwarding();

    expect((await result).outcome).toBe('approved');
  });

  test('does not unlock when every attempt arrives after the request failed', async () => {
    const { clock, proxy, store, device, result, sendEnvelope, getRequest } =
      await approveDuringStall();
    await clock.advanceTime(TOTAL_DURATION_MS);
    expect(getRequest().state).toBe('failed');

    proxy.resumeForwarding();
    await Promise.all(sendEnvelope.mock.results.map(({ value }) => value));
    // The companion answers in order, so it has now processed every reply.
    await store.dispatch(testConnection(device.id));
    await clock.advanceTime(DEFAULT_APP_TIMEOUTS.requestLifetimeMs);

    expect((await result).outcome).toBe('expired');
  });
});
