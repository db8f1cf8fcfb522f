import {
  parseHeader,
  type FieldCandidate,
  type PropertyStatus,
  type SpreadsheetField,
} from '@giebel/core';
import type { CellProblem } from './cells/cellResult';
import { isPlaceholder } from './cells/cellText';
import { parseCell } from './cells/parseCell';
import { suggestFields } from './suggestFields';
import { getCellLink, type Table } from './table';

const SAMPLE_COUNT = 20;
const MAX_LISTED_STATUS_COUNT = 20;
const UNRECOGNIZED: FieldCandidate = {
  field: 'notes',
  isAmbiguous: false,
  rank: 0,
};
/** A value with one of these problems is still of its field's kind. */
const SPELLING_PROBLEMS: CellProblem[] = [
  'ambiguousNumber',
  'ambiguousDate',
  'missingYear',
];
const REPEATABLE_TARGETS: ColumnTarget[] = [
  'notes',
  'ignore',
  'dueTime',
  'agentName',
  'ownerName',
  'contactName',
  'firstName',
  'contactType',
  'company',
  'phone',
  'email',
];

export type ColumnTarget = SpreadsheetField | 'ignore';

export interface Mapping {
  /** By column index. */
  targets: ColumnTarget[];
  /** The user's choices, by the text of the status cell. */
  statusByText: ReadonlyMap<string, PropertyStatus>;
}

/** Returns the first distinct values of a column. */
export function listColumnValues(
  table: Table,
  columnIndex: number,
  maxCount: number,
): string[] {
  const values = new Set<string>();
  for (const { cells } of table.rows) {
    const text = cells[columnIndex]?.trim();
    if (text && !isPlaceholder(text) && values.add(text).size === maxCount) {
      break;
    }
  }
  return Array.from(values);
}

function canColumnHoldField(
  table: Table,
  columnIndex: number,
  field: SpreadsheetField,
): boolean {
  if (
    field === 'sourceUrl' &&
    table.rows.some(row => getCellLink(table, row, columnIndex))
  ) {
    return true;
  }
  const samples = listColumnValues(table, columnIndex, SAMPLE_COUNT);
  const fittingSamples = samples.filter(text => {
    const result = parseCell(field, text, { multiplier: 1 });
    return 'value' in result || SPELLING_PROBLEMS.includes(result.error);
  });
  return (
    fittingSamples.length > 0 && fittingSamples.length >= samples.length / 2
  );
}

function selectCandidate(
  table: Table,
  header: string,
  columnIndex: number,
): FieldCandidate {
  const { candidates } = parseHeader(header);
  return (
    candidates.find(
      ({ field, isAmbiguous }) =>
        isAmbiguous && canColumnHoldField(table, columnIndex, field),
    ) ??
    candidates.find(({ isAmbiguous }) => !isAmbiguous) ??
    UNRECOGNIZED
  );
}

/** Gives each field that one column only can hold to the column with the best header. */
function resolveCompetingColumns(
  candidates: FieldCandidate[],
): SpreadsheetField[] {
  return candidates.map(({ field, rank }, index) => {
    const hasBetterColumn =
      !REPEATABLE_TARGETS.includes(field) &&
      candidates.some(
        (other, otherIndex) =>
          other.field === field &&
          (other.rank < rank || (other.rank === rank && otherIndex < index)),
      );
    return hasBetterColumn ? 'notes' : field;
  });
}

/** In a list of addresses and phone numbers, "Name" is the person's and not the property's. */
function isContactNameMissing(fields: SpreadsheetField[]): boolean {
  const hasAnyField = (...candidates: SpreadsheetField[]) =>
    candidates.some(field => fields.includes(field));
  return (
    hasAnyField('address', 'street') &&
    hasAnyField('firstName', 'phone', 'email') &&
    !hasAnyField('agentName', 'ownerName', 'contactName')
  );
}

/** Decides the headers whose meaning depends on the other columns. */
function resolveByContext(
  fields: SpreadsheetField[],
  headers: string[],
): SpreadsheetField[] {
  return fields.map((field, index) => {
    const header = headers[index] ?? '';
    if (/^(nr|no|nummer)\.?$/i.test(header) && fields[index - 1] === 'street') {
      return 'houseNumber';
    }
    if (
      /^name$/i.test(header) &&
      (field !== 'title' || isContactNameMissing(fields))
    ) {
      return 'contactName';
    }
    // Beside "Ansprechpartner", "Makler" is the agency.
    const isAgency =
      field === 'agentName' &&
      !fields.includes('company') &&
      [fields[index - 1], fields[index + 1]].includes('contactName');
    return isAgency ? 'company' : field;
  });
}

export function detectMapping(table: Table): Mapping {
  const candidates = table.headers.map((header, index) =>
    selectCandidate(table, header, index),
  );
  const fields = resolveByContext(
    resolveCompetingColumns(candidates),
    table.headers,
  );
  return {
    targets: table.isHeaderRecognized
      ? fields
      : suggestFields(fields, index =>
          listColumnValues(table, index, SAMPLE_COUNT),
        ),
    statusByText: new Map(),
  };
}

/** The column that held target before goes into the notes, unless several columns can hold it. */
export function assignColumn(
  mapping: Mapping,
  columnIndex: number,
  target: ColumnTarget,
): Mapping {
  const targets = mapping.targets.map(current =>
    current === target && !REPEATABLE_TARGETS.includes(target)
      ? 'notes'
      : current,
  );
  targets[columnIndex] = target;
  return { ...mapping, targets };
}

export function assignStatus(
  mapping: Mapping,
  text: string,
  status: PropertyStatus,
): Mapping {
  return {
    ...mapping,
    statusByText: new Map(mapping.statusByText).set(text, status),
  };
}

/** Returns the texts of the status column, the unrecognized ones first, with the status of each. */
export function listStatusAssignments(
  table: Table,
  { targets, statusByText }: Mapping,
) {
  return listColumnValues(table, targets.indexOf('status'), Infinity)
    .map(text => {
      const result = parseCell('status', text, { multiplier: 1 });
      return { text, status: 'value' in result ? result.value : undefined };
    })
    .sort((left, right) => Number(!right.status) - Number(!left.status))
    .slice(0, MAX_LISTED_STATUS_COUNT)
    .map(({ text, status }) => ({
      text,
      status: statusByText.get(text) ?? status,
    }));
}
