import { renderRoot } from '../../web/renderRoot';
import { restorePhoneSnapshot, savePhoneSnapshot } from './phoneSnapshot';
import { PreviewPage } from './PreviewPage';
import { PreviewPhone } from './previewPhone';
import { ServerConnection } from './serverConnection';

async function main(): Promise<void> {
  const connection = new ServerConnection();
  const state = await connection.waitForState();
  const phone = new PreviewPhone(state);
  connection.events.subscribe(event => phone.handleServerEvent(event));

  // Each run has a new computer and new emulators, so it also gets a new phone.
  const storageKey = `phone:${state.companionId}`;
  restorePhoneSnapshot(phone.fakes, storageKey);
  window.addEventListener('pagehide', () =>
    savePhoneSnapshot(phone.fakes, storageKey),
  );

  window.previewPhone = phone;
  renderRoot(<PreviewPage connection={connection} phone={phone} />);
}

void main();
