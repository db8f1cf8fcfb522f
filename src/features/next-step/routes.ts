import type { ActiveStatus } from '@giebel/core';
import { defineRoute } from '../../shared/navigation';
import { CallOutcomeSheet } from './screens/CallOutcomeSheet';
import { NextStepSheet } from './screens/NextStepSheet';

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
      /** The history entry of the sent message, which "Not sent" removes. */
      entryId?: string;
      reachedStage?: ActiveStatus;
    };
  }
}

export const nextStepRoutes = [
  defineRoute('CallOutcomeSheet', 'sheet', CallOutcomeSheet),
  defineRoute('NextStepSheet', 'sheet', NextStepSheet),
];
