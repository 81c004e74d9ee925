import { testConnection } from '../../../../src/store/thunks/connectionThunks';
import { waitUntil } from '../../../support/waitUntil';
import { releaseResources } from '../../support/resources';
import { TestPhone } from '../../support/testPhone';
import { buildWindowsPrograms } from './windowsBuild';
import { WindowsCompanion } from './windowsCompanion';
import { WineMachine } from './wineMachine';

export const PASSWORD = 'correct horse battery staple';

/** Covers the first compilation and a new Wine prefix. */
const SET_UP_TIMEOUT_MS = 600_000;

export interface PairedMachine {
  machine: WineMachine;
  companion: WindowsCompanion;
  phone: TestPhone;
}

async function startPairedMachine(): Promise<PairedMachine> {
  await buildWindowsPrograms();
  const machine = await WineMachine.bootMachine();
  const companion = new WindowsCompanion(machine);
  await companion.setUpPackage();

  const phone = new TestPhone(machine.networkCommandPrefix);
  const pairing = companion.startCli('pair', [PASSWORD, 'y']);
  const uriPattern = /unlatch:\/\/\S+(?=\s)/;
  await waitUntil(() => expect(pairing.readOutput()).toMatch(uriPattern));
  await phone.pairByUri(uriPattern.exec(pairing.readOutput())[0]);
  expect(await pairing.result).toMatchObject({ exitStatus: 0 });
  return { machine, companion, phone };
}

/** Starts one machine for the calling test file. The result is filled in before its first test. */
export function setUpPairedMachine(): PairedMachine {
  const pairedMachine = {} as PairedMachine;
  beforeAll(async () => {
    Object.assign(pairedMachine, await startPairedMachine());
  }, SET_UP_TIMEOUT_MS);
  // The previous test may have restarted the daemon, or ended with a request that it cancelled.
  beforeEach(async () => {
    const { phone } = pairedMachine;
    await waitForConnection(phone);
    await waitUntil(() => !phone.requestStates.includes('pending'));
  });
  afterAll(releaseResources);
  return pairedMachine;
}

export async function waitForConnection(phone: TestPhone): Promise<void> {
  await waitUntil(async () => {
    const result = await phone.store.dispatch(testConnection(phone.device.id));
    expect(result).toMatchObject({ status: 'reachable' });
  });
}
