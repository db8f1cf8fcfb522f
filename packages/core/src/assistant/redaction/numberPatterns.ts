import { joinPatterns } from './joinPatterns';

const DAY = /(?:0?[1-9]|[12]\d|3[01])/.source;
const MONTH = /(?:0?[1-9]|1[0-2])/.source;
const YEAR = /(?:19|20)\d\d(?!\d)/.source;
const HOUR = /(?:[01]?\d|2[0-4])/.source;
const NUMBER_END = /(?![.,]?\d)/.source;
const GROUPED_NUMBER =
  /[1-9]\d{0,2}(?:(?:[.,'’]\d{3}){1,2}|(?:[^\S\n]\d{3}){1,2})/.source;
const DECIMALS = /(?:[.,]\d{1,2})?/.source;
const CURRENCY =
  /(?:,[-–]|\s?(?:[tk]?€|t?euro?\b|chf\b|mio\b|vb\b)(?! ?\d{1,3}[.,]\d{3}))/
    .source;
const AREA_UNIT = /\s?(?:m²|(?:m2|qm|sqm)\b)/.source;

/** Numbers that are never part of a phone number, not even directly after one. */
const FIGURE = joinPatterns(
  `${DAY}(?:\\. ?|[/-])${DAY}(?:\\. ?|[/-])${YEAR}`, // 08.01.2027, 01/28/2027
  `${YEAR}-${MONTH}-${DAY}(?!\\d)`, // 2027-01-08
  `${HOUR}:[0-5]\\d(?::[0-5]\\d)?`, // 09:30
  `${HOUR}(?:\\.[0-5]\\d)?(?: ?[-–] ?${HOUR}(?:\\.[0-5]\\d)?)? ?uhr\\b`, // 9-12.30 Uhr
  `(?:${GROUPED_NUMBER}|[1-9]\\d{0,8})${DECIMALS}${CURRENCY}`, // 249 000 €
  `[1-9]\\d{0,2}(?:[.,]\\d{3})?[.,]\\d00${NUMBER_END}`, // 249.500
  `[1-9]\\d{0,2}(?:[.,]?\\d{3})?${DECIMALS}${AREA_UNIT}`, // 61,5 m²
  `[1-9]\\d?${DECIMALS}[ -]?(?:%|(?:zimmer|zi|rooms?)\\b)`, // 2,5 Zimmer
);

const SHORT_DATE = `${DAY}(?:\\.${MONTH}\\.(?:\\d\\d)?|/${MONTH}/\\d\\d)(?![./]?\\d)`;

/** Numbers that are figures on their own, but could also continue an area code. */
const STANDALONE_FIGURE = joinPatterns(
  SHORT_DATE, // 08.01., 08.01.27
  `${DAY}\\.(?= ?[-–/] ?${DAY}\\.${MONTH}\\.)`, // 01.-05.02.
  `${MONTH}[./]${YEAR}(?![ -]\\d{2,4}(?![./,]?\\d| ?(?:€|m²|qm)))`, // 03/2027, unlike Vienna's 01/2027 123
  `${DAY}\\.[0-5]\\d${NUMBER_END}`, // 09.30, 08.01
  `${YEAR} ?[-–/] ?${YEAR}`, // 2019-2024
  `0\\.\\d+${NUMBER_END}`, // 0.0357142
);

const TIGHT_SEPARATOR = /[./\\_*·•~'()\u2010-\u2015\u2212-]{1,3}/.source;
const LOOSE_SEPARATOR = /[\s./\\_*·•|~()[\]\u2010-\u2015\u2212-]{1,6}/.source;

/** Unlike a ZIP code, it never stands alone, so the digits after it belong to the number. */
const SHORT_AREA_CODE = `0[1-9]\\d\\d?(?:,|${LOOSE_SEPARATOR})`;

/** Matches a figure, or else captures a run of digit groups. */
export const NUMBER_PATTERN = new RegExp(
  `(?=[\\d+(])(?:\\+? ?${FIGURE}|${STANDALONE_FIGURE}|(` +
    `(?:\\((?=[+\\d -]{1,9}\\)))?(?:\\+{1,2} ?\\(?|${SHORT_AREA_CODE})?\\d+` +
    `(?:${TIGHT_SEPARATOR}\\d+|${LOOSE_SEPARATOR}(?!${FIGURE})\\d+){0,40}))`,
  'gi',
);

/** Matches what follows a complete phone number within a run, but does not belong to it. */
export const RUN_TAIL_PATTERN = new RegExp(
  '^' +
    joinPatterns(
      /\D*[\n|]/,
      /\)?\.\s/,
      /\s\((?:19|20)\d\d$/,
      `\\D*\\s(?:${SHORT_DATE}|(?:\\d{5}|\\d{3,5} ?000|\\d{1,3}(?:\\.\\d{3})+)(?!\\d))`,
    ),
);

/** Matches a run that holds nothing but ZIP codes, a ZIP code and a year, or round amounts. */
export const FIGURE_LIST_PATTERN = new RegExp(
  `^${joinPatterns(
    /\d{5}(?:\D+0\d{4})+/,
    /\d{5}(?:\D+\d{5}){2,}/,
    /\d{5}(?:\s*\n\s*|\. | \(| \| )\d{1,5}/,
    /(?:[1-9]\d{0,2}(?:\s\d{3})?\s000(?:\D+|$))+/,
  )}$`,
);
