import type { RouteDefinition } from '../../shared/navigation';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    CallOutcomeSheet: {
      propertyId: string;
      contactId: string;
      taskId?: string;
    };
    NextStepSheet: {
      propertyId: string;
      trigger: 'messageSent' | 'lastTaskCompleted';
    };
  }
}

export const nextStepRoutes: RouteDefinition[] = [];
