import type { ComponentType } from 'react';
export { historyRoutes } from './routes';
export const HistoryTimeline: ComponentType<{
  propertyId: string;
  highlightedEntryId?: string;
}> = () => null;
export { buildHistoryEntryCreate } from './application/historyUseCases';
