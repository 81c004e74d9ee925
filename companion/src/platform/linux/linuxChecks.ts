import { existsSync, readdirSync } from 'node:fs';
import type { DoctorCheck, Platform } from '../platform';
import {
  canRunProgram,
  createCheck,
  runFileChecks,
} from '../posix/posixChecks';
import { runPamChecks } from './pamChecks';

const INPUT_DEVICE_DIRECTORY = '/dev/input';
const NODE_PATHS = ['/usr/local/bin/node', '/usr/bin/node'];

async function checkSystemdUnit(): Promise<DoctorCheck> {
  const isEnabled = await canRunProgram('systemctl', ['is-enabled', 'unlatch']);
  const isActive = await canRunProgram('systemctl', ['is-active', 'unlatch']);
  return createCheck(
    'Start at boot',
    isEnabled && isActive,
    'systemd runs unlatch.service.',
    {
      status: 'failed',
      detail: `unlatch.service is not ${isEnabled ? 'running' : 'enabled'}.`,
      fix: 'sudo systemctl enable --now unlatch',
    },
  );
}

async function checkLogind(): Promise<DoctorCheck> {
  const isReachable = await canRunProgram('loginctl', ['list-sessions']);
  return createCheck('Unlock now', isReachable, 'logind answers.', {
    status: 'warning',
    detail:
      'logind does not answer, so Unlock now cannot find a locked session.',
    fix: 'sudo systemctl start systemd-logind',
  });
}

function checkInputDevices(): DoctorCheck {
  const hasEventDevice =
    existsSync(INPUT_DEVICE_DIRECTORY) &&
    readdirSync(INPUT_DEVICE_DIRECTORY).some(name => name.startsWith('event'));
  return createCheck(
    'Ctrl+Alt',
    hasEventDevice,
    `Input devices are in ${INPUT_DEVICE_DIRECTORY}.`,
    {
      status: 'warning',
      detail: `${INPUT_DEVICE_DIRECTORY} has no keyboard, so Ctrl+Alt cannot cancel a request.`,
      fix: 'Connect a keyboard, or run "sudo modprobe evdev".',
    },
  );
}

export const runLinuxChecks: Platform['runDoctorChecks'] = async ({
  stateDirectory,
}) => [
  ...runFileChecks(stateDirectory, 'docs/linux.md', NODE_PATHS),
  ...runPamChecks('/etc/pam.d'),
  await checkSystemdUnit(),
  await checkLogind(),
  checkInputDevices(),
];
