import { DEFINITE_END_PATTERN, PROBABLE_END_PATTERN } from './numberPatterns';

// These two exclude the country code and the trunk zero.
const MIN_COMPLETE_DIGIT_COUNT = 8;
const FULL_DIGIT_COUNT = 10;

/** "+49", "00490" or "0". */
const DIALLING_PREFIX_PATTERN = /^(?:(?:\++|00)\d\d)?0?/;
/** "089 231-0" is complete, however short. */
const SWITCHBOARD_PATTERN = /^(?:\D*\d){5,}-0$/;
/** "030 23125001 " in "030 23125001 0171", where a second number may have started. */
const EARLIER_NUMBERS_PATTERN = /^[\s\S]*\D(?=0)/;

function countNationalDigits(number: string): number {
  return number.replace(/[^+\d]/g, '').replace(DIALLING_PREFIX_PATTERN, '')
    .length;
}

/** Returns the first number in run, which may continue with a ZIP code, a price or a new line. */
export function getFirstNumber(run: string, followingText: string): string {
  for (const { index } of run.matchAll(/(?<=\d)\D/g)) {
    const number = run.slice(0, index);
    const remainder = run.slice(index) + followingText;
    const isComplete =
      countNationalDigits(number) >= MIN_COMPLETE_DIGIT_COUNT ||
      SWITCHBOARD_PATTERN.test(number);
    const hasFullLength =
      countNationalDigits(number.replace(EARLIER_NUMBERS_PATTERN, '')) >=
      FULL_DIGIT_COUNT;
    if (
      (isComplete && DEFINITE_END_PATTERN.test(remainder)) ||
      (hasFullLength && PROBABLE_END_PATTERN.test(remainder))
    ) {
      return number;
    }
  }
  return run;
}
