import { getRelayErrorCode } from '../relayError';

test.each([
  [{ code: 'permission-denied' }, 'refused'],
  [{ code: 'unavailable' }, 'unreachable'],
  [{ code: 'auth/network-request-failed' }, 'unreachable'],
  [{ code: 'auth/timeout' }, 'unreachable'],
  [{ code: 'auth/internal-error' }, 'unreachable'],
  [{ code: 'auth/too-many-requests' }, 'rateLimited'],
  [{ code: 'auth/configuration-not-found' }, 'refused'],
  [{ code: 'auth/api-key-not-valid.-please-pass-a-valid-api-key.' }, 'refused'],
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
