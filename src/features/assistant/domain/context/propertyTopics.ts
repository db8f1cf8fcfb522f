import {
  getGrossYieldPercent,
  getPricePerSqm,
  isPropertyArchived,
  isPropertyStalled,
  PROPERTY_STATUSES,
  type Property,
  type PropertyStatus,
} from '@giebel/core';

// The patterns match the result of normalizeSearchText, in which "ü" and "ue" are "u".

const STATUS_PATTERNS: Record<PropertyStatus, RegExp> = {
  new: /\b(new|neun?)\b/,
  contacted: /contacted|kontaktiert|angefragt/,
  viewing: /viewing (stage|status)|in (der )?(viewing|besichtigung)/,
  negotiating: /negotiat|verhand/,
  won: /\b(won|win|bought|gewonnen|gekauft)\b/,
  rejected: /reject|abgesagt|abgelehnt|absagen/,
};
const STALLED_PATTERN =
  /stall|stuck|\bstock(t|en)\b|stillstand|hang(t|en) fest/;
const NO_NEXT_STEP_PATTERN =
  /(no|without( a)?) (next step|follow|task)|neglect|forgot|(ohne|kein\w*) (nachste|wiedervorlage|aufgabe)|vernachlassig|vergessen/;

const DESCENDING = -1;
const ASCENDING = 1;

/** The first ranking whose pattern matches applies. */
const RANKINGS: [RegExp, (property: Property) => number | null, number][] = [
  [
    /(lowest|worst|niedrigste|schlechteste).*(yield|rendite)/,
    getGrossYieldPercent,
    ASCENDING,
  ],
  [/yield|rendite|fa[ck]tor/, getGrossYieldPercent, DESCENDING],
  [
    /(highest|hochste).*(per (m²|sq)|quadratmeter|pro (m²|qm))/,
    getPricePerSqm,
    DESCENDING,
  ],
  [
    /per (m²|sq)|quadratmeterpreis|pro (m²|qm|quadrat)/,
    getPricePerSqm,
    ASCENDING,
  ],
  [
    /cheap|lowest price|gunstig|billig|niedrigste/,
    ({ price }) => price,
    ASCENDING,
  ],
  [
    /expensive|highest price|teurste|hochste.*preis/,
    ({ price }) => price,
    DESCENDING,
  ],
  [/largest|biggest|grosste/, ({ areaSqm }) => areaSqm, DESCENDING],
  [/smallest|kleinste/, ({ areaSqm }) => areaSqm, ASCENDING],
  [
    /newest|added|neuste|angelegt|hinzugefugt/,
    ({ createdAt }) => Date.parse(createdAt),
    DESCENDING,
  ],
  [
    STALLED_PATTERN,
    ({ statusChangedAt }) => Date.parse(statusChangedAt),
    ASCENDING,
  ],
];

function sortByValue(
  properties: Property[],
  getValue: (property: Property) => number | null,
  direction: number,
): Property[] {
  return properties
    .flatMap(property => {
      const value = getValue(property);
      return value === null ? [] : { property, value };
    })
    .sort((left, right) => direction * (left.value - right.value))
    .map(({ property }) => property);
}

interface TopicOptions {
  now: Date;
  hasOpenTask(property: Property): boolean;
}

/** Filters and orders candidates as a question such as "cheapest in negotiation" asks. Empty if it asks for no list. */
export function selectTopicProperties(
  normalizedQuestion: string,
  candidates: readonly Property[],
  { now, hasOpenTask }: TopicOptions,
): Property[] {
  const statuses = PROPERTY_STATUSES.filter(status =>
    STATUS_PATTERNS[status].test(normalizedQuestion),
  );
  const isStalledOnly = STALLED_PATTERN.test(normalizedQuestion);
  const isUnplannedOnly = NO_NEXT_STEP_PATTERN.test(normalizedQuestion);
  const ranking = RANKINGS.find(([pattern]) =>
    pattern.test(normalizedQuestion),
  );
  if (statuses.length === 0 && !isUnplannedOnly && !ranking) {
    return [];
  }

  const properties = candidates.filter(
    property =>
      (statuses.length > 0
        ? statuses.includes(property.status)
        : !isPropertyArchived(property)) &&
      (!isStalledOnly || isPropertyStalled(property, now)) &&
      (!isUnplannedOnly || !hasOpenTask(property)),
  );
  if (!ranking) {
    return sortByValue(
      properties,
      ({ statusChangedAt }) => Date.parse(statusChangedAt),
      DESCENDING,
    );
  }
  const [, getValue, direction] = ranking;
  return sortByValue(properties, getValue, direction);
}
