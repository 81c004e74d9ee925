import { CompanionError, createNotPairedError } from '../companionError';
import type { Companion } from '../core/companion';
import type { Advertisement } from '../network/advertisement';
import { normalizeSshTarget, parseSshTarget } from '../sshTarget';
import { sanitizeText } from '../text';
import { assertAuthorized } from './authorization';
import type { LocalConnection } from './localConnection';
import type {
  LocalRequest,
  LocalRequestOf,
  LocalResponse,
} from './localMessages';
import { runPairOperation } from './pairOperation';
import { runUnlockOperation } from './unlockOperation';

export interface OperationServices {
  companion: Companion;
  advertisement: Advertisement;
  /** Resolves once the processes of every paired user can connect. */
  waitForLocalListener(): Promise<void>;
}

const OK: LocalResponse = { type: 'ok' };

function setSshPassword(
  { passwords }: Companion,
  { user, host, password }: LocalRequestOf<'setSshPassword'>,
): LocalResponse {
  const target = parseSshTarget(host);
  if (passwords.setSshPassword(user, target, password).isHostListed) {
    return OK;
  }
  const hostText = sanitizeText(normalizeSshTarget(target));
  return {
    type: 'ok',
    warning: `No phone lists ${hostText} yet. Add it to this computer's SSH hosts in the app.`,
  };
}

/** PAM also fails a correct password, as during a lockout, so its report has the `password` to verify. */
async function disableRejectedPassword(
  { passwords }: Companion,
  { user, password }: LocalRequestOf<'passwordRejected'>,
): Promise<void> {
  if (password === undefined) {
    passwords.markPasswordStale(user);
  } else if (await passwords.verifyStoredPassword(user, password)) {
    throw new CompanionError(
      'invalidInput',
      'The password is correct, so it stays enabled.',
    );
  }
}

function sendUsers({ repository }: Companion, connection: LocalConnection) {
  for (const user of repository.listUsers()) {
    const isPasswordStale = repository
      .listUserPairings(user)
      .every(pairing => pairing.isPasswordStale);
    connection.sendResponse({ type: 'user', user, isPasswordStale });
  }
}

function sendPhones(
  { repository, lan }: Companion,
  connection: LocalConnection,
  user: string,
): void {
  for (const pairing of repository.listUserPairings(user)) {
    const { phoneId, phoneName, mode, pairedAt, isPasswordStale } = pairing;
    connection.sendResponse({
      type: 'phone',
      phoneId,
      phoneName,
      mode,
      pairedAt,
      isConnected: lan.listPhoneConnections(phoneId).length > 0,
      isPasswordStale,
    });
  }
}

function forwardUnlockNow({ events }: Companion, connection: LocalConnection) {
  const sendEvent = (user: string) =>
    connection.sendResponse({ type: 'unlockNow', user });
  events.on('unlockNow', sendEvent);
  connection.once('close', () => events.off('unlockNow', sendEvent));
  connection.sendResponse(OK);
}

function unpairPhone(
  companion: Companion,
  { user, phoneId }: LocalRequestOf<'unpair'>,
): void {
  const pairing = companion.repository
    .listUserPairings(user)
    .find(candidate => candidate.phoneId === phoneId);
  if (pairing === undefined) {
    throw createNotPairedError(companion.dependencies.platform.os, user);
  }
  companion.pairing.unpairPhone(pairing);
}

function getStatus(
  { companion, advertisement }: OperationServices,
  { caller }: LocalConnection,
): LocalResponse {
  const mdns = advertisement.getStatus();
  const relay = companion.relay.getStatus();
  return {
    type: 'status',
    isPrivileged: caller.role !== 'user',
    lanPort: companion.dependencies.lanPort,
    mdns: mdns.state,
    mdnsError: 'reason' in mdns ? mdns.reason : undefined,
    relay: relay.state,
    relayError: 'reason' in relay ? relay.reason : undefined,
  };
}

/** Runs a connection's first request and sends all of its responses except an `error`. */
export async function runOperation(
  services: OperationServices,
  connection: LocalConnection,
  request: LocalRequest,
): Promise<void> {
  const { companion } = services;
  const { passwords, dependencies } = companion;
  assertAuthorized(dependencies.platform, connection.caller, request);
  switch (request.type) {
    case 'authenticate':
    case 'test':
      return runUnlockOperation(companion, connection, request);
    case 'watchUnlockNow':
      return forwardUnlockNow(companion, connection);
    case 'getStatus':
      return connection.sendFinalResponse(getStatus(services, connection));
    case 'setSshPassword':
      return connection.sendFinalResponse(setSshPassword(companion, request));
    case 'confirmPairing':
      throw new CompanionError(
        'invalidInput',
        'confirmPairing must follow pair',
      );
    case 'pair':
      await runPairOperation(companion, connection, request);
      await services.waitForLocalListener();
      break;
    case 'passwordRejected':
      await disableRejectedPassword(companion, request);
      break;
    case 'setPassword':
      await passwords.setLoginPassword(request.user, request.password);
      break;
    case 'listUsers':
      sendUsers(companion, connection);
      break;
    case 'listPhones':
      sendPhones(companion, connection, request.user);
      break;
    case 'unpair':
      unpairPhone(companion, request);
      break;
  }
  connection.sendFinalResponse(OK);
}
