import { DEFAULT_TIMEOUTS, type Clock } from '@unlatch/protocol';
import { SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import type { PushSender } from '../dependencies';
import { Http2Client } from './http2Client';

export const APNS_ORIGINS = {
  apns: 'https://api.push.apple.com',
  apnsSandbox: 'https://api.sandbox.push.apple.com',
};

/** APNs refuses a provider token older than 60 minutes, and a new one within 20 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60_000;

const invalidTokenResponseSchema = z.object({
  reason: z.enum(['BadDeviceToken', 'ExpiredToken', 'Unregistered']),
});

export interface ApnsOptions {
  origin: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the `.p8` key. */
  privateKey: string;
  clock: Pick<Clock, 'getEpochMs'>;
}

/** The phone localizes the text, so the payload reveals nothing about the request. */
function buildPayload(reqId: string): string {
  return JSON.stringify({
    aps: {
      alert: {
        'title-loc-key': 'unlock_request_title',
        'loc-key': 'unlock_request_body',
      },
      sound: 'default',
      'interruption-level': 'time-sensitive',
    },
    reqId,
  });
}

export function createApnsSender(options: ApnsOptions): PushSender {
  const { clock } = options;
  const client = new Http2Client(options.origin);
  const privateKey = createPrivateKey(options.privateKey);
  let providerToken: { jwt: Promise<string>; expiresAt: number } | undefined;

  function getProviderToken(): Promise<string> {
    const now = clock.getEpochMs();
    if (providerToken === undefined || providerToken.expiresAt <= now) {
      const jwt = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
        .setIssuer(options.teamId)
        .setIssuedAt(new Date(now))
        .sign(privateKey);
      providerToken = { jwt, expiresAt: now + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.jwt;
  }

  return {
    async sendPush({ token, reqId }) {
      // A client supplies `token`, and it becomes part of the request path.
      if (!/^[0-9a-f]+$/i.test(token)) {
        return 'invalidToken';
      }
      const expiresAt = clock.getEpochMs() + DEFAULT_TIMEOUTS.requestLifetimeMs;
      const { status, body } = await client.sendRequest(
        {
          ':method': 'POST',
          ':path': `/3/device/${token}`,
          authorization: `bearer ${await getProviderToken()}`,
          'apns-topic': options.bundleId,
          'apns-push-type': 'alert',
          'apns-priority': 10,
          'apns-expiration': Math.floor(expiresAt / 1000),
          'apns-collapse-id': reqId,
        },
        buildPayload(reqId),
      );
      if (status === 200) {
        return 'sent';
      }
      const isClientError = status === 400 || status === 410;
      if (
        isClientError &&
        invalidTokenResponseSchema.safeParse(JSON.parse(body)).success
      ) {
        return 'invalidToken';
      }
      throw new Error(`APNs responded with status ${status}: ${body}`);
    },
  };
}
