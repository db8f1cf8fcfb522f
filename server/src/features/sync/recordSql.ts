import { createPerEntity, type EntityName } from '@giebel/core';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';
import {
  contacts,
  historyEntries,
  properties,
  settings,
  tasks,
  templates,
} from '../../db/schema/records';

export const RECORD_TABLES = {
  settings,
  template: templates,
  contact: contacts,
  property: properties,
  task: tasks,
  historyEntry: historyEntries,
} satisfies Record<EntityName, unknown>;

const SERVER_ONLY_FIELDS = ['userId', 'revision', 'fieldTimestamps'];
const ISO_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

const COLUMNS_BY_ENTITY = createPerEntity(entity =>
  Object.entries<PgColumn>(getTableColumns(RECORD_TABLES[entity])).map(
    ([field, column]) => ({
      field,
      name: toSnakeCase(field),
      type: column.getSQLType(),
      isGenerated: column.generated !== undefined,
    }),
  ),
);

/** Returns an expression for the current row of entity's table as JSON in the API's form. */
export function buildRecordJson(entity: EntityName): SQL {
  const selectList = COLUMNS_BY_ENTITY[entity]
    .filter(({ field }) => !SERVER_ONLY_FIELDS.includes(field))
    .map(({ field, name, type }) =>
      type.startsWith('timestamp')
        ? `to_char(${name} at time zone 'UTC', '${ISO_FORMAT}') as "${field}"`
        : `${name} as "${field}"`,
    );
  return sql.raw(
    `(select row_to_json(fields) from (select ${selectList.join()}) fields)`,
  );
}

/** Passes rows as one JSON parameter, which is twice as fast as a multi-row VALUES list. */
export function buildUpsert(
  entity: EntityName,
  userId: string,
  rows: object[],
): SQL {
  const columns = COLUMNS_BY_ENTITY[entity].filter(
    ({ field, isGenerated }) => field !== 'userId' && !isGenerated,
  );
  const names = sql.raw(columns.map(({ name }) => name).join());
  const definitions = sql.raw(
    columns.map(({ field, type }) => `"${field}" ${type}`).join(),
  );
  const assignments = sql.raw(
    columns.map(({ name }) => `${name} = excluded.${name}`).join(),
  );
  return sql`
    insert into ${RECORD_TABLES[entity]} (user_id, ${names})
    select ${userId}::uuid, * from json_to_recordset(${JSON.stringify(rows)}::json) as input(${definitions})
    on conflict (user_id, id) do update set ${assignments}`;
}
