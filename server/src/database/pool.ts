import { Pool, type PoolClient } from 'pg';

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 30_000;

// A lost connection also rejects its pending query, which reports the error. Without a listener,
// the 'error' event would terminate the process.
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  callback: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection, which also ends its transaction.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
