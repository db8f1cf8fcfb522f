import { joinPatterns } from './joinPatterns';

const DAY = /(?:0?[1-9]|[12]\d|3[01])/.source;
const MONTH = /(?:0?[1-9]|1[0-2])/.source;
const MONTH_NAME =
  /(?:januar|februar|märz|april|mai|ju[nl]i|august|(?:septem|okto|novem|dezem)ber)/
    .source;
const YEAR = /(?:19|20)\d\d(?!\d)/.source;
const HOUR = /(?:[01]?\d|2[0-4])/.source;
const MINUTE = /[0-5]\d(?!\d)/.source;
/** A tab or a line break separates values. */
const INLINE_SPACE = /[^\S\n\t]/.source;
const NUMBER_END = /(?![.,]?\d)/.source;
const DECIMALS = /(?:[.,]\d{1,2})?/.source;

const LARGE_AMOUNT = joinPatterns(
  /[1-9]\d{0,2}(?:[.,'’]\d{3}){1,2}/, // 1.250.000
  `[1-9]\\d{0,2}(?:${INLINE_SPACE}\\d{3}){1,2}`, // 249 000
  /[1-9]\d{2,6}[05]0/, // 248750
);
const AMOUNT = joinPatterns(LARGE_AMOUNT, /[1-9]\d{0,3}|0/);
const CURRENCY = joinPatterns(
  /,[-–]|k\b/, // 189.000,- and 250k
  // In "€ 249.000", the currency belongs to the next number.
  `${INLINE_SPACE}?(?:[tk]?€|(?:t?euro?|chf|mio)\\b)(?! ?${LARGE_AMOUNT})`,
  /(?<=[05]0) ?vb\b/, // 189000 VB
);
// Before a colon, as in "Zimmer: 3", a unit is the label of the next number.
const MEASURE_UNIT = /(?:m²|(?:m2|qm|sqm|kwh)\b)(?!:)/.source;
const COUNT_UNIT =
  /(?:%|(?:zimmer|zi|rooms?|einheiten|wohnungen|units|stellplätze)\b)(?!:)/
    .source;

/** Numbers that are never part of a phone number, not even directly after one. */
const FIGURE = joinPatterns(
  `${DAY}(?:\\. ?|[/-])${DAY}(?:\\. ?|[/-])${YEAR}`, // 08.01.2027, 01/28/2027
  `${YEAR}-${MONTH}-${DAY}(?!\\d)`, // 2027-01-08
  `${DAY}\\. ?(?:${MONTH_NAME}|og|etage|stock)\\b`, // 12. Januar, 3. OG
  `${HOUR}:${MINUTE}(?::${MINUTE})?`, // 09:30
  `${HOUR}(?:\\.?${MINUTE})?(?: ?[-–] ?${HOUR}(?:\\.?${MINUTE})?)?(?: ?uhr|h)\\b`, // 9-12.30 Uhr, 18h
  `${AMOUNT}${DECIMALS}${CURRENCY}`, // 249 000 €
  `[1-9]\\d{0,2}(?:[.,]\\d{3})?[.,]\\d00${NUMBER_END}`, // 249.500
  `[1-9]\\d{0,2}(?:[.,]?\\d{3})?${DECIMALS}${INLINE_SPACE}?${MEASURE_UNIT}`, // 61,5 m²
  `(?:[12]\\d|[1-9])${DECIMALS}[ -]?${COUNT_UNIT}`, // 2,5 Zimmer
  /[2-9] we\b/, // 6 WE
);

/** 08.01., 08.01.27 or 8/1/27 */
const SHORT_DATE = `${DAY}(?:\\.${MONTH}\\.(?:\\d\\d)?|/${MONTH}/\\d\\d)(?![./]?\\d)`;

/** Numbers that are figures on their own, but could also continue an area code. */
const STANDALONE_FIGURE = joinPatterns(
  SHORT_DATE,
  `${DAY}\\.(?= ?[-–/] ?${DAY}\\.${MONTH}\\.)`, // 01.-05.02.
  `${MONTH}[./]${YEAR}(?![ -]\\d{2,4}(?![./,]?\\d| ?(?:€|m²|qm)))`, // 03/2027, unlike Vienna's 01/2027 123
  `${DAY}\\.${MINUTE}${NUMBER_END}`, // 09.30, 08.01
  `${YEAR} ?[-–/] ?${YEAR}`, // 2019-2024
  `[1-9]\\d{4,6}${DECIMALS}${CURRENCY}`, // 248755 €
  `0\\.\\d+${NUMBER_END}`, // 0.0357142
);

const TIGHT_SEPARATOR = /[./\\_*·•~'()\u2010-\u2015\u2212-]{1,3}/.source;
const LOOSE_SEPARATOR = /[\s./\\_*·•|~()[\]\u2010-\u2015\u2212-]{1,6}/.source;
/** The first character of "(030)" or "(+49)". */
const OPENING_PARENTHESIS = /\((?=[+\d -]{1,9}\))/.source;
/** The start of "+49", "++49" or "+(49)". */
const PLUS = /\+{1,2} ?\(?/.source;

/** Unlike a ZIP code, these never stand alone, so the digits after them belong to the number. */
const AREA_CODE = joinPatterns(
  `0[1-9]\\d\\d?(?:,|${LOOSE_SEPARATOR})`, // 0171
  `(?:${PLUS}|00)[1-9](?:(?:${LOOSE_SEPARATOR})?\\d){3,6}${LOOSE_SEPARATOR}`, // +49 (0)171
);
const FIRST_GROUP = `(?:${OPENING_PARENTHESIS})?(?:${AREA_CODE}|${PLUS})?\\d+`;
const NEXT_GROUP = joinPatterns(
  `${TIGHT_SEPARATOR}\\d+`,
  `${LOOSE_SEPARATOR}(?!${FIGURE})\\d+`,
);

/** Matches a figure, or else captures a run of digit groups. */
export const NUMBER_PATTERN = new RegExp(
  '(?=[\\d+(])' +
    joinPatterns(
      `\\+? ?${FIGURE}`,
      STANDALONE_FIGURE,
      `(${FIRST_GROUP}${NEXT_GROUP}{0,40})`,
    ),
  'gi',
);

/** Matches what ends a phone number that has enough digits to be complete. */
export const DEFINITE_END_PATTERN = new RegExp(
  '^' +
    joinPatterns(
      /\D*[\n\t|]/, // the next line or column
      /\)?\.\s/, // the next sentence
      `\\s\\(${YEAR}\\)`, // (2019)
      `\\D*\\s${SHORT_DATE}`,
      /\D*\s(?:0\d{4}(?!\d)|\d{5} [A-ZÄÖÜ])/, // 04229, 80331 München
      /\D*\s(?:\d{2,5}000|\d{3,5} 000|\d{1,3}(?:\.\d{3})+)(?!\d)/, // 249000, 248.750
    ),
);

/** Matches what ends a phone number of full length, but could continue a shorter one: 80331, 1080 Wien, 1995, 14.30. */
export const PROBABLE_END_PATTERN = new RegExp(
  `^\\D*\\s${joinPatterns(/\d{5}/, /\d{4} [A-ZÄÖÜ]/, YEAR, STANDALONE_FIGURE)}`,
);

/** Matches a run that holds only figures. */
export const FIGURE_LIST_PATTERN = new RegExp(
  `^${joinPatterns(
    /\d{5}(?:\D+0\d{4})+/, // 04229 / 04155
    /\d{5}(?:\r?\n\d{5})+/, // a ZIP code on each line
    /\d{5}(?:\s*\n\s*|\. | \(| \| )\d{1,5}/, // 04229 (1995)
    /(?:[1-9]\d{0,2}(?:\s\d{3})?\s000(?:\D+|$))+/, // 1 050 000 - 1 200 000
  )}$`,
);

const DIGIT_WORD =
  /(?:null|eins|zwei|zwo|drei|vier|fünf|sechs|sieben|acht|neun|zero|one|two|three|four|five|six|seven|eight|nine)/
    .source;
/** Dictated numbers, and the spellings with which private sellers evade a portal's filter. */
export const OBFUSCATED_NUMBER_PATTERN = new RegExp(
  joinPatterns(
    `(?:null|zero|0\\d{2,4}(?=[ -]${DIGIT_WORD}))(?:[ ,/-]{0,3}(?:${DIGIT_WORD}|\\d)){6,}`, // null eins sieben …
    /\b(?=[\d /-]{0,13}(?:\d[ol]|[ol]\d))[0o][1l][5-7](?:[ /-]?[\dol]){8,9}\b/, // O17l 392OO12
    /\b01[5-7]\d(?=[#+:x,])(?:(?:[#+:x]|, ?)?\d){7,8}\b/, // 0171#3920012 or 0171, 392, 0012
  ),
  'gi',
);
