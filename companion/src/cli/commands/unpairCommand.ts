import { CompanionError, createNotPairedError } from '../../companionError';
import type { CliContext } from '../cliContext';
import { listPhones, sendUpdate, type PhoneSummary } from '../daemonRequests';
import { formatPhoneTable } from './phonesCommand';

const MIN_ID_PREFIX_LENGTH = 4;

/** Phones put a typographic apostrophe in their names, which a keyboard does not have. */
function normalizeName(name: string): string {
  return name.trim().toLowerCase().replaceAll('’', "'");
}

function isMatch(phone: PhoneSummary, nameOrId: string): boolean {
  const query = normalizeName(nameOrId);
  return (
    normalizeName(phone.phoneName) === query ||
    (query.length >= MIN_ID_PREFIX_LENGTH && phone.phoneId.startsWith(query))
  );
}

/** Without `nameOrId`, selects the only phone. */
function selectPhone(phones: PhoneSummary[], nameOrId?: string): PhoneSummary {
  const [phone, ...otherMatches] = phones.filter(
    candidate => nameOrId === undefined || isMatch(candidate, nameOrId),
  );
  if (phone !== undefined && otherMatches.length === 0) {
    return phone;
  }
  const cause = phone ? 'More than one phone matches.' : 'No phone matches.';
  throw new CompanionError(
    'invalidInput',
    `${cause} Give the ID of one of these:\n${formatPhoneTable(phones)}`,
  );
}

export async function runUnpairCommand(
  context: CliContext,
  nameOrId: string | undefined,
  shouldUnpairAll: boolean,
): Promise<void> {
  if (shouldUnpairAll && nameOrId !== undefined) {
    throw new CompanionError('invalidInput', 'Give either a phone or --all.');
  }
  const user = await context.platform.resolveUser(context.typedUser);
  const phones = await listPhones(context, user);
  if (phones.length === 0) {
    throw createNotPairedError(context.platform.os, user);
  }
  const selectedPhones = shouldUnpairAll
    ? phones
    : [selectPhone(phones, nameOrId)];
  for (const { phoneId, phoneName } of selectedPhones) {
    await sendUpdate(context, { type: 'unpair', user, phoneId });
    console.log(`Unpaired ${phoneName} and deleted its stored passwords.`);
  }
}
