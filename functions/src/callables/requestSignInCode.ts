import type { RequestOf, ResponseOf } from '@unlatch/relay/contract';
import type { Caller } from '../caller';
import { createInputError } from '../defineCallable';
import type { MailSender } from '../dependencies';
import { buildSignInMail } from '../mail/signInMail';
import { enforceRateLimit } from '../rateLimits';
import { issueSignInCode } from '../signInCodes';

export async function requestSignInCode(
  { email, language }: RequestOf<'requestSignInCode'>,
  caller: Caller,
  mailSender: MailSender,
): Promise<ResponseOf<'requestSignInCode'>> {
  await enforceRateLimit('codesPerNetwork', caller.network);
  await enforceRateLimit('codesPerEmail', email);
  await enforceRateLimit('dailyCodesPerEmail', email);
  const code = await issueSignInCode(email);
  const result = await mailSender.sendMail(
    buildSignInMail(email, code, language),
  );
  if (result === 'recipientRejected') {
    throw createInputError('the SMTP server rejected email as a recipient', {
      reason: 'invalidEmail',
    });
  }
  return {};
}
