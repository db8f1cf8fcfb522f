import { joinPatterns } from './joinPatterns';

// Each exported pattern matches the end of the text that precedes a number.

const PHONE_WORD =
  /\b(?:tel|tél|tele[fp]h?one?|telefax|fon|phone|ph|mob|mobile?|mobiltelefon|mobilfunk|handy|natel|cell|fax|festnetz|whats ?app|wa\.me|sms|callto|durchwahl|dw|ruf|hotline)/
    .source;
const PHONE_LABEL = joinPatterns(
  PHONE_WORD,
  /(?:^|[\s|])[tmfp]/, // "T" and "F" in a signature
  /☎\uFE0F?|☏|✆|📞|📱|📠/,
);
const LABEL_QUALIFIER = joinPatterns(
  /[\s._(-]{0,3}(?:nr|no|nummer|number|privat|büro|office|home|work|ist|is|lautet|unter)/, // Tel.-Nr., Handy (privat)
  /;[a-z=,"]+/, // TEL;TYPE=HOME in a vCard
);
/** Punctuation, and the markup of JSON, Markdown and HTML. */
const LABEL_END = /(?:[\s.:=/#()"'*-]|<\/?\w+>)*$/.source;

export const PHONE_LABEL_PATTERN = new RegExp(
  `${PHONE_LABEL}${LABEL_QUALIFIER}*${LABEL_END}`,
  'i',
);

const CALL_WORD =
  /(?:\b(?:call|ring|reach|dial|text)|ruf|erreich|melde|nummer|number|kontakt|büro|privat|zentrale)\w*/
    .source;
const WORDS = /[^\d\n[\]]*/.source;

/** Weaker than a label, since such a phrase can also precede a price. */
export const PHONE_PHRASE_PATTERN = new RegExp(
  joinPatterns(
    CALL_WORD, // Rückruf
    `${CALL_WORD}${WORDS}(?:\\b(?:unter|ist|lautet|an|on|at|is|me|her|him)|:)`, // erreichbar abends unter
    `${PHONE_WORD}(?:nummer)?\\.?(?: [(a-zß-ÿ)]+){1,3}:?`, // Handy vom Sohn
    `vorwahl\\W+\\d+${WORDS}`, // Vorwahl 0341, dann
    /\[phone\],? (?:oder|or|bzw\.)/, // the second of two numbers
  ) + '\\s*$',
  'i',
);

/** "Kaufpreis:", "Angebot über" or "€". */
export const PRICE_LABEL_PATTERN =
  /(?:preis|gebot|wert|\bkp|price|offer|€|\beur)(?: [a-zü]+)?[ :]*$/i;

const REFERENCE_SUBJECT =
  /(?:objekt|scout|online|anzeigen?|inserats?|angebots?|expos[eé]|listing|\bhaus|steuer|kunden|zähler|rechnungs|vertrags|urkunden|\bur|uvz|\breg)/
    .source;
const REFERENCE_LABEL = joinPatterns(
  `${REFERENCE_SUBJECT}[ .-]{0,2}(?:id|nr|nummer|number)`, // Objekt-Nr., Scout-ID
  /(?:flurstück[es]?|\bflst|\bblatt|grundbuchblatt|\bmea|\bhr[ab]|aktenzeichen|\baz|referenz|reference|\bref)(?:[ .-]{0,2}(?:nr|nummer))?/, // Grundbuchblatt, Flst.-Nr.
);

/** Introduces the number of a listing, a parcel or a file. */
export const REFERENCE_LABEL_PATTERN = new RegExp(
  joinPatterns(
    `${REFERENCE_LABEL}[ .:#]*(?:[a-z]+-|\\d+ k )?`, // also "Reg.-Nr. SN-" and the court's "Az. 12 K "
    /\/(?:expose|angebot|s-anzeige|iad)\/[\w/-]*/, // the path of a listing's link
  ) + '$',
  'i',
);
