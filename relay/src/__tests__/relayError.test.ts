import { getRelayErrorCode } from '../relayError';

test.each([
  [{ code: 'permission-denied' }, 'refused'],
  [{ code: 'unavailable' }, 'unreachable'],
  [{ code: 'auth/network-request-failed' }, 'unreachable'],
  [{ code: 'functions/deadline-exceeded' }, 'unreachable'],
  [{ code: 'functions/resource-exhausted' }, 'rateLimited'],
  [
    { code: 'functions/invalid-argument', details: { reason: 'wrongCode' } },
    'wrongCode',
  ],
  [
    { code: 'functions/invalid-argument', details: { reason: 'newReason' } },
    'refused',
  ],
  [undefined, 'unreachable'],
])('%j is %s', (error, expectedCode) => {
  expect(getRelayErrorCode(error)).toBe(expectedCode);
});
