import type { DoctorCheck } from '../platform';
import { getInstalledPath, getSystemProgramPath } from './windowsPaths';

/** Resolves the trimmed standard output, and rejects if the program fails. */
type RunProgram = (path: string, programArguments: string[]) => Promise<string>;

/** Resolves the output of a program under System32, or '' if it fails. */
type QuerySystem = (
  name: string,
  ...programArguments: string[]
) => Promise<string>;

/** companion/config/windows/register-provider.reg has the same keys. */
const CLASS_ID = '{4A9E6062-10B0-4CDF-AEBD-42A8BEB59EC2}';
const SERVER_KEY = `HKLM\\SOFTWARE\\Classes\\CLSID\\${CLASS_ID}\\InprocServer32`;
const PROVIDER_KEY = `HKLM\\SOFTWARE\\Microsoft\\Windows\\CurrentVersion\\Authentication\\Credential Providers\\${CLASS_ID}`;
const SERVICE_KEY = 'HKLM\\SYSTEM\\CurrentControlSet\\Services\\Unlatch';

// These parts of the output of reg.exe and sc.exe are the same in every display language.
const LOCAL_SYSTEM_PATTERN = /\bObjectName\s+REG_SZ\s+LocalSystem\b/i;
const AUTOMATIC_START_PATTERN = /\bStart\s+REG_DWORD\s+0x2\b/;
const RUNNING_PATTERN = /\b4\s+RUNNING\b/;

interface Problem {
  detail: string;
  fix: string;
}

async function findServiceProblem(
  querySystem: QuerySystem,
): Promise<Problem | null> {
  const configuration = await querySystem('reg.exe', 'query', SERVICE_KEY);
  if (configuration === '') {
    return {
      detail: 'The service is not set up.',
      fix: 'Follow "Set up" in docs/windows.md.',
    };
  }
  if (!LOCAL_SYSTEM_PATTERN.test(configuration)) {
    return {
      detail:
        'The service does not run as SYSTEM, so the sign-in screen does not trust it.',
      fix: 'sc.exe config Unlatch obj= LocalSystem',
    };
  }
  if (!AUTOMATIC_START_PATTERN.test(configuration)) {
    return {
      detail: 'The service does not start with Windows.',
      fix: 'sc.exe config Unlatch start= auto',
    };
  }
  if (!RUNNING_PATTERN.test(await querySystem('sc.exe', 'query', 'Unlatch'))) {
    return { detail: 'The service is stopped.', fix: 'Start-Service Unlatch' };
  }
  return null;
}

async function findRegistrationProblem(
  querySystem: QuerySystem,
): Promise<Problem | null> {
  const providerPath = getInstalledPath('unlatch-provider.dll');
  const providerEntry = await querySystem('reg.exe', 'query', PROVIDER_KEY);
  const serverEntry = await querySystem('reg.exe', 'query', SERVER_KEY);
  if (providerEntry === '' || serverEntry === '') {
    return {
      detail: 'The tile is not registered with Windows.',
      fix: `reg.exe import "${getInstalledPath('register-provider.reg')}"`,
    };
  }
  if (!serverEntry.toLowerCase().includes(providerPath.toLowerCase())) {
    return {
      detail: `The registered tile is not ${providerPath}.`,
      fix: 'Move Unlatch to C:\\Program Files\\Unlatch and repeat "Set up" in docs/windows.md.',
    };
  }
  return null;
}

async function findFirewallProblem(
  querySystem: QuerySystem,
): Promise<Problem | null> {
  const enabledValue = await querySystem(
    'WindowsPowerShell\\v1.0\\powershell.exe',
    '-NoProfile',
    '-NonInteractive',
    '-Command',
    '(Get-NetFirewallRule -Name Unlatch).Enabled',
  );
  switch (enabledValue) {
    case 'True':
      return null;
    case 'False':
      return {
        detail: 'The rule for Unlatch is turned off.',
        fix: 'Enable-NetFirewallRule -Name Unlatch',
      };
    default:
      return {
        detail: 'No rule lets your phone connect over Wi-Fi.',
        fix: `New-NetFirewallRule -Name Unlatch -DisplayName Unlatch -Program "${process.execPath}" -RemoteAddress LocalSubnet`,
      };
  }
}

const CHECKS = [
  {
    name: 'Windows service',
    passedDetail: 'Runs as SYSTEM and starts with Windows.',
    findProblem: findServiceProblem,
  },
  {
    name: 'Sign-in tile',
    passedDetail: 'Registered with Windows.',
    findProblem: findRegistrationProblem,
  },
  {
    name: 'Firewall',
    passedDetail: 'The rule for Unlatch is turned on.',
    findProblem: findFirewallProblem,
  },
];

export function runWindowsChecks(
  runProgram: RunProgram,
): Promise<DoctorCheck[]> {
  const querySystem: QuerySystem = (name, ...programArguments) =>
    runProgram(getSystemProgramPath(name), programArguments).catch(() => '');

  return Promise.all(
    CHECKS.map(async ({ name, passedDetail, findProblem }) => {
      const problem = await findProblem(querySystem);
      return problem === null
        ? { status: 'passed', name, detail: passedDetail }
        : { status: 'failed', name, ...problem };
    }),
  );
}
