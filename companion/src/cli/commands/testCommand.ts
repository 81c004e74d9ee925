import type { RequestKind } from '@unlatch/protocol';
import { CompanionError } from '../../companionError';
import {
  RESPONSE_TIMEOUT_MS,
  type DaemonClient,
} from '../../local/daemonClient';
import { normalizeSshTarget, parseSshTarget } from '../../sshTarget';
import type { CliContext } from '../cliContext';
import { assertPaired, sendRequest } from '../daemonRequests';
import { EXIT_CODES } from '../exitCodes';

export interface TestOptions {
  kind: RequestKind;
  host?: string;
}

async function waitForResult(client: DaemonClient) {
  const response = await client.readResponse(['pending', 'result']);
  if (response.type === 'result') {
    return response;
  }
  console.log(`${response.message} Ctrl+C cancels.`);
  return client.readResponse(
    ['result'],
    response.timeoutMs + RESPONSE_TIMEOUT_MS,
  );
}

export async function runTestCommand(
  context: CliContext,
  options: TestOptions,
): Promise<void> {
  const { kind } = options;
  if (options.host !== undefined && kind !== 'ssh') {
    throw new CompanionError('invalidInput', '--host is only for --kind ssh.');
  }
  const host =
    options.host === undefined
      ? undefined
      : normalizeSshTarget(parseSshTarget(options.host));
  const user = await context.platform.resolveUser(context.typedUser);
  await assertPaired(context, user);
  const request = { type: 'test', kind, user, host } as const;
  const { outcome, message } = await sendRequest(
    context,
    request,
    waitForResult,
  );
  if (outcome === 'approved') {
    console.log(`${message} Its key decrypted the stored password.`);
    return;
  }
  console.error(message);
  if (outcome === 'noCredential' && kind === 'ssh') {
    console.error(
      `Add the host in the app, then run "unlatch ssh set-password ${host ?? 'user@host'}".`,
    );
  }
  process.exitCode = EXIT_CODES.failure;
}
