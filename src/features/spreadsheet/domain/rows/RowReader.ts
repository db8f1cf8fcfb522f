import type { SpreadsheetField } from '@giebel/core';
import type { CellProblem } from '../cells/cellResult';
import { isPlaceholder } from '../cells/cellText';
import { parseCell, type FieldValues } from '../cells/parseCell';
import { getCellLink, type Table, type TableRow } from '../table';
import type { Column } from './columns';

export type RowProblem =
  | { code: CellProblem; columnName: string; text: string }
  | {
      code:
        | 'missingTitle'
        | 'aboveHeader'
        | 'otherTable'
        | 'joinedRows'
        | 'summaryRow'
        | 'extraCells'
        | 'titleOnly'
        | 'notesTooLong';
    };

/** Reads the cells of one row. A cell that is not consumed in full ends up in the notes. */
export class RowReader {
  readonly problems: RowProblem[] = [];
  readonly isExport: boolean;
  private readonly consumedColumns = new Set<Column>();

  constructor(
    private readonly table: Table,
    private readonly columns: Column[],
    private readonly row: TableRow,
  ) {
    this.isExport = table.isExport;
  }

  findColumn(field: SpreadsheetField): Column | undefined {
    return this.columns.find(column => column.field === field);
  }

  getNextColumn(column: Column): Column | undefined {
    return this.columns[this.columns.indexOf(column) + 1];
  }

  /** Returns the empty string for a placeholder. */
  getText(column: Column | undefined): string {
    const text = (column && this.row.cells[column.index]?.trim()) ?? '';
    return !this.isExport && isPlaceholder(text) ? '' : text;
  }

  getLink(column: Column | undefined): string | undefined {
    return column && getCellLink(this.table, this.row, column.index);
  }

  /** Returns undefined for an empty cell, and for an unreadable one, which it reports. */
  readValue<Field extends SpreadsheetField>(
    field: Field,
    column = this.findColumn(field),
  ): FieldValues[Field] | undefined {
    if (!column) {
      return undefined;
    }
    this.consumeCell(column);
    const text = this.getText(column);
    if (text === '') {
      return undefined;
    }
    const result = parseCell(field, text, column.format);
    if ('error' in result) {
      this.rejectCell(column, result.error);
      return undefined;
    }
    if (result.isPartial && !this.isExport) {
      this.keepCellInNotes(column);
    }
    return result.value;
  }

  consumeCell(column: Column | undefined): void {
    if (column) {
      this.consumedColumns.add(column);
    }
  }

  keepCellInNotes(column: Column | undefined): void {
    if (column) {
      this.consumedColumns.delete(column);
    }
  }

  rejectCell(column: Column | undefined, code: CellProblem): void {
    if (column) {
      this.keepCellInNotes(column);
      this.problems.push({
        code,
        columnName: column.name,
        text: this.getText(column),
      });
    }
  }

  /** Call it last. A hyperlink other than sourceUrl is kept beside its cell's text. */
  collectNotes(sourceUrl: string | null): string {
    const lines: string[] = [];
    for (const column of this.columns) {
      const cell = this.row.cells[column.index] ?? '';
      const text = this.isExport ? cell : cell.trim();
      const link = this.getLink(column);
      if (link && link !== sourceUrl && link !== text) {
        lines.push(`${column.notePrefix}${text} ${link}`);
      } else if (text !== '' && !this.consumedColumns.has(column)) {
        lines.push(column.notePrefix + text);
      }
    }
    return lines.join('\n');
  }
}
