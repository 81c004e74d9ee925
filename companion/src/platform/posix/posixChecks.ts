import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import type { DoctorCheck } from '../platform';
import { runProgram } from '../subprocess';
import {
  GROUP_AND_OTHER_ACCESS,
  GROUP_AND_OTHER_WRITE,
  hasAnyModeBit,
} from './fileMode';
import {
  DAEMON_SCRIPT_PATH,
  HOTKEY_HELPER_PATH,
  INSTALL_DIRECTORY,
  PAM_MODULE_PATH,
  PASSWORD_HELPER_PATH,
} from './posixPaths';

const PASSWORD_SERVICE_PATH = '/etc/pam.d/unlatch';
const NATIVE_PROGRAM_PATHS = [
  PAM_MODULE_PATH,
  PASSWORD_HELPER_PATH,
  HOTKEY_HELPER_PATH,
];

type Problem = Omit<Extract<DoctorCheck, { fix: string }>, 'name'>;

export function createCheck(
  name: string,
  hasPassed: boolean,
  passedDetail: string,
  problem: Problem,
): DoctorCheck {
  return hasPassed
    ? { status: 'passed', name, detail: passedDetail }
    : { name, ...problem };
}

export function canRunProgram(
  program: string,
  programArguments: readonly string[],
): Promise<boolean> {
  return runProgram(program, programArguments).then(
    () => true,
    () => false,
  );
}

/** True if `path` exists and either root does not own it or its mode has a bit of `modeMask`. */
function isOpenToOtherUsers(path: string, modeMask: number): boolean {
  if (!existsSync(path)) {
    return false;
  }
  const { uid, mode } = statSync(path);
  return uid !== 0 || hasAnyModeBit(mode, modeMask);
}

function checkInstalledFiles(guidePath: string): DoctorCheck {
  const missingPaths = [...NATIVE_PROGRAM_PATHS, PASSWORD_SERVICE_PATH].filter(
    path => !existsSync(path),
  );
  return createCheck(
    'Installed files',
    missingPaths.length === 0,
    `In ${INSTALL_DIRECTORY}.`,
    {
      status: 'failed',
      detail: `Missing: ${missingPaths.join(', ')}.`,
      fix: `Repeat "Build and install" in ${guidePath}.`,
    },
  );
}

function checkProgramPermissions(nodePaths: string[]): DoctorCheck {
  const writablePaths = [
    INSTALL_DIRECTORY,
    DAEMON_SCRIPT_PATH,
    ...nodePaths,
    ...NATIVE_PROGRAM_PATHS,
    PASSWORD_SERVICE_PATH,
  ].filter(path => isOpenToOtherUsers(path, GROUP_AND_OTHER_WRITE));
  const pathList = writablePaths.join(' ');
  return createCheck(
    'Program permissions',
    writablePaths.length === 0,
    'Only root can change Unlatch.',
    {
      status: 'failed',
      detail: `Other users can change ${pathList}.`,
      fix: `sudo chown -R root ${pathList} && sudo chmod -R go-w ${pathList}`,
    },
  );
}

function listAncestors(path: string): string[] {
  const parent = dirname(path);
  return parent === path ? [] : [...listAncestors(parent), parent];
}

/** Write access to a directory is enough to replace everything below it. */
function checkAncestorPermissions(nodePaths: string[]): DoctorCheck {
  const ancestors = [INSTALL_DIRECTORY, ...nodePaths].flatMap(listAncestors);
  const writablePaths = [...new Set(ancestors)].filter(path =>
    isOpenToOtherUsers(path, GROUP_AND_OTHER_WRITE),
  );
  const pathList = writablePaths.join(' ');
  return createCheck(
    'Folder permissions',
    writablePaths.length === 0,
    'Only root can replace Unlatch and Node.js.',
    {
      status: 'failed',
      detail: `Other users can replace programs in ${pathList}.`,
      fix: `sudo chown root ${pathList} && sudo chmod go-w ${pathList}`,
    },
  );
}

function checkStatePermissions(stateDirectory: string): DoctorCheck {
  const isPrivate = !isOpenToOtherUsers(stateDirectory, GROUP_AND_OTHER_ACCESS);
  return createCheck(
    'Key permissions',
    isPrivate,
    `Only root can read ${stateDirectory}.`,
    {
      status: 'failed',
      detail: `Other users can open ${stateDirectory}.`,
      fix: `sudo chown -R root ${stateDirectory} && sudo chmod -R go= ${stateDirectory}`,
    },
  );
}

/** `nodePaths` has each path at which the service looks for Node.js. */
export function runFileChecks(
  stateDirectory: string,
  guidePath: string,
  nodePaths: string[],
): DoctorCheck[] {
  return [
    checkInstalledFiles(guidePath),
    checkProgramPermissions(nodePaths),
    checkAncestorPermissions(nodePaths),
    checkStatePermissions(stateDirectory),
  ];
}
