import type { Worksheet } from '@giebel/core';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { detectMapping } from '../domain/mapping';
import { readRows } from '../domain/rows/readRows';
import { createTable } from '../domain/table';

/** Each of lines holds the cells of one row, separated by semicolons. */
export function buildSheet(...lines: string[]): Worksheet {
  return { rows: lines.map(line => line.split(';')) };
}

export function readSheet(sheet: Worksheet) {
  const table = createTable(sheet);
  return readRows(table, detectMapping(table), new Date(TEST_NOW));
}

export async function readFirstRow(...lines: string[]) {
  const [row] = await readSheet(buildSheet(...lines));
  return { ...row?.records, problems: row?.problems };
}
