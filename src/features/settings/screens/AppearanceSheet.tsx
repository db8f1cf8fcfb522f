import { useTranslation } from 'react-i18next';
import { APPEARANCES, usePreferences } from '../../../shared/context';
import { ChoiceSheet } from '../../../shared/ui';

export function AppearanceSheet() {
  const { t } = useTranslation();
  const { appearance, updatePreferences } = usePreferences();
  return (
    <ChoiceSheet
      title={t('settings.appearance')}
      options={APPEARANCES.map(value => ({
        value,
        label: t(`settings.appearances.${value}`),
      }))}
      value={appearance}
      onSelect={value => updatePreferences({ appearance: value })}
    />
  );
}
