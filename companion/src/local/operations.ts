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

/** Resolves when `connection` closes. */
function forwardUnlockNow(
  { events }: Companion,
  connection: LocalConnection,
): Promise<void> {
  const sendEvent = (user: string) =>
    connection.sendResponse({ type: 'unlockNow', user });
  events.on('unlockNow', sendEvent);
  connection.sendResponse(OK);
  return new Promise(resolve =>
    connection.once('close', () => {
      events.off('unlockNow', sendEvent);
      resolve();
    }),
  );
}

function unpairPhone(
  companion: Companion,
  { user, phoneId }: LocalRequestOf<'unpair'>,
): void {
  const pairing = companion.repository
    .listUserPairings(user)
    .find(candidate => candidate.phoneId === phoneId);
  if (pairing === undefined) {
    throw createNotPairedError(user);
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
    companionId: companion.companionId,
    lanPort: companion.dependencies.lanPort,
    mdns: mdns.state,
    mdnsError: 'reason' in mdns ? mdns.reason : undefined,
    relay: relay.state,
    relayError: 'reason' in relay ? relay.reason : undefined,
  };
}

/** Runs a connection's first request, and returns the final response. */
export async function runOperation(
  services: OperationServices,
  connection: LocalConnection,
  request: LocalRequest,
): Promise<LocalResponse> {
  const { companion } = services;
  assertAuthorized(companion.dependencies.platform, connection.caller, request);
  switch (request.type) {
    case 'authenticate':
    case 'test':
      return runUnlockOperation(companion, connection, request);
    case 'pair':
      await runPairOperation(companion, connection, request);
      await services.waitForLocalListener();
      return OK;
    case 'confirmPairing':
      throw new CompanionError(
        'invalidInput',
        'confirmPairing must follow pair',
      );
    case 'passwordRejected':
      companion.passwords.markPasswordStale(request.user);
      return OK;
    case 'setPassword':
      await companion.passwords.setLoginPassword(
        request.user,
        request.password,
      );
      return OK;
    case 'setSshPassword':
      return setSshPassword(companion, request);
    case 'listUsers':
      sendUsers(companion, connection);
      return OK;
    case 'listPhones':
      sendPhones(companion, connection, request.user);
      return OK;
    case 'watchUnlockNow':
      await forwardUnlockNow(companion, connection);
      return OK;
    case 'unpair':
      unpairPhone(companion, request);
      return OK;
    case 'getStatus':
      return getStatus(services, connection);
  }
}
