import { OffsetClock } from '../../dev/fakes/offsetClock';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/node/createFakeServices';
import {
  DEFAULT_APP_TIMEOUTS,
  type AppTimeouts,
} from '../../src/constants/timeouts';
import { registerCleanup } from './cleanup';

/** Deadlines are long, so that a slow machine misses none, and delays are short. */
export const TEST_TIMEOUTS: AppTimeouts = {
  ...DEFAULT_APP_TIMEOUTS,
  attemptTimeoutMs: 20_000,
  connectTimeoutMs: 20_000,
  entitlementTimeoutMs: 20_000,
  handshakeTimeoutMs: 20_000,
  staleReplyToleranceMs: 20_000,
  discoveryTimeoutMs: 50,
  reconnectDelayMs: 50,
};

export type TestServices = FakeServices & { clock: OffsetClock };

/** Returns one simulated phone, on Wi-Fi and with an active trial. */
export function createTestServices(
  overrides: Partial<TestServices> = {},
): TestServices {
  const clock = overrides.clock ?? new OffsetClock();
  registerCleanup(() => clock.cancelAllTimers());
  const services = createFakeServices({
    timeouts: TEST_TIMEOUTS,
    ...overrides,
    clock,
  });
  return { ...services, clock };
}
