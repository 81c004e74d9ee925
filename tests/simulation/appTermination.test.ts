import { dismissSheet } from '../../src/store/thunks/sheetThunks';
import { unpairDevice } from '../../src/store/thunks/unpairThunks';
import {
  attemptUnlock,
  startPairedSimulation,
  startSimulation,
} from './support/simulation';

const RECOVERY_TIME_MS = 70_000;

/** Runs `operation` once for each of its side effects, kills the app before that one, and relaunches it. */
async function* killAtEachSideEffect(setUp, operation) {
  for (let sideEffectIndex = 0; ; sideEffectIndex += 1) {
    const context = await setUp();
    const { process } = context.phone;
    process.killAtSideEffectIndex = process.sideEffectCount + sideEffectIndex;
    await operation(context);
    if (!process.isKilled) {
      process.killAtSideEffectIndex = Infinity;
      return;
    }
    await context.phone.launchApp();
    await context.clock.advanceTime(RECOVERY_TIME_MS);
    context.phone.dispatch(dismissSheet());
    yield context;
  }
}

/** Resolves the distinct states of both sides after each recovery, as sorted text. */
async function collectRecoveredStates(setUp, operation) {
  const states = new Set();
  for await (const { computer, phone } of killAtEachSideEffect(
    setUp,
    operation,
  )) {
    const keyCount = [...phone.keychain.items.keys()].filter(name =>
      name.includes('.'),
    ).length;
    states.add(
      `${phone.state.devices.length} devices, ${keyCount} keys, ${await attemptUnlock(computer, phone)}`,
    );
  }
  return [...states].sort();
}

const UNPAIRED = '0 devices, 0 keys, noCredential';
const PAIRED = '1 devices, 2 keys, approved';

test('a kill during pairing leaves both sides paired or both unpaired', async () => {
  const states = await collectRecoveredStates(
    startSimulation,
    ({ computer, phone }) => phone.pairWithComputer(computer),
  );

  expect(states).toEqual([UNPAIRED, PAIRED]);
});

test('a kill while pairing again leaves a working pairing', async () => {
  const states = await collectRecoveredStates(
    startPairedSimulation,
    ({ computer, phone }) => phone.pairWithComputer(computer),
  );

  expect(states).toEqual([PAIRED]);
});

test('a kill during an unlock leaves a working pairing', async () => {
  const states = await collectRecoveredStates(
    startPairedSimulation,
    ({ computer, phone }) => attemptUnlock(computer, phone),
  );

  expect(states).toEqual([PAIRED]);
});

test('a kill during unpairing leaves both sides paired or both unpaired', async () => {
  const states = await collectRecoveredStates(
    startPairedSimulation,
    ({ phone }) => phone.performAction(unpairDevice(phone.device.id)),
  );

  expect(states).toEqual([UNPAIRED, PAIRED]);
});
