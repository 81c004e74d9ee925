// The part of react-native that the TCP, UDP and mDNS libraries use.
import { EventEmitter } from 'node:events';

const emitter = new EventEmitter().setMaxListeners(0);

export class NativeEventEmitter {
  addListener(name, listener) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  }

  emit(name, event) {
    emitter.emit(name, event);
  }
}

export const DeviceEventEmitter = new NativeEventEmitter();
export const Platform = { OS: 'ios' };

function createModuleMock(...methodNames) {
  return Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
}

export const NativeModules = {
  TcpSockets: createModuleMock(
    'connect',
    'setNoDelay',
    'write',
    'end',
    'destroy',
  ),
  UdpSockets: createModuleMock(
    'createSocket',
    'bind',
    'setBroadcast',
    'send',
    'close',
  ),
  RNZeroconf: createModuleMock('scan', 'stop', 'checkLocalNetworkAccess'),
};
