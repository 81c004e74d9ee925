import { formatSshTarget, type OperatingSystem } from '@unlatch/protocol';
import { formatRunInstruction } from '../companionError';
import type { Companion } from '../core/companion';
import { listSshHostsWithPassword } from '../core/credentials';
import type { UnlockParameters } from '../core/unlock/pendingUnlock';
import type { UnlockOutcome, UnlockResult } from '../core/unlockOutcome';
import type { LocalCaller } from '../platform/platform';
import type { LocalConnection } from './localConnection';
import type { LocalRequestOf } from './localMessages';

type UnlockRequest = LocalRequestOf<'authenticate' | 'test'>;

const PENDING_MESSAGE = 'Approve the request in Unlatch on your phone.';

const MESSAGES_BY_OUTCOME: Record<UnlockOutcome, string> = {
  approved: 'Approved on your phone.',
  denied: 'Denied on your phone.',
  cancelled: 'The request was cancelled.',
  expired: 'Your phone did not answer in time.',
  biometricsFailed: 'Your phone could not check your face or fingerprint.',
  noEntitlement: 'Your Unlatch subscription is not active.',
  invalidKey: 'Your phone has the wrong key. Pair it again.',
  noCredential: 'No paired phone holds this password.',
  stalePassword: 'The stored password is out of date.',
  rateLimited: 'Too many requests. Try again in a moment.',
};

function formatOutcome(os: OperatingSystem, outcome: UnlockOutcome): string {
  const message = MESSAGES_BY_OUTCOME[outcome];
  return outcome === 'stalePassword'
    ? `${message} ${formatRunInstruction(os, 'set-password')}`
    : message;
}

/** Returns the first of `user`'s SSH hosts that has a stored password. */
export function findDefaultSshHost(
  companion: Companion,
  user: string,
): string | undefined {
  const pairings = companion.repository.listUserPairings(user);
  const [sshHost] = pairings.flatMap(listSshHostsWithPassword);
  return sshHost && formatSshTarget(sshHost);
}

/** Drops what an unprivileged process could use to mislead the owner on the phone. */
function getUnlockParameters(
  companion: Companion,
  caller: LocalCaller,
  { type, kind, user, host, command, remoteHost, sshProcessId }: UnlockRequest,
): UnlockParameters {
  const isTest = type === 'test';
  const isCooldownExempt = isTest && caller.role !== 'user';
  if (kind === 'ssh') {
    const defaultHost = isTest
      ? findDefaultSshHost(companion, user)
      : undefined;
    return {
      kind,
      user,
      host: host ?? defaultHost,
      sshProcessId,
      isCooldownExempt,
    };
  }
  return caller.role === 'user'
    ? { kind: 'lock', user }
    : { kind, user, command, remoteHost, isCooldownExempt };
}

function mayReceivePassword(
  caller: LocalCaller,
  request: UnlockRequest,
): boolean {
  return (
    request.type === 'authenticate' &&
    (request.kind === 'ssh' || caller.role === 'system')
  );
}

/**
 * A caller that receives the password has the OS check it and sends `passwordRejected`. The
 * exception is `uac`: Windows does not report that result to a credential provider.
 */
function needsVerification(
  caller: LocalCaller,
  request: UnlockRequest,
): boolean {
  if (request.kind === 'ssh') {
    return false;
  }
  return request.kind === 'uac' || !mayReceivePassword(caller, request);
}

/** Writes synchronously unless the password needs verification. */
async function sendResult(
  { passwords, dependencies }: Companion,
  connection: LocalConnection,
  request: UnlockRequest,
  result: UnlockResult,
): Promise<void> {
  const { caller } = connection;
  const checkedResult = needsVerification(caller, request)
    ? await passwords.verifyUnlockResult(request.user, result)
    : result;
  const { outcome } = checkedResult;
  connection.sendFinalResponse({
    type: 'result',
    outcome,
    message: formatOutcome(dependencies.platform.os, outcome),
    password:
      outcome === 'approved' && mayReceivePassword(caller, request)
        ? checkedResult.password
        : undefined,
  });
}

/** Runs `authenticate` or `test`. */
export function runUnlockOperation(
  companion: Companion,
  connection: LocalConnection,
  request: UnlockRequest,
): Promise<void> {
  return new Promise(resolve => {
    const unlock = companion.unlocks.requestUnlock(
      getUnlockParameters(companion, connection.caller, request),
      result => resolve(sendResult(companion, connection, request, result)),
    );
    if (unlock.isRaised) {
      connection.once('close', unlock.cancel);
      connection.sendResponse({
        type: 'pending',
        timeoutMs: companion.dependencies.timeouts.requestLifetimeMs,
        message: PENDING_MESSAGE,
      });
    }
  });
}
