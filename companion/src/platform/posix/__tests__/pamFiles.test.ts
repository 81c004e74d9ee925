import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerCleanup } from '../../../../../tests/support/cleanup';
import { hasUnlatchAuthRules, hasUnlatchPasswordRule } from '../pamFiles';

const CONFIG_DIRECTORY = join(__dirname, '../../../../config');
const LINUX_MODULE_PATH = '/usr/local/lib/unlatch/pam_unlatch.so';
const MACOS_MODULE_PATH = '/Library/Unlatch/pam_unlatch.so';

function writeEditedCopy(pattern, replacement) {
  const directory = mkdtempSync(join(tmpdir(), 'unlatch-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  const shippedText = readFileSync(
    join(CONFIG_DIRECTORY, 'linux/arch.pam'),
    'utf8',
  );
  const path = join(directory, 'system-auth');
  writeFileSync(path, shippedText.replace(pattern, replacement));
  return path;
}

describe('hasUnlatchAuthRules', () => {
  test.each([
    ['linux/arch.pam', LINUX_MODULE_PATH],
    ['linux/fedora.pam', LINUX_MODULE_PATH],
    ['macos/dialogs.pam', MACOS_MODULE_PATH],
    ['macos/sudo_local.pam', MACOS_MODULE_PATH],
  ])('accepts %s', (relativePath, modulePath) => {
    expect(
      hasUnlatchAuthRules(join(CONFIG_DIRECTORY, relativePath), modulePath),
    ).toBe(true);
  });

  test('accepts tabs as separators', () => {
    expect(
      hasUnlatchAuthRules(writeEditedCopy(/ /g, '\t'), LINUX_MODULE_PATH),
    ).toBe(true);
  });

  test('rejects a line that is commented out', () => {
    expect(hasUnlatchAuthRules(writeEditedCopy(/^auth/m, '#auth'))).toBe(false);
  });

  test('rejects another rule between the lines', () => {
    const path = writeEditedCopy(
      /request$/m,
      'request\nauth required pam_env.so',
    );

    expect(hasUnlatchAuthRules(path)).toBe(false);
  });

  test('rejects a missing file', () => {
    expect(hasUnlatchAuthRules('/nonexistent')).toBe(false);
  });
});

test.each([
  ['macos/passwd.pam', true],
  ['macos/sudo_local.pam', false],
])('hasUnlatchPasswordRule of %s is %s', (relativePath, expected) => {
  expect(
    hasUnlatchPasswordRule(
      join(CONFIG_DIRECTORY, relativePath),
      MACOS_MODULE_PATH,
    ),
  ).toBe(expected);
});
