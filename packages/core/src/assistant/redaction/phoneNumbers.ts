import {
  PHONE_LABEL_PATTERN,
  PHONE_PHRASE_PATTERN,
  PRICE_LABEL_PATTERN,
  REFERENCE_LABEL_PATTERN,
} from './cuePatterns';
import { getFirstNumber } from './getFirstNumber';
import { joinPatterns } from './joinPatterns';
import {
  FIGURE_LIST_PATTERN,
  NUMBER_PATTERN,
  OBFUSCATED_NUMBER_PATTERN,
} from './numberPatterns';

export const PHONE_MARKER = '[phone]';

const MIN_DIGIT_COUNT = 7;
const MIN_LOCAL_DIGIT_COUNT = 6;
const MIN_LABELLED_DIGIT_COUNT = 5;

const MAX_CUE_LENGTH = 40;
const MAX_LINK_LENGTH = 160;

/** The "+" or "0" with which a number starts, unlike the zeros of "1.050" and "249 000". */
const PREFIX_PATTERN = /(?<!\d\.?)\(?(?:\+|0(?!00))/;
/** "04229 " in "04229 0171 3920012". */
const LEADING_ZIP_PATTERN = /^\d{5}\s\D*?(?=\(?0(?:\D*\d){9})/;
/** 248750 or 1250000. */
const ROUND_AMOUNT_PATTERN = /^\d{4}[05]0$|000$/;
/** 0345/12 or 0815-2231. */
const REFERENCE_PATTERN = /^[\d./-]+$/;
/** The digits of "0171/3920012" or "0049 30 23125001", which no label turns into a reference. */
const DIALLABLE_DIGITS_PATTERN = /^(?:0|00\d\d)[1-9]\d{8,12}$/;

const UNPREFIXED_DIGITS_PATTERN = new RegExp(
  `^${joinPatterns(
    /4[139]\d{9,12}/, // 491713920012, without its plus
    /1[5-7]\d{8,9}/, // 1713920012, without its zero
  )}$`,
);
/** (202) 555-0143 or 1-202-555-0143. */
const NORTH_AMERICAN_PATTERN =
  /^(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}$/;

const EXTENSION_PATTERN = new RegExp(
  '\\[phone\\]' +
    joinPatterns(
      /[ ,;]{0,2}(?:ext|app|dw|durchwahl)[ .:=-]{0,3}\d{1,5}\b/, // DW 12, ;ext=102
      / (?:oder|or|bzw\.) -\d{1,4}(?![.,]?\d)/, // oder -68
    ),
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

/** Returns a function that recognizes knownPhones in any spelling, also without their area code. */
function createKnownPhoneMatcher(knownPhones: string[]) {
  const sequences = new Set<string>();
  for (const digits of knownPhones.map(extractDigits)) {
    sequences.add(digits.slice(-MIN_LOCAL_DIGIT_COUNT));
    listDigitWindows(digits).forEach(sequence => sequences.add(sequence));
  }
  return (digits: string) =>
    [digits, ...listDigitWindows(digits)].some(sequence =>
      sequences.has(sequence),
    );
}

function hasPhoneLabel(digits: string, precedingText: string): boolean {
  const isZip = digits.length < MIN_LOCAL_DIGIT_COUNT && digits.startsWith('0');
  return (
    !isZip && PHONE_LABEL_PATTERN.test(precedingText.slice(-MAX_CUE_LENGTH))
  );
}

function hasPhonePhrase(digits: string, precedingText: string): boolean {
  const cue = precedingText.slice(-MAX_CUE_LENGTH);
  return (
    digits.length >= MIN_LOCAL_DIGIT_COUNT &&
    !ROUND_AMOUNT_PATTERN.test(digits) &&
    PHONE_PHRASE_PATTERN.test(cue) &&
    !PRICE_LABEL_PATTERN.test(cue) &&
    !REFERENCE_LABEL_PATTERN.test(cue)
  );
}

export function createPhoneRedactor(knownPhones: string[]) {
  const isKnownPhone = createKnownPhoneMatcher(knownPhones);

  function isUnprefixedPhone(number: string): boolean {
    const digits = extractDigits(number);
    return (
      UNPREFIXED_DIGITS_PATTERN.test(digits) ||
      NORTH_AMERICAN_PATTERN.test(number) ||
      isKnownPhone(digits)
    );
  }

  function isReference(number: string, precedingText: string): boolean {
    const digits = extractDigits(number);
    return (
      REFERENCE_PATTERN.test(number) &&
      !DIALLABLE_DIGITS_PATTERN.test(digits) &&
      REFERENCE_LABEL_PATTERN.test(precedingText) &&
      !isKnownPhone(digits)
    );
  }

  /** Returns the index in run at which a phone number starts, or -1. */
  function findPhoneStart(run: string, precedingText: string): number {
    const digits = extractDigits(run);
    if (digits.length < MIN_LABELLED_DIGIT_COUNT) {
      return -1;
    }
    if (hasPhoneLabel(digits, precedingText)) {
      return 0;
    }
    const firstNumber = getFirstNumber(run, '');
    const [firstWord = ''] = run.split(/\s/, 1);
    if (isReference(firstWord, precedingText)) {
      const start = findPhoneStart(run.slice(firstWord.length), '');
      if (start >= 0) {
        return firstWord.length + start;
      }
      // In "Ref. 0171 3920012", the first word is only an area code.
      if (firstWord === firstNumber) {
        return -1;
      }
    }
    if (hasPhonePhrase(digits, precedingText)) {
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
      return isUnprefixedPhone(run.slice(0, prefixIndex)) ? 0 : prefixIndex;
    }
    return isUnprefixedPhone(firstNumber) ? 0 : -1;
  }

  function redactNumbers(text: string): string {
    let redactedText = '';
    let position = 0;
    let match: RegExpExecArray | null;
    while ((match = NUMBER_PATTERN.exec(text))) {
      const { index, 1: run = '' } = match;
      const precedingText =
        (position > 0 ? PHONE_MARKER : '') +
        text.slice(Math.max(position, index - MAX_LINK_LENGTH), index);
      const start = findPhoneStart(run, precedingText);
      if (start >= 0) {
        const runEnd = index + run.length;
        const phone = getFirstNumber(
          run.slice(start),
          text.slice(runEnd, runEnd + MAX_CUE_LENGTH),
        );
        redactedText += text.slice(position, index + start) + PHONE_MARKER;
        position = index + start + phone.length;
        // The rest of the run may hold another number.
        NUMBER_PATTERN.lastIndex = position;
      }
    }
    return redactedText + text.slice(position);
  }

  return (text: string) =>
    redactNumbers(
      text.replace(OBFUSCATED_NUMBER_PATTERN, PHONE_MARKER),
    ).replace(EXTENSION_PATTERN, PHONE_MARKER);
}
