import { act, screen } from '@testing-library/react-native';
import { CloudError } from '../../services/cloudService';
import {
  expectAlert,
  expectHeading,
  fillField,
  pressControl,
  renderScreens,
} from './screenTestUtils';

async function submitEmail(cloudOverrides = {}, email = 'owner@example.com') {
  const fixture = await renderScreens();
  Object.assign(fixture.cloud, cloudOverrides);
  await pressControl('Pair a computer');
  await pressControl('Cloud', 'radio');
  await fillField('Email address', email);
  await pressControl('Send code');
}

function createFailingCall(code) {
  return () => Promise.reject(new CloudError(code, code));
}

it('rejects a malformed address', async () => {
  await submitEmail({}, 'owner');
  expectAlert('Enter an address like you@example.com');
});

it('selects Cloud as soon as the sixth digit is entered', async () => {
  await submitEmail();
  await fillField('Sign-in code', '123456');
  expect(screen.getByRole('radio', { name: 'Cloud' })).toBeChecked();
});

it('leaves Wi-Fi selected when sign-in is abandoned', async () => {
  await submitEmail();
  await pressControl('Back');
  expect(screen.getByRole('radio', { name: 'Wi-Fi' })).toBeChecked();
});

it.each([
  ['unreachable', 'Can’t reach Cloud'],
  ['rateLimited', 'Too many attempts'],
])('explains the error %s of a code request', async (code, message) => {
  await submitEmail({ requestSignInCode: createFailingCall(code) });
  expectAlert(message);
});

it.each([
  ['wrongCode', 'That code is wrong'],
  ['expiredCode', 'That code has expired'],
])('explains the error %s of a sign-in', async (code, message) => {
  await submitEmail({ signIn: createFailingCall(code) });
  await fillField('Sign-in code', '123456');
  expectAlert(message);
});

it('confirms that a new code was sent', async () => {
  await submitEmail();
  await pressControl('Send a new code');
  expectAlert('New code sent');
});

it('keeps the address when the owner goes back to change it', async () => {
  await submitEmail();
  await pressControl('Change email');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'owner@example.com',
  );
});

it('ignores the response to a cancelled code request', async () => {
  let resolveRequest;
  await submitEmail({
    requestSignInCode: () => new Promise(resolve => (resolveRequest = resolve)),
  });
  await pressControl('Cancel');
  await act(async () => resolveRequest());
  expectHeading('Sign in to use Cloud');
});
