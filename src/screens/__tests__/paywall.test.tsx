import { screen } from '@testing-library/react-native';
import {
  expectAlert,
  expectHeading,
  getButton,
  pressControl,
  renderScreens,
} from './screenTestUtils';

function renderPaywall(billingOverrides = {}) {
  return renderScreens(
    state => {
      state.entitlement.active = false;
      state.app.isPaywallOpen = true;
    },
    ({ services }) => {
      services.billing.expireSubscription();
      Object.assign(services.billing, billingOverrides);
    },
  );
}

it('states the billed price of the selected plan with the trial', async () => {
  await renderPaywall();
  await pressControl('Monthly', 'radio');
  expect(
    screen.getByText('$1.99 a month after a 7-day free trial'),
  ).toBeOnTheScreen();
});

it('mentions no trial to an account that is not eligible', async () => {
  await renderPaywall({
    plans: [
      {
        id: 'monthly',
        displayPrice: '€2',
        priceMicros: 2_000_000,
        trialDays: 0,
      },
    ],
  });
  expect(getButton('Subscribe')).toBeOnTheScreen();
  expect(screen.queryByText(/trial/)).toBeNull();
});

it('purchases the selected plan', async () => {
  const { services } = await renderPaywall();
  await pressControl('Monthly', 'radio');
  await pressControl('Start free trial');
  expect(services.billing.purchasedPlans).toEqual(['monthly']);
});

it.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Purchase pending'],
  ['refused', 'Purchase declined'],
])('explains a %s purchase', async (purchaseOutcome, message) => {
  await renderPaywall({ purchaseOutcome });
  await pressControl('Start free trial');
  expectAlert(message);
});

it('says that there is nothing to restore', async () => {
  await renderPaywall();
  await pressControl('Restore purchase');
  expectAlert('Nothing to restore');
});

it('closes after a restore', async () => {
  await renderPaywall({ restorablePlan: 'yearly' });
  await pressControl('Restore purchase');
  expectHeading('Devices');
});

it('loads the plans once the store is reachable again', async () => {
  const { services } = await renderPaywall({ isReachable: false });
  expectAlert('Can’t reach the store');
  services.billing.isReachable = true;
  await pressControl('Try again');
  expect(screen.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

it('opens the terms', async () => {
  const { services } = await renderPaywall();
  await pressControl('Terms', 'link');
  expect(services.phone.openedUrls).toEqual([services.getLinkUrl('terms')]);
});
