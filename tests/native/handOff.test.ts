// Native events pass through the release adapters into the real store, which is paired with a real companion.
import { buildMagicPacket, WAKE_ON_LAN_PORT } from '@unlatch/protocol';
import {
  enqueueEvent,
  resetEventQueue,
} from '../../src/services/native/__tests__/fakeEventQueue';
import { createNativePushService } from '../../src/services/native/nativePushService';
import { createNativeSurfaceService } from '../../src/services/native/nativeSurfaceService';
import { deviceUpdated } from '../../src/store/slices/devicesSlice';
import { sheetClosed } from '../../src/store/slices/sheetSlice';
import { stopApp } from '../../src/store/thunks/lifecycleThunks';
import {
  startHeadlessApp,
  startPairedApp,
  waitForPendingRequest,
} from '../support/headlessApp';
import { createTestServices } from '../support/testServices';
import { waitUntil } from '../support/waitUntil';

jest.mock('../../src/modules/NativeEventQueue', () =>
  require('../../src/services/native/__tests__/fakeEventQueue'),
);
jest.mock('../../src/modules/NativePush', () => ({
  getPushPlatform: () => 'fcm',
}));
jest.mock('../../src/modules/NativeSurfaces', () => ({
  publishSnapshot: async () => {},
}));

afterEach(resetEventQueue);

async function startWithLockedComputer({ directUnlock = false } = {}) {
  const app = await startPairedApp(
    createTestServices({
      push: createNativePushService(),
      surfaces: createNativeSurfaceService(),
    }),
  );
  app.store.dispatch(
    deviceUpdated({ deviceId: app.device.id, changes: { directUnlock } }),
  );
  app.companion.setLocked(true);
  jest.spyOn(app.services.keychain, 'readProtectedItem');
  return app;
}

async function waitForSheet(store) {
  await waitUntil(() => store.getState().sheet.content?.type === 'request');
  return store.getState().sheet.content;
}

function expectUnlock(companion) {
  return waitUntil(() => expect(companion.getState().isLocked).toBe(false));
}

test('an unlock widget opens the sheet for its computer', async () => {
  const { store, device } = await startWithLockedComputer();
  enqueueEvent('trustedUrl', `unlatch://unlock?device=${device.id}`);
  expect(await waitForSheet(store)).toMatchObject({ deviceId: device.id });
});

test('the control or tile unlocks the default computer from a cold start', async () => {
  const { store, services, companion } = await startWithLockedComputer({
    directUnlock: true,
  });
  await store.dispatch(stopApp());
  enqueueEvent('trustedUrl', 'unlatch://unlock');
  await startHeadlessApp(services);
  await expectUnlock(companion);
});

test('a tap that precedes the foreground event unlocks from a warm start', async () => {
  const { services, companion } = await startWithLockedComputer({
    directUnlock: true,
  });
  services.phone.setForeground(false);
  await companion.waitForState(({ phones }) => !phones[0].isConnected);
  enqueueEvent('trustedUrl', 'unlatch://unlock');
  await new Promise(setImmediate);
  services.phone.setForeground(true);
  await expectUnlock(companion);
});

test('a link opens the sheet without starting direct unlock', async () => {
  const { store, services } = await startWithLockedComputer({
    directUnlock: true,
  });
  enqueueEvent('untrustedUrl', 'unlatch://unlock');
  await waitForSheet(store);
  expect(services.keychain.readProtectedItem).not.toHaveBeenCalled();
});

test('an unrecognized link does not start direct unlock for a pending request', async () => {
  const { store, services, companion } = await startWithLockedComputer({
    directUnlock: true,
  });
  await store.dispatch(stopApp());
  companion.raiseRequest({ kind: 'sudo' });
  enqueueEvent('untrustedUrl', 'unlatch://unknown');
  await waitForSheet(await startHeadlessApp(services));
  expect(services.keychain.readProtectedItem).not.toHaveBeenCalled();
});

test.each(['trustedUrl', 'untrustedUrl'])(
  'a wake %s sends the magic packet',
  async eventName => {
    const { services, companion, device } = await startWithLockedComputer();
    await companion.stop();
    jest.spyOn(services.udp, 'sendBroadcast').mockResolvedValue(undefined);
    enqueueEvent(eventName, `unlatch://wake?device=${device.id}`);
    await waitUntil(() =>
      expect(services.udp.sendBroadcast).toHaveBeenCalledWith(
        buildMagicPacket(device.macAddress),
        device.broadcastAddr,
        WAKE_ON_LAN_PORT,
      ),
    );
  },
);

test('a shortcut for a removed computer does not select the default one', async () => {
  const { store } = await startWithLockedComputer();
  enqueueEvent('trustedUrl', 'unlatch://unlock?device=removed');
  await waitUntil(() =>
    expect(store.getState().app.notice).toMatchObject({
      code: 'deviceRemoved',
    }),
  );
});

test('a notification tap opens the sheet for its request', async () => {
  const { store, companion } = await startWithLockedComputer();
  companion.raiseRequest({ kind: 'sudo' });
  const requestId = await waitForPendingRequest(store);
  await waitForSheet(store);
  store.dispatch(sheetClosed());
  enqueueEvent('pushOpen', requestId);
  expect(await waitForSheet(store)).toMatchObject({ requestId });
});
