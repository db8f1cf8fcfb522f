import { defineRoute } from '../../shared/navigation';
import { SyncScreen } from './screens/SyncScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Sync: undefined;
  }
}

export const syncRoutes = [defineRoute('Sync', 'page', SyncScreen)];
