import { formatAddress } from '@giebel/core';
import type { TFunction } from 'i18next';
import { getDayOffset, type Formatters } from '../../../shared/i18n';
import type { LocalNotification } from '../../../shared/ports';
import type { Reminder } from './planReminders';

export type ReminderText = Pick<
  LocalNotification,
  'title' | 'body' | 'channelName'
>;

/** Returns "today at 16:00", "tomorrow at 07:00" or "on Mon 11 Jan at 09:00". */
export function formatDayAndTime(
  t: TFunction,
  { formatTime, formatWeekdayDate }: Formatters,
  instant: Date,
  now: Date,
): string {
  const time = formatTime(instant);
  switch (getDayOffset(instant, now)) {
    case 0:
      return t('reminders.when.today', { time });
    case 1:
      return t('reminders.when.tomorrow', { time });
    default:
      return t('reminders.when.date', {
        date: formatWeekdayDate(instant, now),
        time,
      });
  }
}

/** The text is fixed when it is scheduled, so its days are relative to triggerAt. */
export function getReminderText(
  t: TFunction,
  formatters: Formatters,
  { task, property, triggerAt }: Reminder,
): ReminderText {
  const buildText = (title: string, ...details: string[]) => ({
    title,
    body: details
      .map(detail => detail.trim())
      .filter(Boolean)
      .join(' · '),
    channelName: t('reminders.title'),
  });
  if (task.kind === 'followup') {
    return buildText(
      property.title,
      task.note.trim() || t('reminders.notification.followup'),
    );
  }
  const startsAt = new Date(task.dueAt);
  if (triggerAt >= startsAt) {
    return buildText(t('reminders.notification.viewingResult'), property.title);
  }
  return buildText(
    t('reminders.notification.viewing', {
      when: formatDayAndTime(t, formatters, startsAt, triggerAt),
    }),
    property.title,
    formatAddress(property),
    task.note,
  );
}
