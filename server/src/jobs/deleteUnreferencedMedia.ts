import { parseMediaUrl } from '@foilio/domain/mediaUrl';
import { DAY_MS } from '@foilio/domain/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { getMediaDirectoryKey } from '../media/mediaStore';
import { runAccountTransaction, type AccountTransaction } from '../sync/accountTransaction';
import { listRecords } from '../sync/readRecords';

/** A phone can upload a photo and then stay offline before it syncs the photo's URL. */
const GRACE_PERIOD_MS = 90 * DAY_MS;

async function listReferencedMediaIds({ client, stylistId }: AccountTransaction) {
  const stylists = await listRecords(client, stylistId, 'stylist');
  const posts = await listRecords(client, stylistId, 'post');
  const urls = [
    ...stylists.map(stylist => stylist.logoUrl),
    ...posts.flatMap(post => [post.beforeUrl, post.afterUrl]),
  ];
  return urls.flatMap(url => parseMediaUrl(url ?? '')?.mediaId ?? []);
}

/** The account's lock keeps a sync from referencing a photo while it is being deleted. */
async function cleanUpAccountMedia(
  { mediaStore, clock }: ServerDependencies,
  transaction: AccountTransaction,
): Promise<void> {
  const { client, stylistId } = transaction;
  const nowMs = clock.getNowMs();
  const referencedIds = await listReferencedMediaIds(transaction);
  await client.query(
    `UPDATE media SET unreferenced_since = NULL
     WHERE stylist_id = $1 AND id = ANY($2) AND unreferenced_since IS NOT NULL`,
    [stylistId, referencedIds],
  );
  await client.query(
    `UPDATE media SET unreferenced_since = $3
     WHERE stylist_id = $1 AND id <> ALL($2) AND unreferenced_since IS NULL`,
    [stylistId, referencedIds, new Date(nowMs)],
  );
  // The rows are committed after the objects are deleted, so a failure leaves no untracked object.
  const { rows } = await client.query<{ mediaId: string }>(
    'DELETE FROM media WHERE stylist_id = $1 AND unreferenced_since < $2 RETURNING id AS "mediaId"',
    [stylistId, new Date(nowMs - GRACE_PERIOD_MS)],
  );
  for (const { mediaId } of rows) {
    await mediaStore.deleteDirectory(getMediaDirectoryKey({ stylistId, mediaId }));
  }
}

export async function deleteUnreferencedMedia(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const { rows } = await dependencies.pool.query<{ stylistId: string }>(
    'SELECT DISTINCT stylist_id AS "stylistId" FROM media',
  );
  for (const { stylistId } of rows) {
    await runAccountTransaction(dependencies.pool, stylistId, transaction =>
      cleanUpAccountMedia(dependencies, transaction),
    ).catch((err: unknown) => log.error({ err }, 'Media clean-up failed for an account'));
  }
}
