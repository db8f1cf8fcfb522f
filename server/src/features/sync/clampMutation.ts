import type { Mutation } from '@giebel/core';

/** Limits the timestamps that decide conflicts to now, so a fast clock cannot win against later edits. */
export function clampMutation(mutation: Mutation, now: string): Mutation {
  const clampTimestamp = (timestamp: string) =>
    timestamp > now ? now : timestamp;
  const updatedAt = clampTimestamp(mutation.updatedAt);
  if (mutation.entity !== 'property' || mutation.operation !== 'create') {
    return { ...mutation, updatedAt };
  }
  const { statusChangedAt, statusHistory } = mutation.fields;
  return {
    ...mutation,
    updatedAt,
    fields: {
      ...mutation.fields,
      statusChangedAt: clampTimestamp(statusChangedAt),
      statusHistory: statusHistory.map(({ status, at }) => ({
        status,
        at: clampTimestamp(at),
      })),
    },
  };
}
