import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { createTables } from './migrations/001CreateTables';
import type { Tables } from './tables';

/** A transaction is also a `Database`. */
export type Database = Kysely<Tables>;

/** Applied in the order of their keys. A released migration is never edited. */
const MIGRATIONS = { '001_create_tables': createTables };

export function connectDatabase(
  connectionString: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // An `error` event without a listener ends the process. The pool emits it for idle connections;
  // a connection in use emits its own, and also rejects its query, which reports the failure.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Lets one instance start at a time, because pg-boss deadlocks when two create a queue at once. */
export function runWithStartupLock(
  database: Database,
  start: () => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('emberfly-startup'))`.execute(
      transaction,
    );
    await start();
  });
}

export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}

/** Deadlines use the database's clock, the only one that all instances share. */
export function getTimeFromNow({ days = 0, minutes = 0 }) {
  return sql<Date>`now() + make_interval(days => ${days}, mins => ${minutes})`;
}
