import type { PropertyStatus } from '@giebel/core';
import { useState } from 'react';
import type { Spreadsheet } from '../application/loadSpreadsheet';
import {
  assignColumn,
  assignStatus,
  detectMapping,
  type ColumnTarget,
  type Mapping,
} from '../domain/mapping';
import { createTable } from '../domain/table';

/** Holds the selected sheet, and its mapping with the user's corrections. */
export function useSheetMapping({ sheets, listSheetIndex }: Spreadsheet) {
  function createState(sheetIndex: number, hasHeader: boolean) {
    const table = createTable(sheets[sheetIndex] ?? { rows: [] }, hasHeader);
    return {
      sheetIndex,
      hasHeader,
      table,
      mapping: detectMapping(table),
      isEdited: false,
    };
  }
  const [state, setState] = useState(() => createState(listSheetIndex, true));
  const setMapping = (mapping: Mapping) =>
    setState({ ...state, mapping, isEdited: true });

  return {
    ...state,
    sheetNames: sheets.map(sheet => sheet.name ?? ''),
    selectSheet: (sheetIndex: number) =>
      setState(createState(sheetIndex, true)),
    setHasHeader: (hasHeader: boolean) =>
      setState({
        ...state,
        hasHeader,
        table: createState(state.sheetIndex, hasHeader).table,
      }),
    setColumnTarget: (columnIndex: number, target: ColumnTarget) =>
      setMapping(assignColumn(state.mapping, columnIndex, target)),
    setStatus: (text: string, status: PropertyStatus) =>
      setMapping(assignStatus(state.mapping, text, status)),
  };
}

export type SheetMapping = ReturnType<typeof useSheetMapping>;
