import { de } from '../de';
import { en } from '../en';
import { createI18n, createLocalizer, resolveLanguage } from '../i18n';

/** Replaces each string in `translations` with its sorted placeholders. */
function extractPlaceholders(translations) {
  if (typeof translations === 'string') {
    return (translations.match(/{{\w+}}/g) ?? []).sort();
  }
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [
      key,
      extractPlaceholders(value),
    ]),
  );
}

it('has the same keys and placeholders in German and English', () => {
  expect(extractPlaceholders(de)).toEqual(extractPlaceholders(en));
});

it.each(['R&D <laptop>', '$t(common.cancel)', '{{name}}', '$& $1'])(
  'inserts the name %s unchanged',
  name => {
    const localizer = createLocalizer(createI18n('en'));
    expect(localizer.getBiometricPrompt('approve', name).title).toBe(
      `Approve the request from ${name}`,
    );
  },
);

it('localizes the biometric prompt in the current language', async () => {
  const i18n = createI18n('en');
  const localizer = createLocalizer(i18n);
  await i18n.changeLanguage('de');
  expect(localizer.getBiometricPrompt('pair', 'Laptop')).toEqual({
    title: 'Schlüssel für Laptop schützen',
    cancelLabel: 'Abbrechen',
  });
});

describe('resolveLanguage', () => {
  it("prefers the setting to the phone's language", () => {
    expect(resolveLanguage('en', ['de-DE'])).toBe('en');
  });

  it('takes the first language that has a translation', () => {
    expect(resolveLanguage('system', ['fr-CH', 'de-CH', 'en-US'])).toBe('de');
  });

  it('falls back to English', () => {
    expect(resolveLanguage('system', ['ja-JP'])).toBe('en');
  });
});
