import moment from 'moment-timezone';

/** Returns the calendar month in Berlin that contains now, as YYYY-MM, and the start of the next. */
export function getQuotaPeriod(now: Date): { month: string; resetsAt: string } {
  const monthStart = moment.tz(now, 'Europe/Berlin').startOf('month');
  return {
    month: monthStart.format('YYYY-MM'),
    resetsAt: monthStart.clone().add(1, 'month').toISOString(),
  };
}
