import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/foilio_dev';

/** Like psql, falls back to the operating system's user name. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runOnServer(callback: (client: Client) => Promise<unknown>): Promise<void> {
  const databaseUrl = getDatabaseUrl('postgres');
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/foilio_dev.`,
      { cause: error },
    );
  }
  await callback(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runOnServer(async client => {
    const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `foilio_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    dropDatabase: () =>
      runOnServer(client => client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`)),
  };
}
