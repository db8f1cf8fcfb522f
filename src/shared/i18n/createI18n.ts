// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from './language';
import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
