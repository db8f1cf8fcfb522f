import { historyEntryFieldsSchema, idSchema } from '@giebel/core';
import type { z } from 'zod';
import type { UserSession } from '../../../shared/context';
import { parseJson, StorageWriteError } from '../../../shared/infrastructure';

const PENDING_MESSAGE_KEY = 'pendingMessage';

const pendingMessageSchema = historyEntryFieldsSchema
  .omit({ direction: true, createdBy: true })
  .extend({ entryId: idSchema });

/** A message that another app has taken over, and that is logged when the user returns. */
export type PendingMessage = z.infer<typeof pendingMessageSchema>;

type StorageContext = Pick<UserSession, 'store' | 'storage'>;

/** Lets the next launch log message if the system ends Giebel while the other app is open. */
export async function savePendingMessage(
  { storage }: StorageContext,
  message: PendingMessage,
): Promise<void> {
  await storage
    .setItem(PENDING_MESSAGE_KEY, JSON.stringify(message))
    .catch((error: unknown) => {
      throw new StorageWriteError(
        `setItem of ${PENDING_MESSAGE_KEY} failed: ${String(error)}`,
      );
    });
}

export async function loadPendingMessage({
  storage,
}: StorageContext): Promise<PendingMessage | undefined> {
  return pendingMessageSchema.safeParse(
    parseJson(await storage.getItem(PENDING_MESSAGE_KEY)),
  ).data;
}

export function clearPendingMessage({
  storage,
}: StorageContext): Promise<void> {
  return storage.removeItem(PENDING_MESSAGE_KEY);
}

/** Idempotent. Returns false if the property has been deleted in the meantime. */
export async function logPendingMessage(
  context: StorageContext,
  { entryId, ...fields }: PendingMessage,
): Promise<boolean> {
  const { store } = context;
  const hasProperty =
    store.getRecord('property', fields.propertyId) !== undefined;
  if (hasProperty && !store.getRecord('historyEntry', entryId)) {
    await store.commitWrites([
      {
        entity: 'historyEntry',
        operation: 'create',
        recordId: entryId,
        fields: { ...fields, direction: 'out', createdBy: 'auto' },
      },
    ]);
  }
  await clearPendingMessage(context);
  return hasProperty;
}
