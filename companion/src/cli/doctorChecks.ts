import type { OperatingSystem } from '@unlatch/protocol';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import {
  CompanionError,
  createPermissionError,
  formatRunInstruction,
  getErrorMessage,
} from '../companionError';
import type { DoctorCheck } from '../platform/platform';
import { getStateFilePath, readStateFile } from '../state/fileStateStore';
import type { CliContext } from './cliContext';
import {
  listPhones,
  type DaemonStatus,
  type PhoneSummary,
} from './daemonRequests';

const PORT_TIMEOUT_MS = 3_000;

function checkPhones(
  os: OperatingSystem,
  user: string,
  phones: PhoneSummary[],
): DoctorCheck {
  const name = 'Phones';
  if (phones.length === 0) {
    const detail = `No phone is paired for ${user}.`;
    return {
      status: 'warning',
      name,
      detail,
      fix: formatRunInstruction(os, 'pair'),
    };
  }
  if (phones.some(phone => phone.isPasswordStale)) {
    const detail = `The stored password of ${user} is out of date.`;
    return {
      status: 'failed',
      name,
      detail,
      fix: formatRunInstruction(os, 'set-password'),
    };
  }
  const phoneNames = phones.map(phone => phone.phoneName).join(', ');
  return {
    status: 'passed',
    name,
    detail: `${user} is paired with ${phoneNames}.`,
  };
}

async function checkPort(lanPort: number): Promise<DoctorCheck> {
  const name = 'Port';
  const socket = connect(lanPort, '127.0.0.1');
  try {
    await once(socket, 'data', {
      signal: AbortSignal.timeout(PORT_TIMEOUT_MS),
    });
    return {
      status: 'passed',
      name,
      detail: `Unlatch answers on TCP port ${lanPort}.`,
    };
  } catch {
    return {
      status: 'failed',
      name,
      detail: `Unlatch does not answer on TCP port ${lanPort}.`,
      fix: `Allow incoming TCP port ${lanPort} in the firewall.`,
    };
  } finally {
    socket.destroy();
  }
}

function checkDiscovery({ mdns, mdnsError }: DaemonStatus): DoctorCheck {
  const name = 'Discovery';
  switch (mdns) {
    case 'advertising':
      return {
        status: 'passed',
        name,
        detail: 'This computer is announced over mDNS.',
      };
    case 'disabled':
      return { status: 'passed', name, detail: 'mDNS is turned off.' };
    case 'starting':
      return {
        status: 'warning',
        name,
        detail: 'mDNS is still starting.',
        fix: 'Run "unlatch doctor" again in a few seconds.',
      };
    case 'failed':
      return {
        status: 'failed',
        name,
        detail: `mDNS did not start (${mdnsError}).`,
        fix: 'Allow UDP port 5353 in the firewall, then restart the Unlatch service.',
      };
  }
}

function checkRelay({ relay, relayError = '' }: DaemonStatus): DoctorCheck {
  const name = 'Cloud';
  switch (relay) {
    case 'online':
      return { status: 'passed', name, detail: 'Connected to the relay.' };
    case 'disabled':
    case 'idle':
      return { status: 'passed', name, detail: 'The relay is not in use.' };
    case 'connecting':
      return {
        status: 'warning',
        name,
        detail: 'Still connecting to the relay.',
        fix: 'Run "unlatch doctor" again in a few seconds.',
      };
    case 'offline':
      return {
        status: 'failed',
        name,
        detail: relayError,
        fix: 'Allow outgoing HTTPS, or switch this computer to Wi-Fi in the app.',
      };
  }
}

/** Reports a state file that prevents the daemon from starting. */
function checkStateFile(stateDirectory: string): DoctorCheck[] {
  try {
    // `existsSync` is also false for a caller who may not open the directory.
    if (existsSync(getStateFilePath(stateDirectory))) {
      readStateFile(stateDirectory);
    }
    return [];
  } catch (error) {
    return [
      {
        status: 'failed',
        name: 'Pairings',
        detail: 'The service cannot start with the stored pairings.',
        fix: getErrorMessage(error),
      },
    ];
  }
}

export async function checkRunningDaemon(
  context: CliContext,
  user: string,
  status: DaemonStatus,
): Promise<DoctorCheck[]> {
  return [
    { status: 'passed', name: 'Service', detail: 'Unlatch is running.' },
    checkPhones(context.platform.os, user, await listPhones(context, user)),
    await checkPort(status.lanPort),
    checkDiscovery(status),
    checkRelay(status),
  ];
}

export function checkUnreachableDaemon(
  { platform, stateDirectory }: CliContext,
  error: unknown,
): DoctorCheck[] {
  const isAccessDenied =
    error instanceof CompanionError && error.code === 'permissionDenied';
  const fix = isAccessDenied
    ? createPermissionError(platform.os).message
    : 'Start the Unlatch service. "unlatch logs" shows why it stopped.';
  return [
    { status: 'failed', name: 'Service', detail: getErrorMessage(error), fix },
    ...checkStateFile(stateDirectory),
  ];
}
