import { normalizeUser, resolveUser } from '../accountNames';
import { createFakeAccountApi } from './fakeAccountApi';

describe('resolveUser', () => {
  const api = createFakeAccountApi();

  it.each([
    'TestUser',
    'testuser',
    '  TESTUSER ',
    '.\\testuser',
    'desk\\testuser',
    'DESK/testuser',
  ])('resolves "%s" to the bare name of the local account', async typedName => {
    expect(await resolveUser(api, typedName)).toBe('TestUser');
  });

  it('ignores the case of non-ASCII letters', async () => {
    expect(await resolveUser(api, 'тЕСТ üNÏ')).toBe('Тест Ünï');
  });

  it.each([
    'Owner',
    'Owner@Example.com',
    'microsoftaccount\\owner@example.com',
  ])(
    'resolves "%s" to the local name of the Microsoft account',
    async typedName => {
      expect(await resolveUser(api, typedName)).toBe('owner');
    },
  );

  it.each([
    'example\\TESTUSER',
    'example/testuser',
    'TestUser@corp.example.com',
  ])(
    'resolves "%s" to the qualified name of the domain account',
    async typedName => {
      expect(await resolveUser(api, typedName)).toBe('EXAMPLE\\TestUser');
    },
  );

  it.each([
    ['DESK\\TestUser', 'TestUser'],
    ['EXAMPLE\\TestUser', 'EXAMPLE\\TestUser'],
  ])(
    'defaults to the invoking account %s',
    async (currentAccount, expectedUser) => {
      const getCurrentAccount = async () => currentAccount;

      expect(await resolveUser({ ...api, getCurrentAccount })).toBe(
        expectedUser,
      );
    },
  );

  it.each([
    'missing',
    '.\\missing',
    'OTHER\\testuser',
    'missing@example.com',
    '',
  ])('names the unknown account "%s" in its error', async typedName => {
    await expect(resolveUser(api, typedName)).rejects.toMatchObject({
      code: 'invalidInput',
      message: expect.stringContaining(`no account "${typedName}"`),
    });
  });
});

describe('normalizeUser', () => {
  it('ignores case', () => {
    expect(normalizeUser('EXAMPLE\\TestUser')).toBe(
      normalizeUser('example\\testuser'),
    );
  });

  it('distinguishes a domain account from a local account of the same name', () => {
    expect(normalizeUser('EXAMPLE\\TestUser')).not.toBe(
      normalizeUser('TestUser'),
    );
  });
});
