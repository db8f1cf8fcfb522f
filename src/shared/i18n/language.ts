import { useTranslation } from 'react-i18next';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LOCALE_TAGS: Record<Language, string> = {
  en: 'en-GB',
  de: 'de-DE',
};

/** Returns the first supported language among languageTags, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const [language = 'en'] = languageTags.flatMap(tag =>
    LANGUAGES.filter(candidate => tag.startsWith(candidate)),
  );
  return language;
}

export function useLanguage(): Language {
  return resolveLanguage([useTranslation().i18n.language]);
}
