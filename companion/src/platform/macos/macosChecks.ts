import { join } from 'node:path';
import type { DoctorCheck, Platform } from '../platform';
import { hasUnlatchAuthRules } from '../posix/pamFiles';
import {
  canRunProgram,
  createCheck,
  runFileChecks,
} from '../posix/posixChecks';
import { INSTALL_DIRECTORY } from '../posix/posixPaths';

const GUIDE_PATH = 'docs/macos.md';
const LAUNCHD_LABEL = 'app.unlatch.companion';
const NODE_PATH = join(INSTALL_DIRECTORY, 'node');

/** Each prompt has its own PAM file, and the owner may leave any of them unchanged. */
const PAM_FILE_BY_PROMPT = {
  sudo: 'sudo_local',
  'Lock screen': 'screensaver',
  'Login and permission prompts': 'authorization',
};

export function runPamChecks(pamDirectory: string): DoctorCheck[] {
  return Object.entries(PAM_FILE_BY_PROMPT).map(([promptName, fileName]) => {
    const path = join(pamDirectory, fileName);
    return createCheck(
      promptName,
      hasUnlatchAuthRules(path),
      `The PAM lines are in ${path}.`,
      {
        status: 'warning',
        detail: `Unlatch's three auth lines are missing or out of order in ${path}.`,
        fix: `Follow "Turn it on" in ${GUIDE_PATH}.`,
      },
    );
  });
}

async function checkLaunchdJob(): Promise<DoctorCheck> {
  const isLoaded = await canRunProgram('/bin/launchctl', [
    'print',
    `system/${LAUNCHD_LABEL}`,
  ]);
  return createCheck(
    'Start at boot',
    isLoaded,
    `launchd runs ${LAUNCHD_LABEL}.`,
    {
      status: 'failed',
      detail: `launchd has not loaded ${LAUNCHD_LABEL}.`,
      fix: `sudo launchctl bootstrap system /Library/LaunchDaemons/${LAUNCHD_LABEL}.plist`,
    },
  );
}

export const runMacosChecks: Platform['runDoctorChecks'] = async ({
  stateDirectory,
}) => [
  ...runFileChecks(stateDirectory, GUIDE_PATH, [NODE_PATH]),
  ...runPamChecks('/etc/pam.d'),
  await checkLaunchdJob(),
];
