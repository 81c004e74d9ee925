import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { MailSender } from '../dependencies';

const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpOptions {
  host: string;
  port: number;
  /** The sender's address. */
  from: string;
  /** With credentials, the connection must use TLS: implicit on port 465, STARTTLS otherwise. */
  auth?: { user: string; pass: string };
}

/**
 * Matches the enhanced status codes for a bad destination address (RFC 3463, RFC 7505).
 * The reply code alone is ambiguous: 550 and 553 also report "relaying denied" or a bad sender.
 */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/),
});

export function createSmtpMailSender({
  from,
  ...serverOptions
}: SmtpOptions): MailSender {
  const transport = createTransport({
    ...serverOptions,
    requireTLS: serverOptions.auth !== undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({
          ...mail,
          from: { name: 'Unlatch', address: from },
        });
        return 'sent';
      } catch (error) {
        if (recipientRejectionSchema.safeParse(error).success) {
          return 'recipientRejected';
        }
        throw error;
      }
    },
  };
}
