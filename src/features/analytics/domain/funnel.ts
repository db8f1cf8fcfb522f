import {
  FUNNEL_STAGES,
  type Property,
  type PropertyStatus,
} from '@giebel/core';

export interface Conversion {
  nextStage: PropertyStatus;
  nextCount: number;
  /** Null if no property reached the stage. Skipped stages can raise it above 100. */
  percent: number | null;
  /** Properties that reached nextStage but never this stage. */
  skippedCount: number;
}

export interface FunnelStep {
  stage: PropertyStatus;
  /** Properties whose statusHistory contains stage. */
  count: number;
  /** Undefined for the last stage. */
  conversion?: Conversion;
}

export function calculatePercent(
  count: number,
  totalCount: number,
): number | null {
  return totalCount === 0 ? null : (count * 100) / totalCount;
}

export function calculateFunnel(properties: readonly Property[]): FunnelStep[] {
  const statusSets = properties.map(
    ({ statusHistory }) => new Set(statusHistory.map(({ status }) => status)),
  );
  const listSetsContaining = (stage: PropertyStatus) =>
    statusSets.filter(statuses => statuses.has(stage));

  return FUNNEL_STAGES.map((stage, index) => {
    const count = listSetsContaining(stage).length;
    const nextStage = FUNNEL_STAGES[index + 1];
    if (!nextStage) {
      return { stage, count };
    }
    const nextSets = listSetsContaining(nextStage);
    const conversion = {
      nextStage,
      nextCount: nextSets.length,
      percent: calculatePercent(nextSets.length, count),
      skippedCount: nextSets.filter(statuses => !statuses.has(stage)).length,
    };
    return { stage, count, conversion };
  });
}
