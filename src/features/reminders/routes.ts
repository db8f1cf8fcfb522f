import type { RouteDefinition } from '../../shared/navigation';

export const reminderRoutes: RouteDefinition[] = [];
