import type { Contact, Property } from '@giebel/core';
import { ContactMatcher, type PlannedContact } from './ContactMatcher';
import { findDuplicates, type Duplicate } from './findDuplicates';
import { mapInTimeSlices } from './mapInTimeSlices';
import type { ImportRow, ReadableRow } from './rows/readRows';

export interface NewRow extends ReadableRow {
  plannedContacts: PlannedContact[];
}

export interface DuplicateRow extends ImportRow {
  duplicate: Duplicate;
}

export interface ImportPlan {
  /** The rows to create, as far as the plan's limit allows. */
  newRows: NewRow[];
  /** The number of further rows that the limit excludes. */
  excessRowCount: number;
  duplicateRows: DuplicateRow[];
  /** Skipped rows, and new rows of which a part could not be read. */
  problemRows: ImportRow[];
  newContactCount: number;
  taskCount: number;
}

interface AccountRecords {
  properties: readonly Property[];
  contacts: readonly Contact[];
  remainingPropertyCount: number;
}

function planContacts(matcher: ContactMatcher, row: ReadableRow): NewRow {
  const contacts = row.records.contacts.map(contact =>
    matcher.resolveContact(contact),
  );
  return { ...row, plannedContacts: Array.from(new Set(contacts)) };
}

export async function planImport(
  rows: ImportRow[],
  account: AccountRecords,
  signal?: AbortSignal,
): Promise<ImportPlan> {
  const readableRows = rows.filter(
    (row): row is ReadableRow => row.records !== undefined,
  );
  const duplicates = await findDuplicates(
    readableRows,
    account.properties,
    signal,
  );
  const uniqueRows = readableRows.filter(row => !duplicates.has(row.rowNumber));
  const matcher = new ContactMatcher(account.contacts);
  const newRows = await mapInTimeSlices(
    uniqueRows.slice(0, account.remainingPropertyCount),
    row => planContacts(matcher, row),
    signal,
  );
  const newContacts = newRows
    .flatMap(row => row.plannedContacts)
    .filter(contact => !contact.storedContact);
  return {
    newRows,
    excessRowCount: uniqueRows.length - newRows.length,
    duplicateRows: rows.flatMap(row => {
      const duplicate = duplicates.get(row.rowNumber);
      return duplicate ? { ...row, duplicate } : [];
    }),
    problemRows: rows.filter(
      row => row.problems.length > 0 && !duplicates.has(row.rowNumber),
    ),
    newContactCount: new Set(newContacts).size,
    taskCount: newRows.reduce((sum, row) => sum + row.records.tasks.length, 0),
  };
}
