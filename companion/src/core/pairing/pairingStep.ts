import type { ConnectionMode, MessageType } from '@unlatch/protocol';
import type { Pairing } from '../../state/companionState';
import type { Transport } from '../../transport/transport';
import type { Handshake, PhoneCommitment } from './pairingHandshake';

/** The state of a pairing session. Each step holds only the secrets that it still needs. */
export type PairingStep =
  | { name: 'awaitingCommit'; codeKey: Uint8Array }
  | { name: 'awaitingReveal'; codeKey: Uint8Array; phone: PhoneCommitment }
  | {
      name: 'awaitingConfirmation';
      phone: Handshake;
      transport: Transport;
      /** Null until `pairConfirm` arrives. */
      mode: ConnectionMode | null;
      isConfirmedOnComputer: boolean;
    }
  | {
      name: 'awaitingComplete';
      phone: Handshake;
      transport: Transport;
      pairing: Pairing;
    }
  | { name: 'ended' };

export type PairingStepOf<Name extends PairingStep['name']> = Extract<
  PairingStep,
  { name: Name }
>;

export interface ExpectedMessage {
  type: MessageType;
  key: Uint8Array;
}

/** Returns the messages that `step` accepts from `senderId`, each with the key that it must use. */
export function listExpectedMessages(
  step: PairingStep,
  senderId: string,
): ExpectedMessage[] {
  if ('phone' in step && step.phone.phoneId !== senderId) {
    return [];
  }
  switch (step.name) {
    case 'awaitingCommit':
      return [{ type: 'pairCommit', key: step.codeKey }];
    case 'awaitingReveal':
      return [{ type: 'pairReveal', key: step.codeKey }];
    case 'awaitingConfirmation':
      return [
        { type: 'pairConfirm', key: step.phone.handshakeKey },
        { type: 'pairReject', key: step.phone.handshakeKey },
      ];
    case 'awaitingComplete':
      return [
        { type: 'pairComplete', key: step.phone.channelKey },
        { type: 'pairReject', key: step.phone.handshakeKey },
      ];
    case 'ended':
      return [];
  }
}
