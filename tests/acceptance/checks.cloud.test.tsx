import { waitForPush } from '../support/cloud/emulators';
import { pairCloudPhone, renderCloudApp } from '../support/screens/cloudPhone';
import { findHeading, pressButton } from '../support/screens/controls';
import { renderApp } from '../support/screens/renderApp';
import { defineTransportChecks } from './transportChecks';

test('with the app closed, a notification opens the sheet and Approve unlocks', async () => {
  const { services, companion } = await pairCloudPhone();

  const { result } = companion.raiseRequest({ kind: 'lock' });
  const { reqId } = await waitForPush(services.push.token);
  services.push.tapNotification(reqId);
  await renderApp(services);
  await findHeading('Unlock the screen?');
  await pressButton('Approve');

  expect(await findHeading('Approved')).toBeOnTheScreen();
  expect(await result).toEqual({
    outcome: 'approved',
    password: companion.password,
  });
});

defineTransportChecks(renderCloudApp);
