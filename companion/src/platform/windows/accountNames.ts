import { CompanionError } from '../../companionError';
import type { AccountApi, LocalAccount } from './accountApi';

/** The domain that stands for this computer, in typed names and for `LogonUserW`. */
export const THIS_COMPUTER_DOMAIN = '.';
const MICROSOFT_ACCOUNT_DOMAIN = 'MicrosoftAccount';

export function splitAccountName(accountName: string): {
  domain?: string;
  name: string;
} {
  const separatorIndex = accountName.indexOf('\\');
  if (separatorIndex === -1) {
    return { name: accountName };
  }
  return {
    domain: accountName.slice(0, separatorIndex),
    name: accountName.slice(separatorIndex + 1),
  };
}

/** Windows compares account names without regard to case. */
export function normalizeUser(user: string): string {
  return user.toLowerCase();
}

export function areNamesEqual(first: string, second: string): boolean {
  return normalizeUser(first) === normalizeUser(second);
}

function hasNameOrAddress(account: LocalAccount, name: string): boolean {
  const { onlineIdentity } = account;
  return (
    areNamesEqual(account.name, name) ||
    (onlineIdentity !== undefined &&
      areNamesEqual(splitAccountName(onlineIdentity).name, name))
  );
}

async function findLocalName(
  api: AccountApi,
  name: string,
): Promise<string | null> {
  const accounts = await api.listLocalAccounts();
  return (
    accounts.find(account => hasNameOrAddress(account, name))?.name ?? null
  );
}

async function findCanonicalName(
  api: AccountApi,
  accountName: string,
): Promise<string | null> {
  const { domain, name } = splitAccountName(accountName);
  if (domain === undefined) {
    // An address is either a Microsoft account or a domain's user principal name.
    return (await findLocalName(api, name)) ?? api.findAccount(name);
  }
  const isLocal = [
    THIS_COMPUTER_DOMAIN,
    MICROSOFT_ACCOUNT_DOMAIN,
    api.getLocalDomain(),
  ].some(localDomain => areNamesEqual(localDomain, domain));
  return isLocal ? findLocalName(api, name) : api.findAccount(accountName);
}

/**
 * Resolves `DOMAIN\name` for a domain account, and the bare local name for a local or Microsoft
 * account, so that a pairing survives a new computer name or a new address.
 */
export async function resolveUser(
  api: AccountApi,
  typedName?: string,
): Promise<string> {
  const accountName =
    typedName?.trim().replace('/', '\\') ?? (await api.getCurrentAccount());
  const canonicalName = await findCanonicalName(api, accountName);
  if (canonicalName === null) {
    throw new CompanionError(
      'invalidInput',
      `Windows has no account "${accountName}". Use a local account's name, a Microsoft account's email address, or DOMAIN\\name.`,
    );
  }
  return canonicalName;
}
