import type { RouteDefinition } from '../../shared/navigation';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Import: { url?: string };
  }
}

export const listingImportRoutes: RouteDefinition[] = [];
