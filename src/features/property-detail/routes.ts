import { defineRoute } from '../../shared/navigation';
import type { DetailSegment } from './hooks/usePropertyDetailViewModel';
import { PropertyActionsSheet } from './screens/PropertyActionsSheet';
import { PropertyDetailScreen } from './screens/PropertyDetailScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    PropertyDetail: {
      propertyId: string;
      segment?: DetailSegment;
      historyEntryId?: string;
    };
    PropertyActionsSheet: { propertyId: string };
  }
}

export const propertyDetailRoutes = [
  defineRoute('PropertyDetail', 'page', PropertyDetailScreen),
  defineRoute('PropertyActionsSheet', 'sheet', PropertyActionsSheet),
];
