import { joinPatterns } from './joinPatterns';
import {
  FIGURE_LIST_PATTERN,
  NUMBER_PATTERN,
  RUN_TAIL_PATTERN,
} from './numberPatterns';

export const PHONE_MARKER = '[phone]';

const MIN_DIGIT_COUNT = 7;
const MIN_LOCAL_DIGIT_COUNT = 6;
/** Without its country code and trunk zero, a number of this length can be complete. */
const COMPLETE_DIGIT_COUNT = 8;
const MAX_CUE_DISTANCE = 40;

const LABEL = joinPatterns(
  /\b(?:tel|tél|tele[fp]h?one?|telefax|fon|phone|ph|mob|mobile?|mobiltelefon|mobilfunk|handy|natel|cell|fax|festnetz|whats ?app|sms|callto|durchwahl|dw|ruf|hotline)/,
  /\bwa\.me/,
  /(?:^|[\s|])[tmfp]/,
  /☎\uFE0F?|☏|✆|📞|📱|📠/,
);
const LABEL_SUFFIX =
  /(?:[\s.(-]{0,3}(?:nr|no|nummer|number|privat|büro|office|home|work|ist|is|lautet|unter))*/
    .source;
const LABEL_PATTERN = new RegExp(`${LABEL}${LABEL_SUFFIX}[\\s.:=/#()-]*$`, 'i');
const PHRASE_START =
  /(?:\b(?:call|ring|reach|dial|text)|ruf|erreich|melde|nummer|number|kontakt|büro|privat|zentrale)\w*/
    .source;
const PHRASE_END =
  /(?:[^\d\n[\]]*(?:\b(?:unter|ist|lautet|an|on|at|is|me|her|him)|:))?\s*$/
    .source;
/** Such a phrase can also precede a price, so it only counts before a number that is not round. */
const PHRASE_PATTERN = new RegExp(PHRASE_START + PHRASE_END, 'i');

const PREFIX_PATTERN = /(?<!\d\.?)\(?(?:\+|0(?!00))/;
const LEADING_ZIP_PATTERN = /^\d{5}\s\D*?(?=\(?0(?:\D*\d){9})/;
const DIALLING_PREFIX_PATTERN = /^(?:(?:\++|00)\d\d)?0?/;
/** A German, Austrian or Swiss number without its plus, or a German mobile number without its zero. */
const UNPREFIXED_DIGITS_PATTERN = /^(?:4[139]\d{9,12}|1[5-7]\d{8,9})$/;
const NORTH_AMERICAN_PATTERN =
  /^(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}$/;

const DIGIT_WORD =
  /(?:null|eins|zwei|zwo|drei|vier|fünf|sechs|sieben|acht|neun|zero|one|two|three|four|five|six|seven|eight|nine)/
    .source;
const SPELLED_NUMBER_PATTERN = new RegExp(
  `(?:null|zero|0\\d{2,4}(?=[ -]${DIGIT_WORD}))(?:[ ,/-]{0,3}(?:${DIGIT_WORD}|\\d)){6,}`,
  'gi',
);

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function listDigitWindows(digits: string): string[] {
  const windows = [];
  for (let end = MIN_DIGIT_COUNT; end <= digits.length; end += 1) {
    windows.push(digits.slice(end - MIN_DIGIT_COUNT, end));
  }
  return windows;
}

/** Returns the digit sequences by which phones are recognized in any spelling, also without an area code. */
function indexKnownPhones(phones: string[]): Set<string> {
  const sequences = new Set<string>();
  for (const digits of phones.map(extractDigits)) {
    sequences.add(digits.slice(-MIN_LOCAL_DIGIT_COUNT));
    listDigitWindows(digits).forEach(sequence => sequences.add(sequence));
  }
  return sequences;
}

function followsCue(digits: string, precedingText: string): boolean {
  if (digits.length < MIN_LOCAL_DIGIT_COUNT) {
    // Five digits with a leading zero are a ZIP code.
    return !digits.startsWith('0') && LABEL_PATTERN.test(precedingText);
  }
  return (
    LABEL_PATTERN.test(precedingText) ||
    (!digits.endsWith('00') && PHRASE_PATTERN.test(precedingText))
  );
}

function isCompleteNumber(text: string): boolean {
  const nationalNumber = text
    .replace(/[^+\d]/g, '')
    .replace(DIALLING_PREFIX_PATTERN, '');
  return nationalNumber.length >= COMPLETE_DIGIT_COUNT;
}

/** Returns the length of the first number in run, which may continue with a ZIP code, a price or a new line. */
function findNumberEnd(run: string): number {
  for (const { index } of run.matchAll(/(?<=\d)\D/g)) {
    if (
      RUN_TAIL_PATTERN.test(run.slice(index)) &&
      isCompleteNumber(run.slice(0, index))
    ) {
      return index;
    }
  }
  return run.length;
}

export function createPhoneRedactor(knownPhones: string[]) {
  const knownSequences = indexKnownPhones(knownPhones);

  function isUnprefixedNumber(candidate: string): boolean {
    const digits = extractDigits(candidate);
    return (
      UNPREFIXED_DIGITS_PATTERN.test(digits) ||
      NORTH_AMERICAN_PATTERN.test(candidate) ||
      [digits, ...listDigitWindows(digits)].some(sequence =>
        knownSequences.has(sequence),
      )
    );
  }

  /** Returns the index in run at which a phone number starts, or -1. */
  function findNumberStart(run: string, precedingText: string): number {
    const digits = extractDigits(run);
    if (digits.length < MIN_LOCAL_DIGIT_COUNT - 1) {
      return -1;
    }
    if (followsCue(digits, precedingText)) {
      return 0;
    }
    if (FIGURE_LIST_PATTERN.test(run)) {
      return -1;
    }
    const zipLength = LEADING_ZIP_PATTERN.exec(run)?.[0].length;
    const prefixIndex = zipLength ?? run.search(PREFIX_PATTERN);
    if (
      prefixIndex >= 0 &&
      extractDigits(run.slice(prefixIndex)).length >= MIN_DIGIT_COUNT
    ) {
      return isUnprefixedNumber(run.slice(0, prefixIndex)) ? 0 : prefixIndex;
    }
    return isUnprefixedNumber(run.slice(0, findNumberEnd(run))) ? 0 : -1;
  }

  function redactNumbers(text: string): string {
    return text.replace(
      NUMBER_PATTERN,
      (match, run: string | undefined, offset: number) => {
        if (run === undefined) {
          return match;
        }
        const start = findNumberStart(
          run,
          text.slice(Math.max(0, offset - MAX_CUE_DISTANCE), offset),
        );
        if (start < 0) {
          return run;
        }
        const end = start + findNumberEnd(run.slice(start));
        return (
          run.slice(0, start) + PHONE_MARKER + redactNumbers(run.slice(end))
        );
      },
    );
  }

  return (text: string) =>
    redactNumbers(text.replace(SPELLED_NUMBER_PATTERN, PHONE_MARKER));
}
