import { DeviceEventEmitter, NativeModules } from 'react-native';
import { ManualClock } from '../../../../dev/fakes/manualClock';
import { createNativeDiscoveryService } from '../nativeDiscoveryService';

jest.mock('react-native', () => require('./fakeSocketModules'));

const { RNZeroconf } = NativeModules;
const COMPANION = {
  companionId: 'a'.repeat(32),
  addresses: ['127.0.0.1'],
  lanPort: 47820,
};

let clock;
let discovery;

beforeEach(() => {
  jest.resetAllMocks();
  clock = new ManualClock();
  discovery = createNativeDiscoveryService(clock);
});

function startBrowse() {
  const companions = [];
  const stopBrowse = discovery.browseCompanions(companion =>
    companions.push(companion),
  );
  return { companions, stopBrowse };
}

function resolveService(overrides = {}) {
  DeviceEventEmitter.emit('RNZeroconfResolved', {
    name: 'Workstation',
    addresses: COMPANION.addresses,
    port: COMPANION.lanPort,
    txt: { id: COMPANION.companionId },
    ...overrides,
  });
}

test('a resolved record is reported with its pairingId', () => {
  const { companions } = startBrowse();
  const pairingId = 'b'.repeat(32);
  resolveService({ txt: { id: COMPANION.companionId, pairingId } });
  expect(companions).toEqual([{ ...COMPANION, pairingId }]);
});

test('a record with a malformed id is ignored', () => {
  const { companions } = startBrowse();
  resolveService({ txt: { id: 'printer' } });
  expect(companions).toEqual([]);
});

test('link-local IPv6 addresses are omitted', () => {
  const { companions } = startBrowse();
  resolveService({ addresses: ['fe80::1%wlan0', 'fe80::2', '::1'] });
  expect(companions[0].addresses).toEqual(['::1']);
});

test('a later browse receives the records of the shared scan', async () => {
  startBrowse().stopBrowse();
  resolveService();
  const { companions } = startBrowse();
  await clock.advanceTime(0);
  expect(companions).toEqual([COMPANION]);
  expect(RNZeroconf.scan).toHaveBeenCalledTimes(1);
});

test('a browse restarts a scan that is 10 s old', async () => {
  startBrowse();
  await clock.advanceTime(10_000);
  startBrowse();
  expect(RNZeroconf.scan).toHaveBeenCalledTimes(2);
});

test('the scan stops 5 s after the last browse', async () => {
  startBrowse().stopBrowse();
  await clock.advanceTime(5_000);
  expect(RNZeroconf.stop).toHaveBeenCalledTimes(1);
});

test('a new browse cancels the idle timeout', async () => {
  startBrowse().stopBrowse();
  startBrowse();
  await clock.advanceTime(5_000);
  expect(RNZeroconf.stop).not.toHaveBeenCalled();
});

test('local network access is unknown if the check fails', async () => {
  RNZeroconf.checkLocalNetworkAccess.mockRejectedValue(new Error('-65555'));
  expect(await discovery.checkLocalNetworkAccess()).toBe('unknown');
});
