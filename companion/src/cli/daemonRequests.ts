import { createNotPairedError, createPermissionError } from '../companionError';
import { DaemonClient } from '../local/daemonClient';
import type { LocalRequest, LocalResponseOf } from '../local/localMessages';
import type { CliContext } from './cliContext';

export type PhoneSummary = LocalResponseOf<'phone'>;
export type DaemonStatus = LocalResponseOf<'status'>;

/** Sends `request` on a new connection, and closes it when `readResponses` settles. */
export async function sendRequest<Result>(
  { platform, stateDirectory }: CliContext,
  request: LocalRequest,
  readResponses: (client: DaemonClient) => Promise<Result>,
): Promise<Result> {
  const client = new DaemonClient(
    await platform.connectToDaemon(stateDirectory),
  );
  try {
    client.sendRequest(request);
    return await readResponses(client);
  } finally {
    client.close();
  }
}

/** Sends a request whose only response is `ok`. */
export function sendUpdate(context: CliContext, request: LocalRequest) {
  return sendRequest(context, request, client => client.readResponse(['ok']));
}

export function getDaemonStatus(context: CliContext): Promise<DaemonStatus> {
  return sendRequest(context, { type: 'getStatus' }, client =>
    client.readResponse(['status']),
  );
}

/** Fails before the owner types a password that the daemon would not accept. */
export async function assertPrivileged(context: CliContext): Promise<void> {
  if (!(await getDaemonStatus(context)).isPrivileged) {
    throw createPermissionError(context.platform.os);
  }
}

export function listPhones(
  context: CliContext,
  user: string,
): Promise<PhoneSummary[]> {
  return sendRequest(context, { type: 'listPhones', user }, async client => {
    const phones: PhoneSummary[] = [];
    let response = await client.readResponse(['phone', 'ok']);
    while (response.type === 'phone') {
      phones.push(response);
      response = await client.readResponse(['phone', 'ok']);
    }
    return phones;
  });
}

export async function assertPaired(context: CliContext, user: string) {
  if ((await listPhones(context, user)).length === 0) {
    throw createNotPairedError(context.platform.os, user);
  }
}
