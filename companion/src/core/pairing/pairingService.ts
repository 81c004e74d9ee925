import { formatPairingUri, MAX_NAME_LENGTH } from '@unlatch/protocol';
import { isIPv4 } from 'node:net';
import type { Pairing, UnpairNotice } from '../../state/companionState';
import { truncateText } from '../../text';
import { createChannelEnvelope } from '../createEnvelope';
import type { CompanionContext } from '../dependencies';
import type { LanConnectionPool } from '../lanConnectionPool';
import type { PairingRepository } from '../pairingRepository';
import type { PasswordService } from '../passwordService';
import type { UnlockCoordinator } from '../unlock/unlockCoordinator';
import { PairingSession } from './pairingSession';

const MAX_URI_ADDRESS_COUNT = 3;

/** Keeps the QR code small enough for a terminal window. The phone gets all addresses in `status`. */
function selectUriAddresses(addresses: string[]): string[] {
  return addresses
    .filter((address, index) => index === 0 || isIPv4(address))
    .slice(0, MAX_URI_ADDRESS_COUNT);
}

export interface PairingParameters {
  user: string;
  password: string;
  /** Prevents this pairing from using the relay. */
  isLocalOnly: boolean;
}

/** Creates and removes pairings. At most one pairing session is active. */
export class PairingService {
  private session: PairingSession | null = null;

  constructor(
    private readonly context: CompanionContext,
    private readonly services: {
      repository: PairingRepository;
      passwords: PasswordService;
      unlocks: UnlockCoordinator;
      lan: LanConnectionPool;
    },
  ) {}

  getSession(): PairingSession | null {
    return this.session;
  }

  /** @throws CompanionError `passwordRefused` or `stateWriteFailed`; an earlier session stays active. */
  async startPairing(parameters: PairingParameters): Promise<PairingSession> {
    const { platform, logger } = this.context;
    const { user, password } = parameters;
    await this.services.passwords.assertLoginPassword(user, password);
    const computerName = await platform.getComputerName();

    this.session?.abortSession('superseded');
    const session = new PairingSession(this.context, {
      ...parameters,
      computerName: truncateText(computerName, MAX_NAME_LENGTH),
      savePairing: pairing => this.savePairing(pairing, password),
    });
    this.setSession(session);
    logger.logEvent('pairingStarted', { user });
    void session.result.then(result => {
      logger.logEvent('pairingEnded', { user, ...result });
      if (this.session === session) {
        this.setSession(null);
      }
    });
    return session;
  }

  formatUri({ pairingCode }: PairingSession): string {
    const { companionId, lanPort, network } = this.context;
    const { addresses } = network.getLanAddresses();
    return formatPairingUri({
      pairingCode,
      companionId,
      lanPort,
      addresses: selectUriAddresses(addresses),
    });
  }

  /** Removes `pairing` and tells its phone, now or when it is next reachable. */
  unpairPhone(pairing: Pairing): void {
    const envelope = createChannelEnvelope(this.context, pairing, {
      type: 'unpair',
    });
    const connections = this.services.lan.listPhoneConnections(pairing.phoneId);
    const isRelayWritePending = pairing.mode === 'cloud';
    this.removePairing(pairing, { envelope, isRelayWritePending });
    for (const connection of connections) {
      connection.sendEnvelope(envelope);
    }
  }

  /** Without `notice`, the phone is the side that unpaired. */
  removePairing(pairing: Pairing, notice?: UnpairNotice): void {
    const { repository, unlocks, lan } = this.services;
    const { phoneId, phoneName, user } = pairing;
    repository.removePairing(phoneId, notice);
    unlocks.cancelPhoneRequests(phoneId);
    for (const connection of lan.listPhoneConnections(phoneId)) {
      connection.revokeAuthentication();
    }
    const initiator = notice === undefined ? 'phone' : 'computer';
    this.context.logger.logEvent('unpaired', { user, phoneName, initiator });
  }

  private savePairing(pairing: Pairing, password: string): void {
    const { repository, passwords, unlocks } = this.services;
    const { phoneId, phoneName, user, mode } = pairing;
    // An outdated password of another phone would later disable the new phone's password too.
    if (repository.listUserPairings(user).length > 0) {
      passwords.storeLoginPassword(user, password);
    }
    repository.addPairing(pairing);
    // Requests of an earlier pairing of this phone use keys that no longer exist.
    unlocks.cancelPhoneRequests(phoneId);
    this.context.logger.logEvent('paired', { user, phoneName, mode });
  }

  private setSession(session: PairingSession | null): void {
    this.session = session;
    this.context.events.emit('pairingSessionChange');
  }
}
