import { z } from 'zod';
import type { PlanLimits } from '../account/plans';
import {
  compareTimestamps,
  idSchema,
  textSchema,
  timestampSchema,
  type RecordMetadata,
} from './fields';

export const MAX_MESSAGE_LENGTH = 10_000;
const HISTORY_DIRECTIONS = ['out', 'in'] as const;
export const HISTORY_CHANNELS = ['email', 'phone', 'message', 'other'] as const;
const HISTORY_AUTHORS = ['user', 'auto', 'assistant'] as const;

export const historyEntryFieldsSchema = z.object({
  propertyId: idSchema,
  direction: z.enum(HISTORY_DIRECTIONS),
  channel: z.enum(HISTORY_CHANNELS),
  contactId: idSchema.nullable(),
  text: textSchema.max(MAX_MESSAGE_LENGTH),
  templateId: idSchema.nullable(),
  at: timestampSchema,
  createdBy: z.enum(HISTORY_AUTHORS),
});
export type HistoryEntryFields = z.infer<typeof historyEntryFieldsSchema>;
export type HistoryEntry = HistoryEntryFields & RecordMetadata;

export function sortNewestFirst(
  entries: readonly HistoryEntry[],
): HistoryEntry[] {
  return [...entries].sort(
    (left, right) =>
      compareTimestamps(right.at, left.at) ||
      compareTimestamps(right.updatedAt, left.updatedAt),
  );
}

/** propertyEntries are all entries of the property that entryId belongs to. */
export function isHistoryEntryVisible(
  entryId: string,
  propertyEntries: readonly HistoryEntry[],
  limits: PlanLimits,
): boolean {
  return (
    sortNewestFirst(propertyEntries).findIndex(entry => entry.id === entryId) <
    limits.visibleHistoryEntryCount
  );
}
