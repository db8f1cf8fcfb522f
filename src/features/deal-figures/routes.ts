import type { RouteDefinition } from '../../shared/navigation';

export const dealFigureRoutes: RouteDefinition[] = [];
