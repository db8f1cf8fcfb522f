import {
  findCountryCode,
  normalizeSearchText,
  type FederalState,
} from '@giebel/core';
import type { CellResult } from './cellResult';

export interface Address {
  street: string;
  zip: string;
  city: string;
}

const ZIP_PATTERN = /\b(?:DE?-)?(\d{5})\b/;
const STREET_PATTERN =
  /\d|^(am|an|auf|im|in|zu[mr]|unter|hinter) |(str\.?|stra(ß|ss)e|weg|allee|platz|gasse|\bring|damm|ufer|chaussee)$/i;

const FEDERAL_STATE_NAMES: Record<FederalState, string> = {
  BW: 'Baden-Württemberg, BaWü',
  BY: 'Bayern, Bavaria',
  BE: 'Berlin',
  BB: 'Brandenburg',
  HB: 'Bremen',
  HH: 'Hamburg',
  HE: 'Hessen, Hesse',
  MV: 'Mecklenburg-Vorpommern, Mecklenburg-Western Pomerania',
  NI: 'Niedersachsen, Lower Saxony, Nds',
  NW: 'Nordrhein-Westfalen, North Rhine-Westphalia, NRW',
  RP: 'Rheinland-Pfalz, Rhineland-Palatinate, RLP',
  SL: 'Saarland',
  SN: 'Sachsen, Saxony',
  ST: 'Sachsen-Anhalt, Saxony-Anhalt, LSA',
  SH: 'Schleswig-Holstein',
  TH: 'Thüringen, Thuringia',
};

function getNameKey(name: string): string {
  return normalizeSearchText(name).replace(/[^a-z]/g, '');
}

function indexCodesByName<Code extends string>(names: Record<Code, string>) {
  return new Map(
    (Object.keys(names) as Code[]).flatMap(code =>
      [code, ...names[code].split(', ')].map(
        name => [getNameKey(name), code] as const,
      ),
    ),
  );
}

const FEDERAL_STATE_BY_NAME = indexCodesByName(FEDERAL_STATE_NAMES);

export function parseCountryCell(text: string): CellResult<string> {
  const value = /^[a-z]{2}$/i.test(text)
    ? text.toUpperCase()
    : findCountryCode(text);
  return value ? { value } : { error: 'unknownValue' };
}

export function parseFederalStateCell(text: string): CellResult<FederalState> {
  const value = FEDERAL_STATE_BY_NAME.get(getNameKey(text));
  return value ? { value } : { error: 'unknownValue' };
}

/** A number cell drops the leading zero of 04229, and may show it as 4.229 or 4229.0. */
export function parseGermanZipCell(text: string): CellResult<string> {
  const digits = text
    .replace(/^('|DE?[- ])|[.,]00?$/gi, '')
    .replace(/[.,\s'’](?=\d{3}$)/, '');
  return /^([1-9]\d{3}|\d{5})$/.test(digits)
    ? { value: digits.padStart(5, '0') }
    : { error: 'invalidZip' };
}

function splitAddressParts(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map(part =>
      part
        .replace(/\s+/g, ' ')
        .replace(/ (in|-) $/, '')
        .trim(),
    )
    .filter(part => /\w/.test(part) && !/^(deutschland|germany)$/i.test(part));
}

/** Splits "Lindenstraße 14, 04229 Leipzig". The parts may come in any order, and each may be missing. */
export function splitAddress(text: string): Address {
  const [zipText = '', zip = ''] = ZIP_PATTERN.exec(text) ?? [];
  const parts = splitAddressParts(zip ? text.replace(zipText, ',') : text);
  const streetParts = parts.filter(part => STREET_PATTERN.test(part));
  // In "Neumarkt, 04109 Leipzig", only the position before the ZIP marks the street.
  if (
    streetParts.length === 0 &&
    parts.length > 1 &&
    text.indexOf(zipText) > 0
  ) {
    streetParts.push(...parts.slice(0, 1));
  }
  return {
    street: streetParts.join(', '),
    zip,
    city: parts.filter(part => !streetParts.includes(part)).join(', '),
  };
}

/** Splits "04229 Leipzig". */
export function splitZipAndCity(text: string): Omit<Address, 'street'> {
  const [, zip = '', city = text] =
    /^(?:DE?-)?(\d{5})[\s,/]+(.+)$/.exec(text) ?? [];
  return { zip, city };
}
