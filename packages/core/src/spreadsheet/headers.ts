import { groupBy } from '../collections';
import type { ContactType } from '../entities/contact';
import { normalizeSearchText } from '../text/normalizeSearchText';
import {
  AMBIGUOUS_FIELD_HEADERS,
  FIELD_HEADERS,
  SPREADSHEET_FIELDS,
  type SpreadsheetField,
} from './vocabulary';

const MAX_HEADER_LENGTH = 80;

// These patterns match the output of normalizeSearchText, in which "aktuell" is "aktull".
const THOUSANDS_PATTERN = /\b(t eur|teur|k eur|keur|tsd|tausend|1 ?000)\b/;
const MILLIONS_PATTERN = /\b(mio|millions?|millionen)\b/;
const ANNUAL_PATTERN =
  /\b(p ?a|(pro|per|im) (jahr|year|annum)|jahr(l|liche?)?|annual|yearly)\b/;
const MONTHLY_PATTERN =
  /\b(p ?m|(pro|per|im) (monat|month|mon)|mtl|monat(l|liche?)?|monthly)\b/;
const AREA_UNIT_PATTERN = /\b(m2|qm|sqm|quadratmeter)\b/;
const FILLER_PATTERN =
  /\b(in|eur|euro|ca|vb|netto|net|aktull(er?)?|gesamt|davon|und|and|am|at|on|zu[mr]|de[rs]|\d+)\b/g;
const AGENT_PATTERN = /\b(maklers?|agent|broker)\b/;
const OWNER_PATTERN = /\b(eigentumers?|verkaufers?|owner|seller)\b/;
const CONTACT_PATTERN = /\b(kontakt|contact|ansprechpartner|anbieter)\b/;
const PROPERTY_PATTERN = /\b(objekt(e?s\b)?|immobilie\b|property\b)/;
const UNIT_KEY_PATTERN = /^(pro|per|ist|soll|kalt|warm)?$/;
const ADDRESS_FIELDS: SpreadsheetField[] = [
  'address',
  'street',
  'houseNumber',
  'zip',
  'city',
];
const CONTACT_DETAIL_FIELDS: SpreadsheetField[] = [
  'contactName',
  'firstName',
  'company',
  'phone',
  'email',
];
const ANNUAL_FIELDS: Partial<Record<SpreadsheetField, SpreadsheetField>> = {
  monthlyRent: 'annualRent',
  monthlyCosts: 'annualCosts',
};

export interface FieldCandidate {
  field: SpreadsheetField;
  /** The column's values must confirm the field. */
  isAmbiguous: boolean;
  /** The lowest rank wins among several columns for one field. */
  rank: number;
}

interface ParsedHeader {
  candidates: FieldCandidate[];
  /** 1,000 for "Kaufpreis in T€". */
  multiplier: number;
  /** "owner" for "Telefon Eigentümer". */
  contactType?: ContactType;
}

function normalizeHeader(header: string): string {
  return normalizeSearchText(
    header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2'),
  )
    .replaceAll('²', '2')
    .replaceAll('€', ' eur ')
    .replace(/\/\s*(?=m2|qm|sqm|mon|jahr|year)/g, ' pro ')
    .replace(/[^a-z0-9]+/g, ' ');
}

function getHeaderKey(words: string): string {
  return [
    THOUSANDS_PATTERN,
    MILLIONS_PATTERN,
    ANNUAL_PATTERN,
    MONTHLY_PATTERN,
    AREA_UNIT_PATTERN,
    FILLER_PATTERN,
  ]
    .reduce((text, pattern) => text.replace(pattern, ''), words)
    .replaceAll(' ', '');
}

function listVocabulary(field: SpreadsheetField) {
  const certainHeaders = FIELD_HEADERS[field].split(', ');
  const ambiguousHeaders = AMBIGUOUS_FIELD_HEADERS[field]?.split(', ') ?? [];
  return [...certainHeaders, ...ambiguousHeaders].map((header, rank) => ({
    key: getHeaderKey(normalizeHeader(header)),
    field,
    rank,
    isAmbiguous: rank >= certainHeaders.length,
  }));
}

// Built on first use, to keep it out of the app's launch.
let candidatesByKey: Map<string, FieldCandidate[]> | undefined;

function lookUpCandidates(words: string): FieldCandidate[] {
  candidatesByKey ??= groupBy(
    SPREADSHEET_FIELDS.flatMap(listVocabulary),
    entry => entry.key,
  );
  return candidatesByKey.get(getHeaderKey(words)) ?? [];
}

/** Recognizes a contact's detail beside its role, as in "Tel. Makler" or "Owner name". */
function findContactDetailCandidates(words: string): FieldCandidate[] {
  const rolePattern = [AGENT_PATTERN, OWNER_PATTERN, CONTACT_PATTERN].find(
    pattern => pattern.test(words),
  );
  if (!rolePattern) {
    return [];
  }
  const detail = words.replace(rolePattern, '');
  return lookUpCandidates(
    getHeaderKey(detail) === 'name' ? 'contact' : detail,
  ).filter(({ field }) => CONTACT_DETAIL_FIELDS.includes(field));
}

/** "Objekt PLZ" outranks a plain "PLZ", which is then the owner's. */
function findPropertyAddressCandidates(words: string): FieldCandidate[] {
  return lookUpCandidates(words.replace(PROPERTY_PATTERN, ''))
    .filter(({ field }) => ADDRESS_FIELDS.includes(field))
    .map(candidate => ({ ...candidate, rank: -1 }));
}

function findCandidates(words: string): FieldCandidate[] {
  if (AREA_UNIT_PATTERN.test(words)) {
    // "m²" is the area, but "qm-Preis" and "€ m²" are neither the area nor the price.
    const isUnitOnly = getHeaderKey(words) === '' && !words.includes('eur');
    return lookUpCandidates(isUnitOnly ? 'size' : words).filter(
      ({ field }) => field === 'areaSqm',
    );
  }
  const candidates = lookUpCandidates(words);
  if (candidates.length === 0) {
    return [
      ...findPropertyAddressCandidates(words),
      ...findContactDetailCandidates(words),
    ];
  }
  return ANNUAL_PATTERN.test(words)
    ? candidates.map(candidate => ({
        ...candidate,
        field: ANNUAL_FIELDS[candidate.field] ?? candidate.field,
      }))
    : candidates;
}

function getMultiplier(words: string): number {
  if (MILLIONS_PATTERN.test(words)) {
    return 1_000_000;
  }
  return THOUSANDS_PATTERN.test(words) ? 1000 : 1;
}

function getContactType(words: string): ContactType | undefined {
  if (AGENT_PATTERN.test(words)) {
    return 'agent';
  }
  return OWNER_PATTERN.test(words) ? 'owner' : undefined;
}

export function parseHeader(header: string): ParsedHeader {
  const words = normalizeHeader(header);
  return {
    candidates: findCandidates(words),
    multiplier: getMultiplier(words),
    contactType: getContactType(words),
  };
}

/** Recognizes "in T€", "pro m²" or "Soll", which only qualify another header. */
export function isUnitHeader(header: string): boolean {
  return UNIT_KEY_PATTERN.test(getHeaderKey(normalizeHeader(header)));
}
