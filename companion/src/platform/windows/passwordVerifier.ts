import { CompanionError } from '../../companionError';
import type { PasswordVerification } from '../platform';
import type { AccountApi } from './accountApi';
import {
  areNamesEqual,
  splitAccountName,
  THIS_COMPUTER_DOMAIN,
} from './accountNames';

const ERROR_SUCCESS = 0;
const ERROR_NO_LOGON_SERVERS = 1311;
const ERROR_LOGON_FAILURE = 1326;
const ERROR_PASSWORD_EXPIRED = 1330;
const ERROR_ACCOUNT_DISABLED = 1331;
const ERROR_LOGON_TYPE_NOT_GRANTED = 1385;
const ERROR_PASSWORD_MUST_CHANGE = 1907;
const ERROR_ACCOUNT_LOCKED_OUT = 1909;

/** Failures that do not show the password to be wrong, and so must not disable a stored one. */
const MESSAGES_BY_ERROR_CODE: Partial<Record<number, string>> = {
  [ERROR_NO_LOGON_SERVERS]:
    "Windows cannot reach the domain. Connect to your organization's network and try again.",
  [ERROR_PASSWORD_EXPIRED]:
    'This password has expired. Change it in Windows first.',
  [ERROR_ACCOUNT_DISABLED]: 'This account is disabled.',
  [ERROR_LOGON_TYPE_NOT_GRANTED]:
    'This account is not allowed to sign in at this computer.',
  [ERROR_PASSWORD_MUST_CHANGE]:
    'This password must be changed. Change it in Windows first.',
  [ERROR_ACCOUNT_LOCKED_OUT]:
    'This account is locked after too many wrong passwords. Try again later.',
};

const PIN_PATTERN = /^\d{4,}$/;

function explainWrongPassword(
  password: string,
  microsoftAddress: string | undefined,
): string {
  const sentences = [
    PIN_PATTERN.test(password)
      ? 'That looks like your PIN. Unlatch needs the password of the account.'
      : 'Windows did not accept that password. Enter the password of the account, not its PIN.',
  ];
  if (microsoftAddress !== undefined) {
    sentences.push(
      `If the Microsoft account ${microsoftAddress} is passwordless, add a password to it, turn off "Only allow Windows Hello sign-in" in Settings > Accounts > Sign-in options, and sign in with the password once.`,
    );
  }
  return sentences.join(' ');
}

/** Makes exactly one logon attempt, because each failed one counts toward the account lockout. */
export async function verifyPassword(
  api: AccountApi,
  user: string,
  password: string,
): Promise<PasswordVerification> {
  const localAccounts = await api.listLocalAccounts();
  const onlineIdentity = localAccounts.find(account =>
    areNamesEqual(account.name, user),
  )?.onlineIdentity;
  const { domain = THIS_COMPUTER_DOMAIN, name } = splitAccountName(
    onlineIdentity ?? user,
  );

  const errorCode = await api.attemptLogon(domain, name, password);
  if (errorCode === ERROR_SUCCESS) {
    return { isValid: true };
  }
  if (errorCode === ERROR_LOGON_FAILURE) {
    const microsoftAddress = onlineIdentity === undefined ? undefined : name;
    const reason = explainWrongPassword(password, microsoftAddress);
    return { isValid: false, reason };
  }
  throw new CompanionError(
    'passwordRefused',
    MESSAGES_BY_ERROR_CODE[errorCode] ??
      `Windows could not check the password. Run "net helpmsg ${errorCode}" for the cause.`,
  );
}
