import { defineRoute } from '../../shared/navigation';
import { SortSheet } from './screens/SortSheet';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    SortSheet: undefined;
  }
}

export const pipelineRoutes = [defineRoute('SortSheet', 'sheet', SortSheet)];
