import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { InboxContents } from '../../../dev/cloud/inbox';
import { WAIT_TIMEOUT_MS } from '../waitUntil';

const POLL_INTERVAL_MS = 25;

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

async function waitForInboxEntry<Entry>(
  description: string,
  findEntry: (inbox: InboxContents) => Entry | undefined,
): Promise<Entry> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const entry = findEntry(await readInbox());
    if (entry !== undefined) {
      return entry;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`no ${description} after ${WAIT_TIMEOUT_MS} ms`);
}

/** Resolves the code in the latest mail to `email`. */
export function waitForSignInCode(email: string) {
  return waitForInboxEntry(
    `mail to ${email}`,
    ({ mails }) => mails.findLast(mail => mail.to === email)?.code,
  );
}

/** Resolves the latest push to `token`. */
export function waitForPush(token: string) {
  return waitForInboxEntry(`push to ${token}`, ({ pushes }) =>
    pushes.findLast(push => push.token === token),
  );
}
