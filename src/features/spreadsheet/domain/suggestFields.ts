import type { SpreadsheetField } from '@giebel/core';
import { parseStatusCell } from './cells/statusCell';

const MIN_MATCHING_SHARE = 0.6;

interface ContentRule {
  field: SpreadsheetField;
  isMatch(text: string): boolean;
  /** The field of the column on the left, for values that are not distinctive by themselves. */
  previousField?: SpreadsheetField;
}

/** From the most to the least distinctive. */
const CONTENT_RULES: ContentRule[] = [
  { field: 'sourceUrl', isMatch: text => /^(https?:|www\.)/i.test(text) },
  { field: 'email', isMatch: text => /^[^\s@]+@\S+$/.test(text) },
  { field: 'phone', isMatch: text => /^[0+][\d ()/-]{10,}$/.test(text) },
  {
    field: 'address',
    isMatch: text => /(\b\d{5}| \d+[a-z]?,) [A-ZÄÖÜ][a-zäöü]/.test(text),
  },
  {
    field: 'street',
    isMatch: text =>
      /(str\.?|stra(ß|ss)e|weg|allee|platz|gasse|^am \S+) ?\d/i.test(text),
  },
  {
    field: 'zip',
    previousField: 'street',
    isMatch: text => /^\d{4,5}$/.test(text) && !text.endsWith('00'),
  },
  { field: 'city', previousField: 'zip', isMatch: text => !/\d/.test(text) },
  {
    field: 'price',
    isMatch: text =>
      /^[1-9][\d.]{1,4}\.?\d00(,[0-]+)? ?(€|eur|vb)?$/i.test(text),
  },
  { field: 'areaSqm', isMatch: text => /^[\d.,]+ ?(m²|m2|qm)$/i.test(text) },
  {
    field: 'contactName',
    isMatch: text => /^(Herr|Frau|Hr\.|Fr\.) /.test(text),
  },
  { field: 'status', isMatch: text => 'value' in parseStatusCell(text) },
  { field: 'title', isMatch: text => /[a-z]{3}/i.test(text) },
];

/** Proposes a field for each notes column from its values, in a sheet without recognized headers. */
export function suggestFields(
  fields: SpreadsheetField[],
  listSamples: (columnIndex: number) => string[],
): SpreadsheetField[] {
  const suggestedFields = [...fields];
  fields.forEach((field, index) => {
    const samples = field === 'notes' ? listSamples(index) : [];
    const matchingRule = CONTENT_RULES.find(
      rule =>
        !suggestedFields.includes(rule.field) &&
        (!rule.previousField ||
          rule.previousField === suggestedFields[index - 1]) &&
        samples.filter(rule.isMatch).length >
          samples.length * MIN_MATCHING_SHARE,
    );
    suggestedFields[index] = matchingRule?.field ?? field;
  });
  return suggestedFields;
}
