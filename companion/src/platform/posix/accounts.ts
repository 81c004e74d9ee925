import { userInfo } from 'node:os';
import { CompanionError } from '../../companionError';
import { runProgram } from '../subprocess';

/** `id` asks the name service, so it also finds directory accounts. */
async function queryAccount(idOption: string, user: string): Promise<string> {
  try {
    return await runProgram('id', [idOption, '--', user]);
  } catch {
    throw new CompanionError(
      'invalidInput',
      `This computer has no account named "${user}".`,
    );
  }
}

export async function getUid(user: string): Promise<number> {
  return Number(await queryAccount('-u', user));
}

export async function resolveUser(typedName?: string): Promise<string> {
  if (typedName !== undefined) {
    return queryAccount('-un', typedName.trim());
  }
  const { uid, username } = userInfo();
  const sudoUser = process.env.SUDO_USER;
  return uid === 0 && sudoUser ? sudoUser : username;
}
