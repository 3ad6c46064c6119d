import { randomUUID } from 'node:crypto';
import type { Queryable } from '../database/pool';
import type { Clock } from '../dependencies';

export interface Account {
  stylistId: string;
  /** Null when a social provider gave no verified address. */
  email: string | null;
}

export async function findOrCreateAccount(
  { pool, clock }: { pool: Queryable; clock: Clock },
  email: string | null,
): Promise<Account> {
  // The no-op update makes RETURNING yield the existing row.
  const { rows } = await pool.query<Account>(
    `INSERT INTO accounts (stylist_id, email, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING stylist_id AS "stylistId", email`,
    [randomUUID(), email, new Date(clock.getNowMs())],
  );
  return rows[0] as Account;
}
