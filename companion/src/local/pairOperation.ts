import { CompanionError } from '../companionError';
import type { Companion } from '../core/companion';
import type {
  PairingFailure,
  PairingSession,
} from '../core/pairing/pairingSession';
import type { LocalConnection } from './localConnection';
import type { LocalRequestOf } from './localMessages';

const MESSAGES_BY_FAILURE: Record<PairingFailure, string> = {
  codeExpired: 'The pairing code has expired.',
  timedOut: 'Pairing was not confirmed on both devices in time.',
  invalidReveal: 'The phone sent an invalid key, so pairing was stopped.',
  rejectedOnPhone: 'Pairing was cancelled on the phone.',
  rejectedOnComputer: 'Pairing was cancelled on this computer.',
  superseded: 'Another "unlatch pair" replaced this one.',
};

/** Until a phone arrives, tells the owner once why one on another network cannot find this computer. */
function warnWhenRelayIsOffline(
  { relay, events }: Companion,
  session: PairingSession,
  connection: LocalConnection,
): void {
  function checkRelay(): void {
    const status = relay.getStatus();
    if (status.state === 'offline') {
      events.off('connectionChange', checkRelay);
      connection.sendResponse({
        type: 'warning',
        message: `${status.reason} Wi-Fi pairing still works.`,
      });
    }
  }
  events.on('connectionChange', checkRelay);
  void Promise.race([session.confirmation, session.result]).then(() =>
    events.off('connectionChange', checkRelay),
  );
  checkRelay();
}

/** Resolves once the phone is paired. */
export async function runPairOperation(
  companion: Companion,
  connection: LocalConnection,
  { user, password, isLocalOnly }: LocalRequestOf<'pair'>,
): Promise<void> {
  const { pairing, dependencies } = companion;
  const session = await pairing.startPairing({ user, password, isLocalOnly });
  // The client may have disconnected during the password check.
  if (connection.isClosed) {
    session.abortSession('rejectedOnComputer');
  } else {
    connection.once('close', () => session.abortSession('rejectedOnComputer'));
    connection.sendResponse({
      type: 'pairingStarted',
      pairingCode: session.pairingCode,
      uri: pairing.formatUri(session),
      address: dependencies.network.getLanAddresses().addresses[0],
      lanPort: dependencies.lanPort,
      timeoutMs: dependencies.timeouts.pairingCodeLifetimeMs,
    });
    if (!isLocalOnly) {
      warnWhenRelayIsOffline(companion, session, connection);
    }
  }

  void session.confirmation.then(confirmation => {
    connection.on('request', request => {
      if (request.type === 'confirmPairing') {
        session.confirmOnComputer();
      }
    });
    connection.sendResponse({ type: 'confirmationRequired', ...confirmation });
  });

  const result = await session.result;
  switch (result.outcome) {
    case 'paired':
      return;
    case 'stateWriteFailed':
      throw new CompanionError('stateWriteFailed', result.message);
    default:
      throw new CompanionError(
        'pairingFailed',
        MESSAGES_BY_FAILURE[result.outcome],
      );
  }
}
