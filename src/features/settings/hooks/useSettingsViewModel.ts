import { useTranslation } from 'react-i18next';
import {
  useAccount,
  usePreferences,
  useSettings,
} from '../../../shared/context';
import { useLanguage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';

export function useSettingsViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { email, plan } = useAccount();
  return {
    displayName: useSettings().displayName,
    email,
    plan,
    languageLabel: t(`settings.languages.${useLanguage()}`),
    appearanceLabel: t(`settings.appearances.${usePreferences().appearance}`),
    openDisplayName: () => navigation.navigate('DisplayNameSheet'),
    openLanguage: () => navigation.navigate('LanguageSheet'),
    openAppearance: () => navigation.navigate('AppearanceSheet'),
    openImportExport: () => navigation.navigate('ImportExport'),
  };
}
