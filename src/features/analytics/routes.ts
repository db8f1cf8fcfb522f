import type { RouteDefinition } from '../../shared/navigation';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Analytics: undefined;
  }
}

export const analyticsRoutes: RouteDefinition[] = [];
