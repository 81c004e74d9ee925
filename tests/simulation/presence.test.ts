import { DEFAULT_LAN_PORT } from '@unlatch/protocol';
import {
  presenceViewerAdded,
  presenceViewerRemoved,
} from '../../src/store/slices/connectionsSlice';
import { testConnection } from '../../src/store/thunks/connectionThunks';
import { NO_FAULTS } from './support/simulatedNetwork';
import { attemptUnlock, startPairedSimulation } from './support/simulation';

/** The status interval plus one attempt. */
const DETECTION_TIME_MS = 13_000;

function countPhoneEnvelopes(relay, computer) {
  return [...relay.envelopes.values()].filter(
    ({ to }) => to === computer.companion.companionId,
  ).length;
}

test('a stopped daemon is offline at once', async () => {
  const { computer, phone } = await startPairedSimulation();

  await computer.stopDaemon();

  expect(phone.presence).toBe('offline');
});

test('a connection that dies silently turns offline', async () => {
  const { clock, network, phone } = await startPairedSimulation();

  network.faultPolicy = () => [];
  await clock.advanceTime(DETECTION_TIME_MS);

  expect(phone.presence).toBe('offline');
});

test('a computer that resumes from sleep unlocks again', async () => {
  const { clock, network, computer, phone } = await startPairedSimulation();
  network.faultPolicy = () => [];
  await clock.advanceTime(600_000);

  network.faultPolicy = NO_FAULTS;
  await clock.advanceTime(5_000);

  expect(await attemptUnlock(computer, phone)).toBe('approved');
});

test('a request that was lost on a dead connection arrives on the next one', async () => {
  const { clock, network, computer, phone } = await startPairedSimulation();
  network.faultPolicy = () => [];
  computer.requestUnlock();
  await clock.advanceTime(DETECTION_TIME_MS);

  network.faultPolicy = NO_FAULTS;
  await clock.advanceTime(6_000);

  expect(phone.shownRequest.state).toBe('pending');
});

test('a computer with a new address is found through mDNS', async () => {
  const { simulation, computer, phone } = await startPairedSimulation();
  await computer.stopDaemon();
  computer.host = '127.0.0.99';
  computer.startDaemon();

  phone.process.services.discovery.publishRecord({
    companionId: computer.companion.companionId,
    addresses: [computer.host],
    lanPort: DEFAULT_LAN_PORT,
  });
  await simulation.deliverMessages();

  expect(phone.device.lanHost).toBe('127.0.0.99');
});

test("another companion at the computer's address does not count as online", async () => {
  const { clock, network, simulation, computer, phone } =
    await startPairedSimulation();
  await computer.stopDaemon();

  network.poolsByHost.set(
    computer.host,
    simulation.addComputer().companion.lan,
  );
  await clock.advanceTime(DETECTION_TIME_MS);

  expect(phone.presence).toBe('offline');
});

test('the app keeps no timer in the background', async () => {
  const { clock, phone } = await startPairedSimulation();

  phone.process.services.phone.setForeground(false);
  await clock.advanceTime(120_000);

  expect(clock.pendingTimerCount).toBe(0);
});

test('a request that was raised in the background arrives in the foreground', async () => {
  const { simulation, computer, phone } = await startPairedSimulation();
  phone.process.services.phone.setForeground(false);
  await simulation.deliverMessages();
  await computer.deliverRequest();

  phone.process.services.phone.setForeground(true);
  await simulation.deliverMessages();

  expect(phone.shownRequest.state).toBe('pending');
});

test('Test connection reports a computer that has lost the pairing', async () => {
  const { clock, computer, phone } = await startPairedSimulation();
  await computer.stopDaemon();
  computer.storedState = { ...computer.storedState, pairings: [] };
  computer.startDaemon();

  const result = phone.dispatch(testConnection(phone.device.id));
  await clock.advanceTime(DETECTION_TIME_MS);

  expect(await result).toEqual({ status: 'failed', failure: 'notPaired' });
});

test('Test connection reports a newer protocol version', async () => {
  const { clock, network, computer, phone } = await startPairedSimulation();
  await computer.stopDaemon();
  network.poolsByHost.set(computer.host, {
    acceptConnection: socket => socket.sendFrame({ v: 2 }),
  });

  const result = phone.dispatch(testConnection(phone.device.id));
  await clock.advanceTime(DETECTION_TIME_MS);

  expect(await result).toEqual({ status: 'failed', failure: 'appOutdated' });
});

describe('a Cloud device', () => {
  test('is online once it answers over the relay', async () => {
    const { phone } = await startPairedSimulation('cloud');

    await phone.performAction(presenceViewerAdded());

    expect(phone.presence).toBe('online');
  });

  test('is not probed while no screen shows the result', async () => {
    const { clock, relay, computer } = await startPairedSimulation('cloud');
    relay.envelopes.clear();

    await clock.advanceTime(120_000);

    expect(countPhoneEnvelopes(relay, computer)).toBe(0);
  });

  test('is probed once in 30 s, however often the screen appears', async () => {
    const { relay, computer, phone } = await startPairedSimulation('cloud');
    relay.envelopes.clear();

    await phone.performAction(presenceViewerAdded());
    await phone.performAction(presenceViewerRemoved());
    await phone.performAction(presenceViewerAdded());

    expect(countPhoneEnvelopes(relay, computer)).toBe(1);
  });
});
