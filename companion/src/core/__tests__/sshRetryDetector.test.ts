import { ManualClock } from '../../../../dev/fakes/manualClock';
import {
  SSH_RETRY_WINDOW_MS,
  SshRetryDetector,
} from '../unlock/sshRetryDetector';

const PARAMETERS = {
  kind: 'ssh',
  user: 'testuser',
  host: 'deploy@server.test',
  sshProcessId: 100,
};

let clock;
let detector;

beforeEach(() => {
  clock = new ManualClock();
  detector = new SshRetryDetector(clock);
  detector.recordUnlock(PARAMETERS);
});

test('a second prompt of the same process is a retry', () => {
  expect(detector.isRetry(PARAMETERS)).toBe(true);
});

test.each([
  { sshProcessId: 101 },
  { host: 'deploy@other.test' },
  { user: 'otheruser' },
])('a prompt with %j is not a retry', overrides => {
  expect(detector.isRetry({ ...PARAMETERS, ...overrides })).toBe(false);
});

test('a process id can be reused after the retry window', async () => {
  await clock.advanceTime(SSH_RETRY_WINDOW_MS);
  expect(detector.isRetry(PARAMETERS)).toBe(false);
});

test('a request without sshProcessId is never a retry', () => {
  const parameters = { kind: 'sudo', user: 'testuser' };
  detector.recordUnlock(parameters);
  expect(detector.isRetry(parameters)).toBe(false);
});
