import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useSettings } from '../../../shared/context';
import { resolveLanguage } from '../../../shared/i18n';

/** Applies the language from the user's settings, or else the device's. */
export function LanguageSynchronizer() {
  const { i18n } = useTranslation();
  const language = resolveLanguage([
    useSettings().locale,
    ...useServices().getDeviceLanguages(),
  ]);
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);
  return null;
}
