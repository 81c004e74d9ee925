import { formatPairingCode } from '@unlatch/protocol';
import { selectDevice } from '../../src/store/selectors/deviceSelectors';
import { deleteAccount, signOut } from '../../src/store/thunks/accountThunks';
import { saveDevice } from '../../src/store/thunks/deviceThunks';
import { stopApp } from '../../src/store/thunks/lifecycleThunks';
import {
  confirmPairing,
  pairDevice,
} from '../../src/store/thunks/pairingThunks';
import { unpairDevice } from '../../src/store/thunks/unpairThunks';
import { manualPairingFormSchema } from '../../src/validation/pairingInput';
import { readCollection } from '../support/cloud/adminFirestore';
import {
  APPROVED,
  approveUnlock,
  startCloudCompanion,
  startCloudPair,
  startSignedInApp,
} from '../support/cloud/cloudApp';
import { pairWithCompanion, startHeadlessApp } from '../support/headlessApp';
import { waitUntil } from '../support/waitUntil';

function pairByTypedCode(store, code) {
  const target = manualPairingFormSchema.parse({ code, address: '' });
  return store.dispatch(pairDevice(target, 'cloud'));
}

async function hasPairingOffer({ companionId }) {
  const offers = await readCollection('pairingOffers');
  return offers.some(offer => offer.companionId === companionId);
}

function expectLinkedCompanions(store, expectedIds) {
  const { userId } = store.getState().account;
  return waitUntil(async () => {
    const phones = await readCollection('phones');
    const phone = phones.find(({ ownerId }) => ownerId === userId);
    expect(phone.companionIds).toEqual(expectedIds);
  });
}

describe('pairing across networks', () => {
  test('works by QR code', async () => {
    const { companion, device } = await startCloudPair();

    expect(device).toMatchObject({ mode: 'cloud', name: 'Workstation' });
    expect(companion.getState().phones).toMatchObject([
      { mode: 'cloud', isConnected: false },
    ]);
  });

  test('works by typed code', async () => {
    const { services, store } = await startSignedInApp();
    const companion = await startCloudCompanion(services);
    const { pairingCode, isPaired } = await companion.startPairing();
    companion.confirmPairing();
    await waitUntil(() => hasPairingOffer(companion));

    const pairingEnd = pairByTypedCode(
      store,
      formatPairingCode(pairingCode).toLowerCase(),
    );
    await waitUntil(() => store.getState().pairing.step !== 'connecting');
    store.dispatch(confirmPairing());
    await pairingEnd;

    expect(store.getState().devices).toMatchObject([{ mode: 'cloud' }]);
    expect(await isPaired).toBe(true);
  });

  test('removes the offer afterwards', async () => {
    const { companion } = await startCloudPair();

    await waitUntil(async () =>
      expect(await hasPairingOffer(companion)).toBe(false),
    );
  });

  test('reports a typed code that no computer shows', async () => {
    const { store } = await startSignedInApp();

    await pairByTypedCode(store, '0000-0000-0000-0000');

    expect(store.getState().pairing).toMatchObject({ failure: 'codeNotFound' });
  });
});

describe('mode', () => {
  test('a Wi-Fi device that switched to Cloud unlocks from another network', async () => {
    const { services, store } = await startSignedInApp();
    const companion = await startCloudCompanion(services);
    services.network.setType('wifi');
    const device = await pairWithCompanion(store, companion, 'wifi');

    await store.dispatch(saveDevice(device.id, { mode: 'cloud' }));
    await waitUntil(() => companion.getState().relay === 'online');
    await expectLinkedCompanions(store, [companion.companionId]);
    services.network.setType('cellular');

    expect(await approveUnlock({ store, companion })).toEqual(APPROVED);
  });

  test('a switch to Wi-Fi over the relay disconnects and unlinks the companion', async () => {
    const { store, companion, device } = await startCloudPair();

    await store.dispatch(saveDevice(device.id, { mode: 'wifi' }));

    await expectLinkedCompanions(store, []);
    expect(companion.getState().relay).toBe('idle');
  });

  test.each([
    ['signing out', signOut],
    ['deleting the account', deleteAccount],
  ])('%s switches both sides to Wi-Fi', async (_description, endSession) => {
    const { store, companion, device } = await startCloudPair();

    await store.dispatch(endSession());

    expect(selectDevice(store.getState(), device.id).mode).toBe('wifi');
    expect(companion.getState().phones).toMatchObject([{ mode: 'wifi' }]);
  });
});

describe('unpairing over the relay', () => {
  test('reaches a computer that was off', async () => {
    const { store, companion, device } = await startCloudPair();
    await companion.stop();

    await store.dispatch(unpairDevice(device.id));
    await expectLinkedCompanions(store, []);
    await companion.restart();

    await waitUntil(() => expect(companion.getState().phones).toEqual([]));
  });

  test('reaches an app that was closed', async () => {
    const { services, store, companion } = await startCloudPair();
    await store.dispatch(stopApp());

    companion.unpairPhone();
    await waitUntil(() => companion.getState().relay === 'idle');
    const restartedStore = await startHeadlessApp(services);

    await waitUntil(() =>
      expect(restartedStore.getState().devices).toEqual([]),
    );
  });

  test('does not affect a later pairing, although its envelope is still stored', async () => {
    const { store, companion, device } = await startCloudPair();
    await store.dispatch(unpairDevice(device.id));
    await waitUntil(() => companion.getState().relay === 'idle');

    await pairWithCompanion(store, companion, 'cloud');
    await companion.restart();

    expect(await approveUnlock({ store, companion })).toEqual(APPROVED);
  });
});
