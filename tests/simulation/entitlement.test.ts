import { attemptUnlock, startPairedSimulation } from './support/simulation';

const HOUR_MS = 60 * 60 * 1000;

async function relaunchOfflineAfter(
  { clock, phone },
  durationMs,
  wallClockShiftMs = 0,
) {
  await phone.quitApp();
  phone.billing.isReachable = false;
  await clock.advanceTime(durationMs);
  clock.shiftWallClock(wallClockShiftMs);
  await phone.launchApp();
}

test.each([
  [71, 'approved'],
  [73, 'noEntitlement'],
])(
  'after %i h without the store, a request ends as %s',
  async (hourCount, expectedOutcome) => {
    const context = await startPairedSimulation();

    await relaunchOfflineAfter(context, hourCount * HOUR_MS);

    expect(await attemptUnlock(context.computer, context.phone)).toBe(
      expectedOutcome,
    );
  },
);

test('setting the clock back does not extend the cache', async () => {
  const context = await startPairedSimulation();

  await relaunchOfflineAfter(context, 73 * HOUR_MS, -72 * HOUR_MS);

  expect(await attemptUnlock(context.computer, context.phone)).toBe(
    'noEntitlement',
  );
});

test('a valid cache shows the request without waiting for the store', async () => {
  const { computer, phone } = await startPairedSimulation();
  phone.billing.getEntitlement = () => new Promise(() => {});

  await computer.deliverRequest();

  expect(phone.shownRequest.state).toBe('pending');
});

test('an expiry that the cache does not know yet replaces the sheet with the paywall', async () => {
  const { computer, phone } = await startPairedSimulation();
  phone.billing.expireSubscription();

  await computer.deliverRequest();

  expect(phone.state).toMatchObject({
    app: { isPaywallOpen: true },
    sheet: { content: null },
  });
});

test('a renewal that the cache does not know yet lets the request through', async () => {
  const { computer, phone } = await startPairedSimulation();
  phone.billing.expireSubscription();
  await phone.restartApp();

  phone.billing.activateSubscription('monthly');

  expect(await attemptUnlock(computer, phone)).toBe('approved');
});
