/** A QR code supplies every field. A typed code has no `companionId`, and a host only if the owner typed one. */
export interface PairingTarget {
  pairingCode: string;
  companionId?: string;
  hosts: string[];
  lanPort: number;
}

export type PairingFailure =
  | 'appOutdated'
  | 'companionOutdated'
  | 'biometricsNotEnrolled'
  | 'biometricsUnavailable'
  /** The prompt that protects the new key was dismissed, or biometrics are locked out. */
  | 'biometricsFailed'
  /** Neither mDNS nor the relay lists a computer for the typed code. */
  | 'codeNotFound'
  /** The computer did not answer the code: it is wrong, expired or already used. */
  | 'codeRejected'
  | 'connectionLost'
  /** The computer's address refused the connection. */
  | 'connectionRefused'
  | 'deviceLimit'
  | 'localNetworkDenied'
  | 'mismatch'
  | 'noEntitlement'
  | 'rejectedOnComputer'
  | 'relayUnreachable'
  | 'saveFailed'
  | 'timeout'
  | 'wrongNetwork';
