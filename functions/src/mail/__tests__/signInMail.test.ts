import { buildSignInMail } from '../signInMail';

test.each([
  ['en', 'Your Unlatch code: 012345'],
  ['de', 'Dein Unlatch-Code: 012345'],
  ['de-AT', 'Dein Unlatch-Code: 012345'],
  ['fr', 'Your Unlatch code: 012345'],
])('language %s has the subject "%s"', (languageTag, expectedSubject) => {
  const mail = buildSignInMail('owner@example.com', '012345', languageTag);

  expect(mail.subject).toBe(expectedSubject);
});

test.each(['text', 'html'])(
  'the %s part has the code and its lifetime',
  part => {
    const mail = buildSignInMail('owner@example.com', '012345', 'en');

    expect(mail[part]).toContain('012345');
    expect(mail[part]).toContain('10 minutes');
  },
);

test('languageTag does not reach the HTML', () => {
  const mail = buildSignInMail('owner@example.com', '012345', 'de-"><script>');

  expect(mail.html).not.toContain('<script>');
});
