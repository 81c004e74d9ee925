import { hostname } from 'node:os';
import type { Platform } from '../platform';
import { posixPlatform } from '../posix/posixPlatform';
import { runLinuxChecks } from './linuxChecks';
import { findLockedSession, watchSuspend } from './logind';

export function createLinuxPlatform(): Platform {
  return {
    ...posixPlatform,
    os: 'linux',
    getComputerName: async () => hostname(),
    findLockedSession,
    watchSuspend,
    runDoctorChecks: runLinuxChecks,
  };
}
