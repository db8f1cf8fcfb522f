import type { EntityName, FieldTimestamps, StatusChange } from '@giebel/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './users';

function createSyncColumns() {
  return {
    userId: createUserIdColumn(),
    id: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    fieldTimestamps: jsonb().$type<FieldTimestamps>(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  };
}

/**
 * Every revision is positive. The predicate keeps this index from lookups by id, for which the
 * planner chooses it while its statistics do not know the user, and then reads all of the user's rows.
 */
function createRevisionIndex(
  table: Record<'userId' | 'revision', ExtraConfigColumn>,
) {
  return index()
    .on(table.userId, table.revision)
    .where(sql`revision > 0`);
}

function createSyncKeys(
  table: Record<'userId' | 'id' | 'revision', ExtraConfigColumn>,
) {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    createRevisionIndex(table),
  ];
}

export const settings = pgTable(
  'settings',
  {
    ...createSyncColumns(),
    displayName: text().notNull(),
    quietStart: text().notNull(),
    quietEnd: text().notNull(),
    reminderRepeat: text().notNull(),
    locale: text().notNull(),
  },
  createSyncKeys,
);

export const templates = pgTable(
  'templates',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    body: text().notNull(),
    builtIn: boolean().notNull(),
    channel: text().notNull(),
  },
  createSyncKeys,
);

export const contacts = pgTable(
  'contacts',
  {
    ...createSyncColumns(),
    type: text().notNull(),
    name: text().notNull(),
    company: text(),
    phone: text(),
    email: text(),
    notes: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  createSyncKeys,
);

export const properties = pgTable(
  'properties',
  {
    ...createSyncColumns(),
    title: text().notNull(),
    street: text().notNull(),
    zip: text().notNull(),
    city: text().notNull(),
    country: text().notNull(),
    price: integer(),
    rooms: doublePrecision(),
    areaSqm: doublePrecision(),
    status: text().notNull(),
    statusChangedAt: timestamp({ withTimezone: true }).notNull(),
    statusHistory: jsonb().$type<StatusChange[]>().notNull(),
    archived: boolean().generatedAlwaysAs(sql`status in ('won', 'rejected')`),
    rejectionReason: text(),
    sourceUrl: text(),
    imageUrl: text(),
    notes: text().notNull(),
    contactIds: uuid().array().notNull(),
    monthlyRent: doublePrecision(),
    monthlyCosts: doublePrecision(),
    federalState: text(),
    transferTaxPercent: doublePrecision(),
    notaryPercent: doublePrecision(),
    brokerPercent: doublePrecision(),
    targetYieldPercent: doublePrecision(),
    offerPrice: integer(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  createSyncKeys,
);

/** The foreign key to the property implies the user, which saves one check per inserted row. */
function createPropertyChildColumns() {
  return {
    ...createSyncColumns(),
    userId: uuid().notNull(),
    propertyId: uuid().notNull(),
  };
}

function createPropertyChildKeys(
  table: Record<'userId' | 'id' | 'revision' | 'propertyId', ExtraConfigColumn>,
) {
  return [
    ...createSyncKeys(table),
    index().on(table.propertyId),
    foreignKey({
      columns: [table.userId, table.propertyId],
      foreignColumns: [properties.userId, properties.id],
    }).onDelete('cascade'),
  ];
}

export const tasks = pgTable(
  'tasks',
  {
    ...createPropertyChildColumns(),
    kind: text().notNull(),
    dueAt: timestamp({ withTimezone: true }).notNull(),
    note: text().notNull(),
    done: boolean().notNull(),
    doneAt: timestamp({ withTimezone: true }),
  },
  createPropertyChildKeys,
);

export const historyEntries = pgTable(
  'history_entries',
  {
    ...createPropertyChildColumns(),
    direction: text().notNull(),
    channel: text().notNull(),
    contactId: uuid(),
    text: text().notNull(),
    templateId: uuid(),
    at: timestamp({ withTimezone: true }).notNull(),
    createdBy: text().notNull(),
  },
  createPropertyChildKeys,
);

/** What remains of a deleted record: its id, and none of its content. */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: createUserIdColumn(),
    id: uuid().notNull(),
    entity: text().$type<EntityName>().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id, table.entity] }),
    createRevisionIndex(table),
  ],
);

export const appliedMutations = pgTable(
  'applied_mutations',
  { userId: createUserIdColumn(), id: uuid().notNull() },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);
