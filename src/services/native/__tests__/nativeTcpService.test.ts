import { DeviceEventEmitter, NativeModules } from 'react-native';
import { nativeTcpService } from '../nativeTcpService';

// The library's JavaScript runs over a mock of its native module.
jest.mock('react-native', () => require('./fakeSocketModules'));

const CONNECT_TIMEOUT_MS = 2000;
const { TcpSockets } = NativeModules;

function startConnection() {
  const listener = {
    onConnect: jest.fn(),
    onData: jest.fn(),
    onClose: jest.fn(),
  };
  const endpoint = { host: '127.0.0.1', port: 47820 };
  const socket = nativeTcpService.connect(
    endpoint,
    CONNECT_TIMEOUT_MS,
    listener,
  );
  const [id] = TcpSockets.connect.mock.lastCall;
  const emitEvent = (name, fields) =>
    DeviceEventEmitter.emit(name, { id, connection: {}, ...fields });
  return { socket, listener, emitEvent };
}

function openConnection() {
  const connection = startConnection();
  connection.emitEvent('connect');
  return connection;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('an established connection enables TCP_NODELAY', () => {
  const { listener } = openConnection();
  expect(listener.onConnect).toHaveBeenCalledTimes(1);
  expect(TcpSockets.setNoDelay).toHaveBeenCalledWith(expect.any(Number), true);
});

test('received bytes reach the listener', () => {
  const { listener, emitEvent } = openConnection();
  emitEvent('data', { data: Buffer.of(1, 2).toString('base64') });
  expect([...listener.onData.mock.lastCall[0]]).toEqual([1, 2]);
});

test('write sends only the bytes of a view', () => {
  openConnection().socket.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  expect(TcpSockets.write.mock.lastCall[1]).toBe(
    Buffer.of(2, 3).toString('base64'),
  );
});

test.each([
  ['isConnected failed: ECONNREFUSED (Connection refused)', 'refused'],
  ['Connection refused', 'refused'],
  ['No route to host', 'unreachable'],
])('the error "%s" is reported once as %s', (error, failure) => {
  const { listener, emitEvent } = startConnection();
  emitEvent('error', { error });
  emitEvent('close');
  expect(listener.onClose.mock.calls).toEqual([[failure]]);
});

test('an attempt without a response times out', () => {
  const { listener } = startConnection();
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);
  expect(listener.onClose.mock.calls).toEqual([['timeout']]);
});

test('an established connection does not time out', () => {
  const { listener } = openConnection();
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('the end of the stream closes without a failure', () => {
  const { listener, emitEvent } = openConnection();
  emitEvent('end');
  expect(listener.onClose.mock.calls).toEqual([[undefined]]);
});

test('a write after the end of the stream does not reach the native module', () => {
  const { socket, emitEvent } = openConnection();
  emitEvent('end');
  socket.write(Uint8Array.of(1));
  expect(TcpSockets.write).not.toHaveBeenCalled();
});

test('close destroys the socket only after the last write has finished', () => {
  const { socket, emitEvent } = openConnection();
  socket.write(Uint8Array.of(1));
  socket.close();
  expect(TcpSockets.destroy).not.toHaveBeenCalled();
  emitEvent('written', { msgId: 0 });
  expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
});

test('an aborted attempt that connects later is destroyed without a callback', () => {
  const { socket, listener, emitEvent } = startConnection();
  socket.close();
  emitEvent('connect');
  emitEvent('close');
  expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
  expect(listener.onConnect).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});
