import { listRecords } from '../../core/database/readRecords';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import { readLocalLogo } from '../logo/localLogo';
import { listStoredPhotoIds } from '../photos/photoFiles';
import { getPostPhoto, PHOTO_SIDES } from '../photos/photoReference';

/** Counts the photos, including the logo, that are on this device and not on the server. */
export async function countPhoneOnlyPhotos(
  { database, stylistId }: Pick<AccountSession, 'database' | 'stylistId'>,
  device: Pick<DeviceServices, 'files'>,
): Promise<number> {
  const storedPhotoIds = await listStoredPhotoIds(device, stylistId);
  const posts = await listRecords(database, 'post');
  const photos = posts.flatMap(post => PHOTO_SIDES.map(side => getPostPhoto(post, side)));
  const logo = await readLocalLogo(database);
  if (logo) photos.push(logo);
  return photos.filter(({ photoId, url }) => photoId && !url && storedPhotoIds.has(photoId)).length;
}
