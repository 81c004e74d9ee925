import { createNotPairedError } from '../../companionError';
import type { CliContext } from '../cliContext';
import { listPhones, type PhoneSummary } from '../daemonRequests';

const SHORT_ID_LENGTH = 8;
const MODE_LABELS = { cloud: 'Cloud', wifi: 'Wi-Fi' };
const COLUMN_WIDTHS = [SHORT_ID_LENGTH, 5, 10, 9, 11];

/** The name is the last column, because its display width cannot be derived from its length. */
function formatRow(cells: string[]): string {
  return cells
    .map((cell, index) => cell.padEnd(COLUMN_WIDTHS[index] ?? 0))
    .join('  ');
}

export function formatPhoneTable(phones: PhoneSummary[]): string {
  const rows = phones.map(phone => [
    phone.phoneId.slice(0, SHORT_ID_LENGTH),
    MODE_LABELS[phone.mode],
    new Date(phone.pairedAt).toISOString().slice(0, 'YYYY-MM-DD'.length),
    phone.isConnected ? 'yes' : 'no',
    phone.isPasswordStale ? 'out of date' : 'stored',
    phone.phoneName,
  ]);
  const header = ['ID', 'MODE', 'PAIRED', 'CONNECTED', 'PASSWORD', 'NAME'];
  return [header, ...rows].map(formatRow).join('\n');
}

export async function runPhonesCommand(context: CliContext): Promise<void> {
  const user = await context.platform.resolveUser(context.typedUser);
  const phones = await listPhones(context, user);
  console.log(
    phones.length === 0
      ? createNotPairedError(context.platform.os, user).message
      : formatPhoneTable(phones),
  );
}
