import { defineRoute } from '../../shared/navigation';
import type { ImportResult } from './domain/importResult';
import { ImportResultScreen } from './screens/ImportResultScreen';
import { ImportScreen } from './screens/ImportScreen';
import { ImportTextScreen } from './screens/ImportTextScreen';
import { ImportWebPageScreen } from './screens/ImportWebPageScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Import: { url?: string };
    ImportResult: ImportResult;
    /** With sourceUrl, even if null, the text completes the ImportResult screen below. */
    ImportText: { text?: string; sourceUrl?: string | null };
    ImportWebPage: { url: string };
  }
}

export const listingImportRoutes = [
  defineRoute('Import', 'modal', ImportScreen),
  defineRoute('ImportResult', 'modal', ImportResultScreen),
  defineRoute('ImportText', 'modal', ImportTextScreen),
  defineRoute('ImportWebPage', 'modal', ImportWebPageScreen),
];
