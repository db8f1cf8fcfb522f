import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MIGRATION_LOCK_ID = 4_713_001;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

function ignoreConnectionError(): void {
  // The pool discards a broken connection, and a query that used it rejects. Without a
  // listener, the same error would also end the process.
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** The advisory lock lets several instances start at the same time. */
export async function migrateDatabase(
  database: Database,
  migrationsDirectory: string,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({ client }), {
      migrationsFolder: migrationsDirectory,
    });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
