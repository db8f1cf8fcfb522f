import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'DE';
/** A country code, an area code, or a German mobile number whose 0 or + a spreadsheet has dropped. */
const COMPLETE_NUMBER_PATTERN = /^(\+|0|(49)?1[5-7]\d{8})/;
const GERMAN_LANDLINE_PATTERN = /^\+49[2-9]/;

function removeSeparators(text: string): string {
  return text.replace(/[^\d+]/g, '');
}

/** Returns the E.164 form of a typed number, or null if text is not one complete number. */
export function normalizePhoneNumber(text: string | null): string | null {
  // Without an area code, the first digits would be read as one and reach a stranger.
  if (text === null || !COMPLETE_NUMBER_PATTERN.test(removeSeparators(text))) {
    return null;
  }
  const phoneNumber = parsePhoneNumberFromString(
    text.replace(/^49/, '+49'),
    DEFAULT_COUNTRY,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** A foreign number counts as a mobile one. */
export function canReceiveSms(text: string | null): boolean {
  const phoneNumber = normalizePhoneNumber(text);
  return phoneNumber !== null && !GERMAN_LANDLINE_PATTERN.test(phoneNumber);
}

/** Returns the digits that the national and international spellings share. text may be incomplete. */
export function getSignificantDigits(text: string): string {
  return removeSeparators(text).replace(/^(\+49|0049|\+)?0*/, '');
}
