import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { nodeCrypto } from '../../../../companion/src/nodeCrypto';
import { openFileStateStore } from '../../../../companion/src/state/fileStateStore';
import type { WineMachine } from './wineMachine';
import { PACKAGE_DIRECTORY } from './windowsBuild';

export const INSTALL_DIRECTORY = 'C:\\Program Files\\Unlatch';

/** The release package on `machine`, operated as docs/windows.md describes. */
export class WindowsCompanion {
  constructor(private readonly machine: WineMachine) {}

  /** Wine has no PowerShell, so `sc` and `net` replace the guide's cmdlets. */
  async setUpPackage(): Promise<void> {
    const { machine } = this;
    cpSync(PACKAGE_DIRECTORY, machine.getHostPath(INSTALL_DIRECTORY), {
      recursive: true,
    });
    cpSync(
      this.getHostPath('unlatch.cmd'),
      machine.getHostPath('C:\\windows\\unlatch.cmd'),
    );
    await machine.runWindowsProgram(
      ...['sc', 'create', 'Unlatch', 'start=', 'auto'],
      ...['binPath=', `"${INSTALL_DIRECTORY}\\unlatch-service.exe"`],
    );
    await this.startService();
    await this.importRegistryFile('register-provider.reg');
  }

  async importRegistryFile(fileName: string): Promise<void> {
    await this.machine.runWindowsProgram(
      'reg',
      'import',
      `${INSTALL_DIRECTORY}\\${fileName}`,
    );
  }

  async startService(): Promise<void> {
    await this.machine.runWindowsProgram('net', 'start', 'Unlatch');
  }

  async stopService(): Promise<void> {
    await this.machine.runWindowsProgram('net', 'stop', 'Unlatch');
    await this.machine.waitForProcessExit('unlatch-service.exe');
  }

  async restartService(): Promise<void> {
    await this.stopService();
    await this.startService();
  }

  async renamePairedUser(user: string): Promise<void> {
    await this.stopService();
    const store = openFileStateStore(this.getHostPath('state'), nodeCrypto);
    const state = store.getState();
    store.saveState({
      ...state,
      pairings: state.pairings.map(pairing => ({ ...pairing, user })),
    });
    await this.startService();
  }

  /** `relativePath` is relative to the install directory. */
  getHostPath(relativePath: string): string {
    return this.machine.getHostPath(`${INSTALL_DIRECTORY}\\${relativePath}`);
  }

  startCli(cliArguments: string, inputLines?: string[]) {
    return this.startCommand(`unlatch ${cliArguments}`, inputLines);
  }

  runCli(cliArguments: string, inputLines?: string[]) {
    return this.startCli(cliArguments, inputLines).result;
  }

  /** Wine's LogonUserW accepts every password, so success here says nothing about verification. */
  async setPassword(password: string): Promise<void> {
    expect(await this.runCli('set-password', [password])).toMatchObject({
      exitStatus: 0,
    });
  }

  runNodeScript(hostPath: string) {
    cpSync(hostPath, this.machine.getHostPath('C:\\script.js'));
    return this.startCommand(
      `cd /d ${INSTALL_DIRECTORY} && node.exe C:\\script.js`,
    ).result;
  }

  /** The standard streams are files, because Windows Node cannot use a Unix pipe. */
  private startCommand(command: string, inputLines: string[] = []) {
    const { machine } = this;
    const inputPath = `C:\\${randomUUID()}.txt`;
    const outputPath = `C:\\${randomUUID()}.txt`;
    writeFileSync(
      machine.getHostPath(inputPath),
      inputLines.map(line => `${line}\r\n`).join(''),
    );
    const cliProcess = machine.startWindowsProgram(
      'cmd',
      '/c',
      `${command} < ${inputPath} > ${outputPath} 2>&1`,
    );
    const readOutput = () =>
      readFileSync(machine.getHostPath(outputPath), 'utf8');
    const result = cliProcess
      .waitForExit()
      .then(exitStatus => ({ exitStatus, output: readOutput() }));
    return { readOutput, result };
  }
}
