import { emailSchema, signInCodeSchema } from '../callables';

test('an e-mail address is trimmed and lowercased', () => {
  expect(emailSchema.parse(' Owner@Example.com\n')).toBe('owner@example.com');
});

test.each([
  ['no domain', 'owner'],
  ['two recipients', 'owner@example.com, other@example.com'],
  ['a mail header', 'owner@example.com\r\nBcc: other@example.com'],
  ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
])('an e-mail address with %s is invalid', (_description, email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

test.each(['012345', ' 012 345 ', '012-345'])(
  '"%s" is the code 012345',
  code => {
    expect(signInCodeSchema.parse(code)).toBe('012345');
  },
);

test.each(['', '12345', '1234567', '12345a'])('"%s" is not a code', code => {
  expect(signInCodeSchema.safeParse(code).success).toBe(false);
});
