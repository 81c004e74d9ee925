import fc from 'fast-check';
import NativeSurfaces from '../../../modules/NativeSurfaces';
import { createNativeSurfaceService } from '../nativeSurfaceService';
import { enqueueEvent, resetEventQueue } from './fakeEventQueue';

jest.mock('../../../modules/NativeEventQueue', () =>
  require('./fakeEventQueue'),
);
jest.mock('../../../modules/NativeSurfaces', () => ({
  publishSnapshot: jest.fn(),
}));

afterEach(resetEventQueue);

function collectActions(eventName, url) {
  const actions = [];
  createNativeSurfaceService().onAction(action => actions.push(action));
  enqueueEvent(eventName, url);
  return actions;
}

test.each([
  ['unlatch://unlock', 'unlock', null],
  ['unlatch://wake/', 'wake', null],
  ['unlatch://unlock?device=abc-1', 'unlock', 'abc-1'],
  ['UNLATCH://Wake?device=ABC-1', 'wake', 'abc-1'],
])('%s is the action %s for device %s', (url, action, deviceId) => {
  expect(collectActions('trustedUrl', url)).toEqual([
    { action, deviceId, isTrusted: true },
  ]);
});

test('a link cannot declare itself trusted', () => {
  expect(
    collectActions('untrustedUrl', 'unlatch://unlock?isTrusted=true'),
  ).toEqual([{ action: 'unlock', deviceId: null, isTrusted: false }]);
});

test.each([
  ['another scheme', 'https://unlock'],
  ['an unknown action', 'unlatch://unlockall'],
  ['a pairing URI', 'unlatch://pair?v=1'],
  ['an oversized query', `unlatch://unlock?device=${'a'.repeat(600)}`],
])('a link with %s only opens the app', (_description, url) => {
  expect(collectActions('untrustedUrl', url)).toEqual([
    { action: 'open', deviceId: null, isTrusted: false },
  ]);
});

test('any link yields exactly one untrusted action', () => {
  const prefixArbitrary = fc.constantFrom(
    '',
    'unlatch://',
    'unlatch://unlock?',
    'unlatch://wake?device=%',
  );
  fc.assert(
    fc.property(
      prefixArbitrary,
      fc.string({ unit: 'binary' }),
      (prefix, suffix) => {
        resetEventQueue();
        expect(collectActions('untrustedUrl', prefix + suffix)).toMatchObject([
          { isTrusted: false },
        ]);
      },
    ),
    { seed: 1 },
  );
});

test('a snapshot contains only the id, name and OS of a device', async () => {
  const device = { id: 'device-1', name: 'Workstation', os: 'linux' };
  await createNativeSurfaceService().publishSnapshot({
    devices: [{ ...device, macAddress: 'AA:BB:CC:DD:EE:FF' }],
    defaultDeviceId: device.id,
  });
  expect(JSON.parse(NativeSurfaces.publishSnapshot.mock.lastCall[0])).toEqual({
    devices: [device],
    defaultDeviceId: device.id,
  });
});
