import { randomUUID } from 'node:crypto';
import path from 'node:path';
import pg from 'pg';
import {
  connectDatabase,
  migrateDatabase,
  type Database,
} from '../server/src/db/database';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/giebel';

const MIGRATIONS_DIRECTORY = path.resolve('server/drizzle');
const UNKNOWN_DATABASE_CODE = '3D000';

function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const { $client: pool } = connectDatabase(databaseUrl);
  await pool.query(statement).finally(() => pool.end());
}

async function createDatabase(databaseName: string): Promise<void> {
  await runStatement(
    replaceDatabaseName('postgres'),
    `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
  );
}

async function connectAndMigrate(databaseUrl: string): Promise<Database> {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database, MIGRATIONS_DIRECTORY);
  return database;
}

/** Opens the database at DATABASE_URL, creating it if it is missing. */
export async function openDevDatabase(): Promise<Database> {
  try {
    await runStatement(DEV_DATABASE_URL, 'select 1');
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE
    )) {
      throw error;
    }
    await createDatabase(
      decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)),
    );
  }
  return connectAndMigrate(DEV_DATABASE_URL);
}

interface TemporaryDatabase {
  database: Database;
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

/** Creates a migrated, empty database on the server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `giebel_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  const databaseUrl = replaceDatabaseName(databaseName);
  const database = await connectAndMigrate(databaseUrl);
  return {
    database,
    databaseUrl,
    async dropDatabase() {
      await database.$client.end();
      await runStatement(
        replaceDatabaseName('postgres'),
        `drop database ${databaseName} with (force)`,
      );
    },
  };
}
