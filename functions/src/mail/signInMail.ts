import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@unlatch/relay/contract';
import type { Mail } from '../dependencies';

const TRANSLATIONS = {
  en: {
    subject: 'Your Unlatch code',
    instruction: 'Enter this code in Unlatch to sign in:',
    validity: `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    footer: 'If you didn’t ask for a code, you can ignore this email.',
  },
  de: {
    subject: 'Dein Unlatch-Code',
    instruction: 'Gib diesen Code in Unlatch ein, um dich anzumelden:',
    validity: `Er gilt einmal und läuft in ${SIGN_IN_CODE_LIFETIME_MINUTES} Minuten ab. Gib ihn nicht weiter.`,
    footer:
      'Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.',
  },
};

/** `languageTag` is BCP 47; a language without a translation gets English. The body contains no client input. */
export function buildSignInMail(
  email: string,
  code: string,
  languageTag: string,
): Mail {
  const language = /^de($|[-_])/i.test(languageTag) ? 'de' : 'en';
  const { subject, instruction, validity, footer } = TRANSLATIONS[language];
  return {
    to: email,
    subject: `${subject}: ${code}`,
    text: [instruction, code, validity, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta name="viewport" content="width=device-width">
    <meta name="color-scheme" content="light dark">
  </head>
  <body style="max-width:440px;margin:0 auto;padding:32px 24px;font:16px/1.5 system-ui,sans-serif">
    <h1 style="font-size:22px">Unlatch</h1>
    <p>${instruction}</p>
    <p style="margin:24px 0;font:700 36px ui-monospace,monospace;letter-spacing:6px">${code}</p>
    <p>${validity}</p>
    <p style="font-size:14px;opacity:.75">${footer}</p>
  </body>
</html>`,
  };
}
