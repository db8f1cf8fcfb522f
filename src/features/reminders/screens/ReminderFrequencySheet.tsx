import { REMINDER_REPEATS } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import {
  updateSettings,
  useSettings,
  useUserSession,
} from '../../../shared/context';
import { ChoiceSheet } from '../../../shared/ui';

export function ReminderFrequencySheet() {
  const { t } = useTranslation();
  const session = useUserSession();
  return (
    <ChoiceSheet
      title={t('reminders.frequency.title')}
      subtitle={t('reminders.frequency.subtitle')}
      options={REMINDER_REPEATS.map(value => ({
        value,
        label: t(`reminders.frequency.options.${value}`),
      }))}
      value={useSettings().reminderRepeat}
      onSelect={reminderRepeat => updateSettings(session, { reminderRepeat })}
    />
  );
}
