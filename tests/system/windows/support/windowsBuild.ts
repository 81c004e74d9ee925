import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { buildCompanion } from '../../../../companion/buildCompanion';
import { RunningProcess } from '../../support/runningProcess';

const REPOSITORY_DIRECTORY = resolve(__dirname, '../../../..');
const BUILD_DIRECTORY = join(REPOSITORY_DIRECTORY, 'build');

export const PACKAGE_DIRECTORY = join(BUILD_DIRECTORY, 'windows/Unlatch');
export const HOST_PATH = join(
  BUILD_DIRECTORY,
  'windows-host/provider-host.exe',
);

function runMake(directory: string): Promise<string> {
  return new RunningProcess([
    'make',
    '--silent',
    `--jobs=${availableParallelism()}`,
    `--directory=${join(REPOSITORY_DIRECTORY, directory)}`,
  ]).waitForSuccess();
}

/** Builds the release package, as `npm run build:windows` does, and the test host. */
export async function buildWindowsPrograms(): Promise<void> {
  await buildCompanion(join(BUILD_DIRECTORY, 'companion'));
  await runMake('companion/windows');
  await runMake('tests/system/windows');
}
