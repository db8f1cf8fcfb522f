import {
  getGrossYieldPercent,
  getPricePerSqm,
  groupBy,
  isPropertyArchived,
  type OpenTask,
  type Property,
  type PropertyStatus,
} from '@giebel/core';
import type { Preferences } from '../../../shared/context';
import { getDayBounds } from '../../tasks';

export type SortKey = Preferences['pipelineSortKey'];

interface PipelineSection {
  key: PropertyStatus;
  data: Property[];
  totalPrice: number;
}

export function sumPrices(properties: readonly Property[]): number {
  return properties.reduce((sum, property) => sum + (property.price ?? 0), 0);
}

/** Returns a function whose lowest value sorts first. Null sorts last. */
function createRankFunction(
  sortKey: SortKey,
  openTasks: OpenTask[],
  now: Date,
): (property: Property) => number | null {
  switch (sortKey) {
    case 'newest':
      return property => -Date.parse(property.createdAt);
    case 'price':
      return property => property.price;
    case 'pricePerSqm':
      return getPricePerSqm;
    case 'yield':
      return property => -(getGrossYieldPercent(property) ?? 0);
    case 'nextStep': {
      const tasksByPropertyId = groupBy(
        openTasks,
        ({ property }) => property.id,
      );
      const { endOfDay } = getDayBounds(now);
      // Ranking "no task" at the end of today gives the order overdue, today, none, later.
      return property =>
        isPropertyArchived(property)
          ? -Date.parse(property.statusChangedAt)
          : Date.parse(
              tasksByPropertyId.get(property.id)?.[0]?.task.dueAt ?? endOfDay,
            );
    }
  }
}

interface SectionOptions {
  statuses: readonly PropertyStatus[];
  sortKey: SortKey;
  openTasks: OpenTask[];
  now: Date;
}

/** Returns one section for each of statuses that has properties. */
export function selectPipelineSections(
  properties: readonly Property[],
  { statuses, sortKey, openTasks, now }: SectionOptions,
): PipelineSection[] {
  const getRank = createRankFunction(sortKey, openTasks, now);
  const propertiesByStatus = groupBy(properties, property => property.status);
  return statuses.flatMap(status => {
    const data = propertiesByStatus
      .get(status)
      ?.map(property => ({
        property,
        rank: getRank(property) ?? Number.MAX_VALUE,
      }))
      .sort((left, right) => left.rank - right.rank)
      .map(({ property }) => property);
    return data ? { key: status, data, totalPrice: sumPrices(data) } : [];
  });
}
