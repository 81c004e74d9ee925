import { createEventSource } from '../nativeEvents';
import { createNativePushService } from '../nativePushService';
import { enqueueEvent, resetEventQueue } from './fakeEventQueue';

jest.mock('../../../modules/NativeEventQueue', () =>
  require('./fakeEventQueue'),
);
jest.mock('../../../modules/NativePush', () => ({
  getPushPlatform: () => 'fcm',
}));

afterEach(resetEventQueue);

test('the first listener receives the event that launched the app', async () => {
  enqueueEvent('pushOpen', 'request-1');
  const listener = jest.fn();
  createEventSource('pushOpen')(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([['request-1']]);
});

test('a listener is not called during its subscription', () => {
  enqueueEvent('pushOpen', 'request-1');
  const listener = jest.fn();
  createEventSource('pushOpen')(listener);
  expect(listener).not.toHaveBeenCalled();
});

test('every listener receives a new event', () => {
  const subscribe = createEventSource('pushOpen');
  const listeners = [jest.fn(), jest.fn()];
  listeners.forEach(subscribe);
  enqueueEvent('pushOpen', 'request-1');
  expect(listeners[0]).toHaveBeenCalledWith('request-1');
  expect(listeners[1]).toHaveBeenCalledWith('request-1');
});

test('an event stays queued between two subscriptions', async () => {
  const subscribe = createEventSource('pushOpen');
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  enqueueEvent('pushOpen', 'request-1');
  const listener = jest.fn();
  subscribe(listener);
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([['request-1']]);
});

test.each([
  ['onMessage', 'pushMessage'],
  ['onOpen', 'pushOpen'],
  ['onTokenRefresh', 'pushToken'],
])('PushService.%s receives only %s events', (methodName, expectedName) => {
  const listener = jest.fn();
  createNativePushService()[methodName](listener);
  for (const eventName of ['pushMessage', 'pushOpen', 'pushToken']) {
    enqueueEvent(eventName, eventName);
  }
  expect(listener.mock.calls).toEqual([[expectedName]]);
});
