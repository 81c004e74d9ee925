import type { RequestOf, ResponseOf } from '@unlatch/relay/contract';
import type { Caller } from '../caller';
import { createInputError } from '../defineCallable';
import type { MailSender } from '../dependencies';
import { buildSignInMail } from '../mail/signInMail';
import { enforceRateLimit } from '../rateLimits';
import { generateSignInCode, storeSignInCode } from '../signInCodes';

/** The limits that include `network` come first, so that its rejected calls do not count against `email`. */
async function enforceCodeRateLimits(
  email: string,
  { network }: Caller,
): Promise<void> {
  const emailAndNetwork = network === null ? null : `${email}:${network}`;
  await enforceRateLimit('codesPerNetwork', network);
  await enforceRateLimit('codesPerEmailAndNetwork', emailAndNetwork);
  await enforceRateLimit('dailyCodesPerEmailAndNetwork', emailAndNetwork);
  await enforceRateLimit('codesPerEmail', email);
  await enforceRateLimit('dailyCodesPerEmail', email);
}

export async function requestSignInCode(
  { email, language }: RequestOf<'requestSignInCode'>,
  caller: Caller,
  mailSender: MailSender,
): Promise<ResponseOf<'requestSignInCode'>> {
  await enforceCodeRateLimits(email, caller);
  const code = generateSignInCode();
  const result = await mailSender.sendMail(
    buildSignInMail(email, code, language),
  );
  if (result === 'recipientRejected') {
    throw createInputError('the SMTP server rejected email as a recipient', {
      reason: 'invalidEmail',
    });
  }
  // Stored last, so that the previous code stays valid if sending fails.
  await storeSignInCode(email, code);
  return {};
}
