import { getRecord, listRecords } from '../../core/database/readRecords';
import type { AccountSession } from '../../core/session/AccountSession';
import { readLocalLogo, resolveLogo } from '../logo/localLogo';
import { loadPhotoFile, type PhotoDevice } from '../photos/photoFiles';
import {
  getPhotoFileId,
  getPostPhoto,
  PHOTO_SIDES,
  type PhotoReference,
} from '../photos/photoReference';

/** After this many failures in a row, each further download would only wait for its timeout. */
const MAX_CONSECUTIVE_DOWNLOAD_FAILURES = 3;

export type MissingPhotoReason = 'onAnotherPhone' | 'needsConnection';

export interface ExportPhoto {
  /** Inside the archive. */
  path: string;
  photo: PhotoReference;
}

export async function listExportPhotos({
  database,
  stylistId,
}: Pick<AccountSession, 'database' | 'stylistId'>): Promise<ExportPhoto[]> {
  const posts = await listRecords(database, 'post', 'ORDER BY createdAt');
  const photos = posts.flatMap(post =>
    PHOTO_SIDES.map(side => ({
      path: `photos/${post.createdAt.slice(0, 10)}-${post.id}-${side}.jpg`,
      photo: getPostPhoto(post, side),
    })),
  );
  const { logoUrl } = await getRecord(database, 'stylist', stylistId);
  const logo = resolveLogo(await readLocalLogo(database), logoUrl);
  if (logo) photos.push({ path: 'photos/logo.jpg', photo: logo });
  return photos.filter(({ photo }) => getPhotoFileId(photo) !== null);
}

/** Returns a function that resolves to a photo's bytes, or to the reason that it is unavailable. */
export function createPhotoReader(session: AccountSession, device: PhotoDevice) {
  let failureCount = 0;

  async function downloadPhoto(photo: PhotoReference): Promise<string | null> {
    if (failureCount >= MAX_CONSECUTIVE_DOWNLOAD_FAILURES) return null;
    const uri = await loadPhotoFile(session, device, photo).catch(() => null);
    failureCount = uri === null ? failureCount + 1 : 0;
    return uri;
  }

  return async (photo: PhotoReference): Promise<Uint8Array | MissingPhotoReason> => {
    const storedPhoto = { photoId: getPhotoFileId(photo), url: null };
    const storedUri = await loadPhotoFile(session, device, storedPhoto);
    if (storedUri === null && photo.url === null) return 'onAnotherPhone';
    const uri = storedUri ?? (await downloadPhoto(photo));
    return uri === null ? 'needsConnection' : device.files.readBytes(uri);
  };
}
