import { DAY_MS, type Property, type PropertyStatus } from '@giebel/core';

export function countByStatus(
  properties: readonly Property[],
): Record<PropertyStatus, number> {
  const counts = {
    new: 0,
    contacted: 0,
    viewing: 0,
    negotiating: 0,
    won: 0,
    rejected: 0,
  };
  for (const { status } of properties) {
    counts[status] += 1;
  }
  return counts;
}

export function getDaysInStatus(
  { statusChangedAt }: Property,
  now: Date,
): number {
  return Math.max(
    0,
    Math.floor((now.getTime() - Date.parse(statusChangedAt)) / DAY_MS),
  );
}
