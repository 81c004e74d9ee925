export type NoticeCode =
  | 'awake'
  | 'deviceRemoved'
  | 'keyLost'
  | 'linkUnavailable'
  | 'noCredential'
  | 'noDevice'
  | 'notLocked'
  | 'notReachable'
  | 'notReachableOnNetwork'
  | 'pairingInterrupted'
  /** The computer is locked, but only its own password prompt can start an unlock. */
  | 'promptRequired'
  | 'signedOut'
  | 'storeUnreachable'
  | 'unpairedByComputer'
  | 'wakeNeedsNetwork'
  | 'wakeNotConfigured'
  | 'wakeSendFailed'
  | 'wakeTimedOut';

/** The result of an action that has no screen of its own. */
export interface Notice {
  code: NoticeCode;
  deviceId?: string;
  deviceName?: string;
}
