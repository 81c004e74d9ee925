import { unlockNow } from '../../../src/store/thunks/unlockNowThunks';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';
import {
  MESSAGE_TYPES,
  parseInteractiveLogon,
} from './support/interactiveLogon';
import { PASSWORD, setUpPairedMachine } from './support/pairedMachine';
import {
  NEGOTIATE_PACKAGE_ID,
  SCENARIOS,
  showPromptWithTile,
  type PromptOptions,
} from './support/providerHost';
import { COMPUTER_NAME, USER } from './support/wineMachine';

/** CREDUIWIN_AUTHPACKAGE_ONLY and CREDUIWIN_ENUMERATE_ADMINS. */
const ELEVATION_PROMPT = { scenario: SCENARIOS.credentialUi, flags: 0x110 };
/** The host's stand-in for CredProtectW adds this prefix. */
const PROTECTED_PASSWORD = `protected:${PASSWORD}`;

const context = setUpPairedMachine();

async function approvePrompt(options?: PromptOptions) {
  const host = await showPromptWithTile(context.machine, options);
  await host.runCommand('clickLink');
  const request = await context.phone.approveNextRequest();
  return { host, request, credentials: await host.waitForCredentials() };
}

describe('serialized credentials', () => {
  it('signs in by itself after the user chooses the tile and the phone approves', async () => {
    const host = await showPromptWithTile(context.machine);

    await host.chooseTile();
    await context.phone.approveNextRequest();

    const { buffer } = await host.waitForCredentials();
    expect(parseInteractiveLogon(buffer)).toEqual({
      messageType: MESSAGE_TYPES.interactiveLogon,
      domain: COMPUTER_NAME,
      user: USER,
      password: PROTECTED_PASSWORD,
      logonId: 0,
    });
  });

  it('names the Negotiate package and the registered class', async () => {
    const { credentials } = await approvePrompt();

    expect(credentials).toMatchObject({
      packageId: NEGOTIATE_PACKAGE_ID,
      hasRegisteredClassId: true,
    });
  });

  it('uses the unlock message type in the unlock scenario', async () => {
    const { credentials } = await approvePrompt({ scenario: SCENARIOS.unlock });

    expect(parseInteractiveLogon(credentials.buffer)).toMatchObject({
      messageType: MESSAGE_TYPES.workstationUnlock,
      password: PROTECTED_PASSWORD,
    });
  });

  it('leaves the password unprotected for an elevation prompt', async () => {
    const { credentials } = await approvePrompt(ELEVATION_PROMPT);

    expect(parseInteractiveLogon(credentials.buffer)).toMatchObject({
      messageType: MESSAGE_TYPES.interactiveLogon,
      password: PASSWORD,
    });
  });

  it('preserves a Unicode password exactly', async () => {
    const password = ' пароль=密码\\🔑"e\u0301 ';
    await context.companion.setPassword(password);
    registerCleanup(() => context.companion.setPassword(PASSWORD));

    const { credentials } = await approvePrompt(ELEVATION_PROMPT);

    expect(parseInteractiveLogon(credentials.buffer).password).toBe(password);
  });

  it.each([
    ['EXAMPLE\\testuser', 'EXAMPLE', 'testuser'],
    ['testuser@corp.example.com', '', 'testuser@corp.example.com'],
  ])('packs the domain account %s', async (qualifiedName, domain, user) => {
    const { credentials } = await approvePrompt({ qualifiedName });

    expect(parseInteractiveLogon(credentials.buffer)).toMatchObject({
      domain,
      user,
    });
  });

  it('asks Windows to pack a Microsoft account as a protected online identity', async () => {
    const qualifiedName = 'MicrosoftAccount\\owner@example.com';
    // CRED_PACK_PROTECTED_CREDENTIALS and CRED_PACK_ID_PROVIDER_CREDENTIALS.
    const expectedFlags = '9';

    const { credentials } = await approvePrompt({
      qualifiedName,
      isOnlineIdentity: true,
    });

    const packingArguments = credentials.buffer.toString('utf16le').split('\n');
    expect(packingArguments).toEqual([expectedFlags, qualifiedName, PASSWORD]);
  });

  it('packs the paired account, not the displayed one, under "Other user"', async () => {
    const { credentials } = await approvePrompt({
      sid: 'S-1-5-21-0-0-0-1001',
      qualifiedName: 'EXAMPLE\\otheruser',
      hasOtherUserTile: true,
    });

    expect(parseInteractiveLogon(credentials.buffer)).toMatchObject({
      domain: COMPUTER_NAME,
      user: USER,
    });
  });
});

describe('the request on the phone', () => {
  it.each([
    ['the sign-in screen', 'login', {}],
    ['the lock screen', 'lock', { isUserSignedIn: true }],
    ['the unlock scenario', 'lock', { scenario: SCENARIOS.unlock }],
    ['an elevation prompt', 'uac', ELEVATION_PROMPT],
  ])('describes %s as %s, with the account', async (_prompt, kind, options) => {
    const { request } = await approvePrompt(options);

    expect(request).toMatchObject({ kind, user: USER });
  });

  it('is raised by Unlock now without any input on the computer', async () => {
    const { machine, phone } = context;
    const host = await showPromptWithTile(machine);

    // The provider subscribes to Unlock now just after it adds the tile.
    await waitUntil(async () => {
      await phone.store.dispatch(unlockNow(phone.device.id));
      expect(phone.requestStates).toContain('pending');
    });
    await phone.approveNextRequest();

    const { buffer } = await host.waitForCredentials();
    expect(parseInteractiveLogon(buffer).password).toBe(PROTECTED_PASSWORD);
  });

  it('is raised, instead of a sign-in, when the user submits the tile first', async () => {
    const host = await showPromptWithTile(context.machine);

    await host.runCommand('submitTile');

    expect(await context.phone.waitForRequest()).toMatchObject({ user: USER });
    expect(host.getEvents('credentials')).toEqual([]);
  });
});

describe('the approved password', () => {
  async function approveWithoutSignIn() {
    const host = await showPromptWithTile(context.machine);
    await host.runCommand('disableAutomaticSignIn');
    await host.runCommand('clickLink');
    await context.phone.approveNextRequest();
    await host.waitForStatus('Approved');
    return host;
  }

  it('is discarded if the host does not sign in', async () => {
    const host = await approveWithoutSignIn();

    await host.waitForStatus('instead of typing');
    await host.runCommand('submitTile');
    await context.phone.waitForRequest();

    expect(host.getEvents('credentials')).toEqual([]);
  });

  it('is serialized only once', async () => {
    const { host } = await approvePrompt();

    expect(await host.listCredentials()).toHaveLength(1);
  });

  it("is wiped from the host's memory after it is serialized", async () => {
    // Freeing a heap block overwrites its first bytes, so the search is for the last ones.
    const passwordEnd = PASSWORD.slice(-10);
    const host = await approveWithoutSignIn();
    expect(await host.isInMemory(passwordEnd)).toBe(true);

    await host.runCommand('submitTile');

    await waitUntil(async () =>
      expect(await host.isInMemory(passwordEnd)).toBe(false),
    );
  });
});
