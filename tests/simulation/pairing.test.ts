import { saveDevice, saveSshHost } from '../../src/store/thunks/deviceThunks';
import {
  cancelPairing,
  pairDevice,
  rejectPairing,
} from '../../src/store/thunks/pairingThunks';
import { manualPairingFormSchema } from '../../src/validation/pairingInput';
import { NO_FAULTS } from './support/simulatedNetwork';
import {
  attemptUnlock,
  startPairedSimulation,
  startSimulation,
} from './support/simulation';

function listDeviceItemNames(phone) {
  return [...phone.keychain.items.keys()].filter(
    name => name !== 'relaySecret' && name !== 'index',
  );
}

describe.each(['wifi', 'cloud'])('over %s', mode => {
  test('both sides show the same confirmation code', async () => {
    const { computer, phone } = await startSimulation();

    const session = await phone.scanPairingCode(computer, mode);

    expect(phone.state.pairing.confirmationCode).toBe(
      (await session.confirmation).confirmationCode,
    );
  });

  test.each([
    ['a mismatch', rejectPairing],
    ['leaving the screen', cancelPairing],
  ])('%s ends the pairing on the computer', async (_name, createAction) => {
    const { computer, phone } = await startSimulation();
    const session = await phone.scanPairingCode(computer, mode);

    await phone.performAction(createAction());

    expect(await session.result).toEqual({ outcome: 'rejectedOnPhone' });
  });

  test('a rejection on the computer is shown without a tap on the phone', async () => {
    const { simulation, computer, phone } = await startSimulation();
    const session = await phone.scanPairingCode(computer, mode);

    session.abortSession('rejectedOnComputer');
    await simulation.deliverMessages();

    expect(phone.state.pairing.failure).toBe('rejectedOnComputer');
  });

  test('an unconfirmed pairing times out after 60 s', async () => {
    const { clock, computer, phone } = await startSimulation();
    await phone.scanPairingCode(computer, mode);

    await clock.advanceTime(60_000);

    expect(phone.state.pairing.failure).toBe('timeout');
  });

  test("pairing ignores a computer's clock that is off by half a day", async () => {
    const { computer, phone } = await startSimulation();
    computer.wallClockSkewMs = 12 * 60 * 60 * 1000;

    await phone.pairWithComputer(computer, mode);

    expect(phone.state.pairing.step).toBe('paired');
  });
});

test('a failed Cloud pairing removes the companion from the registration', async () => {
  const { relay, computer, phone } = await startSimulation();
  await phone.scanPairingCode(computer, 'cloud');

  await phone.performAction(rejectPairing());

  expect([...relay.registrationsByPhoneId.values()]).toMatchObject([
    { companionIds: [] },
  ]);
});

test('a wrong typed code is reported as rejected', async () => {
  const { clock, computer, phone } = await startSimulation();
  await computer.startPairing();

  void phone.dispatch(
    pairDevice(
      manualPairingFormSchema.parse({
        code: '0000-0000-0000-0000',
        address: computer.host,
      }),
      'wifi',
    ),
  );
  await clock.advanceTime(6_000);

  expect(phone.state.pairing.failure).toBe('codeRejected');
});

test('a dismissed keychain prompt leaves no key', async () => {
  const { computer, phone } = await startSimulation();
  phone.keychain.promptsOnWrite = true;
  phone.keychain.promptOutcome = 'dismissed';

  await phone.pairWithComputer(computer);

  expect(listDeviceItemNames(phone)).toEqual([]);
});

test('the computer stores no pairing that the phone could not save', async () => {
  const { computer, phone } = await startSimulation();
  phone.storage.writeError = new Error('ENOSPC');

  await phone.pairWithComputer(computer);

  expect([phone.state.pairing.failure, computer.storedState.pairings]).toEqual([
    'saveFailed',
    [],
  ]);
});

describe('with 10 devices', () => {
  async function startAtDeviceLimit() {
    const context = await startPairedSimulation();
    while (context.simulation.computers.length < 10) {
      await context.phone.pairWithComputer(context.simulation.addComputer());
    }
    return context;
  }

  test('another computer is refused', async () => {
    const { simulation, phone } = await startAtDeviceLimit();

    await phone.scanPairingCode(simulation.addComputer());

    expect(phone.state.pairing.failure).toBe('deviceLimit');
  });

  test('a listed computer can be paired again', async () => {
    const { computer, phone } = await startAtDeviceLimit();

    await phone.pairWithComputer(computer);

    expect(phone.state.pairing).toMatchObject({
      step: 'paired',
      deviceId: phone.device.id,
    });
  });
});

describe('pairing again', () => {
  test('keeps the name', async () => {
    const { computer, phone } = await startPairedSimulation();
    await phone.performAction(saveDevice(phone.device.id, { name: 'Office' }));

    await phone.pairWithComputer(computer);

    expect(phone.state.devices).toMatchObject([{ name: 'Office' }]);
  });

  test('sends the SSH hosts to the new pairing', async () => {
    const { computer, phone } = await startPairedSimulation();
    await phone.performAction(
      saveSshHost(phone.device.id, {
        label: 'Production',
        hostname: 'example.com',
        user: 'deploy',
      }),
    );

    await phone.pairWithComputer(computer);

    expect(computer.storedState.pairings).toMatchObject([
      { sshHosts: [{ hostname: 'example.com' }] },
    ]);
  });

  test('recovers if every ack of the last step is lost', async () => {
    const { clock, network, computer, phone } = await startPairedSimulation();
    const [previousPairing] = computer.storedState.pairings;
    const isReplaced = () =>
      computer.storedState.pairings[0].channelKey !==
      previousPairing.channelKey;
    network.faultPolicy = () => (isReplaced() ? [] : NO_FAULTS());
    await phone.pairWithComputer(computer);
    await clock.advanceTime(60_000);

    network.faultPolicy = NO_FAULTS;
    await clock.advanceTime(60_000);

    expect(await attemptUnlock(computer, phone)).toBe('approved');
  });

  test('deletes the previous keys', async () => {
    const { computer, phone } = await startPairedSimulation();

    await phone.pairWithComputer(computer);

    expect(listDeviceItemNames(phone)).toEqual([
      phone.device.channelKeyRef,
      phone.device.unlockKeyRef,
    ]);
  });

  test('leaves the previous pairing usable if it fails', async () => {
    const { computer, phone } = await startPairedSimulation();
    phone.keychain.promptsOnWrite = true;
    phone.keychain.promptOutcome = 'dismissed';
    await phone.pairWithComputer(computer);

    phone.keychain.promptOutcome = 'granted';

    expect(await attemptUnlock(computer, phone)).toBe('approved');
  });
});
