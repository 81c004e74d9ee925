import {
  decodeBase64,
  decryptEnvelope,
  type Envelope,
  type Message,
} from '@unlatch/protocol';
import { getErrorMessage } from '../companionError';
import type { Pairing } from '../state/companionState';
import type { Transport } from '../transport/transport';
import { createChannelEnvelope } from './createEnvelope';
import { listSshHostsWithPassword } from './credentials';
import type { CompanionContext } from './dependencies';
import type { LanConnection } from './lanConnection';
import type { LanConnectionPool } from './lanConnectionPool';
import type { PairingService } from './pairing/pairingService';
import type { PairingRepository } from './pairingRepository';
import type { PhoneCommandHandler } from './phoneCommandHandler';
import type { UnlockCoordinator } from './unlock/unlockCoordinator';
import type {
  AckFields,
  UnlockResponseHandler,
} from './unlock/unlockResponseHandler';

/** A message that decrypted under the `channelKey` of `pairing`. */
interface InboundMessage {
  message: Message;
  reqId: string;
  pairing: Pairing;
  transport: Transport;
}

/** Decrypts envelopes from either transport, applies that transport's rules and dispatches them. */
export class MessageRouter {
  constructor(
    private readonly context: CompanionContext,
    private readonly services: {
      repository: PairingRepository;
      lan: LanConnectionPool;
      pairing: PairingService;
      unlocks: UnlockCoordinator;
      unlockResponses: UnlockResponseHandler;
      commands: PhoneCommandHandler;
    },
  ) {}

  routeLanEnvelope(envelope: Envelope, connection: LanConnection): void {
    const { pairing, lan, unlocks } = this.services;
    if (!this.isAddressedToCompanion(envelope)) {
      return;
    }
    if (pairing.getSession()?.receiveEnvelope(envelope, connection)) {
      connection.markPairing();
      return;
    }
    const inbound = this.decryptMessage(envelope, connection);
    if (inbound === null) {
      if (
        !connection.isPairing &&
        this.sendUnpairNotice(envelope.from, connection)
      ) {
        connection.close();
      }
      return;
    }
    const { message } = inbound;
    if (connection.phoneId === envelope.from) {
      this.dispatchMessage(inbound);
    } else if (message.type === 'unpair') {
      this.dispatchMessage(inbound);
      // `unpair` has no response, so the phone takes the close as its delivery receipt.
      connection.close();
    } else if (message.type === 'pairComplete') {
      connection.markPairing();
      this.dispatchMessage(inbound);
    } else if (
      message.type === 'statusRequest' &&
      message.challenge === connection.challenge
    ) {
      this.dispatchMessage(inbound);
      unlocks.resendRequests(envelope.from, connection);
      lan.authenticateConnection(connection, envelope.from);
    }
  }

  routeRelayEnvelope(
    envelope: Envelope,
    relay: Transport,
    isFromFirstSnapshot: boolean,
  ): void {
    if (!this.isAddressedToCompanion(envelope)) {
      return;
    }
    const session = this.services.pairing.getSession();
    if (!session?.isLocalOnly && session?.receiveEnvelope(envelope, relay)) {
      return;
    }
    const inbound = this.decryptMessage(envelope, relay);
    if (inbound === null) {
      if (!isFromFirstSnapshot) {
        this.sendUnpairNotice(envelope.from, relay);
      }
      return;
    }
    const { type } = inbound.message;
    const isOutdatedCommand =
      isFromFirstSnapshot && (type === 'startUnlock' || type === 'wake');
    if (!isOutdatedCommand) {
      this.dispatchMessage(inbound);
    }
  }

  private isAddressedToCompanion(envelope: Envelope): boolean {
    return envelope.to === this.context.companionId;
  }

  private decryptMessage(
    envelope: Envelope,
    transport: Transport,
  ): InboundMessage | null {
    const pairing = this.services.repository.findPairing(envelope.from);
    if (pairing === undefined || envelope.state === 'cancelled') {
      return null;
    }
    const channelKey = decodeBase64(pairing.channelKey);
    const message = decryptEnvelope(this.context.crypto, channelKey, envelope);
    return message && { message, reqId: envelope.reqId, pairing, transport };
  }

  /** Returns false, and sends nothing, unless this computer has unpaired `phoneId`. */
  private sendUnpairNotice(phoneId: string, transport: Transport): boolean {
    const notice = this.services.repository.findUnpairNotice(phoneId);
    if (notice !== undefined) {
      transport.sendEnvelope(notice.envelope);
    }
    return notice !== undefined;
  }

  private dispatchMessage(inbound: InboundMessage): void {
    this.handleMessage(inbound).catch(error =>
      this.context.logger.logEvent('messageFailed', {
        type: inbound.message.type,
        error: getErrorMessage(error),
      }),
    );
  }

  /** Responds synchronously to every message except `startUnlock` and `wake`. */
  private async handleMessage(inbound: InboundMessage): Promise<void> {
    const { message, pairing, transport } = inbound;
    const { unlockResponses, commands } = this.services;
    switch (message.type) {
      case 'unlockReply':
      case 'unlockDenial':
        this.sendAck(inbound, unlockResponses.handleResponse(pairing, message));
        break;
      case 'statusRequest':
        this.sendStatus(inbound);
        break;
      case 'configure':
        this.sendAck(inbound, commands.applyConfiguration(pairing, message));
        break;
      case 'startUnlock':
      case 'wake': {
        const result = await commands.executeOnce(pairing, message, transport);
        this.sendAck(inbound, { error: result.error });
        await result.runAfterAck?.();
        break;
      }
      case 'pairComplete':
        this.sendAck(inbound, {});
        break;
      case 'unpair':
        this.services.pairing.removePairing(pairing);
        break;
    }
  }

  private sendStatus(inbound: InboundMessage): void {
    const { pairing, reqId } = inbound;
    const { network, lanPort } = this.context;
    this.sendResponse(inbound, {
      type: 'status',
      reqId,
      ...network.getLanAddresses(),
      lanPort,
      configureSequence: pairing.sequences.configure,
      isPasswordStale: pairing.isPasswordStale,
      sshHostIdsWithPassword: listSshHostsWithPassword(pairing).map(
        sshHost => sshHost.id,
      ),
    });
  }

  private sendAck(inbound: InboundMessage, fields: AckFields): void {
    const { reqId } = inbound;
    this.sendResponse(inbound, { type: 'ack', reqId, ...fields });
  }

  private sendResponse(inbound: InboundMessage, response: Message): void {
    inbound.transport.sendEnvelope(
      createChannelEnvelope(this.context, inbound.pairing, response),
    );
  }
}
