import { randomUUID } from 'node:crypto';
import { getMediaPath } from '@foilio/domain/mediaUrl';
import { createAccountDeletedError } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { runAccountTransaction } from '../sync/accountTransaction';
import type { EncodedPhoto } from './encodePhoto';
import { getOriginalKey } from './mediaStore';

const MAX_ACCOUNT_BYTES = 5 * 1024 ** 3;

/** Returns the photo's URL. */
export async function savePhoto(
  { pool, mediaStore, clock, publicUrl }: ServerDependencies,
  stylistId: string,
  { content, width, height }: EncodedPhoto,
): Promise<string> {
  const reference = { stylistId, mediaId: randomUUID() };
  // The row comes first: after a crash, clean-up finds the object through it.
  await runAccountTransaction(pool, stylistId, async ({ client }) => {
    const { rowCount } = await client.query(
      `INSERT INTO media (stylist_id, id, size_bytes, width, height, created_at)
       SELECT $1, $2, $3::integer, $4, $5, $6
       WHERE (SELECT coalesce(sum(size_bytes), 0) FROM media WHERE stylist_id = $1) + $3 <= $7`,
      [
        stylistId,
        reference.mediaId,
        content.length,
        width,
        height,
        new Date(clock.getNowMs()),
        MAX_ACCOUNT_BYTES,
      ],
    );
    if (rowCount === 0)
      throw new HttpError(413, 'storage_full', 'An account is limited to 5 GB of photos');
  });
  await mediaStore.putObject(getOriginalKey(reference), content);

  // An account deletion that ran during the write did not see this object.
  const account = await pool.query('SELECT 1 FROM accounts WHERE stylist_id = $1', [stylistId]);
  if (account.rowCount === 0) {
    await mediaStore.deleteDirectory(stylistId);
    throw createAccountDeletedError();
  }
  return publicUrl + getMediaPath(reference);
}
