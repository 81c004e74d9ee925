import { describeError } from '../errorDescription';

test.each([
  ['a base64 key', 'I5tCykDZHJDcVwoFKzpRJXeQUUw7eK9joKZbvOKgSdA='],
  ['a pairing code', '7K3M0Q1XZ9B4TVH2'],
  ['a typed pairing code', '7k3m-0q1x-z9b4-tvh2'],
  ['a pairing URI', 'unlatch://pair?v=1&code=7K3M'],
  ['a sign-in code', '482917'],
  ['an e-mail address', 'owner@example.com'],
])('%s is redacted', (_name, secret) => {
  expect(describeError(new Error(`rejected ${secret}`))).not.toContain(secret);
});

test('the description keeps the message and the stack frames', () => {
  expect(describeError(new TypeError('value is not a function'))).toMatch(
    /^TypeError: value is not a function\n\s+at .*errorDescription\.test/,
  );
});
