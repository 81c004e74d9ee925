import { PROTOCOL_VERSION } from './constants';

export type ProtocolErrorCode =
  | 'decryptionFailed'
  | 'frameTooLarge'
  | 'invalidPublicKey'
  | 'malformedFrame'
  | 'unsupportedVersion';

/** Input from a peer violates the protocol. The message never contains key material. */
export class ProtocolError extends Error {
  readonly code: ProtocolErrorCode;

  constructor(code: ProtocolErrorCode, message: string) {
    super(message);
    this.name = 'ProtocolError';
    this.code = code;
  }
}

export class UnsupportedVersionError extends ProtocolError {
  /** Greater than PROTOCOL_VERSION if this side needs the update. */
  readonly peerVersion: number;

  constructor(peerVersion: number) {
    super(
      'unsupportedVersion',
      `peer protocol version is ${peerVersion}, expected ${PROTOCOL_VERSION}`,
    );
    this.peerVersion = peerVersion;
  }
}
