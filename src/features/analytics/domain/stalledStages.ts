import {
  ACTIVE_STATUSES,
  compareTimestamps,
  isPropertyStalled,
  type ActiveStatus,
  type Property,
} from '@giebel/core';

interface StalledStage {
  stage: ActiveStatus;
  /** The longest stalled first. */
  properties: Property[];
}

/** Returns the stages with stalled properties, the largest first. A tie goes to the later stage. */
export function selectStalledStages(
  properties: readonly Property[],
  now: Date,
): StalledStage[] {
  const stalledProperties = properties
    .filter(property => isPropertyStalled(property, now))
    .sort((left, right) =>
      compareTimestamps(left.statusChangedAt, right.statusChangedAt),
    );
  return ACTIVE_STATUSES.map(stage => ({
    stage,
    properties: stalledProperties.filter(({ status }) => status === stage),
  }))
    .filter(stalledStage => stalledStage.properties.length > 0)
    .reverse()
    .sort((left, right) => right.properties.length - left.properties.length);
}
