import { ManualClock } from '../../../dev/fakes/manualClock';
import { pollUntilReachable } from '../reachability';
import { DEFAULT_RELAY_TIMING } from '../relayTimeouts';

const { timeouts } = DEFAULT_RELAY_TIMING;
const INTERVAL_MS = timeouts.reconnectDelayMs;

const getProbeSignals = () => fetch.mock.calls.map(([, { signal }]) => signal);

let clock;
let onReachable;
let stopPolling;

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  clock = new ManualClock();
  onReachable = jest.fn();
  stopPolling = pollUntilReachable(
    { clock, timeouts },
    'http://127.0.0.1',
    INTERVAL_MS,
    onReachable,
  );
});

afterEach(() => jest.restoreAllMocks());

test('responses that take longer than intervalMs call onReachable once', async () => {
  const latencyMs = timeouts.probeTimeoutMs - 1;
  fetch.mockImplementation(
    () =>
      new Promise(resolve =>
        clock.startTimer(latencyMs, () => resolve(new Response())),
      ),
  );

  await clock.advanceTime(3 * timeouts.probeTimeoutMs);

  expect(onReachable).toHaveBeenCalledTimes(1);
});

test('each probe is aborted after its own probeTimeoutMs', async () => {
  await clock.advanceTime(INTERVAL_MS + timeouts.probeTimeoutMs);

  const [firstSignal, secondSignal] = getProbeSignals();
  expect(firstSignal.aborted).toBe(true);
  expect(secondSignal.aborted).toBe(false);
});

test('stopping aborts every pending probe', async () => {
  await clock.advanceTime(2 * INTERVAL_MS);

  stopPolling();

  expect(getProbeSignals().map(({ aborted }) => aborted)).toEqual([true, true]);
});
