import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { waitUntil } from '../../support/waitUntil';
import { registerResource } from './resources';
import { RunningProcess } from './runningProcess';

/** Created on import, outside every test's timeout: the first run on a machine takes minutes. */
const BASE_ROOT = execFileSync(join(__dirname, 'createBaseRoot.sh'), {
  encoding: 'utf8',
  stdio: 'pipe',
}).trim();

/** A booted Debian system with its own files, accounts, processes and network. */
export class ScratchSystem {
  /** The host's pid of the system's init process, which identifies its namespaces. */
  readonly pid: string;

  private constructor(pid: string) {
    this.pid = pid;
  }

  static async boot(hostname: string): Promise<ScratchSystem> {
    const bootProcess = new RunningProcess([
      join(__dirname, 'bootScratchRoot.sh'),
      BASE_ROOT,
      hostname,
    ]);
    registerResource(() => {
      bootProcess.endInput();
      return bootProcess.waitForSuccess();
    });
    const pid = await bootProcess.waitForOutput(/^\d+$/m);
    const system = new ScratchSystem(pid);
    await waitUntil(() =>
      existsSync(system.getHostPath('/run/systemd/private')),
    );
    await system.runScript(
      'systemctl start basic.target systemd-user-sessions',
    );
    return system;
  }

  /** Runs a program of the host in the system's network namespace. */
  get networkCommandPrefix(): string[] {
    return ['nsenter', '--target', this.pid, '--net'];
  }

  /** Returns the host's path to the system's file at `path`, which must not cross an absolute symlink. */
  getHostPath(path: string): string {
    return `/proc/${this.pid}/root${path}`;
  }

  startScript(script: string, user = 'root'): RunningProcess {
    return this.startProgram(['bash', '-ec', script], user);
  }

  /** Like `startScript`, but the input and output go through a new controlling terminal. */
  startInTerminal(script: string, user = 'root'): RunningProcess {
    return this.startProgram(
      ['script', '--quiet', '--return', '--command', script, '/dev/null'],
      user,
    );
  }

  runScript(script: string, user = 'root'): Promise<string> {
    const scriptProcess = this.startScript(script, user);
    scriptProcess.endInput();
    return scriptProcess.waitForSuccess();
  }

  /** Repeats `conditionScript` until it succeeds. */
  async waitForScript(conditionScript: string, user = 'root'): Promise<void> {
    await this.runScript(`until ${conditionScript}; do sleep 0.02; done`, user);
  }

  private startProgram(command: string[], user: string): RunningProcess {
    return new RunningProcess([
      ...['nsenter', '--target', this.pid, '--all', 'setsid', '--wait'],
      ...[
        'setpriv',
        '--reuid',
        user,
        '--regid',
        user,
        '--init-groups',
        '--reset-env',
      ],
      ...command,
    ]);
  }
}
