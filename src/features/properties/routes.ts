import { defineRoute } from '../../shared/navigation';
import { ArchiveSheet } from './screens/ArchiveSheet';
import { PropertyFormScreen } from './screens/PropertyFormScreen';
import { StatusSheet } from './screens/StatusSheet';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    PropertyForm: { propertyId?: string; sourceUrl?: string | null };
    StatusSheet: { propertyId: string };
    ArchiveSheet: { propertyId: string; status: 'won' | 'rejected' };
  }
}

export const propertyRoutes = [
  defineRoute('PropertyForm', 'modal', PropertyFormScreen),
  defineRoute('StatusSheet', 'sheet', StatusSheet),
  defineRoute('ArchiveSheet', 'sheet', ArchiveSheet),
];
