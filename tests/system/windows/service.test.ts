import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';
import { parseInteractiveLogon } from './support/interactiveLogon';
import { setUpPairedMachine, waitForConnection } from './support/pairedMachine';
import { ProviderHost, showPromptWithTile } from './support/providerHost';
import { FRAMING_FUZZER_PATH } from './support/windowsBuild';
import { USER, USER_SID } from './support/wineMachine';

const context = setUpPairedMachine();

async function stopServiceForTest() {
  await context.companion.stopService();
  registerCleanup(() => context.companion.startService());
}

function readServiceLog() {
  return readFileSync(
    context.companion.getHostPath('state\\service.log'),
    'utf8',
  );
}

describe('the provider without a working service', () => {
  it('yields no credentials while the service is stopped', async () => {
    const host = await showPromptWithTile(context.machine);
    await stopServiceForTest();

    await host.chooseTile();

    await host.waitForStatus('Use your password');
    expect(await host.listCredentials()).toEqual([]);
  });

  it('yields no credentials if the service stops during a request', async () => {
    const host = await showPromptWithTile(context.machine);
    await host.runCommand('clickLink');
    const request = await context.phone.waitForRequest();

    await stopServiceForTest();

    expect(await context.phone.waitForFinalState(request)).toBe('cancelled');
    expect(await host.listCredentials()).toEqual([]);
  });

  it('adds its tile once the service starts', async () => {
    await context.companion.stopService();
    const host = new ProviderHost(context.machine);
    await host.showPrompt();

    await context.companion.startService();

    await host.waitForTile();
    expect(host.getEvents('tile')).toMatchObject([{ sid: USER_SID }]);
  });

  it("does not block the host's thread while the daemon hangs", async () => {
    registerCleanup(() => context.companion.restartService());
    const host = await showPromptWithTile(context.machine);
    await context.machine.sendSignal('node.exe', 'SIGSTOP');

    await host.runCommand('clickLink');
    const statusOnReturn = host.getStatusText();

    expect(statusOnReturn).toBe('Asking your phone…');
    await host.waitForStatus('Use your password');
  });
});

describe('the service', () => {
  it('lets the daemon shut down cleanly', async () => {
    await stopServiceForTest();

    expect(readServiceLog()).toContain('daemon exited with code 0');
  });

  it('answers concurrent clients while others disconnect or send invalid frames', async () => {
    const scriptPath = join(__dirname, 'support/connectClients.js');

    const { output } = await context.companion.runNodeScript(scriptPath);

    expect(output.trim().split('\n')).toEqual(Array(20).fill('type=status'));
  });

  it('restarts a crashed daemon, so that an open sign-in screen still works', async () => {
    const { machine, phone } = context;
    const host = await showPromptWithTile(machine);

    await machine.sendSignal('node.exe', 'SIGKILL');
    await waitForConnection(phone);
    await host.runCommand('clickLink');
    await phone.approveNextRequest();

    const { buffer } = await host.waitForCredentials();
    expect(parseInteractiveLogon(buffer).user).toBe(USER);
  });

  it('ends a hung daemon when it crashes', async () => {
    const { machine, companion } = context;
    registerCleanup(() => companion.startService());
    // A running daemon would exit by itself, at the end of its standard input.
    await machine.sendSignal('node.exe', 'SIGSTOP');

    await machine.sendSignal('unlatch-service.exe', 'SIGKILL');

    await machine.waitForProcessExit('node.exe');
    expect(await machine.listProcessIds('node.exe')).toEqual([]);
  });
});

describe('a daemon that cannot start', () => {
  async function restartWithDamagedState() {
    const { companion } = context;
    const statePath = companion.getHostPath('state\\state.json');
    const validState = readFileSync(statePath);
    registerCleanup(() => {
      writeFileSync(statePath, validState);
      return companion.restartService();
    });
    writeFileSync(statePath, '{');
    await companion.restartService();
    await waitUntil(() => expect(readServiceLog()).toContain('daemon exited'));
  }

  it('leaves the cause in the service log', async () => {
    await restartWithDamagedState();

    expect(readServiceLog()).toContain('state.json is damaged');
  });

  it('fails a command instead of leaving it to time out', async () => {
    await restartWithDamagedState();

    const { output } = await context.companion.runCli('phones');

    expect(output).toContain('Unlatch service');
    expect(output).not.toContain('no response');
  });
});

describe('the CLI', () => {
  it.each(['TESTUSER', '.\\testuser', 'desk\\TestUser'])(
    'finds the phone of the account typed as %s',
    async typedName => {
      const expectedResult = await context.companion.runCli('phones');

      expect(
        await context.companion.runCli(`phones --user ${typedName}`),
      ).toEqual({ ...expectedResult, exitStatus: 0 });
    },
  );

  it.each(['missing', 'Administrators'])(
    'refuses %s, which is not a user',
    async typedName => {
      const { output } = await context.companion.runCli(
        `phones --user ${typedName}`,
      );

      expect(output).toContain(`no account "${typedName}"`);
    },
  );
});

describe('unlatch doctor', () => {
  it('passes the service and the registration after set-up', async () => {
    const { output } = await context.companion.runCli('doctor');

    expect(output).toContain('[ ok ] Windows service');
    expect(output).toContain('[ ok ] Sign-in tile');
  });

  it('gives the fix for a stopped service', async () => {
    await stopServiceForTest();

    const { output } = await context.companion.runCli('doctor');

    expect(output).toContain('Fix: Start-Service Unlatch');
  });

  it('reports the tile as missing after unregister-provider.reg', async () => {
    const { companion } = context;
    await companion.importRegistryFile('unregister-provider.reg');
    registerCleanup(() =>
      companion.importRegistryFile('register-provider.reg'),
    );

    const { output } = await companion.runCli('doctor');

    expect(output).toContain('[FAIL] Sign-in tile');
  });
});

describe('ReadFrame', () => {
  it('returns the payload of a random stream unless it is oversized or truncated', async () => {
    const output = await context.machine.runWindowsProgram(FRAMING_FUZZER_PATH);

    expect(output).toContain('mismatch_count=0');
  });
});
