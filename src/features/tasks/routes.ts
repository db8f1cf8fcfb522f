import { defineRoute } from '../../shared/navigation';
import { TaskSheet } from './screens/TaskSheet';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    TaskSheet: { propertyId: string; taskId?: string };
  }
}

export const taskRoutes = [defineRoute('TaskSheet', 'sheet', TaskSheet)];
