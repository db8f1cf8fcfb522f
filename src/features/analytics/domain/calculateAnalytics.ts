import {
  groupBy,
  REJECTION_REASONS,
  type Property,
  type RejectionReason,
} from '@giebel/core';
import { countByStatus } from '../../properties';
import { calculateFunnel, calculatePercent } from './funnel';
import { calculateStageDurations } from './stageDurations';
import { selectStalledStages } from './stalledStages';

/** Returns the reasons in use, the most frequent first, and then the rejections without a reason. */
function countRejectionReasons(properties: readonly Property[]) {
  const propertiesByReason = groupBy(
    properties.filter(({ status }) => status === 'rejected'),
    property => property.rejectionReason,
  );
  const countReason = (reason: RejectionReason | null) => ({
    reason,
    count: propertiesByReason.get(reason)?.length ?? 0,
  });
  return REJECTION_REASONS.map(countReason)
    .sort((left, right) => right.count - left.count)
    .concat(countReason(null))
    .filter(({ count }) => count > 0);
}

export function calculateAnalytics(properties: readonly Property[], now: Date) {
  const statusCounts = countByStatus(properties);
  const stalledStages = selectStalledStages(properties, now);
  return {
    leadCount: properties.length,
    statusCounts,
    winRatePercent: calculatePercent(statusCounts.won, properties.length),
    funnel: calculateFunnel(properties),
    stageDurations: calculateStageDurations(properties),
    stalledStages,
    stalledCount: stalledStages.reduce(
      (sum, stage) => sum + stage.properties.length,
      0,
    ),
    rejectionReasons: countRejectionReasons(properties),
  };
}
