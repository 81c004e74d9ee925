import {
  decodeBase64,
  decryptEnvelope,
  encryptEnvelope,
} from '@unlatch/protocol';
import { nodeCrypto } from '../../companion/src/nodeCrypto';
import {
  denyAllRequests,
  denyRequest,
} from '../../src/store/thunks/denialThunks';
import { saveDevice } from '../../src/store/thunks/deviceThunks';
import { dismissSheet } from '../../src/store/thunks/sheetThunks';
import { unlockNow } from '../../src/store/thunks/unlockNowThunks';
import { startPairedSimulation } from './support/simulation';

async function startWithDirectUnlock(mode = 'wifi') {
  const context = await startPairedSimulation(mode);
  await context.phone.performAction(
    saveDevice(context.phone.device.id, { directUnlock: true }),
  );
  return context;
}

test('a request with a reused nonce is rejected', async () => {
  const { simulation, relay, computer, phone } =
    await startPairedSimulation('cloud');
  await computer.deliverRequest();
  const channelKey = decodeBase64(computer.storedState.pairings[0].channelKey);
  const envelope = relay.envelopes.get(phone.shownRequest.id);
  const message = decryptEnvelope(nodeCrypto, channelKey, envelope);

  computer.companion.relay
    .getTransport()
    .sendEnvelope(
      encryptEnvelope(
        nodeCrypto,
        channelKey,
        { ...envelope, reqId: nodeCrypto.generateUuid() },
        message,
      ),
    );
  await simulation.deliverMessages();

  expect(phone.state.history).toHaveLength(1);
});

test('a new request does not replace the one on screen', async () => {
  const { computer, phone } = await startPairedSimulation();

  await computer.deliverRequest({ kind: 'sudo' });
  await computer.deliverRequest({ kind: 'polkit' });

  expect(phone.shownRequest.kind).toBe('sudo');
});

test('Deny all ends every queued request', async () => {
  const { computer, phone } = await startPairedSimulation();
  const unlocks = [
    await computer.deliverRequest(),
    await computer.deliverRequest(),
  ];

  await phone.performAction(denyAllRequests());

  expect(unlocks.map(unlock => unlock.result.outcome)).toEqual([
    'denied',
    'denied',
  ]);
});

test('Unlock now reopens a pending request that the owner has hidden', async () => {
  const { computer, phone } = await startPairedSimulation();
  await computer.deliverRequest();
  const requestId = phone.shownRequest.id;
  phone.dispatch(dismissSheet());

  await phone.performAction(unlockNow(phone.device.id));

  expect(phone.shownRequest.id).toBe(requestId);
});

test('a request that expired in the background does not hide the next one', async () => {
  const { clock, simulation, computer, phone } = await startPairedSimulation();
  await computer.deliverRequest({ kind: 'sudo' });
  phone.process.services.phone.setForeground(false);
  await clock.advanceTime(61_000);
  computer.requestUnlock({ kind: 'lock' });

  phone.process.services.phone.setForeground(true);
  await simulation.deliverMessages();

  expect(phone.shownRequest.kind).toBe('lock');
});

test('a request that is cancelled after its prompt closed in the background is not offered again', async () => {
  const { simulation, computer, phone } = await startPairedSimulation();
  const unlock = await computer.deliverRequest();
  const finishPrompt = phone.keychain.deferPromptOutcome();
  await phone.approveShownRequest();
  phone.process.services.phone.setForeground(false);
  finishPrompt('dismissed');
  await simulation.deliverMessages();

  unlock.cancel();
  phone.process.services.phone.setForeground(true);
  await simulation.deliverMessages();

  expect(phone.shownRequest).toBeUndefined();
});

test('the history keeps the last 200 requests', async () => {
  const { computer, phone } = await startPairedSimulation();
  (await computer.deliverRequest({ kind: 'login' })).cancel();

  for (let requestCount = 0; requestCount < 200; requestCount += 1) {
    (await computer.deliverRequest({ kind: 'sudo' })).cancel();
  }

  expect(phone.state.history.map(({ kind }) => kind)).toEqual(
    Array(200).fill('sudo'),
  );
});

describe('with direct unlock', () => {
  test('a request is approved without a tap', async () => {
    const { computer } = await startWithDirectUnlock();

    expect((await computer.deliverRequest()).result.outcome).toBe('approved');
  });

  test('the next request in the queue starts no prompt', async () => {
    const { computer, phone } = await startWithDirectUnlock();
    phone.keychain.promptOutcome = 'dismissed';
    await computer.deliverRequest();
    await computer.deliverRequest();

    await phone.performAction(denyRequest(phone.shownRequest.id));
    await phone.performAction(dismissSheet());

    expect(phone.keychain.promptCount).toBe(1);
  });

  test('a link that launches the app starts no prompt for a pending request', async () => {
    const { computer, phone } = await startWithDirectUnlock();
    await phone.quitApp();
    computer.requestUnlock();

    phone.surfaces.emitAction({
      action: 'unlock',
      deviceId: null,
      isTrusted: false,
    });
    await phone.launchApp();

    expect(phone.shownRequest).toMatchObject({
      state: 'pending',
      phase: 'waiting',
    });
  });

  test("another computer's widget starts no prompt", async () => {
    const { simulation, computer, phone } = await startWithDirectUnlock();
    await phone.pairWithComputer(simulation.addComputer());
    const otherDeviceId = phone.state.devices[1].id;
    await phone.quitApp();
    computer.requestUnlock();

    phone.surfaces.emitAction({
      action: 'unlock',
      deviceId: otherDeviceId,
      isTrusted: true,
    });
    await phone.launchApp();

    expect(phone.keychain.promptCount).toBe(0);
  });

  test('a dismissed prompt does not reappear when the app returns', async () => {
    const { computer, phone } = await startWithDirectUnlock();
    phone.keychain.promptOutcome = 'dismissed';
    await computer.deliverRequest();

    await phone.restartApp();

    expect(phone.keychain.promptCount).toBe(1);
  });

  test('a notification that launches the app shows one prompt', async () => {
    const { relay, computer, phone } = await startWithDirectUnlock('cloud');
    phone.keychain.promptOutcome = 'dismissed';
    await phone.quitApp();
    await computer.deliverRequest();

    phone.push.tapNotification(relay.pushedRequestIds[0]);
    await phone.launchApp();

    expect(phone.keychain.promptCount).toBe(1);
  });

  test('a late notification opens an expired request without a prompt', async () => {
    const { clock, relay, computer, phone } =
      await startWithDirectUnlock('cloud');
    await phone.quitApp();
    computer.requestUnlock();
    await clock.advanceTime(61_000);

    phone.push.tapNotification(relay.pushedRequestIds[0]);
    await phone.launchApp();

    expect(phone.shownRequest).toMatchObject({
      state: 'expired',
      phase: 'waiting',
    });
  });

  test('a notification approves its own request, not an older one', async () => {
    const { relay, computer, phone } = await startWithDirectUnlock('cloud');
    await phone.quitApp();
    const unlocks = [
      await computer.deliverRequest({ kind: 'sudo' }),
      await computer.deliverRequest({ kind: 'lock' }),
    ];

    phone.push.tapNotification(relay.pushedRequestIds[1]);
    await phone.launchApp();

    expect(unlocks.map(unlock => unlock.result?.outcome)).toEqual([
      undefined,
      'approved',
    ]);
  });
});
