import { readFileSync } from 'node:fs';
import { registerCleanup } from '../../../support/cleanup';
import { waitUntil } from '../../../support/waitUntil';
import type { RunningProcess } from '../../support/runningProcess';
import { HOST_PATH } from './windowsBuild';
import { COMPUTER_NAME, USER, USER_SID, type WineMachine } from './wineMachine';

/** CREDENTIAL_PROVIDER_USAGE_SCENARIO. */
export const SCENARIOS = {
  logon: 1,
  unlock: 2,
  changePassword: 3,
  credentialUi: 4,
};
export const HRESULTS = {
  ok: 0,
  false: 1,
  notImplemented: 0x80004001,
  invalidArgument: 0x80070057,
};
export const VIRTUAL_KEYS = { control: 0x11, alt: 0x12, space: 0x20 };
/** What the host's stand-in for the LSA returns for the package "Negotiate". */
export const NEGOTIATE_PACKAGE_ID = 42;

const DEFAULT_PROMPT = {
  scenario: SCENARIOS.logon,
  flags: 0,
  /** These three describe the one user whom the prompt displays. */
  sid: USER_SID,
  qualifiedName: `${COMPUTER_NAME}\\${USER}`,
  isOnlineIdentity: false,
  hasOtherUserTile: false,
  isUserSignedIn: false,
};

export type PromptOptions = Partial<typeof DEFAULT_PROMPT>;

/** One run of provider-host.exe, until the end of the test. ../host/main.cpp has the commands. */
export class ProviderHost {
  private readonly hostProcess: RunningProcess;

  constructor(private readonly machine: WineMachine) {
    this.hostProcess = machine.startWindowsProgram(HOST_PATH);
    registerCleanup(() => {
      this.hostProcess.endInput();
      return this.hostProcess.waitForSuccess();
    });
  }

  /** Resolves the command's HRESULT. */
  async runCommand(
    ...words: Array<string | number | boolean>
  ): Promise<number> {
    this.hostProcess.writeInput(`${words.join(' ')}\n`);
    const line = await this.hostProcess.waitForOutput(/{"type":"result".*}/);
    return JSON.parse(line).hresult;
  }

  getEvents(type: string) {
    const lines = this.hostProcess.output.match(/^{.*}/gm) ?? [];
    return lines
      .map(line => JSON.parse(line))
      .filter(event => event.type === type);
  }

  async showPrompt(options: PromptOptions = {}): Promise<void> {
    const prompt = { ...DEFAULT_PROMPT, ...options };
    const { sid, qualifiedName, isOnlineIdentity, hasOtherUserTile } = prompt;
    await this.runCommand('setUserSignedIn', prompt.isUserSignedIn);
    expect(
      await this.runCommand('setScenario', prompt.scenario, prompt.flags),
    ).toBe(HRESULTS.ok);
    await this.runCommand(
      'setUsers',
      sid,
      qualifiedName,
      isOnlineIdentity,
      hasOtherUserTile,
    );
    await this.runCommand('showPrompt');
  }

  async waitForTile(): Promise<void> {
    await waitUntil(() => expect(this.getEvents('tile')).not.toEqual([]));
  }

  /** Selects the tile, and presses a key until the provider takes the selection as the user's. */
  async chooseTile(): Promise<void> {
    await this.runCommand('selectTile');
    await waitUntil(async () => {
      await this.runCommand('pressKey', VIRTUAL_KEYS.space);
      await this.runCommand('releaseKey', VIRTUAL_KEYS.space);
      expect(this.getStatusText()).not.toMatch(/Press any key/);
    });
  }

  /** Holds `virtualKeys` down until the end of the test. */
  async holdKeys(...virtualKeys: number[]): Promise<void> {
    for (const virtualKey of virtualKeys) {
      await this.runCommand('pressKey', virtualKey);
      registerCleanup(() => this.runCommand('releaseKey', virtualKey));
    }
  }

  getStatusText(): string | undefined {
    return this.getEvents('status').at(-1)?.text;
  }

  async waitForStatus(expectedText: string): Promise<void> {
    await waitUntil(() => expect(this.getStatusText()).toContain(expectedText));
  }

  async waitForCredentials() {
    await waitUntil(() =>
      expect(this.getEvents('credentials')).toHaveLength(1),
    );
    const [{ hex, packageId, hasRegisteredClassId }] =
      this.getEvents('credentials');
    return { buffer: Buffer.from(hex, 'hex'), packageId, hasRegisteredClassId };
  }

  /** Enumerates first, which submits any approved password that the provider still holds. */
  async listCredentials() {
    await this.runCommand('enumerateTiles');
    return this.getEvents('credentials');
  }

  async isInMemory(text: string): Promise<boolean> {
    const dumpPath = 'C:\\memory.bin';
    await this.runCommand('dumpMemory', dumpPath);
    const memory = readFileSync(this.machine.getHostPath(dumpPath));
    return (
      memory.includes(Buffer.from(text, 'utf8')) ||
      memory.includes(Buffer.from(text, 'utf16le'))
    );
  }
}

/** Shows a prompt, and waits until the provider has added its tile. */
export async function showPromptWithTile(
  machine: WineMachine,
  options?: PromptOptions,
): Promise<ProviderHost> {
  const host = new ProviderHost(machine);
  await host.showPrompt(options);
  await host.waitForTile();
  return host;
}
