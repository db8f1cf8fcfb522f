import {
  MAX_SPREADSHEET_MEGABYTES,
  MAX_SPREADSHEET_ROW_COUNT,
} from '@giebel/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  useIsOnline,
  useServices,
  useUserSession,
} from '../../../shared/context';
import { getErrorMessage, useFormatters } from '../../../shared/i18n';
import type { PickedFile } from '../../../shared/ports';
import { useAction } from '../../../shared/ui';
import { useHasSynced } from '../../sync';
import {
  loadSpreadsheet,
  SpreadsheetFileError,
} from '../application/loadSpreadsheet';

export function useSpreadsheetImportViewModel() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { api } = useUserSession();
  const { fileService } = useServices();
  const { runAction } = useAction();
  const upload = useMutation({
    mutationFn: (file: PickedFile) => loadSpreadsheet(api, file),
    networkMode: 'always',
    gcTime: 0,
  });
  const limits = {
    megabytes: MAX_SPREADSHEET_MEGABYTES,
    rowCount: formatNumber(MAX_SPREADSHEET_ROW_COUNT),
  };

  function describeError(error: Error): string {
    return error instanceof SpreadsheetFileError
      ? t(`spreadsheet.fileErrors.${error.code}`, limits)
      : getErrorMessage(t, error);
  }

  async function pickAndUpload() {
    const file = await fileService.pickSpreadsheet();
    if (file) {
      upload.mutate(file);
    }
  }

  return {
    // Duplicates can only be recognized once the account's properties are on the device.
    hasSynced: useHasSynced(),
    isOnline: useIsOnline(),
    loadingFileName: upload.isPending ? upload.variables.name : undefined,
    spreadsheet: upload.data,
    errorMessage: upload.error ? describeError(upload.error) : undefined,
    limitsText: t('spreadsheet.start.limits', limits),
    chooseFile: () => runAction(pickAndUpload),
  };
}
