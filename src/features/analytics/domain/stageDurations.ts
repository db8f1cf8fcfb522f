import {
  ACTIVE_STATUSES,
  collapseStatusHistory,
  DAY_MS,
  type ActiveStatus,
  type Property,
  type PropertyStatus,
} from '@giebel/core';

interface StageDuration {
  stage: ActiveStatus;
  /** Null until a property has left the stage. */
  medianDays: number | null;
}

function calculateMedian(values: number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)];
  const upper = sortedValues[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined
    ? null
    : (lower + upper) / 2;
}

/** The stay in the current status has not ended, so it is not counted. */
function sumCompletedDays({ statusHistory }: Property) {
  const daysByStatus: Partial<Record<PropertyStatus, number>> = {};
  const changes = collapseStatusHistory(statusHistory);
  changes.forEach(({ status, at }, index) => {
    const nextChange = changes[index + 1];
    if (nextChange) {
      const days = (Date.parse(nextChange.at) - Date.parse(at)) / DAY_MS;
      daysByStatus[status] = (daysByStatus[status] ?? 0) + days;
    }
  });
  return daysByStatus;
}

export function calculateStageDurations(
  properties: readonly Property[],
): StageDuration[] {
  const completedDays = properties.map(sumCompletedDays);
  return ACTIVE_STATUSES.map(stage => ({
    stage,
    medianDays: calculateMedian(
      completedDays.flatMap(daysByStatus => daysByStatus[stage] ?? []),
    ),
  }));
}
