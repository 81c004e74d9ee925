import { CloudError } from '../../../src/services/cloudService';
import { SAMPLE_ACCOUNT } from '../sampleState';
import { createPendingPromise, type Scenario } from '../scenario';
import type { ScreenDriver } from '../screenDriver';

async function openSignIn(driver: ScreenDriver): Promise<void> {
  await driver.pressControl('common.pairComputer');
  await driver.pressControl('common.mode.cloud', 'radio');
}

async function submitEmail(driver: ScreenDriver): Promise<void> {
  await openSignIn(driver);
  await driver.fillField('signIn.email.label', SAMPLE_ACCOUNT.email);
  await driver.pressControl('signIn.email.submit');
}

export const SIGN_IN_SCENARIOS: Scenario[] = [
  { name: 'signIn-email', isMainScreen: true, interact: openSignIn },
  {
    name: 'signIn-sending',
    beforeRender({ cloud }) {
      cloud.requestSignInCode = createPendingPromise;
    },
    interact: submitEmail,
  },
  { name: 'signIn-code', isMainScreen: true, interact: submitEmail },
  {
    name: 'signIn-resent',
    async interact(driver) {
      await submitEmail(driver);
      await driver.pressControl('signIn.code.resend');
    },
  },
  ...(['unreachable', 'rateLimited', 'invalidEmail', 'refused'] as const).map(
    (code): Scenario => ({
      name: `signIn-${code}`,
      beforeRender({ cloud }) {
        cloud.requestSignInCode = () =>
          Promise.reject(new CloudError(code, code));
      },
      interact: submitEmail,
    }),
  ),
  ...(['wrongCode', 'expiredCode'] as const).map((code): Scenario => ({
    name: `signIn-${code}`,
    beforeRender({ cloud }) {
      cloud.signIn = () => Promise.reject(new CloudError(code, code));
    },
    async interact(driver) {
      await submitEmail(driver);
      await driver.fillField('signIn.code.label', '204816');
    },
  })),
];
