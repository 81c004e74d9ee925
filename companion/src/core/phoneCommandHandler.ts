import {
  buildMagicPacket,
  type AckError,
  type MessageOf,
} from '@unlatch/protocol';
import { getErrorMessage } from '../companionError';
import type { LockedSession } from '../platform/platform';
import type { Pairing } from '../state/companionState';
import type { Transport } from '../transport/transport';
import { findUsableCredential, replaceSshHosts } from './credentials';
import type { CompanionContext } from './dependencies';
import type { PairingRepository } from './pairingRepository';
import type { PasswordService } from './passwordService';
import type { UnlockCoordinator } from './unlock/unlockCoordinator';

type Command = MessageOf<'startUnlock' | 'wake'>;

export interface CommandResult {
  error?: AckError;
  /** Work that must follow the `ack` on the wire. */
  runAfterAck?(): void | Promise<void>;
}

/** Executes the messages that carry a `sequence`, each at most once. */
export class PhoneCommandHandler {
  /** The latest execution for each phone and message type, so that a retry gets the same `error`. */
  private readonly latestExecutions = new Map<
    string,
    { sequence: number; result: Promise<CommandResult> }
  >();

  constructor(
    private readonly context: CompanionContext,
    private readonly services: {
      repository: PairingRepository;
      passwords: PasswordService;
      unlocks: UnlockCoordinator;
    },
  ) {}

  applyConfiguration(
    pairing: Pairing,
    { sequence, mode, sshHosts }: MessageOf<'configure'>,
  ): CommandResult {
    if (sequence <= pairing.sequences.configure) {
      return {};
    }
    const sequences = { ...pairing.sequences, configure: sequence };
    try {
      this.services.repository.updatePairings([
        { ...replaceSshHosts(pairing, sshHosts), mode, sequences },
      ]);
      return {};
    } catch (error) {
      return this.reportFailure('configure', error);
    }
  }

  async executeOnce(
    pairing: Pairing,
    command: Command,
    transport: Transport,
  ): Promise<CommandResult> {
    const { type, sequence } = command;
    const executionKey = `${pairing.phoneId}:${type}`;
    if (sequence <= pairing.sequences[type]) {
      const execution = this.latestExecutions.get(executionKey);
      return execution?.sequence === sequence
        ? { error: (await execution.result).error }
        : {};
    }
    const result = this.executeCommand(pairing, command, transport).catch(
      error => this.reportFailure(type, error),
    );
    this.latestExecutions.set(executionKey, { sequence, result });
    return result;
  }

  private async executeCommand(
    pairing: Pairing,
    command: Command,
    transport: Transport,
  ): Promise<CommandResult> {
    // The sequence is saved first, so that a replay after a crash does not execute.
    const sequences = {
      ...pairing.sequences,
      [command.type]: command.sequence,
    };
    this.services.repository.updatePairings([{ ...pairing, sequences }]);
    if (command.type === 'startUnlock') {
      return this.startUnlock(pairing, transport);
    }
    const { macAddress, broadcastAddr } = command;
    const { network, logger } = this.context;
    await network.sendMagicPacket(buildMagicPacket(macAddress), broadcastAddr);
    logger.logEvent('magicPacketSent', { macAddress, broadcastAddr });
    return {};
  }

  private async startUnlock(
    pairing: Pairing,
    transport: Transport,
  ): Promise<CommandResult> {
    const { events, platform } = this.context;
    const { unlocks } = this.services;
    const { phoneId, user } = pairing;
    if (this.hasPendingRequest(phoneId)) {
      return { runAfterAck: () => unlocks.resendRequests(phoneId, transport) };
    }
    if (findUsableCredential(pairing, { kind: 'lock' }) === null) {
      return { error: 'noCredential' };
    }
    if (events.listenerCount('unlockNow') > 0) {
      return {
        runAfterAck() {
          events.emit('unlockNow', user);
        },
      };
    }
    const session = await platform.findLockedSession(user);
    return session === null
      ? { error: 'notLocked' }
      : { runAfterAck: () => this.unlockSession(pairing, session) };
  }

  private async unlockSession(
    { phoneId, user }: Pairing,
    session: LockedSession,
  ): Promise<void> {
    // Another request may have been raised during findLockedSession.
    if (this.hasPendingRequest(phoneId)) {
      return;
    }
    const { unlocks, passwords } = this.services;
    const { result } = unlocks.requestUnlock({
      kind: 'lock',
      user,
      isCooldownExempt: true,
    });
    const { outcome } = await passwords.verifyUnlockResult(user, await result);
    if (outcome === 'approved') {
      await session.unlock();
    }
  }

  private hasPendingRequest(phoneId: string): boolean {
    return this.services.unlocks.listPhoneRequests(phoneId).length > 0;
  }

  private reportFailure(type: string, error: unknown): CommandResult {
    const fields = { type, error: getErrorMessage(error) };
    this.context.logger.logEvent('messageFailed', fields);
    return { error: 'sendFailed' };
  }
}
