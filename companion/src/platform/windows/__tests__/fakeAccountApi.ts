import type { AccountApi } from '../accountApi';

const DOMAIN_ACCOUNTS = {
  'example\\testuser': 'EXAMPLE\\TestUser',
  'testuser@corp.example.com': 'EXAMPLE\\TestUser',
};

/** The computer DESK, with two local accounts, a Microsoft account and the domain EXAMPLE. */
export function createFakeAccountApi(
  overrides: Partial<AccountApi> = {},
): AccountApi {
  return {
    getLocalDomain: () => 'DESK',
    getCurrentAccount: async () => 'DESK\\TestUser',
    findAccount: async name => DOMAIN_ACCOUNTS[name.toLowerCase()] ?? null,
    listLocalAccounts: async () => [
      { name: 'TestUser' },
      { name: 'Тест Ünï' },
      { name: 'owner', onlineIdentity: 'MicrosoftAccount\\owner@example.com' },
    ],
    attemptLogon: async () => 0,
    ...overrides,
  };
}
