import { NativeModules } from 'react-native';
import { nativeUdpService } from '../nativeUdpService';

jest.mock('react-native', () => require('./fakeSocketModules'));

const { UdpSockets } = NativeModules;
const PAYLOAD = new Uint8Array(102).fill(0xff);

const sendPayload = () =>
  nativeUdpService.sendBroadcast(PAYLOAD, '127.255.255.255', 9);

function setCallbackArguments(nativeMethod, ...callbackArguments) {
  nativeMethod.mockImplementation((...methodArguments) => {
    const callback = methodArguments.at(-1);
    queueMicrotask(() => callback(...callbackArguments));
  });
}

beforeEach(() => {
  globalThis.__DEV__ = false;
  jest.resetAllMocks();
  setCallbackArguments(UdpSockets.bind, null, { address: '0.0.0.0', port: 1 });
  setCallbackArguments(UdpSockets.send);
});

test('the whole payload reaches the native module', async () => {
  await sendPayload();
  expect(UdpSockets.send.mock.lastCall.slice(1, 4)).toEqual([
    Buffer.from(PAYLOAD).toString('base64'),
    9,
    '127.255.255.255',
  ]);
});

test('SO_BROADCAST is set before the send', async () => {
  await sendPayload();
  expect(UdpSockets.setBroadcast.mock.invocationCallOrder[0]).toBeLessThan(
    UdpSockets.send.mock.invocationCallOrder[0],
  );
});

test.each([
  ['bind', 'No route to host'],
  ['send', { key: 'sendError', message: 'No route to host' }],
])('a %s error rejects and closes the socket', async (methodName, error) => {
  setCallbackArguments(UdpSockets[methodName], error);
  await expect(sendPayload()).rejects.toThrow('No route to host');
  expect(UdpSockets.close).toHaveBeenCalledTimes(1);
});
