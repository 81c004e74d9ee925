import { DEFAULT_TIMEOUTS } from '@unlatch/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';
import {
  PASSWORD,
  setUpPairedMachine,
  waitForConnection,
} from './support/pairedMachine';
import { showPromptWithTile, VIRTUAL_KEYS } from './support/providerHost';
import { USER } from './support/wineMachine';

const STATUS_LOGON_FAILURE = 0xc000006d;
const STATUS_ACCOUNT_LOCKED_OUT = 0xc0000234;

const context = setUpPairedMachine();

async function raiseRequest() {
  const host = await showPromptWithTile(context.machine);
  await host.runCommand('clickLink');
  return { host, request: await context.phone.waitForRequest() };
}

describe('a request without an approval', () => {
  it('yields no credentials after Deny', async () => {
    // Ends the daemon's cooldown after a denial.
    registerCleanup(() => context.companion.restartService());
    const { host } = await raiseRequest();

    await context.phone.denyNextRequest();

    await host.waitForStatus('Denied');
    expect(await host.listCredentials()).toEqual([]);
  });

  it.each([
    ['Ctrl+Alt', host => host.holdKeys(VIRTUAL_KEYS.control, VIRTUAL_KEYS.alt)],
    ['leaving the tile', host => host.runCommand('deselectTile')],
    ['closing the prompt', host => host.runCommand('closePrompt')],
  ])(
    'is cancelled by %s and yields no credentials',
    async (_action, cancelRequest) => {
      const { host, request } = await raiseRequest();

      await cancelRequest(host);

      expect(await context.phone.waitForFinalState(request)).toBe('cancelled');
      expect(await host.listCredentials()).toEqual([]);
    },
  );

  it(
    'yields no credentials after it expires',
    async () => {
      const { host } = await raiseRequest();

      // The release daemon has no adjustable clock.
      await sleep(DEFAULT_TIMEOUTS.requestLifetimeMs);

      await host.waitForStatus('did not answer in time');
      expect(await host.listCredentials()).toEqual([]);
    },
    3 * DEFAULT_TIMEOUTS.requestLifetimeMs,
  );
});

describe('a failed sign-in', () => {
  async function failSignIn(status: number) {
    const { host } = await raiseRequest();
    await context.phone.approveNextRequest();
    await host.waitForCredentials();
    await host.runCommand('reportResult', status);
    return host;
  }

  async function rejectPassword() {
    registerCleanup(() => context.companion.setPassword(PASSWORD));
    const host = await failSignIn(STATUS_LOGON_FAILURE);
    await waitUntil(async () => {
      await waitForConnection(context.phone);
      expect(context.phone.device.isPasswordStale).toBe(true);
    });
    return host;
  }

  it('explains how to replace a rejected password', async () => {
    const host = await rejectPassword();

    expect(host.getEvents('signInResult')).toMatchObject([
      { text: expect.stringContaining('unlatch set-password') },
    ]);
  });

  it('does not try a rejected password again', async () => {
    const host = await rejectPassword();

    await host.runCommand('clickLink');

    await host.waitForStatus('out of date');
    expect(await host.listCredentials()).toHaveLength(1);
  });

  it('keeps the password when the account is locked out', async () => {
    const host = await failSignIn(STATUS_ACCOUNT_LOCKED_OUT);

    await host.runCommand('clickLink');

    expect(host.getEvents('signInResult')).toMatchObject([{ text: '' }]);
    expect(await context.phone.waitForRequest()).toMatchObject({ user: USER });
  });
});
