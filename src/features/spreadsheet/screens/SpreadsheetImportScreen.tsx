import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  NavigationBar,
  Screen,
  ScreenContent,
  Spinner,
} from '../../../shared/ui';
import { FirstSyncState } from '../../sync';
import { FileChoice } from '../components/FileChoice';
import { ImportReview } from '../components/ImportReview';
import { useSpreadsheetImportViewModel } from '../hooks/useSpreadsheetImportViewModel';

function ImportStep() {
  const { t } = useTranslation();
  const viewModel = useSpreadsheetImportViewModel();
  const { spreadsheet, loadingFileName } = viewModel;
  if (!viewModel.hasSynced) {
    return (
      <ScreenContent>
        <FirstSyncState />
      </ScreenContent>
    );
  }
  if (loadingFileName !== undefined) {
    return (
      <ScreenContent>
        <EmptyState
          icon={FileSpreadsheet}
          tone="success"
          title={t('spreadsheet.reading')}
          message={loadingFileName}
        >
          <Spinner />
        </EmptyState>
      </ScreenContent>
    );
  }
  return spreadsheet ? (
    <ImportReview
      spreadsheet={spreadsheet}
      onChooseFile={viewModel.chooseFile}
    />
  ) : (
    <FileChoice {...viewModel} />
  );
}

export function SpreadsheetImportScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar title={t('spreadsheet.title')} isModal />
      <ImportStep />
    </Screen>
  );
}
