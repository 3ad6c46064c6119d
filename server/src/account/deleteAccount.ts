import { DAY_MS } from '@foilio/domain/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { ExternalServiceError } from '../http/fetchExternal';
import { runAccountTransaction } from '../sync/accountTransaction';

/** Afterwards a refresh token that could not be revoked is discarded. */
const REVOCATION_RETRY_PERIOD_MS = 30 * DAY_MS;

interface PendingDeletion {
  stylistId: string;
  refreshTokens: string[];
  createdAt: Date;
}

const PENDING_DELETION_COLUMNS =
  'stylist_id AS "stylistId", refresh_tokens AS "refreshTokens", created_at AS "createdAt"';

/** Removes what a transaction cannot. Each step is idempotent. */
async function completeDeletion(
  { pool, clock, mediaStore, identityClients }: ServerDependencies,
  { stylistId, refreshTokens, createdAt }: PendingDeletion,
): Promise<void> {
  await mediaStore.deleteDirectory(stylistId);
  if (clock.getNowMs() - createdAt.getTime() < REVOCATION_RETRY_PERIOD_MS) {
    for (const refreshToken of refreshTokens) {
      if (!identityClients.apple) throw new ExternalServiceError('Apple sign-in is not configured');
      await identityClients.apple.revokeRefreshToken(refreshToken);
    }
  }
  await pool.query('DELETE FROM pending_account_deletions WHERE stylist_id = $1', [stylistId]);
}

async function completeDeletions(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
  deletions: PendingDeletion[],
): Promise<void> {
  for (const deletion of deletions) {
    await completeDeletion(dependencies, deletion).catch((err: unknown) =>
      log.error({ err }, 'Account deletion is incomplete; the clean-up job retries it'),
    );
  }
}

/** Succeeds while Apple or the media store is unreachable. */
export async function deleteAccount(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
  stylistId: string,
): Promise<void> {
  const now = new Date(dependencies.clock.getNowMs());
  const { rows } = await runAccountTransaction(dependencies.pool, stylistId, async ({ client }) => {
    const pendingDeletions = await client.query<PendingDeletion>(
      `INSERT INTO pending_account_deletions (stylist_id, created_at, refresh_tokens)
       VALUES ($1, $2, ARRAY(
         SELECT refresh_token FROM identities WHERE stylist_id = $1 AND refresh_token IS NOT NULL
       ))
       RETURNING ${PENDING_DELETION_COLUMNS}`,
      [stylistId, now],
    );
    await client.query('UPDATE sessions SET account_deleted_at = $2 WHERE stylist_id = $1', [
      stylistId,
      now,
    ]);
    await client.query('DELETE FROM records WHERE stylist_id = $1', [stylistId]);
    await client.query(
      'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM accounts WHERE stylist_id = $1)',
      [stylistId],
    );
    // Foreign keys delete the rows of the other tables.
    await client.query('DELETE FROM accounts WHERE stylist_id = $1', [stylistId]);
    return pendingDeletions;
  });
  await completeDeletions(dependencies, log, rows);
}

/** Finishes the deletions that a crash or an unreachable service interrupted. */
export async function resumeAccountDeletions(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const { rows } = await dependencies.pool.query<PendingDeletion>(
    `SELECT ${PENDING_DELETION_COLUMNS} FROM pending_account_deletions`,
  );
  await completeDeletions(dependencies, log, rows);
}
