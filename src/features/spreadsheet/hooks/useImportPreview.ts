import { useCallback, useMemo, useState } from 'react';
import {
  usePlanLimits,
  useRecords,
  useUserSession,
} from '../../../shared/context';
import { usePaywall } from '../../billing';
import { getRemainingPropertyCount } from '../../properties';
import {
  planImport,
  type DuplicateRow,
  type ImportPlan,
} from '../domain/planImport';
import { readRows, type ImportRow } from '../domain/rows/readRows';
import { useAsyncResult } from './useAsyncResult';
import type { SheetMapping } from './useSheetMapping';

export const ROW_FILTERS = ['new', 'duplicates', 'problems'] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];
export type PreviewRow = ImportRow & Partial<DuplicateRow>;

const EMPTY_PLAN: ImportPlan = {
  newRows: [],
  excessRowCount: 0,
  duplicateRows: [],
  problemRows: [],
  newContactCount: 0,
  taskCount: 0,
};

/** Returns undefined while planning. A change from sync repeats only the comparison with the account. */
function useImportPlan({ table, mapping }: SheetMapping) {
  const session = useUserSession();
  const properties = useRecords('property');
  const contacts = useRecords('contact');
  const remainingPropertyCount = getRemainingPropertyCount(session);

  const readTableRows = useCallback(
    (signal: AbortSignal) =>
      readRows(table, mapping, session.store.getServerTime(), signal),
    [table, mapping, session.store],
  );
  const rows = useAsyncResult(readTableRows);

  const planRows = useCallback(
    async (signal: AbortSignal) =>
      rows &&
      planImport(
        rows,
        { properties, contacts, remainingPropertyCount },
        signal,
      ),
    [rows, properties, contacts, remainingPropertyCount],
  );
  return useAsyncResult(planRows);
}

export function useImportPreview(sheetMapping: SheetMapping) {
  const limits = usePlanLimits();
  const openPaywall = usePaywall();
  const [selectedFilter, selectFilter] = useState<RowFilter>();
  const plan = useImportPlan(sheetMapping) ?? EMPTY_PLAN;

  const rowsByFilter: Record<RowFilter, PreviewRow[]> = {
    new: plan.newRows,
    duplicates: plan.duplicateRows,
    problems: plan.problemRows,
  };
  const filter =
    selectedFilter ??
    ROW_FILTERS.find(candidate => rowsByFilter[candidate].length > 0) ??
    'new';
  const filteredRows = rowsByFilter[filter];
  const rows = useMemo(
    () => filteredRows.map(row => ({ ...row, id: String(row.rowNumber) })),
    [filteredRows],
  );

  return {
    isPlanning: plan === EMPTY_PLAN,
    plan,
    rowsByFilter,
    filter,
    rows,
    propertyLimit: limits.propertyCount,
    selectFilter,
    openPaywall: () => openPaywall('properties'),
  };
}

export type ImportPreviewModel = ReturnType<typeof useImportPreview>;
