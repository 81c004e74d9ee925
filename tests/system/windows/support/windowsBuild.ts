import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { buildCompanion } from '../../../../companion/buildCompanion';
import { RunningProcess } from '../../support/runningProcess';

const REPOSITORY_DIRECTORY = resolve(__dirname, '../../../..');
/** Each Jest worker has its own, so that test files can run in parallel. */
const BUILD_DIRECTORY = join(
  REPOSITORY_DIRECTORY,
  `build/windows-tests/${process.env.JEST_WORKER_ID}`,
);
const COMPANION_DIRECTORY = join(BUILD_DIRECTORY, 'companion');

export const PACKAGE_DIRECTORY = join(BUILD_DIRECTORY, 'windows/Unlatch');
export const HOST_PATH = join(
  BUILD_DIRECTORY,
  'windows-host/provider-host.exe',
);
export const FRAMING_FUZZER_PATH = join(
  BUILD_DIRECTORY,
  'windows-host/framing-fuzzer.exe',
);

function runMake(directory: string, outputDirectory: string): Promise<string> {
  return new RunningProcess([
    'make',
    '--silent',
    `--jobs=${availableParallelism()}`,
    `--directory=${join(REPOSITORY_DIRECTORY, directory)}`,
    `OUTPUT_DIRECTORY=${outputDirectory}`,
    `COMPANION_DIRECTORY=${COMPANION_DIRECTORY}`,
  ]).waitForSuccess();
}

/** Builds the release package, as `npm run build:windows` does, and the test host. */
export async function buildWindowsPrograms(): Promise<void> {
  await buildCompanion(COMPANION_DIRECTORY);
  await runMake('companion/windows', join(BUILD_DIRECTORY, 'windows'));
  await runMake('tests/system/windows', join(BUILD_DIRECTORY, 'windows-host'));
}
