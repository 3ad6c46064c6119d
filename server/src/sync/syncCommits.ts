import { CURSOR_INVALID_CODE } from '@foilio/domain/sync/protocol';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/HttpError';

/** Returns the id of the write that assigned `version`, or null if none has. */
export async function findCommitId(
  database: Queryable,
  stylistId: string,
  version: number,
): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>({
    name: 'findCommitId',
    text: `SELECT id FROM sync_commits WHERE stylist_id = $1 AND last_version >= $2
           ORDER BY last_version LIMIT 1`,
    values: [stylistId, version],
  });
  return rows[0]?.id ?? null;
}

/**
 * A database that was restored from a backup assigns the lost versions again, under other commit
 * ids. A device that continued from such a cursor would skip records.
 */
export async function assertCursorValid(
  database: Queryable,
  stylistId: string,
  cursor: number,
  expectedCommitId: string | null,
): Promise<void> {
  if (cursor === 0) return;
  const commitId = await findCommitId(database, stylistId, cursor);
  if (commitId === null || (expectedCommitId !== null && commitId !== expectedCommitId)) {
    const message = `cursor ${cursor} is not in the history of this account`;
    throw new HttpError(409, CURSOR_INVALID_CODE, message);
  }
}
