import {
  contactFieldsSchema,
  type ContactType,
  type SpreadsheetField,
} from '@giebel/core';
import type { NewContact } from '../../../contacts';
import { parseContactTypeCell, splitContactText } from '../cells/contactCell';
import type { Column } from './columns';
import type { RowReader } from './RowReader';

const NAME_FIELDS: SpreadsheetField[] = [
  'agentName',
  'ownerName',
  'contactName',
];
const DETAIL_FIELDS = [
  'firstName',
  'contactType',
  'company',
  'phone',
  'email',
] as const;
const TYPE_BY_FIELD: Partial<Record<SpreadsheetField, ContactType>> = {
  agentName: 'agent',
  ownerName: 'owner',
};
/** A column "Makler" often only says whether there is one, and "Kontakt" when or how it was made. */
const NON_NAME_PATTERN =
  /^(ja|nein|yes|no|x|true|false|wahr|falsch|ohne( makler)?|keiner?|provisionsfrei|telefon(isch)?|(per )?(e-?)?mail|(\d\d?[./]\d\d?[./]\d{0,4}|\d{4}-\d\d-\d\d)( \d\d?:[\d:]+)?|[\d.,]+ ?%.*)$/i;

/** The columns that describe one contact. */
interface ContactGroup {
  type?: ContactType;
  nameColumn?: Column;
  detailColumns: Column[];
}

function findGroup(
  groups: ContactGroup[],
  column: Column,
): ContactGroup | undefined {
  const sameTypeGroups = groups.filter(
    ({ type }) => type === column.contactType,
  );
  const candidates =
    column.contactType && sameTypeGroups.length > 0
      ? sameTypeGroups
      : groups.filter(({ type }) => !column.contactType || !type);
  // A first name stands before its name column, any other detail after it.
  const lastIndex = column.index + (column.field === 'firstName' ? 1 : 0);
  const precedingGroups = candidates.filter(
    ({ nameColumn }) => (nameColumn?.index ?? 0) <= lastIndex,
  );
  return precedingGroups.at(-1) ?? candidates[0];
}

/** A detail belongs to the role that its header names, or else to the nearest name on its left. */
export function groupContactColumns(columns: Column[]): ContactGroup[] {
  const groups: ContactGroup[] = columns
    .filter(column => NAME_FIELDS.includes(column.field))
    .map(nameColumn => ({
      type: TYPE_BY_FIELD[nameColumn.field] ?? nameColumn.contactType,
      nameColumn,
      detailColumns: [],
    }));
  for (const column of columns.filter(({ field }) =>
    DETAIL_FIELDS.some(detail => detail === field),
  )) {
    const group = findGroup(groups, column);
    if (group) {
      group.detailColumns.push(column);
    } else {
      groups.push({ type: column.contactType, detailColumns: [column] });
    }
  }
  return groups;
}

/** Returns the first readable value. A second phone number thus stays in the notes. */
function readDetail<Field extends (typeof DETAIL_FIELDS)[number]>(
  reader: RowReader,
  { detailColumns }: ContactGroup,
  field: Field,
) {
  for (const column of detailColumns) {
    const value =
      column.field === field ? reader.readValue(field, column) : undefined;
    if (value !== undefined) {
      return value;
    }
  }
  return undefined;
}

/** Returns the type that a cell such as "privat" states in place of a name. */
function findStatedType(text: string): ContactType | undefined {
  const result = parseContactTypeCell(text);
  return 'value' in result ? result.value : undefined;
}

function isName(reader: RowReader, text: string): boolean {
  return (
    reader.isExport || !(NON_NAME_PATTERN.test(text) || findStatedType(text))
  );
}

function readContact(
  reader: RowReader,
  group: ContactGroup,
): NewContact | undefined {
  const { nameColumn, detailColumns } = group;
  const nameText = reader.getText(nameColumn);
  const companyText = reader.getText(
    detailColumns.find(({ field }) => field === 'company'),
  );
  const hasName = isName(reader, nameText);
  const inline = reader.isExport
    ? { name: nameText }
    : splitContactText(hasName ? nameText : '');
  const company = isName(reader, companyText)
    ? readDetail(reader, group, 'company')
    : undefined;
  const phone = inline.phone ?? readDetail(reader, group, 'phone');
  const email = inline.email ?? readDetail(reader, group, 'email');
  const fullName =
    `${readDetail(reader, group, 'firstName') ?? ''} ${inline.name}`.trim();
  const name = fullName || company || email || phone;
  if (hasName) {
    reader.consumeCell(nameColumn);
  }
  if (!name) {
    return undefined;
  }
  if (!contactFieldsSchema.shape.name.safeParse(name).success) {
    detailColumns.forEach(column => reader.keepCellInNotes(column));
    reader.rejectCell(nameColumn ?? detailColumns[0], 'tooLong');
    return undefined;
  }
  const type =
    readDetail(reader, group, 'contactType') ??
    findStatedType(nameText) ??
    findStatedType(companyText) ??
    group.type ??
    'agent';
  return {
    type,
    name,
    company: company ?? null,
    phone: phone ?? null,
    email: email ?? null,
    notes: '',
  };
}

export function readContacts(
  reader: RowReader,
  groups: ContactGroup[],
): NewContact[] {
  return groups.flatMap(group => readContact(reader, group) ?? []);
}
