import { defineRoute } from '../../shared/navigation';
import { ConsentSheet } from './screens/ConsentSheet';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    AssistantConsent: undefined;
  }
}

export const assistantRoutes = [
  defineRoute('AssistantConsent', 'sheet', ConsentSheet),
];
