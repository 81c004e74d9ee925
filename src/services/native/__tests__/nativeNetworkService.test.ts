import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkService } from '../nativeNetworkService';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the reachability probe is disabled', () => {
  createNativeNetworkService();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  ['wifi', '192.0.2.5', { type: 'wifi', ipAddress: '192.0.2.5' }],
  ['wifi', '0.0.0.0', { type: 'wifi' }],
  ['ethernet', null, { type: 'wifi' }],
  ['cellular', null, { type: 'cellular' }],
  ['vpn', null, { type: 'other' }],
  ['unknown', null, { type: 'other' }],
  ['none', null, { type: 'none' }],
])('type %s with address %s is %j', (type, ipAddress, expectedState) => {
  const listener = jest.fn();
  createNativeNetworkService().onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ type, details: { ipAddress } });
  expect(listener).toHaveBeenCalledWith(expectedState);
});
