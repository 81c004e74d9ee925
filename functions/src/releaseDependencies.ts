import { systemClock } from '@unlatch/protocol';
import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import { deploymentConfig } from '../../deploymentConfig';
import type { Dependencies, PushSender } from './dependencies';
import type { GoogleApi } from './googleApi';
import { createSmtpMailSender } from './mail/smtpMailSender';
import { APNS_ORIGINS, createApnsSender } from './push/apnsSender';
import { createFcmSender, FCM_ORIGIN, FCM_SCOPE } from './push/fcmSender';
import { createAppStoreVerifier } from './receipts/appStoreVerifier';
import {
  createPlayStoreVerifier,
  PLAY_ORIGIN,
  PLAY_SCOPE,
} from './receipts/playStoreVerifier';
import type { ProductCatalog } from './receipts/storeVerifier';

const APPLICATION_ID = 'app.unlatch.mobile';

const SMTP_HOST = defineString('SMTP_HOST');
const SMTP_PORT = defineInt('SMTP_PORT', { default: 465 });
const SMTP_USER = defineString('SMTP_USER');
const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');
const MAIL_FROM = defineString('MAIL_FROM');
const APNS_TEAM_ID = defineString('APNS_TEAM_ID');
const APNS_KEY_ID = defineString('APNS_KEY_ID');
const APNS_PRIVATE_KEY = defineSecret('APNS_PRIVATE_KEY');
const APPLE_ROOT_CERTIFICATE = defineString('APPLE_ROOT_CERTIFICATE');

/** Parameters have no value during deployment, and a secret has one only in the function that declares it. */
function createOnFirstUse<Service>(
  createService: () => Service,
): () => Service {
  let service: Service | undefined;
  return () => (service ??= createService());
}

function createGoogleApi(origin: string, scope: string): GoogleApi {
  const auth = new GoogleAuth({ scopes: scope });
  return { origin, getAccessToken: () => auth.getAccessToken() };
}

function createConfiguredApnsSender(origin: string): PushSender {
  return createApnsSender({
    origin,
    bundleId: APPLICATION_ID,
    teamId: APNS_TEAM_ID.value(),
    keyId: APNS_KEY_ID.value(),
    privateKey: APNS_PRIVATE_KEY.value(),
    clock: systemClock,
  });
}

function getProductCatalog(): ProductCatalog {
  return {
    applicationId: APPLICATION_ID,
    productIds: Object.values(deploymentConfig.getProductIds()),
  };
}

const getMailSender = createOnFirstUse(() =>
  createSmtpMailSender({
    host: SMTP_HOST.value(),
    port: SMTP_PORT.value(),
    from: MAIL_FROM.value(),
    auth: { user: SMTP_USER.value(), pass: SMTP_PASSWORD.value() },
  }),
);

const pushSenderGetters = {
  apns: createOnFirstUse(() => createConfiguredApnsSender(APNS_ORIGINS.apns)),
  apnsSandbox: createOnFirstUse(() =>
    createConfiguredApnsSender(APNS_ORIGINS.apnsSandbox),
  ),
  fcm: createOnFirstUse(() =>
    createFcmSender(
      createGoogleApi(FCM_ORIGIN, FCM_SCOPE),
      deploymentConfig.getFirebaseConfig().projectId,
    ),
  ),
};

const getAppStoreVerifier = createOnFirstUse(() =>
  createAppStoreVerifier(APPLE_ROOT_CERTIFICATE.value(), getProductCatalog()),
);

const getPlayStoreVerifier = createOnFirstUse(() =>
  createPlayStoreVerifier(
    createGoogleApi(PLAY_ORIGIN, PLAY_SCOPE),
    getProductCatalog(),
  ),
);

export const releaseDependencies: Dependencies = {
  mailSender: {
    secretNames: [SMTP_PASSWORD.name],
    sendMail: mail => getMailSender().sendMail(mail),
  },
  pushSender: {
    secretNames: [APNS_PRIVATE_KEY.name],
    sendPush: push => pushSenderGetters[push.platform]().sendPush(push),
  },
  receiptVerifier: {
    verifyReceipt: receipt =>
      receipt.store === 'appStore'
        ? getAppStoreVerifier()(receipt.signedTransaction)
        : getPlayStoreVerifier()(receipt.purchaseToken),
  },
};
