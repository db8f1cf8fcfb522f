import { z } from 'zod';
import { contactFieldsSchema } from '../entities/contact';
import { textSchema, timestampSchema } from '../entities/fields';
import {
  historyEntryFieldsSchema,
  MAX_MESSAGE_LENGTH,
} from '../entities/historyEntry';
import { propertyFieldsSchema } from '../entities/property';
import { PROPERTY_STATUSES } from '../entities/propertyStatus';
import { taskFieldsSchema } from '../entities/task';
import { templateFieldsSchema } from '../entities/template';

// These schemas are the allowlist: z.object drops every field that it does not name. Record text
// has no length limit here, because redaction can lengthen it.

export const MAX_QUESTION_LENGTH = 2000;
export const MAX_TURN_COUNT = 6;

/** The server only hands an id back, so it need not be a UUID. */
export const contextIdSchema = z.string().min(1).max(64);

const countSchema = z.int().min(0);
const statusCountsSchema = z.record(z.enum(PROPERTY_STATUSES), countSchema);

const priceFiguresSchema = z.object({
  pricePerSqm: z.number().nullish(),
  grossYieldPercent: z.number().nullish(),
  netYieldPercent: z.number().nullish(),
  purchaseFactor: z.number().nullish(),
  closingCosts: z.number().nullish(),
});

const contextPropertySchema = propertyFieldsSchema
  .pick({
    price: true,
    rooms: true,
    areaSqm: true,
    status: true,
    statusChangedAt: true,
    rejectionReason: true,
    monthlyRent: true,
    monthlyCosts: true,
    targetYieldPercent: true,
    offerPrice: true,
    createdAt: true,
  })
  .extend({
    street: textSchema,
    zip: textSchema,
    city: textSchema,
    notes: textSchema,
    contactIds: z.array(contextIdSchema),
    hasOpenTask: z.boolean(),
    /** Set when the question, or the conversation before it, seems to be about this property. */
    focus: z.enum(['question', 'conversation']),
    figures: priceFiguresSchema,
    offerFigures: priceFiguresSchema,
    maxPriceForTargetYield: z.number().nullable(),
  })
  .partial()
  .extend({ id: contextIdSchema, title: textSchema });
export type ContextProperty = z.infer<typeof contextPropertySchema>;

const contextTaskSchema = taskFieldsSchema
  .pick({ kind: true, dueAt: true })
  .extend({
    id: contextIdSchema,
    propertyId: contextIdSchema,
    note: textSchema.optional(),
    done: z.boolean().optional(),
  });

const contextHistoryEntrySchema = historyEntryFieldsSchema
  .pick({ direction: true, channel: true, at: true })
  .extend({
    id: contextIdSchema,
    propertyId: contextIdSchema,
    contactId: contextIdSchema.nullish(),
    text: textSchema,
  });

const contextTemplateSchema = templateFieldsSchema
  .pick({ channel: true })
  .partial()
  .extend({ name: textSchema, body: textSchema });

const contextContactSchema = contactFieldsSchema
  .pick({ type: true })
  .extend({ id: contextIdSchema, name: textSchema });

const assistantContextSchema = z.object({
  now: timestampSchema,
  /** An IANA name, such as Europe/Berlin. */
  timeZone: z.string().max(64),
  userName: textSchema.optional(),
  /** Counted over the whole account, of which the lists are a selection. */
  totals: z
    .object({
      propertyCounts: statusCountsSchema,
      questionMatchCounts: statusCountsSchema.optional(),
      activePriceSum: z.number(),
      stalledCount: countSchema,
      noNextStepCount: countSchema,
      openTaskCount: countSchema,
      dueTodayCount: countSchema,
      overdueCount: countSchema,
    })
    .optional(),
  properties: z.array(contextPropertySchema),
  tasks: z.array(contextTaskSchema),
  historyEntries: z.array(contextHistoryEntrySchema),
  templates: z.array(contextTemplateSchema),
  contacts: z.array(contextContactSchema),
});
export type AssistantContext = z.infer<typeof assistantContextSchema>;

export const assistantRequestSchema = z.object({
  // Twice the limit of the input field leaves room for redaction markers.
  question: textSchema
    .trim()
    .min(1)
    .max(2 * MAX_QUESTION_LENGTH),
  context: assistantContextSchema,
  /** ISO 639-1 code of the app's language. */
  language: z
    .string()
    .regex(/^[a-z]{2}$/)
    .optional(),
  /** The preceding messages, the oldest first. */
  turns: z
    .array(
      z.object({
        role: z.enum(['user', 'assistant']),
        text: textSchema.max(MAX_MESSAGE_LENGTH),
      }),
    )
    .max(MAX_TURN_COUNT)
    .optional(),
  /** When set, question says how to change this draft. */
  draftToRevise: textSchema.optional(),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
