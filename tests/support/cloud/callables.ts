import { signInWithCustomToken } from 'firebase/auth';
import {
  EMULATOR_CONFIG,
  parseCloudAddress,
} from '../../../dev/cloud/cloudAddress';
import { createEmulatorClient } from '../../../dev/cloud/emulatorClient';
import { getHashedPath, mergeDocument } from './adminFirestore';
import { getCloudAddress } from './emulators';
import { HOUR_MS } from './endpoints';

/** Calls a function over plain HTTP, and resolves its `{ result }` or `{ error }`. */
export async function postToCallable(name: string, data, headers = {}) {
  const { host, functionsPort } = parseCloudAddress(getCloudAddress());
  const { projectId, functionsRegion } = EMULATOR_CONFIG;
  const response = await fetch(
    `http://${host}:${functionsPort}/${projectId}/${functionsRegion}/${name}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ data }),
    },
  );
  return response.json();
}

/** Resolves the headers of a caller that signed in with `customToken`. */
export async function createAuthHeaders(customToken: string) {
  const client = createEmulatorClient(getCloudAddress());
  const { user } = await signInWithCustomToken(client.auth, customToken);
  const authorization = `Bearer ${await user.getIdToken()}`;
  await client.close();
  return { authorization };
}

export function exhaustRateLimit(
  name: string,
  subject: string,
  remainingWindowMs = HOUR_MS,
) {
  return mergeDocument(getHashedPath('rateLimits', `${name}:${subject}`), {
    callCount: Number.MAX_SAFE_INTEGER,
    expiresAt: new Date(Date.now() + remainingWindowMs),
  });
}
