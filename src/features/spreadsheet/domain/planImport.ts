import type { Contact, Property } from '@giebel/core';
import { ContactMatcher, type PlannedContact } from './ContactMatcher';
import { findDuplicates, type Duplicate } from './findDuplicates';
import type { ImportRow, RowRecords } from './rows/readRows';

export interface NewRow extends ImportRow {
  records: RowRecords;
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

export interface AccountRecords {
  properties: readonly Property[];
  contacts: readonly Contact[];
  remainingPropertyCount: number;
}

export function planImport(
  rows: ImportRow[],
  account: AccountRecords,
): ImportPlan {
  const duplicates = findDuplicates(rows, account.properties);
  const matcher = new ContactMatcher(account.contacts);
  const newRows: NewRow[] = [];
  const duplicateRows: DuplicateRow[] = [];
  let excessRowCount = 0;
  for (const row of rows) {
    const { records } = row;
    const duplicate = duplicates.get(row.rowNumber);
    if (duplicate) {
      duplicateRows.push({ ...row, duplicate });
    } else if (records && newRows.length >= account.remainingPropertyCount) {
      excessRowCount += 1;
    } else if (records) {
      const contacts = new Set(
        records.contacts.map(contact => matcher.resolveContact(contact)),
      );
      newRows.push({ ...row, records, plannedContacts: Array.from(contacts) });
    }
  }
  const newContacts = newRows
    .flatMap(row => row.plannedContacts)
    .filter(contact => !contact.storedContact);
  return {
    newRows,
    excessRowCount,
    duplicateRows,
    problemRows: rows.filter(
      row => row.problems.length > 0 && !duplicates.has(row.rowNumber),
    ),
    newContactCount: new Set(newContacts).size,
    taskCount: newRows.reduce((sum, row) => sum + row.records.tasks.length, 0),
  };
}
