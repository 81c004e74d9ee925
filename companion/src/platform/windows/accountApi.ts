import { runProgram } from '../subprocess';
import { getInstalledPath } from './windowsPaths';

export interface LocalAccount {
  name: string;
  /** `MicrosoftAccount\address`, if the account signs in with a Microsoft account. */
  onlineIdentity?: string;
}

/** The Windows account functions. A qualified name is `DOMAIN\name`. */
export interface AccountApi {
  /** Returns the NetBIOS name, which is the domain of local accounts. */
  getLocalDomain(): string;
  /** Resolves the qualified name of this process's account. */
  getCurrentAccount(): Promise<string>;
  /** Resolves the qualified name as Windows spells it, or null if `name` is not a user. */
  findAccount(name: string): Promise<string | null>;
  listLocalAccounts(): Promise<LocalAccount[]>;
  /** Resolves the Win32 error code of an interactive logon, 0 for success. */
  attemptLogon(domain: string, name: string, password: string): Promise<number>;
}

/** companion/windows/account/main.cpp describes the commands and their output. */
function runHelper(helperArguments: string[], input?: string): Promise<string> {
  const helperPath = getInstalledPath('unlatch-account.exe');
  return runProgram(helperPath, helperArguments, input);
}

export function parseLocalAccount(line: string): LocalAccount {
  const [name = '', onlineIdentity] = line.split('\t');
  return { name, onlineIdentity };
}

export const systemAccountApi: AccountApi = {
  getLocalDomain: () => process.env.COMPUTERNAME ?? '',
  getCurrentAccount: () => runHelper(['current']),
  findAccount: async name => (await runHelper(['find', name])) || null,
  listLocalAccounts: async () =>
    (await runHelper(['list'])).split('\n').map(parseLocalAccount),
  attemptLogon: async (domain, name, password) =>
    Number.parseInt(await runHelper(['log-on', domain, name], password), 10),
};
