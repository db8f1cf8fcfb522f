import { ENTITY_NAMES, MAX_PAGE_BYTES } from '@giebel/core';
import { sql } from 'drizzle-orm';
import { tombstones } from '../../db/schema/records';
import type { RouteContext } from '../../http/routeContext';
import { buildRecordJson, RECORD_TABLES } from './recordSql';

type ChangeRow = {
  revision: string;
  entity: string;
  id: string;
  record: string | null;
};

/**
 * Returns a ChangesPage as JSON text. One statement reads all tables, hence one snapshot, and
 * PostgreSQL serializes the records.
 */
export async function readChangesPageJson(
  { database, clock }: RouteContext,
  userId: string,
  since: number,
  limit: number,
): Promise<string> {
  const nextRows = sql`order by revision limit ${limit + 1}`;
  const afterCursor = sql`where user_id = ${userId} and revision > ${since} ${nextRows}`;
  const recordQueries = ENTITY_NAMES.map(
    entity =>
      sql`(select revision, ${entity}::text, id, ${buildRecordJson(entity)}::text from ${RECORD_TABLES[entity]} ${afterCursor})`,
  );
  const { rows } = await database.execute<ChangeRow>(sql`
    (select revision, entity, id, null::text as record from ${tombstones} ${afterCursor})
    union all ${sql.join(recordQueries, sql` union all `)} ${nextRows}`);

  const changes: string[] = [];
  let cursor = since;
  let byteCount = 0;
  for (const { revision, entity, id, record } of rows) {
    if (changes.length === limit || byteCount >= MAX_PAGE_BYTES) {
      break;
    }
    const change = `{"entity":"${entity}","recordId":"${id}","record":${record}}`;
    changes.push(change);
    cursor = Number(revision);
    byteCount += Buffer.byteLength(change);
  }
  const hasMore = changes.length < rows.length;
  return `{"changes":[${changes.join()}],"cursor":${cursor},"hasMore":${hasMore},"serverTime":"${clock.now().toISOString()}"}`;
}
