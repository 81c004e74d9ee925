import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from '../../../support/waitUntil';
import { registerResource } from '../../support/resources';
import { RunningProcess } from '../../support/runningProcess';

export const USER = 'testuser';
/** The host name in holdNamespaces.sh, as Windows spells it. */
export const COMPUTER_NAME = 'DESK';
/** Wine runs every process, services included, as this one account. */
export const USER_SID = 'S-1-5-21-0-0-0-1000';

/** A new Wine prefix whose processes have their own pid and network namespaces. */
export class WineMachine {
  private constructor(
    private readonly directory: string,
    private readonly namespacePid: string,
  ) {}

  static async bootMachine(): Promise<WineMachine> {
    const directory = await mkdtemp(join(tmpdir(), 'unlatch-wine-'));
    const initProcess = new RunningProcess([
      join(__dirname, 'holdNamespaces.sh'),
    ]);
    registerResource(async () => {
      initProcess.endInput();
      await initProcess.waitForExit();
      await rm(directory, { recursive: true });
    });
    const namespacePid = await initProcess.waitForOutput(/^\d+$/m);
    const machine = new WineMachine(directory, namespacePid);
    await machine.createPrefix();
    return machine;
  }

  get networkCommandPrefix(): string[] {
    return ['nsenter', '--target', this.namespacePid, '--net'];
  }

  private async createPrefix(): Promise<void> {
    await this.runWindowsProgram('wineboot', '--init');
    await this.runWindowsProgram('winecfg', '-v', 'win10');
    await this.runWindowsProgram(
      'reg',
      'import',
      join(__dirname, 'headless.reg'),
    );
    // The settings apply after a restart. A persistent server keeps services running between programs.
    await this.runProgram('wineserver', '--wait');
    await this.runProgram(
      'sh',
      '-c',
      '(wineserver --persistent && wine wineboot) > /dev/null 2>&1',
    );
  }

  /** Converts a path on drive C: to the host's path. */
  getHostPath(windowsPath: string): string {
    const [, ...segments] = windowsPath.split('\\');
    return join(this.directory, 'prefix', 'drive_c', ...segments);
  }

  startWindowsProgram(...command: string[]): RunningProcess {
    return this.startProgram('wine', ...command);
  }

  runWindowsProgram(...command: string[]): Promise<string> {
    return this.runProgram('wine', ...command);
  }

  /** Returns the pids, in this machine's pid namespace, of the running `executableName` processes. */
  async listProcessIds(executableName: string): Promise<string[]> {
    const processTable = await this.runProgram('ps', '-e', '-o', 'pid=,args=');
    return processTable
      .split('\n')
      .filter(row => row.includes(executableName) && !row.includes('<defunct>'))
      .map(row => row.trim().split(' ')[0]);
  }

  async waitForProcessExit(executableName: string): Promise<void> {
    for (const pid of await this.listProcessIds(executableName)) {
      const processDirectory = `/proc/${this.namespacePid}/root/proc/${pid}`;
      await waitUntil(() => !existsSync(processDirectory));
    }
  }

  async sendSignal(
    executableName: string,
    signal: NodeJS.Signals,
  ): Promise<void> {
    await this.runProgram(
      'kill',
      '--signal',
      signal,
      ...(await this.listProcessIds(executableName)),
    );
  }

  private runProgram(...command: string[]): Promise<string> {
    const runningProcess = this.startProgram(...command);
    runningProcess.endInput();
    return runningProcess.waitForSuccess();
  }

  private startProgram(...command: string[]): RunningProcess {
    const environment = [
      `HOME=${this.directory}`,
      'LANG=C.UTF-8',
      `PATH=${process.env.PATH}`,
      `TMPDIR=${this.directory}`,
      `USER=${USER}`,
      'WINEDEBUG=-all',
      // Wine would otherwise offer to download Mono and Gecko.
      'WINEDLLOVERRIDES=mscoree,mshtml=',
      `WINEPREFIX=${join(this.directory, 'prefix')}`,
    ];
    return new RunningProcess([
      ...this.networkCommandPrefix,
      ...[
        '--mount',
        '--uts',
        `--pid=/proc/${this.namespacePid}/ns/pid_for_children`,
      ],
      ...['env', '--ignore-environment', ...environment],
      ...command,
    ]);
  }
}
