import { DEFAULT_LAN_PORT } from '@unlatch/protocol';
import type { DoctorCheck } from '../../platform/platform';
import type { CliContext } from '../cliContext';
import { getDaemonStatus } from '../daemonRequests';
import { checkRunningDaemon, checkUnreachableDaemon } from '../doctorChecks';
import { EXIT_CODES } from '../exitCodes';

const STATUS_LABELS = { passed: '[ ok ]', warning: '[warn]', failed: '[FAIL]' };

function printCheck(check: DoctorCheck): void {
  console.log(`${STATUS_LABELS[check.status]} ${check.name}: ${check.detail}`);
  if (check.status !== 'passed') {
    console.log(`       Fix: ${check.fix}`);
  }
}

async function checkDaemon(context: CliContext, user: string) {
  try {
    const status = await getDaemonStatus(context);
    const checks = await checkRunningDaemon(context, user, status);
    return { checks, lanPort: status.lanPort };
  } catch (error) {
    const checks = checkUnreachableDaemon(context, error);
    return { checks, lanPort: DEFAULT_LAN_PORT };
  }
}

export async function runDoctorCommand(context: CliContext): Promise<void> {
  const { platform, stateDirectory, typedUser } = context;
  const user = await platform.resolveUser(typedUser);
  const { checks: daemonChecks, lanPort } = await checkDaemon(context, user);
  const platformChecks = await platform.runDoctorChecks({
    stateDirectory,
    lanPort,
  });
  const checks = [...daemonChecks, ...platformChecks];
  checks.forEach(printCheck);
  if (checks.some(check => check.status === 'failed')) {
    process.exitCode = EXIT_CODES.failure;
  }
}
