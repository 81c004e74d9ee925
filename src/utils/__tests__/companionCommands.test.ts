import { execFileSync } from 'node:child_process';
import { formatSshPasswordCommand } from '../companionCommands';

describe('formatSshPasswordCommand', () => {
  it('does not quote an ordinary destination', () => {
    expect(
      formatSshPasswordCommand({
        user: 'test_user',
        hostname: 'build-1.example.com',
      }),
    ).toBe('unlatch ssh set-password test_user@build-1.example.com');
  });

  it.each(['DOMAIN\\testuser', "test'user", '$HOME', 'test;user'])(
    'passes the user %s through a shell unchanged',
    user => {
      const command = formatSshPasswordCommand({
        user,
        hostname: 'example.com',
      });
      const script = `unlatch() { printf %s "$3"; }; ${command}`;
      expect(execFileSync('sh', ['-c', script], { encoding: 'utf8' })).toBe(
        `${user}@example.com`,
      );
    },
  );
});
