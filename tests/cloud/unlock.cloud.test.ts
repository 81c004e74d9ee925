import { buildMagicPacket, KEY_BYTES } from '@unlatch/protocol';
import { OffsetClock } from '../../dev/fakes/offsetClock';
import { selectIsOnline } from '../../src/store/selectors/deviceSelectors';
import { selectShownRequest } from '../../src/store/selectors/requestSelectors';
import { presenceViewerAdded } from '../../src/store/slices/connectionsSlice';
import { approveRequest } from '../../src/store/thunks/approvalThunks';
import { saveDevice } from '../../src/store/thunks/deviceThunks';
import { stopApp } from '../../src/store/thunks/lifecycleThunks';
import { unlockNow } from '../../src/store/thunks/unlockNowThunks';
import { wakeDevice } from '../../src/store/thunks/wakeThunks';
import {
  mergeDocument,
  readCollection,
  readDocument,
} from '../support/cloud/adminFirestore';
import {
  APPROVED,
  approveUnlock,
  startCloudCompanion,
  startCloudPair,
} from '../support/cloud/cloudApp';
import { waitForPush } from '../support/cloud/emulators';
import { HOUR_MS } from '../support/cloud/endpoints';
import {
  pairWithCompanion,
  startHeadlessApp,
  waitForPendingRequest,
} from '../support/headlessApp';
import { createTestServices, TEST_TIMEOUTS } from '../support/testServices';
import { waitUntil } from '../support/waitUntil';

const COLLECTION_NAMES = [
  'entitlements',
  'envelopes',
  'pairingOffers',
  'phones',
  'purchases',
  'rateLimits',
  'signInCodes',
];

describe('a notification for a closed app', () => {
  async function receiveNotification() {
    const { services, store, companion, device } = await startCloudPair();
    await store.dispatch(saveDevice(device.id, { directUnlock: true }));
    await store.dispatch(stopApp());
    const { result } = companion.raiseRequest({ kind: 'lock' });
    const { reqId } = await waitForPush(services.push.token);

    function tapNotification() {
      services.push.tapNotification(reqId);
      return startHeadlessApp(services);
    }
    return { services, result, tapNotification };
  }

  test('opens the request, which unlocks the computer', async () => {
    const { result, tapNotification } = await receiveNotification();

    await tapNotification();

    expect((await result).outcome).toBe('approved');
  });

  test('shows Expired and starts no prompt when it is tapped late', async () => {
    const { services, tapNotification } = await receiveNotification();
    const { promptCount } = services.keychain;
    services.clock.advanceTime(TEST_TIMEOUTS.requestLifetimeMs + 1_000);

    const store = await tapNotification();

    await waitUntil(() =>
      expect(selectShownRequest(store.getState()).state).toBe('expired'),
    );
    expect(services.keychain.promptCount).toBe(promptCount);
  });
});

test('a request that arrives on both transports is recorded once', async () => {
  const pair = await startCloudPair();
  const { services, store, companion } = pair;
  services.network.setType('wifi');
  await waitUntil(() => companion.getState().phones[0].isConnected);

  await approveUnlock(pair);
  // The relay delivers in order, so the second request arrives after the first one's copy.
  services.network.setType('cellular');
  await approveUnlock(pair);

  const { history } = store.getState();
  expect(history).toMatchObject([{ state: 'approved' }, { state: 'approved' }]);
  expect(await readDocument(`envelopes/${history[1].id}`)).toBeDefined();
});

test.each([-12, 12])(
  "an unlock works when the computer's clock is off by %i hours",
  async hourCount => {
    const clock = new OffsetClock();
    clock.shiftWallClock(hourCount * HOUR_MS);
    const pair = await startCloudPair({ companionOptions: { clock } });

    expect(await approveUnlock(pair)).toEqual(APPROVED);
  },
);

test("an unlock works when the phone's clock is ahead of the server's", async () => {
  const services = createTestServices();
  services.clock.shiftWallClock(HOUR_MS);
  const pair = await startCloudPair({ phoneOptions: { services } });

  expect(await approveUnlock(pair)).toEqual(APPROVED);
});

test('an unlock works after a renewal that the server has not seen', async () => {
  const timeouts = { ...TEST_TIMEOUTS, attemptTimeoutMs: 2_000 };
  const pair = await startCloudPair({
    phoneOptions: { services: createTestServices({ timeouts }) },
  });
  const { userId } = pair.store.getState().account;
  await mergeDocument(`entitlements/${userId}`, { expiresAt: new Date(0) });

  expect(await approveUnlock(pair)).toEqual(APPROVED);
});

test('Unlock now unlocks a locked computer', async () => {
  const { store, companion, device } = await startCloudPair();
  companion.setLocked(true);

  await store.dispatch(unlockNow(device.id));
  await store.dispatch(approveRequest(await waitForPendingRequest(store)));

  await waitUntil(() => expect(companion.getState().isLocked).toBe(false));
});

test('a computer that answers over the relay is online', async () => {
  const { store, device } = await startCloudPair();

  store.dispatch(presenceViewerAdded());

  await waitUntil(() =>
    expect(selectIsOnline(store.getState(), device.id)).toBe(true),
  );
});

test('Wake is relayed through another online computer', async () => {
  const { services, store, companion, device } = await startCloudPair();
  const sendMagicPacket = jest.fn(async () => {});
  const otherCompanion = await startCloudCompanion(services, {
    name: 'Server',
    network: { sendMagicPacket },
  });
  await pairWithCompanion(store, otherCompanion, 'cloud');
  await companion.stop();
  const macAddress = 'AA:BB:CC:DD:EE:FF';
  const broadcastAddr = '127.0.0.1';
  await store.dispatch(saveDevice(device.id, { macAddress, broadcastAddr }));

  void store.dispatch(wakeDevice(device.id));

  await waitUntil(() =>
    expect(sendMagicPacket).toHaveBeenCalledWith(
      buildMagicPacket(macAddress),
      broadcastAddr,
    ),
  );
});

test('after pairing and an unlock, Firestore holds no key, password or plaintext', async () => {
  const pair = await startCloudPair();
  await approveUnlock(pair);
  // An item holds one key, or two concatenated.
  const keys = [...pair.services.keychain.items.values()]
    .map(({ value }) => Buffer.from(value, 'base64'))
    .flatMap(bytes => [
      bytes.subarray(0, KEY_BYTES),
      bytes.subarray(-KEY_BYTES),
    ]);
  const secrets = [
    ...keys.flatMap(key => [key, key.toString('base64'), key.toString('hex')]),
    pair.companion.password,
    pair.device.name,
    'unlockRequest',
  ];

  const documents = (
    await Promise.all(COLLECTION_NAMES.map(readCollection))
  ).flat();
  const storedBytes = Buffer.concat([
    Buffer.from(JSON.stringify(documents)),
    ...documents.map(({ ct = '' }) => Buffer.from(ct, 'base64')),
  ]);

  expect(storedBytes.includes(pair.companion.companionId)).toBe(true);
  expect(secrets.filter(secret => storedBytes.includes(secret))).toEqual([]);
});
