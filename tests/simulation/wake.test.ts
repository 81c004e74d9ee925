import { buildMagicPacket } from '@unlatch/protocol';
import { selectConnection } from '../../src/store/selectors/deviceSelectors';
import { testConnection } from '../../src/store/thunks/connectionThunks';
import { wakeDevice } from '../../src/store/thunks/wakeThunks';
import { startPairedSimulation } from './support/simulation';

async function startWithStoppedComputer(mode = 'wifi') {
  const context = await startPairedSimulation(mode);
  await context.phone.performAction(testConnection(context.phone.device.id));
  await context.computer.stopDaemon();
  return context;
}

test('a device is waking while it is offline', async () => {
  const { phone } = await startWithStoppedComputer();

  await phone.performAction(wakeDevice(phone.device.id));

  expect(selectConnection(phone.state, phone.device.id).isWaking).toBe(true);
});

test('the owner is told when the computer is online', async () => {
  const { clock, computer, phone } = await startWithStoppedComputer();
  await phone.performAction(wakeDevice(phone.device.id));

  computer.startDaemon();
  await clock.advanceTime(6_000);

  expect(phone.state.app.notice.code).toBe('awake');
});

test('the owner gets advice if the computer stays offline', async () => {
  const { clock, phone } = await startWithStoppedComputer();
  await phone.performAction(wakeDevice(phone.device.id));

  await clock.advanceTime(90_000);

  expect(phone.state.app.notice.code).toBe('wakeTimedOut');
});

test('time in the background does not count as a failure to wake', async () => {
  const { clock, phone } = await startWithStoppedComputer();
  await phone.performAction(wakeDevice(phone.device.id));

  phone.process.services.phone.setForeground(false);
  await clock.advanceTime(90_000);

  expect(phone.state.app.notice).toBeNull();
});

test('a send error is reported', async () => {
  const { phone } = await startWithStoppedComputer();
  phone.udp.sendBroadcast = () => Promise.reject(new Error('EHOSTUNREACH'));

  await phone.performAction(wakeDevice(phone.device.id));

  expect(phone.state.app.notice.code).toBe('wakeSendFailed');
});

test('a computer that went to sleep since its last probe is not reported as awake', async () => {
  const { network, phone } = await startPairedSimulation();
  network.faultPolicy = () => [];

  await phone.performAction(wakeDevice(phone.device.id));

  expect(phone.state.app.notice).toBeNull();
});

describe('on mobile data', () => {
  test('another Cloud computer sends the packet', async () => {
    const { simulation, phone } = await startWithStoppedComputer('cloud');
    const proxyComputer = simulation.addComputer();
    await phone.pairWithComputer(proxyComputer, 'cloud');
    phone.process.services.network.setType('cellular');

    await phone.performAction(wakeDevice(phone.device.id));

    expect(proxyComputer.magicPackets).toEqual([
      {
        packet: buildMagicPacket(phone.device.macAddress),
        broadcastAddr: phone.device.broadcastAddr,
      },
    ]);
  });

  test('the missing network is reported if there is no other computer', async () => {
    const { phone } = await startWithStoppedComputer('cloud');
    phone.process.services.network.setType('cellular');

    await phone.performAction(wakeDevice(phone.device.id));

    expect(phone.state.app.notice.code).toBe('wakeNeedsNetwork');
  });
});
