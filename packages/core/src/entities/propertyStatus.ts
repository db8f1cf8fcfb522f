import { z } from 'zod';
import { timestampSchema } from './fields';

export const ACTIVE_STATUSES = [
  'new',
  'contacted',
  'viewing',
  'negotiating',
] as const;
export const ARCHIVED_STATUSES = ['won', 'rejected'] as const;
export const PROPERTY_STATUSES = [
  ...ACTIVE_STATUSES,
  ...ARCHIVED_STATUSES,
] as const;
export const FUNNEL_STAGES = [...ACTIVE_STATUSES, 'won'] as const;
export type ActiveStatus = (typeof ACTIVE_STATUSES)[number];
export type PropertyStatus = (typeof PROPERTY_STATUSES)[number];

export const STALLED_AFTER_DAYS = 14;
export const DAY_MS = 86_400_000;

export const statusChangeSchema = z.object({
  status: z.enum(PROPERTY_STATUSES),
  at: timestampSchema,
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

export function isPropertyArchived({
  status,
}: {
  status: PropertyStatus;
}): boolean {
  return status === 'won' || status === 'rejected';
}

export function isPropertyStalled(
  property: { status: PropertyStatus; statusChangedAt: string },
  now: Date,
): boolean {
  return (
    !isPropertyArchived(property) &&
    now.getTime() - Date.parse(property.statusChangedAt) >
      STALLED_AFTER_DAYS * DAY_MS
  );
}

/** Two devices can record the same change. This keeps the first entry of each run. */
export function collapseStatusHistory(
  statusHistory: StatusChange[],
): StatusChange[] {
  return statusHistory.filter(
    (change, index) => change.status !== statusHistory[index - 1]?.status,
  );
}
