import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { DoctorCheck } from '../platform';
import { hasUnlatchAuthRules, hasUnlatchPasswordRule } from '../posix/pamFiles';
import { createCheck } from '../posix/posixChecks';

/** Debian has the first; Arch has the second; Fedora has the second and the third. */
const SHARED_AUTH_FILES = ['common-auth', 'system-auth', 'password-auth'];
const PASSWORD_FILES = ['common-password', 'system-auth', 'postlogin'];

const FIX = 'Follow "Turn it on" in docs/linux.md.';

function checkAuthRules(pamDirectory: string): DoctorCheck {
  const paths = SHARED_AUTH_FILES.map(name => join(pamDirectory, name)).filter(
    path => existsSync(path),
  );
  const incompletePaths =
    paths.length === 0
      ? [pamDirectory]
      : paths.filter(path => !hasUnlatchAuthRules(path));
  return createCheck(
    'PAM lines',
    incompletePaths.length === 0,
    `In ${paths.join(' and ')}.`,
    {
      status: 'failed',
      detail: `Unlatch's three auth lines are missing or out of order in ${incompletePaths.join(' and ')}.`,
      fix: FIX,
    },
  );
}

function checkPasswordRule(pamDirectory: string): DoctorCheck {
  const hasRule = PASSWORD_FILES.some(name =>
    hasUnlatchPasswordRule(join(pamDirectory, name)),
  );
  return createCheck(
    'Password changes',
    hasRule,
    'passwd updates the stored password.',
    {
      status: 'warning',
      detail: 'passwd does not update the stored password.',
      fix: FIX,
    },
  );
}

export function runPamChecks(pamDirectory: string): DoctorCheck[] {
  return [checkAuthRules(pamDirectory), checkPasswordRule(pamDirectory)];
}
