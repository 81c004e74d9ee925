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

/** The replies to RCPT TO that mean that the mailbox does not exist or its name is invalid. */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553]),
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
