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
  function createState(sheetIndex: number, hasHeader?: boolean) {
    const table = createTable(sheets[sheetIndex] ?? { rows: [] }, hasHeader);
    return {
      sheetIndex,
      table,
      mapping: detectMapping(table),
      isEdited: false,
    };
  }
  const [state, setState] = useState(() => createState(listSheetIndex));
  const setMapping = (mapping: Mapping) =>
    setState({ ...state, mapping, isEdited: true });

  function setHasHeader(hasHeader: boolean) {
    const newState = createState(state.sheetIndex, hasHeader);
    const canKeepMapping =
      state.isEdited &&
      newState.table.headers.length === state.table.headers.length;
    setState(canKeepMapping ? { ...state, table: newState.table } : newState);
  }

  return {
    ...state,
    sheetNames: sheets.map(sheet => sheet.name ?? ''),
    selectSheet: (sheetIndex: number) => setState(createState(sheetIndex)),
    setHasHeader,
    setColumnTarget: (columnIndex: number, target: ColumnTarget) =>
      setMapping(assignColumn(state.mapping, columnIndex, target)),
    setStatus: (text: string, status: PropertyStatus) =>
      setMapping(assignStatus(state.mapping, text, status)),
  };
}

export type SheetMapping = ReturnType<typeof useSheetMapping>;
