import { selectIsKeyLost } from '../../src/store/selectors/deviceSelectors';
import { approveRequest } from '../../src/store/thunks/approvalThunks';
import { PASSWORD } from './support/simulatedComputer';
import { NO_FAULTS } from './support/simulatedNetwork';
import { DELIVERY_TIME_MS, startPairedSimulation } from './support/simulation';

/** Four attempts of 3 s, with 1, 2 and 4 s between them. */
const TIME_TO_FAILURE_MS = 19_000;
const HALF_DAY_MS = 12 * 60 * 60 * 1000;

async function startWithPendingRequest(mode) {
  const context = await startPairedSimulation(mode);
  return { ...context, unlock: await context.computer.deliverRequest() };
}

function delayMessages(network, delayedDirection, delayMs) {
  network.faultPolicy = direction => [
    direction === delayedDirection ? delayMs : 1,
  ];
}

describe.each(['wifi', 'cloud'])('over %s', mode => {
  test('an approval decrypts the stored password', async () => {
    const { phone, unlock } = await startWithPendingRequest(mode);

    await phone.approveShownRequest();

    expect(unlock.result).toEqual({ outcome: 'approved', password: PASSWORD });
  });

  test('a second tap shows no second prompt', async () => {
    const { phone } = await startWithPendingRequest(mode);

    void phone.dispatch(approveRequest(phone.shownRequest.id));
    await phone.approveShownRequest();

    expect(phone.keychain.promptCount).toBe(1);
  });

  test('no reply is sent if the request is cancelled during the prompt', async () => {
    const { simulation, phone, unlock } = await startWithPendingRequest(mode);
    const finishPrompt = phone.keychain.deferPromptOutcome();
    await phone.approveShownRequest();

    unlock.cancel();
    await simulation.deliverMessages();
    finishPrompt('granted');
    await simulation.deliverMessages();

    expect(phone.shownRequest).toMatchObject({
      state: 'cancelled',
      phase: 'authenticating',
    });
  });

  test('a lost reply is retried', async () => {
    const { clock, network, phone } = await startWithPendingRequest(mode);
    network.faultPolicy = () => [];
    await phone.approveShownRequest();

    network.faultPolicy = NO_FAULTS;
    await clock.advanceTime(4_000);

    expect(phone.shownRequest.state).toBe('approved');
  });

  test('a request is still pending just before the last attempt times out', async () => {
    const { clock, network, phone } = await startWithPendingRequest(mode);
    network.faultPolicy = () => [];
    await phone.approveShownRequest();

    await clock.advanceTime(TIME_TO_FAILURE_MS - DELIVERY_TIME_MS - 1);

    expect(phone.shownRequest.state).toBe('pending');
  });

  test('a request fails when the last attempt times out', async () => {
    const { clock, network, phone } = await startWithPendingRequest(mode);
    network.faultPolicy = () => [];
    await phone.approveShownRequest();

    await clock.advanceTime(TIME_TO_FAILURE_MS - DELIVERY_TIME_MS);

    expect(phone.shownRequest).toMatchObject({
      state: 'failed',
      failure: 'unconfirmed',
    });
  });

  test('replies that arrive after the failure do not unlock', async () => {
    const { clock, network, phone, unlock } =
      await startWithPendingRequest(mode);
    delayMessages(network, 'toComputer', TIME_TO_FAILURE_MS + 1);

    await phone.approveShownRequest();
    await clock.advanceTime(60_000);

    expect(unlock.result).toEqual({ outcome: 'expired' });
  });

  test('an approval finishes although the app moves to the background', async () => {
    const { simulation, phone, unlock } = await startWithPendingRequest(mode);

    void phone.dispatch(approveRequest(phone.shownRequest.id));
    phone.process.services.phone.setForeground(false);
    await simulation.deliverMessages();

    expect(unlock.result.outcome).toBe('approved');
  });

  test('a request that was pending when the app quit can be approved after the next launch', async () => {
    const { phone, unlock } = await startWithPendingRequest(mode);

    await phone.restartApp();
    await phone.approveShownRequest();

    expect(unlock.result.outcome).toBe('approved');
  });

  test('a request that arrives late has only its remaining time', async () => {
    const { clock, computer, phone } = await startPairedSimulation(mode);
    await phone.quitApp();
    const deadlineMs = clock.getMonotonicMs() + 60_000;
    computer.requestUnlock();
    await clock.advanceTime(45_000);

    await phone.launchApp();

    expect(phone.state.sheet.content.details.deadlineMs).toBeCloseTo(
      deadlineMs,
      -1,
    );
  });

  test.each([-HALF_DAY_MS, -180_000, 180_000, HALF_DAY_MS])(
    "the countdown ignores a computer's clock that is off by %i ms",
    async skewMs => {
      const { clock, computer, phone } = await startPairedSimulation(mode);
      computer.wallClockSkewMs = skewMs;
      const deadlineMs = clock.getMonotonicMs() + 60_000;

      await computer.deliverRequest();

      expect(phone.state.sheet.content.details.deadlineMs).toBeCloseTo(
        deadlineMs,
        -1,
      );
    },
  );

  test("an approval succeeds after the computer's clock jumps", async () => {
    const { computer, phone, unlock } = await startWithPendingRequest(mode);

    computer.wallClockSkewMs = HALF_DAY_MS;
    await phone.approveShownRequest();

    expect(unlock.result.outcome).toBe('approved');
  });

  test('a biometric lockout ends the wait on the computer', async () => {
    const { phone, unlock } = await startWithPendingRequest(mode);
    phone.keychain.promptOutcome = 'lockedOut';

    await phone.approveShownRequest();

    expect(unlock.result).toEqual({ outcome: 'biometricsFailed' });
  });
});

test('a late ack corrects a failed request', async () => {
  const { clock, network, phone } = await startWithPendingRequest('cloud');
  delayMessages(network, 'toPhone', TIME_TO_FAILURE_MS + 1_000);
  await phone.approveShownRequest();
  await clock.advanceTime(TIME_TO_FAILURE_MS);
  const stateBeforeAck = phone.shownRequest.state;

  await clock.advanceTime(2_000);

  expect([stateBeforeAck, phone.shownRequest.state]).toEqual([
    'failed',
    'approved',
  ]);
});

test('a request that was delayed in transit is approved after its deadline is corrected', async () => {
  const { clock, network, computer, phone } =
    await startPairedSimulation('wifi');
  delayMessages(network, 'toPhone', 5_000);
  const unlock = computer.requestUnlock();
  network.faultPolicy = NO_FAULTS;
  await clock.advanceTime(5_000);

  await phone.approveShownRequest();
  await clock.advanceTime(4_000);

  expect(unlock.result.outcome).toBe('approved');
});

test('an invalidated unlock key marks the device for pairing again', async () => {
  const { phone } = await startWithPendingRequest('wifi');
  phone.keychain.invalidateProtectedItems();

  await phone.approveShownRequest();

  expect(selectIsKeyLost(phone.state, phone.device.id)).toBe(true);
});
