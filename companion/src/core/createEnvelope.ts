import {
  decodeBase64,
  encryptEnvelope,
  type Envelope,
  type Message,
} from '@unlatch/protocol';
import type { Pairing } from '../state/companionState';
import type { CompanionContext } from './dependencies';

export function createEnvelope(
  { crypto, clock, companionId }: CompanionContext,
  recipient: { phoneId: string; key: Uint8Array },
  message: Message,
  reqId = crypto.generateUuid(),
): Envelope {
  const header = {
    to: recipient.phoneId,
    from: companionId,
    reqId,
    ts: clock.getEpochMs(),
  };
  return encryptEnvelope(crypto, recipient.key, header, message);
}

/** Encrypts `message` with the `channelKey` of `pairing`. */
export function createChannelEnvelope(
  context: CompanionContext,
  { phoneId, channelKey }: Pairing,
  message: Message,
  reqId?: string,
): Envelope {
  const recipient = { phoneId, key: decodeBase64(channelKey) };
  return createEnvelope(context, recipient, message, reqId);
}
