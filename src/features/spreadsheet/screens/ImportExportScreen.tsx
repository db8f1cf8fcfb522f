import Braces from 'lucide-react-native/icons/braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  IconTile,
  ListRow,
  NavigationBar,
  Screen,
  ScreenContent,
  SectionHeader,
  Spinner,
  Text,
} from '../../../shared/ui';
import { FirstSyncState } from '../../sync';
import { useImportExportViewModel } from '../hooks/useImportExportViewModel';

export function ImportExportScreen() {
  const { t } = useTranslation();
  const viewModel = useImportExportViewModel();
  return (
    <Screen>
      <NavigationBar title={t('settings.importExport')} />
      <ScreenContent>
        {viewModel.hasSynced ? (
          <>
            <SectionHeader title={t('spreadsheet.menu.import')} />
            <CardList>
              <ListRow
                leading={<IconTile icon={FileSpreadsheet} tone="success" />}
                title={t('spreadsheet.menu.importTitle')}
                subtitle={t('spreadsheet.menu.importSubtitle')}
                onPress={viewModel.openImport}
              />
            </CardList>
            <SectionHeader
              title={t('spreadsheet.menu.export')}
              trailing={viewModel.isExporting && <Spinner />}
            />
            <CardList>
              <ListRow
                leading={<IconTile icon={Table} tone="info" />}
                title={t('spreadsheet.menu.csvTitle')}
                subtitle={t('spreadsheet.menu.csvSubtitle', {
                  count: viewModel.propertyCount,
                })}
                onPress={viewModel.exportProperties}
              />
              <ListRow
                leading={<IconTile icon={Braces} tone="accent" />}
                title={t('spreadsheet.menu.jsonTitle')}
                subtitle={t('spreadsheet.menu.jsonSubtitle')}
                onPress={viewModel.exportAccount}
              />
            </CardList>
            <Text variant="secondary" className="px-1 pt-2">
              {t('spreadsheet.menu.exportHint')}
            </Text>
          </>
        ) : (
          <FirstSyncState />
        )}
      </ScreenContent>
    </Screen>
  );
}
