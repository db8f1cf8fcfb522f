import { joinPatterns } from './joinPatterns';

export const EMAIL_MARKER = '[email]';

const LOCAL_CHARACTER = /[^\s@<>()[\]{},;:"„“”|/]/.source;
/** Without it, a long word would be scanned again from each of its characters. */
const WORD_START = `(?<!${LOCAL_CHARACTER})`;
const DOMAIN_LABEL = /[\wÀ-ԯ-]{1,63}/.source;
const TOP_LEVEL_DOMAIN = /[a-zÀ-ԯ]{2,24}/.source;
const COMMON_TOP_LEVEL_DOMAIN =
  /(?:de|at|ch|com|org|net|eu|info|biz|io|uk|fr|nl|it|es|pl|immo|immobilien|gmbh|berlin|example)\b/
    .source;

const AT_SIGN = joinPatterns(
  /\s{0,2}@\s{0,2}/,
  /\s{0,2}[([{<] ?(?:at|ät|aet|et|a|@) ?[)\]}>]\s{0,2}/,
);
const AT_WORD = joinPatterns(/ (?:at|ät) /, / ?[_*-]at[_*-] ?/);
const SPELLED_DOT = joinPatterns(
  / ?[([{<] ?(?:dot|punkt|\.) ?[)\]}>] ?/,
  / (?:dot|punkt|\.) /,
);
const DOT = joinPatterns(
  SPELLED_DOT,
  /\./,
  /(?:\.\s|\s\.|,)(?=(?:de|com|org|net)\b)/,
);

const LOCAL_PART = joinPatterns(
  /"[^"\n]{1,64}"/,
  `${LOCAL_CHARACTER}+(?:${SPELLED_DOT}${LOCAL_CHARACTER}+){0,3}`,
);
const DOMAIN = `(?:${DOMAIN_LABEL}${DOT}){1,6}${TOP_LEVEL_DOMAIN}`;

const AT_PATTERN = /@|[([{< _*-](?:at|ät|aet|et|a)[)\]}> _*-]/i;
const ADDRESS_PATTERN = new RegExp(
  `${WORD_START}(?:${LOCAL_PART}(?:${AT_SIGN}${DOMAIN}|@(?=[a-z])${DOMAIN_LABEL}))+`,
  'gi',
);
const SPOKEN_ADDRESS_PATTERN = new RegExp(
  `${WORD_START}(${LOCAL_PART})${AT_WORD}(?!www\\.)(${DOMAIN})`,
  'gi',
);
const COMMON_DOMAIN_PATTERN = new RegExp(`\\W${COMMON_TOP_LEVEL_DOMAIN}`, 'i');
const DOT_PATTERN = new RegExp(DOT, 'gi');

export function createEmailRedactor(knownEmails: string[]) {
  const knownAddresses = new Set(knownEmails.map(email => email.toLowerCase()));

  /** "info at example.org" is an address, but "look at plan.pdf" is not. */
  function redactSpokenAddress(
    match: string,
    localPart: string,
    domain: string,
  ): string {
    const address = `${localPart}@${domain}`.replace(DOT_PATTERN, '.');
    return COMMON_DOMAIN_PATTERN.test(domain) ||
      knownAddresses.has(address.toLowerCase())
      ? EMAIL_MARKER
      : match;
  }

  // The address patterns are tried at every word, so a text without an "at" skips them.
  return (text: string) =>
    AT_PATTERN.test(text)
      ? text
          .replace(ADDRESS_PATTERN, EMAIL_MARKER)
          .replace(SPOKEN_ADDRESS_PATTERN, redactSpokenAddress)
      : text;
}
