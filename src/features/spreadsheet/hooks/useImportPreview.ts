import { useMemo, useState } from 'react';
import {
  usePlanLimits,
  useRecords,
  useUserSession,
} from '../../../shared/context';
import { usePaywall } from '../../billing';
import { getRemainingPropertyCount } from '../../properties';
import { planImport, type DuplicateRow } from '../domain/planImport';
import { readRows, type ImportRow } from '../domain/rows/readRows';
import type { SheetMapping } from './useSheetMapping';

export const ROW_FILTERS = ['new', 'duplicates', 'problems'] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];
export type PreviewRow = ImportRow & Partial<DuplicateRow>;

export function useImportPreview({ table, mapping }: SheetMapping) {
  const session = useUserSession();
  const properties = useRecords('property');
  const contacts = useRecords('contact');
  const limits = usePlanLimits();
  const openPaywall = usePaywall();
  const remainingPropertyCount = getRemainingPropertyCount(session);
  const [selectedFilter, selectFilter] = useState<RowFilter>();

  const rows = useMemo(
    () => readRows(table, mapping, session.store.getServerTime()),
    [table, mapping, session.store],
  );
  const plan = useMemo(
    () => planImport(rows, { properties, contacts, remainingPropertyCount }),
    [rows, properties, contacts, remainingPropertyCount],
  );
  const rowsByFilter: Record<RowFilter, PreviewRow[]> = {
    new: plan.newRows,
    duplicates: plan.duplicateRows,
    problems: plan.problemRows,
  };

  const filter =
    selectedFilter ??
    ROW_FILTERS.find(candidate => rowsByFilter[candidate].length > 0) ??
    'new';

  return {
    plan,
    rowsByFilter,
    filter,
    rows: rowsByFilter[filter].map(row => ({
      ...row,
      id: String(row.rowNumber),
    })),
    propertyLimit: limits.propertyCount,
    selectFilter,
    openPaywall: () => openPaywall('properties'),
  };
}

export type ImportPreviewModel = ReturnType<typeof useImportPreview>;
