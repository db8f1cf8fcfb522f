import {
  contactFieldsSchema,
  extractListingUrl,
  httpUrlSchema,
  propertyFieldsSchema,
  type RejectionReason,
  type SpreadsheetField,
} from '@giebel/core';
import type { z } from 'zod';
import { parseCountryCell, parseFederalStateCell } from './addressCell';
import type { CellResult, SheetConventions } from './cellResult';
import {
  parseContactTypeCell,
  parseEmailCell,
  parsePhoneCell,
} from './contactCell';
import { parseDateCell } from './dateCell';
import {
  EXPONENT_PATTERN,
  parseAmountCell,
  parseMeasureCell,
  parsePercentCell,
  parsePriceCell,
  parseRoomsCell,
} from './numberCell';
import {
  findRejectionReason,
  parseStatusCell,
  parseStatusHistoryCell,
} from './statusCell';

export interface CellFormat extends SheetConventions {
  multiplier: number;
  /** The text is clean already and must not be altered. */
  isVerbatim?: boolean;
}
type CellParser<Value> = (
  text: string,
  format: CellFormat,
) => CellResult<Value>;

const parseText: CellParser<string> = text => ({ value: text });
const parseLine: CellParser<string> = (text, { isVerbatim }) => ({
  value: isVerbatim ? text : text.replace(/\s+/g, ' '),
});
const parsePhone: CellParser<string> = (text, { isVerbatim }) =>
  isVerbatim ? { value: text } : parsePhoneCell(text);
const parseDate: CellParser<string> = (text, format) =>
  parseDateCell(text, format.dateOrder);
const parsePrice: CellParser<number> = (text, format) =>
  parsePriceCell(text, format.multiplier, format.decimalSeparator);
const parseAmount: CellParser<number> = (text, format) =>
  parseAmountCell(text, format.multiplier, format.decimalSeparator);
const parseArea: CellParser<number> = (text, format) =>
  parseMeasureCell(text, format.decimalSeparator);
const parseRooms: CellParser<number> = (text, format) =>
  parseRoomsCell(text, format.decimalSeparator);
const parsePercent: CellParser<number> = (text, format) =>
  parsePercentCell(text, format.decimalSeparator);
const parseReason: CellParser<RejectionReason> = text => ({
  value: findRejectionReason(text) ?? 'other',
  isPartial: true,
});

const parseUrl: CellParser<string> = text => {
  const url = httpUrlSchema.safeParse(text).data ?? extractListingUrl(text);
  return url
    ? { value: url, isPartial: /\s/.test(text) }
    : { error: 'invalidUrl' };
};

/** Adds the limits of the entity's schema to parseValue. */
function limitParser<Value>(
  parseValue: CellParser<Value>,
  schema: z.ZodType,
): CellParser<Value> {
  return (text, format) => {
    const result = parseValue(text, format);
    if ('error' in result || schema.safeParse(result.value).success) {
      return result;
    }
    return {
      error: typeof result.value === 'number' ? 'outOfRange' : 'tooLong',
    };
  };
}

const property = propertyFieldsSchema.shape;
const contact = contactFieldsSchema.shape;

const PARSERS = {
  title: parseLine,
  address: parseText,
  street: parseLine,
  houseNumber: parseLine,
  zip: parseLine,
  city: parseLine,
  country: parseCountryCell,
  price: limitParser(parsePrice, property.price),
  areaSqm: limitParser(parseArea, property.areaSqm),
  rooms: limitParser(parseRooms, property.rooms),
  status: parseStatusCell,
  rejectionReason: parseReason,
  sourceUrl: parseUrl,
  followUpAt: parseDate,
  viewingAt: parseDate,
  dueTime: parseLine,
  taskNote: limitParser(parseText, property.notes),
  agentName: parseText,
  ownerName: parseText,
  contactName: parseText,
  firstName: parseLine,
  contactType: parseContactTypeCell,
  company: limitParser(parseLine, contact.company),
  phone: limitParser(parsePhone, contact.phone),
  email: parseEmailCell,
  monthlyRent: limitParser(parseAmount, property.monthlyRent),
  annualRent: limitParser(parseAmount, property.monthlyRent),
  monthlyCosts: limitParser(parseAmount, property.monthlyCosts),
  annualCosts: limitParser(parseAmount, property.monthlyCosts),
  offerPrice: limitParser(parsePrice, property.offerPrice),
  targetYieldPercent: limitParser(parsePercent, property.targetYieldPercent),
  federalState: parseFederalStateCell,
  transferTaxPercent: limitParser(parsePercent, property.transferTaxPercent),
  notaryPercent: limitParser(parsePercent, property.notaryPercent),
  brokerPercent: limitParser(parsePercent, property.brokerPercent),
  imageUrl: parseUrl,
  createdAt: parseDate,
  statusChangedAt: parseDate,
  statusHistory: parseStatusHistoryCell,
  id: parseLine,
  notes: parseText,
} satisfies Record<SpreadsheetField, CellParser<unknown>>;

export type FieldValues = {
  [Field in SpreadsheetField]: Extract<
    ReturnType<(typeof PARSERS)[Field]>,
    { value: unknown }
  >['value'];
};

/** text is trimmed and not empty. */
export function parseCell<Field extends SpreadsheetField>(
  field: Field,
  text: string,
  format: CellFormat,
): CellResult<FieldValues[Field]> {
  const parsers: { [Key in SpreadsheetField]: CellParser<FieldValues[Key]> } =
    PARSERS;
  const result = parsers[field](text, format);
  return 'error' in result && EXPONENT_PATTERN.test(text)
    ? { error: 'shortenedNumber' }
    : result;
}
