import { mergeDocument, readDocument } from '../support/cloud/adminFirestore';
import { waitForPush } from '../support/cloud/emulators';
import { pairCloudPhone, renderCloudApp } from '../support/screens/cloudPhone';
import {
  findAlert,
  findHeading,
  pressButton,
} from '../support/screens/controls';
import { openTab } from '../support/screens/flows';
import { renderApp } from '../support/screens/renderApp';
import { waitUntil } from '../support/waitUntil';

async function receiveNotification({ services, companion }) {
  const { result } = companion.raiseRequest({ kind: 'lock' });
  const { reqId } = await waitForPush(services.push.token);
  return { reqId, result };
}

async function renderWithNotificationsDenied() {
  const phone = await pairCloudPhone();
  phone.services.permissions.statuses.notifications = 'blocked';
  await renderApp(phone.services);
  return phone;
}

test('a notification opens the sheet of an app in the background', async () => {
  const phone = await renderCloudApp();
  const { services } = phone;
  services.phone.setForeground(false);
  const { reqId, result } = await receiveNotification(phone);

  services.push.tapNotification(reqId);
  services.phone.setForeground(true);
  await pressButton('Approve');

  expect(await result).toMatchObject({ outcome: 'approved' });
});

test('with direct unlock, a notification leads to exactly one prompt', async () => {
  const phone = await pairCloudPhone({
    deviceSettings: { directUnlock: true },
  });
  const { services } = phone;
  const { reqId, result } = await receiveNotification(phone);

  services.push.tapNotification(reqId);
  await renderApp(services);

  expect(await result).toMatchObject({ outcome: 'approved' });
  expect(services.keychain.promptCount).toBe(1);
});

test('a late notification shows Expired and starts no prompt', async () => {
  const phone = await pairCloudPhone({
    deviceSettings: { directUnlock: true },
  });
  const { services } = phone;
  const { reqId } = await receiveNotification(phone);
  // The emulator's clock cannot be advanced, so the envelope's server timestamp is moved back.
  await mergeDocument(`envelopes/${reqId}`, {
    ts: new Date(Date.now() - 120_000),
  });

  services.push.tapNotification(reqId);
  await renderApp(services);

  expect(await findHeading('Expired')).toBeOnTheScreen();
  expect(services.keychain.promptCount).toBe(0);
});

test('a notification whose envelope was deleted shows Expired', async () => {
  const { services } = await pairCloudPhone();

  services.push.tapNotification(services.crypto.generateUuid());
  await renderApp(services);

  expect(await findHeading('Expired')).toBeOnTheScreen();
});

test('a refreshed push token reaches the relay', async () => {
  const { services, companion } = await renderCloudApp();
  const { phoneId } = companion.getState().phones[0];
  const pushToken = services.crypto.generateUuid();

  services.push.refreshToken(pushToken);

  await waitUntil(async () =>
    expect(await readDocument(`phones/${phoneId}`)).toMatchObject({
      pushToken,
    }),
  );
});

test('a request arrives in the open app although push registration fails', async () => {
  const { services, companion } = await pairCloudPhone();
  services.push.registrationError = new Error('SERVICE_NOT_AVAILABLE');
  await renderApp(services);

  companion.raiseRequest({ kind: 'sudo' });

  expect(await findHeading('Allow sudo?')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  test('a request still arrives in the open app', async () => {
    const { companion } = await renderWithNotificationsDenied();

    companion.raiseRequest({ kind: 'sudo' });

    expect(await findHeading('Allow sudo?')).toBeOnTheScreen();
  });

  test('Settings shows a banner', async () => {
    await renderWithNotificationsDenied();

    await openTab('Settings');

    expect(await findAlert(/Notifications are off/)).toBeOnTheScreen();
  });
});
