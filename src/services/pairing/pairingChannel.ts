import type { Message, MessageOf } from '@unlatch/protocol';
import { createDeferred } from '../../utils/async';
import {
  SecureChannel,
  type ChannelCredentials,
  type ChannelServices,
} from '../companion/secureChannel';
import type { Transport } from '../transport/transport';
import type { PairingAttempt } from './pairingAttempt';
import { PairingError } from './pairingError';

export interface PairingChannel {
  offer: Promise<MessageOf<'pairOffer'>>;
  grant: Promise<MessageOf<'pairGrant'>>;
  /** @throws PairingError */
  sendMessage(message: Message): Promise<void>;
}

/** Opens a channel under one pairing key. It closes with `attempt`, which a `pairReject` aborts. */
export function openPairingChannel(
  services: ChannelServices,
  attempt: PairingAttempt,
  transport: Transport,
  credentials: ChannelCredentials,
): PairingChannel {
  const offer = createDeferred<MessageOf<'pairOffer'>>();
  const grant = createDeferred<MessageOf<'pairGrant'>>();
  const channel = new SecureChannel(
    services,
    credentials,
    [transport],
    ({ message }) => {
      if (message.type === 'pairOffer') {
        offer.resolve(message);
      } else if (message.type === 'pairGrant') {
        grant.resolve(message);
      } else if (message.type === 'pairReject') {
        attempt.abort('rejectedOnComputer');
      }
    },
  );
  attempt.addCleanup(() => channel.close());

  async function sendMessage(message: Message): Promise<void> {
    try {
      await transport.sendEnvelope(channel.createEnvelope(message));
    } catch {
      throw new PairingError(
        transport.channel === 'cloud' ? 'relayUnreachable' : 'connectionLost',
      );
    }
  }

  return { offer: offer.promise, grant: grant.promise, sendMessage };
}
