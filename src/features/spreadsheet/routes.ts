import { defineRoute } from '../../shared/navigation';
import { ImportExportScreen } from './screens/ImportExportScreen';
import { SpreadsheetImportScreen } from './screens/SpreadsheetImportScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    SpreadsheetImport: undefined;
    ImportExport: undefined;
  }
}

export const spreadsheetRoutes = [
  defineRoute('SpreadsheetImport', 'modal', SpreadsheetImportScreen),
  defineRoute('ImportExport', 'page', ImportExportScreen),
];
