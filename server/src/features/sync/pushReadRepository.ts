import {
  ENTITY_NAMES,
  getCreatedParentId,
  type EntityName,
  type Mutation,
} from '@giebel/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/database';
import {
  appliedMutations,
  properties,
  tombstones,
} from '../../db/schema/records';
import { buildRecordJson, RECORD_TABLES } from './recordSql';
import type { RecordState } from './WorkingSet';

/**
 * Returns a FROM clause with one index lookup per id. With `id = any(...)`, or without the
 * `offset 0` that keeps the subquery from being flattened, the planner scans all rows of the user.
 */
function buildLookup(
  table: PgTable,
  userId: string,
  column: 'id' | 'property_id',
  ids: string[],
): SQL {
  return sql`
    from unnest(${sql.param(ids)}::uuid[]) as lookup_id,
    lateral (select * from ${table} where user_id = ${userId} and ${sql.raw(column)} = lookup_id offset 0) as stored`;
}

function buildStateQuery(entity: EntityName, fromClause: SQL): SQL {
  return sql`
    select ${entity}::text as entity, id,
    json_build_object('record', ${buildRecordJson(entity)}, 'fieldTimestamps', field_timestamps) as version
    ${fromClause}`;
}

function listTargetIds(mutations: Mutation[], entity: EntityName): string[] {
  return mutations
    .filter(mutation => mutation.entity === entity)
    .map(mutation => mutation.recordId);
}

function listContactIds(mutation: Mutation): string[] {
  if (mutation.operation === 'delete') {
    return [];
  }
  if (mutation.entity === 'property') {
    return mutation.fields.contactIds ?? [];
  }
  return mutation.entity === 'historyEntry' && mutation.fields.contactId
    ? [mutation.fields.contactId]
    : [];
}

/** Returns queries for the records that the deletions among mutations cascade to. */
function buildCascadeQueries(userId: string, mutations: Mutation[]): SQL[] {
  const deletions = mutations.filter(
    mutation => mutation.operation === 'delete',
  );
  const propertyIds = listTargetIds(deletions, 'property');
  const contactIds = listTargetIds(deletions, 'contact');
  const queries: SQL[] = [];
  if (propertyIds.length > 0) {
    for (const entity of ['task', 'historyEntry'] as const) {
      queries.push(
        buildStateQuery(
          entity,
          buildLookup(
            RECORD_TABLES[entity],
            userId,
            'property_id',
            propertyIds,
          ),
        ),
      );
    }
  }
  if (contactIds.length > 0) {
    const ids = sql`${sql.param(contactIds)}::uuid[]`;
    queries.push(
      buildStateQuery(
        'property',
        sql`from ${RECORD_TABLES.property} where user_id = ${userId} and contact_ids && ${ids}`,
      ),
      buildStateQuery(
        'historyEntry',
        sql`from ${RECORD_TABLES.historyEntry} where user_id = ${userId} and contact_id = any(${ids})`,
      ),
    );
  }
  return queries;
}

/** Loads, in one statement, every record and tombstone that applying mutations reads or changes. */
export async function loadAffectedStates(
  transaction: Queryable,
  userId: string,
  mutations: Mutation[],
): Promise<RecordState[]> {
  const parentIds = mutations.flatMap(
    mutation => getCreatedParentId(mutation) ?? [],
  );
  const referencedIds = new Set([
    ...mutations.map(mutation => mutation.recordId),
    ...parentIds,
    ...mutations.flatMap(listContactIds),
  ]);
  const queries = [
    sql`select entity, id, null::json as version ${buildLookup(tombstones, userId, 'id', [...referencedIds])}`,
    ...buildCascadeQueries(userId, mutations),
  ];
  for (const entity of ENTITY_NAMES) {
    const ids = new Set([
      ...listTargetIds(mutations, entity),
      ...(entity === 'property' ? parentIds : []),
    ]);
    if (ids.size > 0) {
      queries.push(
        buildStateQuery(
          entity,
          buildLookup(RECORD_TABLES[entity], userId, 'id', [...ids]),
        ),
      );
    }
  }
  const { rows } = await transaction.execute<
    RecordState & Record<string, unknown>
  >(sql.join(queries, sql` union all `));
  return rows;
}

export async function findAppliedMutationIds(
  transaction: Queryable,
  userId: string,
  mutations: Mutation[],
): Promise<Set<string>> {
  const ids = mutations.map(mutation => mutation.id);
  const { rows } = await transaction.execute<{ id: string }>(
    sql`select id ${buildLookup(appliedMutations, userId, 'id', ids)}`,
  );
  return new Set(rows.map(row => row.id));
}

export function countProperties(
  transaction: Queryable,
  userId: string,
): Promise<number> {
  return transaction.$count(properties, eq(properties.userId, userId));
}
