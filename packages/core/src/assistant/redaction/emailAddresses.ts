import { joinPatterns } from './joinPatterns';

export const EMAIL_MARKER = '[email]';

const LOCAL_CHARACTER = /[^\s@<>()[\]{},;:"„“”|/]/.source;
/** Without it, a long word would be scanned again from each of its characters. */
const WORD_START = `(?<!${LOCAL_CHARACTER})`;
// "À-ԯ" covers accented Latin, Greek and Cyrillic letters.
const DOMAIN_LABEL = /[\wÀ-ԯ-]{1,63}/.source;
const TOP_LEVEL_DOMAIN = /[a-zÀ-ԯ]{2,24}/.source;
const COMMON_TOP_LEVEL_DOMAIN =
  /(?:de|at|ch|com|org|net|eu|info|biz|io|uk|fr|nl|it|es|pl|immo|immobilien|gmbh|berlin|example)\b/
    .source;
/** Recognizable without a dot, as in "gmail" or "gmx de". */
const MAIL_PROVIDER = `(?:gmail|googlemail|gmx|t-online|outlook|hotmail|yahoo|icloud|posteo|freenet|web(?= de\\b))\\b(?: ${COMMON_TOP_LEVEL_DOMAIN})?`;

const AT_SIGN = joinPatterns(
  /@{1,2}/,
  /[([{<] ?(?:at|ät|aet|et|a|@) ?[)\]}>]/, // (at), [ät], {@}
);
/** Unlike AT_SIGN, these also occur in other text. */
const AT_SUBSTITUTE = joinPatterns(
  / (?:at|ät|klammeraffe) /,
  / ?[_*/-]at[_*/-] ?/, // _at_, /at/
  /[©#]/,
);
const SPELLED_PUNCTUATION = joinPatterns(
  / ?[([{<] ?(?:dot|punkt|\.) ?[)\]}>] ?/, // (dot), [.]
  / (?:dot|punkt|\.|minus|bindestrich|dash|unterstrich|underscore) /,
);
const DOMAIN_SEPARATOR = joinPatterns(
  SPELLED_PUNCTUATION,
  /\./,
  /(?:\.\s|\s\.|,)(?=(?:de|com|org|net)\b)/, // the typos "example. de" and "example,de"
  /(?<=-)\r?\n/, // a line break after a hyphen
);

const LOCAL_PART = joinPatterns(
  /"[^"\n]{1,64}"/, // "jana brandt"
  `${LOCAL_CHARACTER}+(?:${SPELLED_PUNCTUATION}${LOCAL_CHARACTER}+){0,3}`, // jana.brandt, jana dot brandt
);
const DOMAIN = joinPatterns(
  `(?:${DOMAIN_LABEL}${DOMAIN_SEPARATOR}){1,6}${TOP_LEVEL_DOMAIN}`,
  MAIL_PROVIDER,
);
const AT_DOMAIN = joinPatterns(
  `\\s{0,2}${AT_SIGN}\\s{0,2}${DOMAIN}`,
  `@(?=[a-z])${DOMAIN_LABEL}`, // info@example
);
/** In "listed at example.org", the domain is a website. */
const WEBSITE_VERB = /(?:look|listed|found|seen|available|online) /.source;

const AT_PATTERN = new RegExp(joinPatterns(AT_SIGN, AT_SUBSTITUTE), 'i');
const ADDRESS_PATTERN = new RegExp(
  `${WORD_START}(?:${LOCAL_PART}${AT_DOMAIN})+`,
  'gi',
);
const POSSIBLE_ADDRESS_PATTERN = new RegExp(
  `${WORD_START}(?!${WEBSITE_VERB})(${LOCAL_PART})${AT_SUBSTITUTE}(?!www\\.)(${DOMAIN})`,
  'gi',
);
const COMMON_DOMAIN_PATTERN = new RegExp(
  joinPatterns(`\\W${COMMON_TOP_LEVEL_DOMAIN}`, `^${MAIL_PROVIDER}`),
  'i',
);
const SEPARATOR_PATTERN = new RegExp(DOMAIN_SEPARATOR, 'gi');

export function createEmailRedactor(knownEmails: string[]) {
  const knownAddresses = new Set(knownEmails.map(email => email.toLowerCase()));

  /** "info at example.org" is an address, but "stored at plan.pdf" is not. */
  function redactPossibleAddress(
    match: string,
    localPart: string,
    domain: string,
  ): string {
    const address = `${localPart}@${domain}`.replace(SEPARATOR_PATTERN, '.');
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
          .replace(POSSIBLE_ADDRESS_PATTERN, redactPossibleAddress)
      : text;
}
