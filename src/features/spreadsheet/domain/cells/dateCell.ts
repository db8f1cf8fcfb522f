import { normalizeSearchText, timestampSchema } from '@giebel/core';
import moment from 'moment';
import type { CellResult, DateOrder } from './cellResult';

const DEFAULT_HOUR = 9;
const MAX_TEXT_LENGTH = 64;
const MONTH_COUNT = 12;
const MINUTES_PER_DAY = 1440;
const EXCEL_DAY_ZERO = '1899-12-30';
const MONTH_PATTERNS = [
  /^jan/,
  /^feb/,
  /^(mar|mrz)/,
  /^apr/,
  /^ma[iy]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];

const ZONED_PATTERN = /^\d{4}-\d\d-\d\d[T ].*(Z|[+-]\d\d:\d\d)$/;
/** Excel's day numbers from 2009 to 2064, which a date shows after losing its format. */
const SERIAL_PATTERN = /^[45]\d{4}([.,]\d+)?$/;
const PREFIX_PATTERN =
  /^(am |ab |bis )?((mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*[., ]+)?/;
// Captures: hour, minute after a colon, minute after a dot, meridiem.
const TIME_PATTERN =
  /(?:,? (?:um |at )?|t)(\d{1,2})(?::(\d\d)(?::\d\d(?:\.\d+)?)?|(?:\.(\d\d))?(?= ?(?:uhr|[ap]m)))(?: ?(?:uhr|h|([ap]m)))?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
const DOTTED_PATTERN = /^(\d{1,2})\. ?(\d{1,2})(?:\. ?(\d{4}|\d\d)?)?$/;
const SLASHED_PATTERN = /^(\d{1,2})[-/](\d{1,2})[-/](\d{4}|\d\d)\b/;
const DAY_MONTH_NAME_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[-. ]*([a-z]{3,9})[-., ]*(\d{4}|\d\d)?$/;
const MONTH_NAME_DAY_PATTERN =
  /^([a-z]{3,9})[. ]+(\d{1,2})(?:st|nd|rd|th)?[, ]+(\d{4})$/;

type DateParts = [year?: string, month?: string, day?: string];

/** Returns the order that text proves: 13/01/2027 has the day first. */
export function detectDateOrder(text: string): DateOrder | undefined {
  const [, first, second] = SLASHED_PATTERN.exec(text) ?? [];
  if (Number(first) > MONTH_COUNT) {
    return 'dayFirst';
  }
  return Number(second) > MONTH_COUNT ? 'monthFirst' : undefined;
}

function splitDate(
  text: string,
  sheetOrder?: DateOrder,
): CellResult<DateParts> {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return { value: [yearFirst[1], yearFirst[2], yearFirst[3]] };
  }
  const dayFirst =
    DOTTED_PATTERN.exec(text) ?? DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) {
    return { value: [dayFirst[3], dayFirst[2], dayFirst[1]] };
  }
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  if (monthFirst) {
    return { value: [monthFirst[3], monthFirst[1], monthFirst[2]] };
  }
  const [slashedText, first, second, year] = SLASHED_PATTERN.exec(text) ?? [];
  if (slashedText !== text) {
    return { error: 'invalidDate' };
  }
  const order = detectDateOrder(text) ?? sheetOrder;
  if (!order && Number(first) !== Number(second)) {
    return { error: 'ambiguousDate' };
  }
  return {
    value:
      order === 'monthFirst' ? [year, first, second] : [year, second, first],
  };
}

function getMonthIndex(month: string): number {
  return /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_PATTERNS.findIndex(pattern => pattern.test(month));
}

function getTimeOfDay(text: string): { hour: number; minute: number } {
  const [, hourText = '0', colonMinute, dotMinute, meridiem] =
    TIME_PATTERN.exec(text) ?? [];
  const minute = Number(colonMinute ?? dotMinute ?? 0);
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0)
    : Number(hourText);
  // Programs write midnight for a date without a time.
  return { hour: hour === 0 && minute === 0 ? DEFAULT_HOUR : hour, minute };
}

function formatSerialDate(text: string): string {
  const dayCount = Number(text.replace(',', '.'));
  return moment
    .utc(EXCEL_DAY_ZERO)
    .add(Math.round(dayCount * MINUTES_PER_DAY), 'minutes')
    .format('YYYY-MM-DD HH:mm');
}

/** Returns a timestamp. A text without a zone is local time, and one without a time means 09:00. */
export function parseDateCell(
  text: string,
  sheetOrder?: DateOrder,
): CellResult<string> {
  if (text.length > MAX_TEXT_LENGTH) {
    return { error: 'invalidDate' };
  }
  if (ZONED_PATTERN.test(text)) {
    const { data } = timestampSchema.safeParse(text.replace(' ', 'T'));
    return data ? { value: data } : { error: 'invalidDate' };
  }
  const dateTimeText = SERIAL_PATTERN.test(text)
    ? formatSerialDate(text)
    : normalizeSearchText(text)
        .replace(/\s+/g, ' ')
        .replace(PREFIX_PATTERN, '');
  const parts = splitDate(dateTimeText.replace(TIME_PATTERN, ''), sheetOrder);
  if ('error' in parts) {
    return parts;
  }
  const [yearText, month = '', day] = parts.value;
  const monthIndex = getMonthIndex(month);
  if (yearText === undefined) {
    return { error: monthIndex < 0 ? 'invalidDate' : 'missingYear' };
  }
  const year = yearText.padStart(4, '20');
  const date = moment({
    year: Number(year),
    month: monthIndex,
    day: Number(day),
    ...getTimeOfDay(dateTimeText),
  });
  return date.isValid() && year.startsWith('20')
    ? { value: date.toISOString() }
    : { error: 'invalidDate' };
}
