import { randomUUID } from 'node:crypto';
import type { InboxContents } from '../../../dev/cloud/inbox';
import type { Push } from '../../../functions/src/dependencies';
import '../dropStaleConnections';
import { waitUntil } from '../waitUntil';

export function getCloudAddress(): string {
  return process.env.UNLATCH_TEST_CLOUD_ADDRESS;
}

/** The emulators keep their data between tests, so each test needs its own account. */
export function createTestEmail() {
  return `owner-${randomUUID()}@example.com`;
}

export async function readInbox(): Promise<InboxContents> {
  const response = await fetch(process.env.UNLATCH_TEST_INBOX_URL);
  return response.json();
}

/** Resolves the code in the latest mail to `email`. */
export async function waitForSignInCode(email: string) {
  let code: string;
  await waitUntil(async () => {
    code = (await readInbox()).mails.findLast(({ to }) => to === email)?.code;
    return code !== undefined;
  });
  return code;
}

/** Resolves the latest push to `token`. */
export async function waitForPush(token: string) {
  let push: Push;
  await waitUntil(async () => {
    push = (await readInbox()).pushes.findLast(sent => sent.token === token);
    return push !== undefined;
  });
  return push;
}
