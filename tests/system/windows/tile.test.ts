import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';
import { setUpPairedMachine } from './support/pairedMachine';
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

const context = setUpPairedMachine();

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
    const host = await showPromptWithTile(context.machine);

    await host.runCommand('clickLink');
    await host.waitForStatus('Approve the request');

    expect(host.getEvents('link').at(-1).isVisible).toBe(false);
  });

  it('ignores keys that are still down from Ctrl+Alt+Delete', async () => {
    const host = await showPromptWithTile(context.machine);
    await host.holdKeys(VIRTUAL_KEYS.control, VIRTUAL_KEYS.alt);

    await host.runCommand('clickLink');
    await context.phone.approveNextRequest();

    expect(await host.waitForCredentials()).toMatchObject({
      packageId: NEGOTIATE_PACKAGE_ID,
    });
  });
});
