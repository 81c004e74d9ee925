// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Localizer } from '../store/thunkContext';
import type { Settings } from '../types/settings';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, de: { translation: de } };
const FALLBACK_LANGUAGE = 'en';

/** For `system`, returns the first of the phone's `languageTags` that has a translation. */
export function resolveLanguage(
  setting: Settings['language'],
  languageTags: string[],
): string {
  if (setting !== 'system') {
    return setting;
  }
  const languages = languageTags.map(tag => tag.replace(/-.*/, ''));
  return languages.find(language => language in RESOURCES) ?? FALLBACK_LANGUAGE;
}

export function createI18n(language: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function createLocalizer(i18n: I18n): Localizer {
  return {
    getLanguage: () => i18n.language,
    getBiometricPrompt: (purpose, deviceName) => ({
      title: i18n.t(`common.biometricPrompt.${purpose}`, { name: deviceName }),
      cancelLabel: i18n.t('common.cancel'),
    }),
  };
}
