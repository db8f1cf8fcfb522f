import { findLabelledValues, type LabelledValue } from './labelledValues';
import { AREA_LABELS, PRICE_LABELS, ROOM_LABELS } from './labels';
import {
  MIN_UNLABELLED_SALE_PRICE,
  type ListingDraft,
  type OfferType,
} from './listing';
import { omitExampleCalculation, omitUnitDescriptions } from './listingLines';
import {
  AREA_SOURCE,
  parseArea,
  parsePrice,
  parseRoomCount,
  PRICE_SOURCE,
  ROOM_COUNT_SOURCE,
} from './quantities';
import { createTokenPattern } from './tokens';

/** A value without a label counts only among the key facts, within this many characters of the title. */
const KEY_FACTS_LENGTH = 500;

const PRICE_TOKEN_PATTERN = createTokenPattern(
  PRICE_SOURCE,
  Object.values(PRICE_LABELS).reverse(),
);
const AREA_TOKEN_PATTERN = createTokenPattern(
  AREA_SOURCE,
  Object.values(AREA_LABELS),
);
const ROOM_TOKEN_PATTERN = createTokenPattern(
  ROOM_COUNT_SOURCE,
  Object.values(ROOM_LABELS),
);
const OFFER_TYPE_PATTERN =
  /\b(?:(zur miete|zu vermieten|mieten|mietwohnung(?:en)?|nachmieter|for rent|to let)|zum (?:ver)?kauf|zu verkaufen|kaufen|kaufpreis|eigentumswohnung(?:en)?|kapitalanlage|for sale)\b/i;
const PRICE_SENTENCE_PATTERN = new RegExp(
  `(?:wohnung|haus|apartment|zimmer|m²)(?: in \\S+(?: \\S+)?)?,? (?:für )?(?:${PRICE_SOURCE})`,
  'i',
);
const AREA_SENTENCE_PATTERN = new RegExp(
  `(?:wohnung|apartment|\\d zimmer,?|/m²) (?:(?:mit|hat|auf|bei) )?(?:ca\\. )?${AREA_SOURCE}|${AREA_SOURCE}[ -](?:große[ns]? )?\\S{0,20}(?:wohnung|apartment)`,
  'i',
);
const MONTHLY_PRICE_PATTERN = new RegExp(
  `(?:${PRICE_SOURCE}) ?(?:(?:/|pro|per|im) ?mon|monatlich|mtl)`,
  'i',
);
const PLOT_PATTERN = /grundst(?:ü|ue)ck|bauland|bauplatz|ackerland|\bplot\b/i;

/** Prefers the first table row. Sentences count only if they agree, as they also describe parts. */
function selectValue(
  values: LabelledValue[],
  labelSource: string,
  parseValue: (text: string) => number | null,
): number | null {
  const labelPattern = new RegExp(`^(?:${labelSource})$`, 'i');
  const matches = values.filter(({ label }) => labelPattern.test(label));
  const row = matches.find(value => value.isStandalone);
  if (row) {
    return parseValue(row.text);
  }
  const [number = null, ...others] = new Set(
    matches.map(({ text }) => parseValue(text)),
  );
  return others.length === 0 ? number : null;
}

/** A value inside a sentence counts only if it is the only one and a line matches sentencePattern. */
function findKeyFact(
  lines: string[],
  values: LabelledValue[],
  sentencePattern: RegExp,
): string {
  const isOnlyMention =
    values.length === 1 && lines.some(line => sentencePattern.test(line));
  return (
    values.find(
      ({ label, index, isStandalone }) =>
        label === '' &&
        index < KEY_FACTS_LENGTH &&
        (isStandalone || isOnlyMention),
    )?.text ?? ''
  );
}

/** Returns the offer type that text names first. */
export function findOfferType(text: string): OfferType | null {
  const match = OFFER_TYPE_PATTERN.exec(text);
  return match && (match[1] ? 'rent' : 'sale');
}

function findPrice(lines: string[]): ListingDraft {
  const values = findLabelledValues(lines, PRICE_TOKEN_PATTERN);
  const salePrice = selectValue(values, PRICE_LABELS.sale, parsePrice);
  if (salePrice) {
    return { price: salePrice, offerType: 'sale' };
  }
  const price =
    selectValue(values, PRICE_LABELS.neutral, parsePrice) ??
    parsePrice(findKeyFact(lines, values, PRICE_SENTENCE_PATTERN));
  const rent = selectValue(values, PRICE_LABELS.rent, parsePrice);
  const offerType = findOfferType(lines.join('\n').slice(0, KEY_FACTS_LENGTH));
  if (price && price !== rent && price >= MIN_UNLABELLED_SALE_PRICE) {
    const isMonthly = lines.some(
      line => parsePrice(MONTHLY_PRICE_PATTERN.exec(line)?.[0] ?? '') === price,
    );
    return {
      price,
      offerType: isMonthly ? 'rent' : findOfferType(lines[0] ?? ''),
    };
  }
  // An auction has no asking price.
  const appraisal = selectValue(values, PRICE_LABELS.appraisal, parsePrice);
  if (appraisal) {
    return { price: appraisal, offerType: 'sale' };
  }
  // A property that is for sale may state its rental income, which is not its price.
  if (offerType === 'sale') {
    return { price: null, offerType };
  }
  return rent ? { price: rent, offerType: 'rent' } : { price, offerType };
}

function findLivingArea(lines: string[]): number | null {
  const values = findLabelledValues(lines, AREA_TOKEN_PATTERN);
  const livingArea =
    selectValue(values, AREA_LABELS.total, parseArea) ??
    selectValue(values, AREA_LABELS.living, parseArea);
  if (
    livingArea ||
    PLOT_PATTERN.test(lines.join('\n').slice(0, KEY_FACTS_LENGTH))
  ) {
    return livingArea;
  }
  return (
    selectValue(
      values.filter(value => value.isStandalone),
      AREA_LABELS.neutral,
      parseArea,
    ) ?? parseArea(findKeyFact(lines, values, AREA_SENTENCE_PATTERN))
  );
}

/** Reads price, offer type, living area and rooms from lines, which start at the listing's title. */
export function findFigures(lines: string[]): ListingDraft {
  const sizeLines = omitUnitDescriptions(lines);
  return {
    ...findPrice(omitExampleCalculation(lines)),
    areaSqm: findLivingArea(sizeLines),
    rooms: selectValue(
      findLabelledValues(sizeLines, ROOM_TOKEN_PATTERN),
      ROOM_LABELS.total,
      parseRoomCount,
    ),
  };
}
