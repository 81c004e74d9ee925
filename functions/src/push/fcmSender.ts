import { DEFAULT_TIMEOUTS } from '@unlatch/protocol';
import * as z from 'zod';
import type { PushSender } from '../dependencies';
import { fetchGoogleApi, type GoogleApi } from '../googleApi';

export const FCM_ORIGIN = 'https://fcm.googleapis.com';
export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const errorResponseSchema = z.object({
  error: z.object({
    details: z.array(z.object({ errorCode: z.string().optional() })),
  }),
});

/** A 404 without this detail means a wrong project, and a 400 can mean a defect in the payload. */
function isUnregistered(responseBody: string): boolean {
  const response = errorResponseSchema.safeParse(JSON.parse(responseBody));
  const details = response.data?.error.details ?? [];
  return details.some(detail => detail.errorCode === 'UNREGISTERED');
}

/** Sends a data-only message; the app builds the localized notification. */
export function createFcmSender(api: GoogleApi, projectId: string): PushSender {
  return {
    async sendPush({ token, reqId }) {
      const ttl = `${DEFAULT_TIMEOUTS.requestLifetimeMs / 1000}s`;
      const response = await fetchGoogleApi(
        api,
        `/v1/projects/${projectId}/messages:send`,
        {
          message: {
            token,
            data: { reqId },
            android: { priority: 'HIGH', ttl },
          },
        },
      );
      const body = await response.text();
      if (response.ok) {
        return 'sent';
      }
      if (response.status === 404 && isUnregistered(body)) {
        return 'invalidToken';
      }
      throw new Error(`FCM responded with status ${response.status}: ${body}`);
    },
  };
}
