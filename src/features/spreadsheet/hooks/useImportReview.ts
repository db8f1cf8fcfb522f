import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useDiscardGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast, useAction } from '../../../shared/ui';
import { importRows } from '../application/importRows';
import type { Spreadsheet } from '../application/loadSpreadsheet';
import type { NewRow } from '../domain/planImport';
import { useSheetMapping } from './useSheetMapping';

export interface ImportProgress {
  importedCount: number;
  totalCount: number;
}

/** The steps after the upload: correcting the mapping, the preview, and writing. */
export function useImportReview(spreadsheet: Spreadsheet) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { runAction } = useAction();
  const sheetMapping = useSheetMapping(spreadsheet);
  const [isEditingColumns, setIsEditingColumns] = useState(
    !sheetMapping.table.isHeaderRecognized,
  );
  const [progress, setProgress] = useState<ImportProgress>();
  const releaseGuard = useDiscardGuard(sheetMapping.isEdited && !progress);

  const abortControllerRef = useRef<AbortController>(undefined);
  // Closing the screen stops the import after the current batch.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function writeRows(rows: NewRow[]) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const reportProgress = (importedCount: number) =>
      setProgress({ importedCount, totalCount: rows.length });
    reportProgress(0);
    try {
      const count = await importRows(session, rows, reportProgress, signal);
      showToast({ message: t('spreadsheet.imported', { count }) });
    } catch (error) {
      setProgress(undefined);
      throw error;
    }
    if (!signal.aborted) {
      releaseGuard();
      navigation.popTo('Tabs', { screen: 'Pipeline' });
    }
  }

  return {
    sheetMapping,
    isEditingColumns,
    progress,
    openColumns: () => setIsEditingColumns(true),
    openPreview: () => setIsEditingColumns(false),
    startImport: (rows: NewRow[]) => runAction(() => writeRows(rows)),
  };
}
