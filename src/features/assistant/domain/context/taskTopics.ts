import type { OpenTask } from '@giebel/core';
import moment from 'moment';

// The patterns match the result of normalizeSearchText, in which "ü" and "ue" are "u".

/** In ISO order. */
const WEEKDAY_PATTERNS = [
  /monday|montag/,
  /tusday|dienstag/,
  /wednesday|mittwoch/,
  /thursday|donnerstag/,
  /friday|freitag/,
  /saturday|samstag/,
  /sunday|sonntag/,
];
/** The index is the number of days from today. */
const DAY_PATTERNS = [
  /today|heut/,
  /tomorrow|\bmorg/,
  /after tomorrow|ubermorgen/,
];
const OVERDUE_PATTERN = /overdu|uberfallig|verpasst|\blate\b/;
const VIEWING_PATTERN = /viewing|besichtig/;

type TimeRange = [start: string, end: string];

function getRange(instant: moment.Moment, unit: 'day' | 'isoWeek'): TimeRange {
  return [
    instant.clone().startOf(unit).toISOString(),
    instant.clone().endOf(unit).toISOString(),
  ];
}

function listTimeRanges(normalizedQuestion: string, now: Date): TimeRange[] {
  const weekdayIndex = moment(now).isoWeekday() - 1;
  const listMatchingIndexes = (patterns: RegExp[]) =>
    patterns.flatMap((pattern, index) =>
      pattern.test(normalizedQuestion) ? index : [],
    );
  const dayOffsets = [
    ...listMatchingIndexes(DAY_PATTERNS),
    ...listMatchingIndexes(WEEKDAY_PATTERNS).map(
      index => (index - weekdayIndex + 7) % 7 || 7,
    ),
  ];
  const ranges = dayOffsets.map(dayOffset =>
    getRange(moment(now).add(dayOffset, 'days'), 'day'),
  );
  if (/next week|(nachste|kommende)\w* woche/.test(normalizedQuestion)) {
    ranges.push(getRange(moment(now).add(1, 'week'), 'isoWeek'));
  } else if (/week|woche/.test(normalizedQuestion)) {
    ranges.push([
      now.toISOString(),
      moment(now).endOf('isoWeek').toISOString(),
    ]);
  }
  if (OVERDUE_PATTERN.test(normalizedQuestion)) {
    ranges.push(['', now.toISOString()]);
  }
  return ranges;
}

/** Returns the tasks of the days or the kind that the question asks about. Empty if it names neither. */
export function selectTopicTasks(
  normalizedQuestion: string,
  openTasks: OpenTask[],
  now: Date,
): OpenTask[] {
  const ranges = listTimeRanges(normalizedQuestion, now);
  const isViewingOnly = VIEWING_PATTERN.test(normalizedQuestion);
  if (ranges.length === 0 && isViewingOnly) {
    ranges.push([now.toISOString(), moment(now).add(1, 'year').toISOString()]);
  }
  return openTasks.filter(
    ({ task: { kind, dueAt } }) =>
      (!isViewingOnly || kind === 'viewing') &&
      ranges.some(([start, end]) => dueAt >= start && dueAt <= end),
  );
}
