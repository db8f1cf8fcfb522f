import { historyEntryFieldsSchema } from '@giebel/core';
import type { z } from 'zod';

/** Only a call may be logged without text. */
export const entryFormSchema = historyEntryFieldsSchema
  .pick({ direction: true, channel: true, contactId: true, at: true })
  .extend({ text: historyEntryFieldsSchema.shape.text.trim() })
  .refine(({ channel, text }) => channel === 'phone' || text !== '', {
    path: ['text'],
    params: { reason: 'required' },
  });

export type EntryFormValues = z.output<typeof entryFormSchema>;
