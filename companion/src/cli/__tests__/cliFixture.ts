import { parsePairingUri } from '@unlatch/protocol';
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildCompanion } from '../../../buildCompanion';
import { registerCleanup } from '../../__tests__/support/daemonFixture';
import { openTcpLink } from '../../__tests__/support/phoneLink';
import { TestPhone } from '../../__tests__/support/testPhone';

let buildDirectory;

beforeAll(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), 'unlatch-cli-'));
  await buildCompanion(buildDirectory, { cli: '../dev/companion/main.ts' });
});

afterAll(() => rm(buildDirectory, { recursive: true }));

/** A process of the development CLI. `output` has both standard output and standard error. */
class CliProcess {
  output = '';
  readonly exitCode;
  private hasExited = false;
  private readonly events = new EventEmitter();

  constructor(readonly child) {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        this.output += text;
        this.events.emit('change');
      });
    }
    this.exitCode = once(child, 'close').then(([exitCode]) => {
      this.hasExited = true;
      this.events.emit('change');
      return exitCode;
    });
    registerCleanup(() => this.sendSignal('SIGKILL'));
  }

  /** Returns the first capture group of `pattern`. */
  async waitForOutput(pattern) {
    while (!pattern.test(this.output)) {
      if (this.hasExited) {
        throw new Error(`process exited before ${pattern}: ${this.output}`);
      }
      await once(this.events, 'change');
    }
    return pattern.exec(this.output)[1];
  }

  async waitForExit() {
    return { exitCode: await this.exitCode, output: this.output };
  }

  sendSignal(signal) {
    this.child.kill(signal);
    return this.exitCode;
  }
}

/** Leaves standard input open. `fileSizeLimit` is an argument of `ulimit -f`. */
export function startCli(
  stateDirectory,
  cliArguments,
  { input = '', fileSizeLimit = 'unlimited', env = {} } = {},
) {
  const child = spawn(
    'sh',
    [
      '-c',
      `ulimit -f ${fileSizeLimit} && exec "$0" "$@"`,
      process.execPath,
      path.join(buildDirectory, 'cli.js'),
      ...cliArguments,
      '--state-dir',
      stateDirectory,
    ],
    { env: { ...process.env, SUDO_USER: 'testuser', ...env } },
  );
  child.stdin.on('error', () => {}).write(input);
  return new CliProcess(child);
}

export function runCli(stateDirectory, cliArguments, input?) {
  const cli = startCli(stateDirectory, cliArguments, { input });
  cli.child.stdin.end();
  return cli.waitForExit();
}

/** Starts `pair`, and returns when the phone has revealed its key. */
export async function startCliPairing(
  stateDirectory,
  input,
  extraArguments = [],
) {
  const cli = startCli(stateDirectory, ['pair', ...extraArguments], { input });
  const { payload } = parsePairingUri(
    await cli.waitForOutput(/(unlatch:\/\/\S+)\n/),
  );
  const phone = new TestPhone().setLink(await openTcpLink(payload.lanPort));
  await phone.exchangeKeys(payload.pairingCode);
  return { cli, phone };
}

export async function expectExit(exit, exitCode, expectedText) {
  expect(await exit).toEqual({
    exitCode,
    output: expect.stringContaining(expectedText),
  });
}
