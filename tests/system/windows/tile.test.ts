import { DEFAULT_TIMEOUTS } from '@unlatch/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';
import {
  PASSWORD,
  setUpPairedMachine,
  waitForConnection,
} from './support/pairedMachine';
import {
  HRESULTS,
  NEGOTIATE_PACKAGE_ID,
  ProviderHost,
  SCENARIOS,
  showPromptWithTile,
  VIRTUAL_KEYS,
} from './support/providerHost';
import { USER, USER_SID } from './support/wineMachine';

const OTHER_SID = 'S-1-5-21-0-0-0-1001';
const STATUS_LOGON_FAILURE = 0xc000006d;
const STATUS_ACCOUNT_LOCKED_OUT = 0xc0000234;

const context = setUpPairedMachine();

async function raiseRequest() {
  const host = await showPromptWithTile(context.machine);
  await host.runCommand('clickLink');
  return { host, request: await context.phone.waitForRequest() };
}

describe('usage scenarios', () => {
  it.each([
    ['a password change', SCENARIOS.changePassword, 0],
    ['CREDUIWIN_GENERIC', SCENARIOS.credentialUi, 0x1],
    ['CREDUIWIN_IN_CRED_ONLY', SCENARIOS.credentialUi, 0x20],
    ['CREDUIWIN_PACK_32_WOW', SCENARIOS.credentialUi, 0x10000000],
  ])('declines %s', async (_description, scenario, flags) => {
    const host = new ProviderHost(context.machine);

    expect(await host.runCommand('setScenario', scenario, flags)).toBe(
      HRESULTS.notImplemented,
    );
  });

  it('declines a Remote Desktop session', async () => {
    const host = new ProviderHost(context.machine);
    await host.runCommand('setRemoteSession', true);

    expect(await host.runCommand('setScenario', SCENARIOS.logon, 0)).toBe(
      HRESULTS.notImplemented,
    );
  });

  it.each([
    ['stays enabled for Negotiate', NEGOTIATE_PACKAGE_ID, HRESULTS.false],
    [
      'declines another package',
      NEGOTIATE_PACKAGE_ID + 1,
      HRESULTS.invalidArgument,
    ],
  ])('%s', async (_description, packageId, expectedResult) => {
    const host = new ProviderHost(context.machine);

    expect(await host.runCommand('setPackage', packageId)).toBe(expectedResult);
  });
});

describe('the tile', () => {
  it('belongs to the paired user', async () => {
    const host = await showPromptWithTile(context.machine);

    expect(host.getEvents('tile')).toMatchObject([{ sid: USER_SID }]);
  });

  it('has the Unlatch image', async () => {
    const host = await showPromptWithTile(context.machine);

    expect(host.getEvents('image')).toMatchObject([
      { width: 192, height: 192 },
    ]);
  });

  it('does not take the default from the password tile', async () => {
    const host = await showPromptWithTile(context.machine);

    await host.runCommand('enumerateTiles');

    expect(host.getEvents('enumeration').at(-1)).toMatchObject({
      tileCount: 1,
      hasDefault: false,
    });
  });

  it('is absent if the prompt does not offer the paired user', async () => {
    const host = new ProviderHost(context.machine);

    await host.showPrompt({ sid: OTHER_SID });

    // The second enumeration follows the daemon's list of paired users.
    await waitUntil(() =>
      expect(host.getEvents('enumeration')).toMatchObject([
        { tileCount: 0 },
        { tileCount: 0 },
      ]),
    );
  });

  it('names its account under "Other user"', async () => {
    const host = await showPromptWithTile(context.machine, {
      sid: OTHER_SID,
      hasOtherUserTile: true,
    });

    expect(host.getEvents('tile')).toMatchObject([{ sid: '' }]);
    expect(host.getEvents('field').map(field => field.text)).toContain(
      `Unlatch for ${USER}`,
    );
  });

  it('belongs to a domain user whose domain controller is unreachable', async () => {
    // Wine resolves no domain account.
    await context.companion.renamePairedUser('EXAMPLE\\TestUser');
    registerCleanup(() => context.companion.renamePairedUser(USER));

    const host = await showPromptWithTile(context.machine, {
      sid: OTHER_SID,
      qualifiedName: 'example\\testuser',
    });

    expect(host.getEvents('tile')).toMatchObject([{ sid: OTHER_SID }]);
  });

  it('waits for input when LogonUI selects it without the user', async () => {
    const host = await showPromptWithTile(context.machine);

    await host.runCommand('selectTile');

    expect(host.getStatusText()).toBe('Press any key to ask your phone.');
  });

  it('asks the phone at once when an elevation prompt selects it', async () => {
    const host = await showPromptWithTile(context.machine, {
      scenario: SCENARIOS.credentialUi,
    });

    await host.runCommand('selectTile');

    expect(await context.phone.waitForRequest()).toMatchObject({ kind: 'uac' });
  });

  it('shows progress instead of its link while a request is pending', async () => {
    const { host } = await raiseRequest();

    await host.waitForStatus('Approve the request');

    expect(host.getEvents('link').at(-1).isVisible).toBe(false);
  });
});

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

  it('is not cancelled by keys that are still down from Ctrl+Alt+Delete', async () => {
    const host = await showPromptWithTile(context.machine);
    await host.holdKeys(VIRTUAL_KEYS.control, VIRTUAL_KEYS.alt);

    await host.runCommand('clickLink');
    await context.phone.approveNextRequest();

    expect(await host.waitForCredentials()).toMatchObject({
      packageId: NEGOTIATE_PACKAGE_ID,
    });
  });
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
