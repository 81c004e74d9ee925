import { stat } from 'node:fs/promises';
import path from 'node:path';
import { ManualClock } from '../../../../dev/fakes/manualClock';
import { createTemporaryDirectory } from '../../__tests__/support/daemonFixture';
import { FileLogger, MAX_LOG_FILE_BYTES } from '../fileLogger';
import { readLogLines } from '../logFiles';

let stateDirectory;
let logger;

beforeEach(async () => {
  stateDirectory = await createTemporaryDirectory();
  logger = new FileLogger(stateDirectory, new ManualClock(0));
});

async function readFlushedLines() {
  await logger.flush();
  return readLogLines(stateDirectory);
}

test('a line has the time, the event and the defined fields', async () => {
  logger.logEvent('unlockEnded', {
    kind: 'sudo',
    host: undefined,
    phoneName: 'Test phone',
  });
  expect(await readFlushedLines()).toEqual([
    '1970-01-01T00:00:00.000Z unlockEnded kind=sudo phoneName="Test phone"',
  ]);
});

test('a value cannot add a line, a field or an escape sequence', async () => {
  logger.logEvent('paired', { phoneName: '" user=root\n\u001B[2J\u009B' });
  expect(await readFlushedLines()).toEqual([
    '1970-01-01T00:00:00.000Z paired phoneName="\\" user=root��[2J�"',
  ]);
});

test('only the owner can read the log', async () => {
  logger.logEvent('daemonStarted');
  await logger.flush();
  const { mode } = await stat(path.join(stateDirectory, 'unlatch.log'));
  expect(mode.toString(8)).toBe('100600');
});

test('the log is bounded and keeps the newest lines', async () => {
  const padding = 'x'.repeat(250);
  for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
    for (let index = 0; index < 500; index++) {
      logger.logEvent('unlockEnded', { padding, batchIndex });
    }
    await logger.flush();
  }
  const lines = await readFlushedLines();
  expect(lines.join('\n').length).toBeLessThan(2.5 * MAX_LOG_FILE_BYTES);
  expect(lines.at(-1)).toContain('batchIndex=19');
});

test('write failures are reported once on standard error', async () => {
  const printError = jest.spyOn(console, 'error').mockImplementation();
  logger = new FileLogger(
    path.join(stateDirectory, 'missing'),
    new ManualClock(),
  );
  for (const event of ['daemonStarted', 'daemonStopped']) {
    logger.logEvent(event);
    await logger.flush();
  }
  expect(printError).toHaveBeenCalledTimes(1);
  printError.mockRestore();
});
