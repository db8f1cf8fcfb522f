import { sql } from 'drizzle-orm';
import type { Queryable } from './database';

/** Locks key until transaction ends, for a row that may not exist yet. */
export async function acquireAdvisoryLock(
  transaction: Queryable,
  key: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
