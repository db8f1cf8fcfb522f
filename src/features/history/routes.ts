import { defineRoute } from '../../shared/navigation';
import { AutoEntrySheet } from './screens/AutoEntrySheet';
import { HistoryEntrySheet } from './screens/HistoryEntrySheet';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    HistoryEntrySheet: { propertyId: string; entryId?: string };
    AutoEntrySheet: { entryId: string };
  }
}

export const historyRoutes = [
  defineRoute('HistoryEntrySheet', 'sheet', HistoryEntrySheet),
  defineRoute('AutoEntrySheet', 'sheet', AutoEntrySheet),
];
