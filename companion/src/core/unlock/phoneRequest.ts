import {
  decodeBase64,
  decryptPassword,
  decryptUnlockKey,
  encodeBase64,
  generateNonce,
  MAX_COMMAND_LENGTH,
  MAX_NAME_LENGTH,
  type Envelope,
  type KeyPair,
} from '@unlatch/protocol';
import type { Pairing } from '../../state/companionState';
import { truncateText } from '../../text';
import type { Transport } from '../../transport/transport';
import { createChannelEnvelope } from '../createEnvelope';
import type { Credential } from '../credentials';
import type { CompanionContext } from '../dependencies';
import type { PendingUnlock } from './pendingUnlock';

/** Omits an empty value, which the phone's schema rejects. */
function truncateOptionalText(text: string | undefined, maxLength: number) {
  return text ? truncateText(text, maxLength) : undefined;
}

/** The part of a pending unlock that is addressed to one phone. Its key pair exists only in memory. */
export class PhoneRequest {
  readonly reqId: string;
  readonly nonce: string;
  readonly phoneId: string;
  private readonly keyPair: KeyPair;
  private readonly sentEnvelopes = new Map<Transport, Envelope>();

  constructor(
    private readonly context: CompanionContext,
    readonly unlock: PendingUnlock,
    readonly pairing: Pairing,
    private readonly host: string | undefined,
  ) {
    this.reqId = context.crypto.generateUuid();
    this.nonce = generateNonce(context.crypto);
    this.phoneId = pairing.phoneId;
    this.keyPair = context.crypto.generateKeyPair();
  }

  /** Encrypts the request again on each call, so that `sentAt` reflects the remaining time. */
  sendRequest(transports: readonly Transport[]): void {
    const { parameters, expiresAt } = this.unlock;
    const { kind, command, remoteHost } = parameters;
    const envelope = createChannelEnvelope(
      this.context,
      this.pairing,
      {
        type: 'unlockRequest',
        kind,
        host: this.host,
        nonce: this.nonce,
        expiresAt,
        sentAt: expiresAt - this.unlock.getRemainingMs(),
        publicKey: encodeBase64(this.keyPair.publicKey),
        user: this.pairing.user,
        command: truncateOptionalText(command, MAX_COMMAND_LENGTH),
        remoteHost: truncateOptionalText(remoteHost, MAX_NAME_LENGTH),
      },
      this.reqId,
    );
    for (const transport of transports) {
      this.sentEnvelopes.set(transport, envelope);
      transport.sendUnlockRequest(envelope);
    }
  }

  /** Uses each transport that carried the request, whatever the phone's current `mode` is. */
  sendCancellation(): void {
    for (const [transport, envelope] of this.sentEnvelopes) {
      transport.cancelUnlockRequest(envelope);
    }
  }

  /** Returns the password, or null if `encryptedUnlockKey` does not decrypt `credential`. */
  decryptCredential(
    { credentialId, encryptedPassword }: Credential,
    encryptedUnlockKey: string,
  ): string | null {
    const { crypto } = this.context;
    const { reqId, nonce, pairing, keyPair } = this;
    const pairingKey = decodeBase64(pairing.pairingKey);
    const publicKey = decodeBase64(pairing.unlockPublicKey);
    const binding = { pairingKey, reqId, nonce };
    let privateKey: Uint8Array | undefined;
    try {
      privateKey = decryptUnlockKey(
        crypto,
        keyPair,
        binding,
        encryptedUnlockKey,
      );
      return decryptPassword(
        crypto,
        { publicKey, privateKey },
        credentialId,
        encryptedPassword,
      );
    } catch {
      return null;
    } finally {
      privateKey?.fill(0);
    }
  }

  discardPrivateKey(): void {
    this.keyPair.privateKey.fill(0);
  }
}
