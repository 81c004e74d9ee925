import { verifyPassword } from '../passwordVerifier';
import { createFakeAccountApi } from './fakeAccountApi';

const ERROR_LOGON_FAILURE = 1326;

function verifyWithResult(errorCode, user = 'TestUser', password = 'secret') {
  const api = createFakeAccountApi({ attemptLogon: async () => errorCode });
  return verifyPassword(api, user, password);
}

it('accepts a password that Windows accepts', async () => {
  expect(await verifyWithResult(0)).toEqual({ isValid: true });
});

it('accepts a correct password that consists of digits', async () => {
  expect(await verifyWithResult(0, 'TestUser', '123456')).toEqual({
    isValid: true,
  });
});

it.each([
  ['TestUser', '.', 'TestUser'],
  ['EXAMPLE\\TestUser', 'EXAMPLE', 'TestUser'],
  ['owner', 'MicrosoftAccount', 'owner@example.com'],
])('makes one logon attempt for %s, as %s\\%s', async (user, domain, name) => {
  const attemptLogon = jest.fn(async () => ERROR_LOGON_FAILURE);

  await verifyPassword(createFakeAccountApi({ attemptLogon }), user, 'secret');

  expect(attemptLogon.mock.calls).toEqual([[domain, name, 'secret']]);
});

it('names a PIN as the cause of a refused number', async () => {
  expect(
    await verifyWithResult(ERROR_LOGON_FAILURE, 'TestUser', '4821'),
  ).toEqual({
    isValid: false,
    reason: expect.stringContaining('looks like your PIN'),
  });
});

it('names a passwordless account as a cause for a Microsoft account', async () => {
  expect(await verifyWithResult(ERROR_LOGON_FAILURE, 'owner')).toEqual({
    isValid: false,
    reason: expect.stringContaining('owner@example.com is passwordless'),
  });
});

it('does not mention Microsoft accounts for a local account', async () => {
  expect(await verifyWithResult(ERROR_LOGON_FAILURE)).toEqual({
    isValid: false,
    reason: expect.not.stringContaining('Microsoft'),
  });
});

it.each([
  [1311, 'cannot reach the domain'],
  [1330, 'has expired'],
  [1331, 'is disabled'],
  [1385, 'not allowed to sign in'],
  [1907, 'must be changed'],
  [1909, 'is locked'],
  [1722, 'net helpmsg 1722'],
])(
  'rejects for error %i instead of reporting a wrong password',
  async (errorCode, expectedText) => {
    await expect(verifyWithResult(errorCode)).rejects.toMatchObject({
      code: 'passwordRefused',
      message: expect.stringContaining(expectedText),
    });
  },
);
