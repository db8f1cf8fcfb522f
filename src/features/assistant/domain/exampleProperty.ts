import { ACTIVE_STATUSES, type Property } from '@giebel/core';

/** Returns an active property of the latest stage, for the suggested questions. */
export function selectExampleProperty(
  properties: readonly Property[],
): Property | undefined {
  return ACTIVE_STATUSES.flatMap(
    stage => properties.find(({ status }) => status === stage) ?? [],
  ).at(-1);
}
