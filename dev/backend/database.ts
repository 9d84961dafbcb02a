import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/emberfly';

const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** PostgreSQL does not answer, or refuses the credentials. The message has no password. */
export class DatabaseUnavailableError extends Error {
  constructor(databaseUrl: string, cause: Error & { code?: string }) {
    const { host } = new URL(databaseUrl);
    super(
      `PostgreSQL is unavailable at ${host} (${
        cause.message || cause.code
      }). Start it, or set DATABASE_URL.`,
      { cause },
    );
    this.name = 'DatabaseUnavailableError';
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch(cause => {
    throw new DatabaseUnavailableError(databaseUrl, cause);
  });
  await client.query(statement).finally(() => client.end());
}

function runAdminStatement(databaseUrl: string, statement: string) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runStatement(url, 'select 1').catch(error => {
    if (error.cause?.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    return runAdminStatement(
      url,
      `create database ${pg.escapeIdentifier(name)}`,
    );
  });
}

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database beside the one of `DATABASE_URL`, which it leaves untouched. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `emberfly_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await runAdminStatement(url, `create database ${name}`);
  return {
    url,
    drop: () => runAdminStatement(url, `drop database ${name} with (force)`),
  };
}
