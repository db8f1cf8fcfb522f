import type { RouteDefinition } from '../../shared/navigation';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    SpreadsheetImport: undefined;
    ImportExport: undefined;
  }
}

export const spreadsheetRoutes: RouteDefinition[] = [];
