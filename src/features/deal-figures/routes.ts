import { defineRoute } from '../../shared/navigation';
import { FederalStateSheet } from './screens/FederalStateSheet';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    FederalStateSheet: { propertyId: string };
  }
}

export const dealFigureRoutes = [
  defineRoute('FederalStateSheet', 'sheet', FederalStateSheet),
];
