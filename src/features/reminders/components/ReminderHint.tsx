import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useNow, useSettings } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { Banner } from '../../../shared/ui';
import { formatDayAndTime } from '../domain/reminderText';
import { getNextTriggerAt, type TaskTiming } from '../domain/triggerTimes';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

/** Says when a task with this kind and dueAt will notify, or why it will not. */
export function ReminderHint(task: TaskTiming) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const settings = useSettings();
  const { status, isTimingInexact, allowExactTiming } =
    useNotificationPermission();
  const triggerAt = getNextTriggerAt(task, settings, now);
  if (status === 'denied') {
    return <NotificationPermissionBanner />;
  }
  if (!triggerAt) {
    return (
      <Banner tone="neutral" icon={BellOff} title={t('reminders.hint.none')} />
    );
  }
  return (
    <Banner
      tone="info"
      icon={Bell}
      title={t(`reminders.hint.${settings.reminderRepeat}`, {
        when: formatDayAndTime(t, formatters, triggerAt, now),
      })}
      {...(isTimingInexact && {
        message: t('reminders.hint.inexact'),
        onPress: allowExactTiming,
      })}
    />
  );
}
