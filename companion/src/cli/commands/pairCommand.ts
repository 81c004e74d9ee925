import {
  DEFAULT_LAN_PORT,
  DEFAULT_TIMEOUTS,
  formatPairingCode,
} from '@unlatch/protocol';
import { isIPv6 } from 'node:net';
import { renderUnicodeCompact } from 'uqr';
import { CompanionError } from '../../companionError';
import {
  RESPONSE_TIMEOUT_MS,
  type DaemonClient,
} from '../../local/daemonClient';
import type { LocalResponseOf } from '../../local/localMessages';
import type { CliContext } from '../cliContext';
import { assertPrivileged, sendRequest } from '../daemonRequests';
import { runWithPrompter, type Prompter } from '../prompter';

type PairingStarted = LocalResponseOf<'pairingStarted'>;

/** From the fixed part of the 256-color palette, which terminal themes do not change. */
const WHITE_ON_BLACK = '\u001B[38;5;231;48;5;16m';
const DEFAULT_COLORS = '\u001B[0m';
const MILLISECONDS_PER_MINUTE = 60_000;

function renderQrCode(uri: string): string {
  const text = renderUnicodeCompact(uri, { border: 2 });
  // Without fixed colors, a light terminal theme would invert the code.
  return process.stdout.isTTY
    ? text.replace(/^.+$/gm, `${WHITE_ON_BLACK}$&${DEFAULT_COLORS}`)
    : text;
}

/** Returns the sentence with the address that the owner types in the app when mDNS is blocked. */
function formatAddressHint({ address, lanPort }: PairingStarted): string {
  if (address === undefined) {
    return 'This computer is not connected to a network.';
  }
  const host = isIPv6(address) ? `[${address}]` : address;
  const endpoint =
    lanPort === DEFAULT_LAN_PORT ? address : `${host}:${lanPort}`;
  return `If the app asks for this computer's address, type ${endpoint}`;
}

function printInstructions(started: PairingStarted): void {
  const { uri, pairingCode, timeoutMs } = started;
  const minuteCount = Math.round(timeoutMs / MILLISECONDS_PER_MINUTE);
  // The two codes are last, so that they stay visible in a window of 24 rows.
  console.log(`
${uri}

${formatAddressHint(started)}
Within ${minuteCount} minutes, scan this in the Unlatch app or type ${formatPairingCode(pairingCode)}
${renderQrCode(uri)}`);
}

async function waitForPhone(client: DaemonClient, timeoutMs: number) {
  const types = ['warning', 'confirmationRequired'] as const;
  let response = await client.readResponse(types, timeoutMs);
  while (response.type === 'warning') {
    console.error(response.message);
    response = await client.readResponse(types, timeoutMs);
  }
  return response;
}

async function confirmCode(client: DaemonClient, prompter: Prompter) {
  if (
    !(await prompter.readConfirmation('Does your phone show the same code?'))
  ) {
    throw new CompanionError(
      'pairingFailed',
      'Pairing was cancelled, and nothing was saved.',
    );
  }
  client.sendRequest({ type: 'confirmPairing' });
  console.log('Waiting for you to confirm on the phone too…');
}

/** Returns the phone's name. */
async function completePairing(client: DaemonClient, prompter: Prompter) {
  const started = await client.readResponse(['pairingStarted']);
  printInstructions(started);

  const { confirmationCode, phoneName } = await waitForPhone(
    client,
    started.timeoutMs + RESPONSE_TIMEOUT_MS,
  );
  console.log(`\nConfirmation code: ${confirmationCode}`);

  // The daemon's response is read during the prompt, because the phone can end the pairing first.
  await Promise.all([
    client.readResponse(
      ['ok'],
      DEFAULT_TIMEOUTS.pairingTimeoutMs + RESPONSE_TIMEOUT_MS,
    ),
    confirmCode(client, prompter),
  ]);
  return phoneName;
}

export async function runPairCommand(
  context: CliContext,
  isLocalOnly: boolean,
): Promise<void> {
  const user = await context.platform.resolveUser(context.typedUser);
  await assertPrivileged(context);
  const phoneName = await runWithPrompter(async prompter => {
    const password = await prompter.readPassword(`Password of ${user}:`);
    return sendRequest(
      context,
      { type: 'pair', user, password, isLocalOnly },
      client => completePairing(client, prompter),
    );
  });
  console.log(`Paired with ${phoneName}. Try it with "unlatch test".`);
}
