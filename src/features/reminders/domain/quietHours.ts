import type { Settings } from '@giebel/core';

export type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>;

export function hasQuietHours({ quietStart, quietEnd }: QuietHours): boolean {
  return quietStart !== quietEnd;
}

/** Returns timeOfDay ("HH:mm") on the local calendar day that is dayOffset days after date. */
export function getDateAtTime(
  date: Date,
  timeOfDay: string,
  dayOffset = 0,
): Date {
  const [hours, minutes] = timeOfDay.split(':');
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
    Number(hours),
    Number(minutes),
  );
}

/** Returns the quiet period [start, end) that contains instant, if there is one. */
export function findQuietPeriod(
  instant: Date,
  quietHours: QuietHours,
): { start: Date; end: Date } | undefined {
  if (!hasQuietHours(quietHours)) {
    return undefined;
  }
  const { quietStart, quietEnd } = quietHours;
  const startDayOffset = getDateAtTime(instant, quietStart) > instant ? -1 : 0;
  const start = getDateAtTime(instant, quietStart, startDayOffset);
  const end = getDateAtTime(start, quietEnd, quietEnd < quietStart ? 1 : 0);
  return instant < end ? { start, end } : undefined;
}
