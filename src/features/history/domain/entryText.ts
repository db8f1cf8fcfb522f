import type { Contact, HistoryEntry } from '@giebel/core';
import type { TFunction } from 'i18next';
import { getDayOffset, type Formatters } from '../../../shared/i18n';

const DAYS_PER_WEEK = 7;

/** When two devices edit a property's notes, the server saves the losing text as such an entry. */
export function isNotesConflict({
  direction,
  channel,
  createdBy,
}: HistoryEntry): boolean {
  return direction === 'in' && channel === 'other' && createdBy === 'auto';
}

export function getEntryTitle(
  t: TFunction,
  entry: HistoryEntry,
  contact: Contact | undefined,
): string {
  if (isNotesConflict(entry)) {
    return t('history.notesConflict.title');
  }
  const { channel, direction } = entry;
  return contact
    ? t(`history.contactTitles.${channel}.${direction}`, { name: contact.name })
    : t(`history.titles.${channel}.${direction}`);
}

/** Returns the time for today, the weekday for the six days before, and otherwise the date. */
export function formatEntryTime(
  { formatTime, formatWeekday, formatDayMonth }: Formatters,
  at: string,
  now: Date,
): string {
  const ageDays = -getDayOffset(at, now);
  if (ageDays === 0) {
    return formatTime(at);
  }
  return ageDays > 0 && ageDays < DAYS_PER_WEEK
    ? formatWeekday(at)
    : formatDayMonth(at, now);
}
