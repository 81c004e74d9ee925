import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFunctions } from '../../functions/src/createFunctions';
import type { PushSender } from '../../functions/src/dependencies';
import { createSmtpMailSender } from '../../functions/src/mail/smtpMailSender';
import { EMULATOR_CONFIG } from '../cloud/cloudAddress';
import { devReceiptVerifier } from './devReceipt';
import { DEV_SETTINGS_FILE_NAME, type DevSettings } from './devSettings';

const settings: DevSettings = JSON.parse(
  readFileSync(path.join(__dirname, DEV_SETTINGS_FILE_NAME), 'utf8'),
);
const inboxUrl = new URL(settings.inboxUrl);

// The emulator sets K_SERVICE, so Google's libraries would otherwise use the real metadata address.
process.env.GCE_METADATA_HOST = inboxUrl.host;
process.env.METADATA_SERVER_DETECTION = 'none';

initializeApp();
setGlobalOptions({ region: EMULATOR_CONFIG.functionsRegion });

const pushSender: PushSender = {
  async sendPush(push) {
    const response = await fetch(`${inboxUrl.origin}/pushes`, {
      method: 'POST',
      body: JSON.stringify(push),
    });
    return response.ok ? 'sent' : 'invalidToken';
  },
};

module.exports = createFunctions({
  mailSender: createSmtpMailSender({
    host: inboxUrl.hostname,
    port: settings.smtpPort,
    from: 'sign-in@example.com',
  }),
  pushSender,
  receiptVerifier: devReceiptVerifier,
});
