import { useTranslation } from 'react-i18next';
import {
  updateSettings,
  useSettings,
  useUserSession,
} from '../../../shared/context';
import { LANGUAGES } from '../../../shared/i18n';
import { ChoiceSheet } from '../../../shared/ui';

export function LanguageSheet() {
  const { t } = useTranslation();
  const session = useUserSession();
  return (
    <ChoiceSheet
      title={t('settings.language')}
      options={[
        { value: '', label: t('settings.deviceLanguage') },
        ...LANGUAGES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        })),
      ]}
      value={useSettings().locale}
      onSelect={locale => updateSettings(session, { locale })}
    />
  );
}
