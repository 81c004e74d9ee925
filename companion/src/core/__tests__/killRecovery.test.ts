import {
  MemoryComputer,
  PASSWORD,
} from '../../__tests__/support/memoryComputer';

let computer;
let pairedPhone;

beforeEach(async () => {
  computer = new MemoryComputer();
  pairedPhone = await computer.pairPhone();
});

async function unlockAfterReconnect(phone) {
  await computer.connectPhone(phone).authenticateLink();
  const unlock = computer.requestUnlock();
  await phone.approveNextRequest();
  return unlock.result;
}

describe('daemon killed while a second phone pairs', () => {
  const PAIRING_STEPS = [
    ['the pairing code', () => {}],
    ['pairReveal', (phone, session) => phone.exchangeKeys(session.pairingCode)],
    ['pairConfirm', phone => phone.sendConfirm()],
    [
      'pairGrant',
      (phone, session) => {
        session.confirmOnComputer();
        return phone.readGrant();
      },
    ],
    ['pairComplete', phone => phone.sendMessage({ type: 'pairComplete' })],
  ];
  const STEPS_BEFORE_WRITE = PAIRING_STEPS.slice(0, -1).map(([name]) => name);

  async function killAfterStep(lastStepName) {
    const session = await computer.startPairing();
    const phone = computer.connectPhone();
    for (const [name, runStep] of PAIRING_STEPS) {
      await runStep(phone, session);
      if (name === lastStepName) {
        break;
      }
    }
    computer.restartAfterKill();
    return computer.connectPhone(phone);
  }

  test.each(STEPS_BEFORE_WRITE)(
    'after %s, the stored state is unchanged',
    async stepName => {
      const expectedState = computer.store.getState();
      await killAfterStep(stepName);
      expect(computer.store.getState()).toEqual(expectedState);
    },
  );

  test('after pairGrant, pairComplete is not acknowledged', async () => {
    const phone = await killAfterStep('pairGrant');
    phone.sendMessage({ type: 'pairComplete' });
    expect(phone.link.frames).toEqual([]);
  });

  test('after pairComplete, its retry is acknowledged', async () => {
    const phone = await killAfterStep('pairComplete');
    expect((await phone.requestResponse({ type: 'pairComplete' })).type).toBe(
      'ack',
    );
  });

  test('after pairComplete, the new phone unlocks', async () => {
    const phone = await killAfterStep('pairComplete');
    expect((await unlockAfterReconnect(phone)).password).toBe(PASSWORD);
  });
});

describe('daemon killed during an unlock', () => {
  let request;

  beforeEach(async () => {
    computer.requestUnlock();
    request = await pairedPhone.readMessage();
    computer.restartAfterKill();
  });

  test('the reply to the lost request gets unknownRequest', async () => {
    await computer.connectPhone(pairedPhone).authenticateLink();
    expect((await pairedPhone.approveRequest(request)).error).toBe(
      'unknownRequest',
    );
  });

  test('the next unlock succeeds', async () => {
    expect((await unlockAfterReconnect(pairedPhone)).password).toBe(PASSWORD);
  });
});

describe('daemon killed between receiving unpair and saving it', () => {
  let stateBeforeUnpair;
  let unpairEnvelope;

  beforeEach(() => {
    stateBeforeUnpair = structuredClone(computer.store.getState());
    unpairEnvelope = pairedPhone.createEnvelope({ type: 'unpair' });
    jest.spyOn(computer.store, 'saveState').mockImplementationOnce(() => {
      throw new Error('killed before the write');
    });
    computer.connectPhone(pairedPhone).link.sendFrame(unpairEnvelope);
    computer.restartAfterKill();
  });

  test('the stored state is unchanged', () => {
    expect(computer.store.getState()).toEqual(stateBeforeUnpair);
  });

  test('a redelivery of the envelope deletes the pairing', () => {
    computer.connectPhone(pairedPhone).link.sendFrame(unpairEnvelope);
    expect(computer.getPairings()).toEqual([]);
  });
});
