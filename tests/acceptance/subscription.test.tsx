import {
  findButton,
  findHeading,
  pressButton,
} from '../support/screens/controls';
import { openDevice, openTab, runSwipeAction } from '../support/screens/flows';
import { pairPhone, renderPairedApp } from '../support/screens/pairedPhone';
import { closeApp, renderApp } from '../support/screens/renderApp';
import { createTestServices, TEST_TIMEOUTS } from '../support/testServices';
import { NO_ENTITLEMENT } from '../../dev/fakes/fakeBilling';

const HOUR_MS = 3_600_000;

async function renderExpiredSubscription() {
  const phone = await pairPhone();
  phone.services.billing.expireSubscription();
  await renderApp(phone.services);
  await findHeading('Keep unlocking');
  return phone;
}

test('the first launch shows the paywall, and the trial leads to Devices', async () => {
  const services = createTestServices();
  services.billing.entitlement = NO_ENTITLEMENT;
  await renderApp(services);
  await findHeading('Skip the password');

  await pressButton('Start free trial');

  expect(await findHeading('No computers yet')).toBeOnTheScreen();
});

describe('after the subscription has expired', () => {
  test('a restored purchase unlocks again', async () => {
    const { services, companion } = await renderExpiredSubscription();
    services.billing.restorablePlan = 'yearly';

    await pressButton('Restore purchase');
    const { result } = companion.raiseRequest({ kind: 'lock' });
    await pressButton('Approve');

    expect(await result).toMatchObject({ outcome: 'approved' });
  });

  test.each(['cancelled', 'pending', 'refused'])(
    'a %s purchase does not unlock',
    async purchaseOutcome => {
      const { services, companion } = await renderExpiredSubscription();
      services.billing.purchaseOutcome = purchaseOutcome;

      await pressButton('Start free trial');
      const { result } = companion.raiseRequest({ kind: 'lock' });

      expect(await result).toEqual({ outcome: 'noEntitlement' });
      expect(await findHeading('Keep unlocking')).toBeOnTheScreen();
    },
  );

  test.each(['Unlock now', 'Wake'])(
    '%s leads back to the paywall',
    async action => {
      await renderExpiredSubscription();
      await pressButton('Close');

      await runSwipeAction(action);

      expect(await findHeading('Keep unlocking')).toBeOnTheScreen();
    },
  );

  test('Unpair stays available', async () => {
    await renderExpiredSubscription();
    await pressButton('Close');

    await openDevice();

    expect(await findButton('Unpair this computer')).toBeEnabled();
  });

  test('Delete all data stays available', async () => {
    await renderExpiredSubscription();
    await pressButton('Close');

    await openTab('Settings');

    expect(await findButton('Delete all data')).toBeEnabled();
  });
});

describe('while the store is unreachable', () => {
  async function renderAfterOutage(hourCount) {
    const phone = await pairPhone();
    phone.services.billing.isReachable = false;
    phone.services.clock.advanceTime(hourCount * HOUR_MS);
    await renderApp(phone.services);
    return phone;
  }

  test('the cached entitlement unlocks after 71 hours', async () => {
    const { companion } = await renderAfterOutage(71);

    const { result } = companion.raiseRequest({ kind: 'lock' });
    await pressButton('Approve');

    expect(await result).toMatchObject({ outcome: 'approved' });
  });

  test('a request shows the paywall after 73 hours', async () => {
    const { companion } = await renderAfterOutage(73);
    await pressButton('Close');

    const { result } = companion.raiseRequest({ kind: 'lock' });

    expect(await findHeading('Keep unlocking')).toBeOnTheScreen();
    expect(await result).toEqual({ outcome: 'noEntitlement' });
  });

  test('setting the clock back does not restore an outdated cache', async () => {
    const { services } = await renderAfterOutage(73);
    await closeApp();

    services.clock.shiftWallClock(-72 * HOUR_MS);
    await renderApp(services);

    expect(await findHeading('Keep unlocking')).toBeOnTheScreen();
  });
});

test('a store that never answers does not delay the sheet', async () => {
  const { services, companion } = await renderPairedApp({
    services: createTestServices({
      timeouts: { ...TEST_TIMEOUTS, entitlementTimeoutMs: HOUR_MS },
    }),
  });
  services.billing.getEntitlement = () => new Promise(() => {});

  companion.raiseRequest({ kind: 'sudo' });

  expect(await findHeading('Allow sudo?')).toBeOnTheScreen();
});
