import type { RouteDefinition } from '../../shared/navigation';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    HistoryEntrySheet: { propertyId: string; entryId?: string };
  }
}

export const historyRoutes: RouteDefinition[] = [];
