import { ManualClock } from '../manualClock';
import { OffsetClock } from '../offsetClock';

const HOUR_MS = 3_600_000;

describe.each([
  ['ManualClock', () => new ManualClock()],
  ['OffsetClock', () => new OffsetClock()],
])('%s', (_name, createClock) => {
  test('advanceTime fires due timers in deadline order', async () => {
    const clock = createClock();
    const firedTimers = [];
    clock.startTimer(2 * HOUR_MS, () => firedTimers.push('second'));
    clock.startTimer(HOUR_MS, () => firedTimers.push('first'));
    const cancelLast = clock.startTimer(9 * HOUR_MS, () =>
      firedTimers.push('last'),
    );

    await clock.advanceTime(2 * HOUR_MS);
    cancelLast();

    expect(firedTimers).toEqual(['first', 'second']);
  });

  test('a timer that an earlier callback cancels does not fire', async () => {
    const clock = createClock();
    const callback = jest.fn();
    const cancelTimer = clock.startTimer(2 * HOUR_MS, callback);
    clock.startTimer(HOUR_MS, cancelTimer);

    await clock.advanceTime(3 * HOUR_MS);

    expect(callback).not.toHaveBeenCalled();
  });

  test('shiftWallClock does not move monotonic time', () => {
    const clock = createClock();
    const epochMs = clock.getEpochMs();
    const monotonicMs = clock.getMonotonicMs();

    clock.shiftWallClock(-HOUR_MS);

    expect(clock.getEpochMs()).toBeLessThan(epochMs);
    expect(clock.getMonotonicMs()).toBeGreaterThanOrEqual(monotonicMs);
  });
});

test('ManualClock fires a timer that a promise continuation starts', async () => {
  const clock = new ManualClock();
  const waitForTimer = delayMs =>
    new Promise(resolve => clock.startTimer(delayMs, resolve));
  const firedAtMs = waitForTimer(100)
    .then(() => waitForTimer(200))
    .then(() => clock.getMonotonicMs());

  await clock.advanceTime(1_000);

  await expect(firedAtMs).resolves.toBe(300);
});

test('OffsetClock fires a timer without advanceTime', async () => {
  const clock = new OffsetClock();

  const result = new Promise(resolve =>
    clock.startTimer(1, () => resolve('fired')),
  );

  await expect(result).resolves.toBe('fired');
});
