import fc from 'fast-check';
import { parsePasswordPrompt, shouldEchoResponse } from '../sshPrompt';

const HOST_KEY_PROMPT = [
  "The authenticity of host 'server.test (127.0.0.1)' can't be established.",
  'Are you sure you want to continue connecting (yes/no/[fingerprint])? ',
].join('\n');

describe('parsePasswordPrompt', () => {
  test.each([
    ["deploy@server.test's password: ", 'deploy@server.test'],
    ['(deploy@server.test) Password: ', 'deploy@server.test'],
    ['(deploy@server.test) Password:', 'deploy@server.test'],
    ["deploy@::1's password: ", 'deploy@::1'],
    ["deploy@corp@server.test's password: ", 'deploy@corp@server.test'],
  ])('returns the target of %j', (prompt, expectedTarget) => {
    expect(parsePasswordPrompt(prompt)).toBe(expectedTarget);
  });

  test('takes the target from the prefix that ssh wrote, not from the text of the server', () => {
    const prompt = '(deploy@first.test) Password for deploy@second.test:';

    expect(parsePasswordPrompt(prompt)).toBe('deploy@first.test');
  });

  test.each([
    "(deploy@first.test) deploy@second.test's password: ",
    '(deploy@first.test) (deploy@second.test) Password: ',
    '(deploy@first.test) \n(deploy@second.test) Password: ',
    '(deploy@server.test) Password: \n',
    '(deploy@server.test) New password: ',
    '(deploy@server.test) Verification code: ',
    "Enter deploy@server.test's new password: ",
    "Enter passphrase for key '/home/testuser/.ssh/id_ed25519': ",
    HOST_KEY_PROMPT,
    '',
  ])('returns null for %j', prompt => {
    expect(parsePasswordPrompt(prompt)).toBeNull();
  });

  test("no text of a server selects another server's target", () => {
    const fragments = fc.constantFrom(
      'deploy@second.test',
      "'s password: ",
      'Password',
      ' for ',
      ': ',
      ...'()@ \n',
    );
    fc.assert(
      fc.property(fc.string({ unit: fragments, maxLength: 6 }), serverText => {
        const target = parsePasswordPrompt(`(deploy@first.test) ${serverText}`);
        expect([null, 'deploy@first.test']).toContain(target);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

describe('shouldEchoResponse', () => {
  test.each([
    HOST_KEY_PROMPT,
    "Please type 'yes', 'no' or the fingerprint: ",
    "Username for 'https://git.test': ",
  ])('is true for %j', prompt => {
    expect(shouldEchoResponse(prompt)).toBe(true);
  });

  test.each([
    "Enter passphrase for key 'id': ",
    "Password for 'https://testuser@git.test': ",
  ])('is false for %j', prompt => {
    expect(shouldEchoResponse(prompt)).toBe(false);
  });
});
