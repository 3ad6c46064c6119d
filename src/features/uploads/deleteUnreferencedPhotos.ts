import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import { selectOps } from '../../core/sync/opQueue';
import { readLocalLogo, resolveLogo } from '../logo/localLogo';
import { draftPhotoIds } from '../photos/photoFiles';
import { getPhotoDirectory, parsePhotoId } from '../photos/photoPaths';
import {
  getPhotoFileId,
  getPostPhoto,
  PHOTO_SIDES,
  type PostPhotoFields,
} from '../photos/photoReference';

/** A failed op can hold the only copy of a post, which "Restore as new" brings back. */
async function listReferencedPhotoIds(transaction: SqlExecutor): Promise<(string | null)[]> {
  const posts = await transaction.query<PostPhotoFields>(
    'SELECT beforePhotoId, beforeUrl, afterPhotoId, afterUrl FROM post',
  );
  const failedOps = await selectOps(
    transaction,
    "syncOp WHERE entity = 'post' AND errorCode IS NOT NULL",
  );
  const photos = [...posts, ...failedOps.map(op => op.payload as PostPhotoFields)].flatMap(post =>
    PHOTO_SIDES.map(side => getPostPhoto(post, side)),
  );

  const [stylist] = await listRecords(transaction, 'stylist');
  const logo = resolveLogo(await readLocalLogo(transaction), stylist?.logoUrl ?? null);
  if (logo) photos.push(logo);
  return photos.map(getPhotoFileId);
}

export async function deleteUnreferencedPhotos(
  { database, stylistId }: AccountSession,
  { files }: Pick<DeviceServices, 'files'>,
): Promise<void> {
  // The order of these reads matters. A photo is a draft before it has a file and until after it
  // has a record, so each listed file that is in use appears in one of the two later reads.
  const directory = getPhotoDirectory(stylistId);
  const fileNames = await files.listFiles(directory);
  const draftIds = [...draftPhotoIds];
  const referencedIds = await database.runTransaction(listReferencedPhotoIds);

  const retainedIds = new Set([...draftIds, ...referencedIds]);
  for (const fileName of fileNames) {
    if (!retainedIds.has(parsePhotoId(fileName)))
      await files.deletePath(`${directory}/${fileName}`);
  }
}
