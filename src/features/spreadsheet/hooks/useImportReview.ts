import { useState } from 'react';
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

  async function writeRows(rows: NewRow[]) {
    const reportProgress = (importedCount: number) =>
      setProgress({ importedCount, totalCount: rows.length });
    reportProgress(0);
    try {
      await importRows(session, rows, reportProgress);
    } catch (error) {
      setProgress(undefined);
      throw error;
    }
    showToast({ message: t('spreadsheet.imported', { count: rows.length }) });
    // The import continues if the user closes the screen.
    if (navigation.isFocused()) {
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
