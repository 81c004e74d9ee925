import type { PushPlatform, Receipt } from '@unlatch/relay/contract';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  /** Secret Manager secrets that `sendMail` reads. */
  secretNames?: string[];
  /** Rejects if the SMTP server is unavailable or refuses the mail for a reason other than `mail.to`. */
  sendMail(mail: Mail): Promise<'sent' | 'recipientRejected'>;
}

export interface Push {
  platform: PushPlatform;
  token: string;
  reqId: string;
}

/** `invalidToken`: the platform will never deliver to this token again. */
export type PushResult = 'sent' | 'invalidToken';

export interface PushSender {
  /** Secret Manager secrets that `sendPush` reads. */
  secretNames?: string[];
  /** Rejects if the platform is unavailable or refuses our credentials. */
  sendPush(push: Push): Promise<PushResult>;
}

export interface VerifiedPurchase {
  /** Identifies the subscription across renewals, and is unique across stores. */
  purchaseId: string;
  /** Epoch milliseconds. In the past for an expired or revoked purchase. */
  expiresAt: number;
  /** Epoch milliseconds at which the store reported this state. */
  issuedAt: number;
}

export interface ReceiptVerifier {
  /**
   * Resolves null unless `receipt` is an authentic purchase of one of our products.
   * Rejects if the store is unavailable.
   */
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase | null>;
}

/** The external services, which an entry point passes to createFunctions. */
export interface Dependencies {
  mailSender: MailSender;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
}
