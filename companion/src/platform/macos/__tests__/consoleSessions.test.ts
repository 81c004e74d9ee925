import { hasLockedSession } from '../consoleSessions';

const SESSIONS_JSON = JSON.stringify([
  {
    kCGSSessionUserNameKey: 'lockeduser',
    kCGSSessionUserIDKey: 501,
    CGSSessionScreenIsLocked: true,
  },
  { kCGSSessionUserNameKey: 'activeuser', kCGSSessionUserIDKey: 502 },
  { kCGSSessionOnConsoleKey: false },
]);

test.each([
  ['lockeduser', true],
  ['activeuser', false],
  ['absentuser', false],
])('hasLockedSession of %s is %s', (user, expected) => {
  expect(hasLockedSession(SESSIONS_JSON, user)).toBe(expected);
});
