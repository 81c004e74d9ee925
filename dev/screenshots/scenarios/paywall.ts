import type { RootState } from '../../../src/store/rootReducer';
import { addDevice } from '../sampleState';
import { createPendingPromise, type Scenario } from '../scenario';

function openPaywall(state: RootState): void {
  state.entitlement.active = false;
  state.app.isPaywallOpen = true;
}

export const PAYWALL_SCENARIOS: Scenario[] = [
  {
    name: 'paywall-welcome',
    isMainScreen: true,
    smallPhoneHeight: 880,
    prepareState: openPaywall,
  },
  {
    name: 'paywall-expired',
    prepareState(state) {
      addDevice(state);
      openPaywall(state);
    },
    beforeRender({ services: { billing } }) {
      billing.plans = billing.plans.map(plan => ({ ...plan, trialDays: 0 }));
    },
  },
  {
    name: 'paywall-loading',
    prepareState: openPaywall,
    beforeRender({ services }) {
      services.billing.getPlans = createPendingPromise;
    },
  },
  {
    name: 'paywall-unreachable',
    prepareState: openPaywall,
    beforeRender({ services }) {
      services.billing.isReachable = false;
    },
  },
  {
    name: 'paywall-nothingToRestore',
    prepareState: openPaywall,
    beforeRender: ({ services }) => services.billing.expireSubscription(),
    interact: driver => driver.pressControl('paywall.restore'),
  },
  ...(['cancelled', 'pending', 'refused'] as const).map(
    (outcome): Scenario => ({
      name: `paywall-${outcome}`,
      prepareState: openPaywall,
      beforeRender({ services }) {
        services.billing.purchaseOutcome = outcome;
      },
      interact: driver => driver.pressControl('paywall.startTrial'),
    }),
  ),
];
