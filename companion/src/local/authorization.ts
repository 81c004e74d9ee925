import { createPermissionError } from '../companionError';
import type { LocalCaller, Platform } from '../platform/platform';
import type { LocalRequest } from './localMessages';

type Role = LocalCaller['role'];

const ANY_ROLE: Role[] = ['system', 'administrator', 'user'];
const PRIVILEGED_ROLES: Role[] = ['system', 'administrator'];

const ROLES_BY_REQUEST_TYPE: Record<LocalRequest['type'], Role[]> = {
  authenticate: ANY_ROLE,
  test: ANY_ROLE,
  setSshPassword: ANY_ROLE,
  listPhones: ANY_ROLE,
  getStatus: ANY_ROLE,
  setPassword: PRIVILEGED_ROLES,
  listUsers: PRIVILEGED_ROLES,
  pair: PRIVILEGED_ROLES,
  confirmPairing: PRIVILEGED_ROLES,
  unpair: PRIVILEGED_ROLES,
  passwordRejected: ['system'],
  watchUnlockNow: ['system'],
};

/** @throws CompanionError `permissionDenied`. */
export function assertAuthorized(
  platform: Pick<Platform, 'os' | 'normalizeUser'>,
  caller: LocalCaller,
  request: LocalRequest,
): void {
  const isRoleAllowed = ROLES_BY_REQUEST_TYPE[request.type].includes(
    caller.role,
  );
  const isForAnotherUser =
    caller.role === 'user' &&
    'user' in request &&
    platform.normalizeUser(request.user) !==
      platform.normalizeUser(caller.user);
  if (!isRoleAllowed || isForAnotherUser) {
    throw createPermissionError(platform.os);
  }
}
