import { resolveUser } from '../accounts';

test('a typed name is trimmed', async () => {
  expect(await resolveUser(' root ')).toBe('root');
});

test.each(['nosuchuser', '--help', ''])(
  '%j is not an account',
  async typedName => {
    await expect(resolveUser(typedName)).rejects.toThrow(
      `This computer has no account named "${typedName}".`,
    );
  },
);
