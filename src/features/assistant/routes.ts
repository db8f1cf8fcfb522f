import type { RouteDefinition } from '../../shared/navigation';

export const assistantRoutes: RouteDefinition[] = [];
