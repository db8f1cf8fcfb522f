import { useTranslation } from 'react-i18next';
import {
  useAccount,
  usePreferences,
  useServices,
  useSettings,
} from '../../../shared/context';
import { useLanguage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useOpenLink } from '../../../shared/ui';

export function useSettingsViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { email, plan } = useAccount();
  const openLink = useOpenLink();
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
    openTerms: () => openLink(config.termsUrl),
    openPrivacy: () => openLink(config.privacyUrl),
  };
}
