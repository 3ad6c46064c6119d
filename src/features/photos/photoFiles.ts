import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import { getPhotoDirectory, getPhotoPath, parsePhotoId } from './photoPaths';
import {
  getDownloadRequest,
  getPhotoFileId,
  getPostPhoto,
  hasBeforePhoto,
  type PhotoReference,
  type PostPhotoFields,
} from './photoReference';

const THUMBNAIL_OPTIONS = { maxWidth: 540, quality: 0.8 };

export type PhotoDevice = Pick<DeviceServices, 'files' | 'imageProcessor' | 'configuration'>;

/** Photos that have files and no record yet. Clean-up must not delete them. */
export const draftPhotoIds = new Set<string>();

async function storeThumbnail(
  { files, imageProcessor }: PhotoDevice,
  stylistId: string,
  photoId: string,
): Promise<void> {
  const photoUri = files.getUri(getPhotoPath(stylistId, photoId));
  const thumbnail = await imageProcessor.encodeJpeg(photoUri, THUMBNAIL_OPTIONS);
  await files.moveFile(thumbnail.uri, getPhotoPath(stylistId, photoId, 'thumbnail'));
}

/**
 * Moves the JPEG at `temporaryUri` into the account's directory. Remove `photoId` from
 * `draftPhotoIds` once a record references it, or once the draft is discarded.
 */
export async function storeDraftPhoto(
  device: PhotoDevice,
  stylistId: string,
  photoId: string,
  temporaryUri: string,
): Promise<void> {
  draftPhotoIds.add(photoId);
  await device.files.moveFile(temporaryUri, getPhotoPath(stylistId, photoId));
  await storeThumbnail(device, stylistId, photoId);
}

export async function listStoredPhotoIds(
  { files }: Pick<DeviceServices, 'files'>,
  stylistId: string,
): Promise<Set<string>> {
  return new Set((await files.listFiles(getPhotoDirectory(stylistId))).map(parsePhotoId));
}

/**
 * Returns the URI of the photo's file, and downloads it first if necessary. Returns null when
 * only another device has the photo. Rejects when the download fails.
 */
export async function loadPhotoFile(
  { stylistId, token }: Pick<AccountSession, 'stylistId' | 'token'>,
  device: PhotoDevice,
  photo: PhotoReference,
): Promise<string | null> {
  const fileId = getPhotoFileId(photo);
  if (!fileId) return null;
  const path = getPhotoPath(stylistId, fileId);
  if (!(await device.files.hasFile(path))) {
    const request = getDownloadRequest(device.configuration.serverUrl, token, photo.url);
    if (!request) return null;
    await device.files.downloadFile(request.uri, path, request.headers);
    await storeThumbnail(device, stylistId, fileId);
  }
  return device.files.getUri(path);
}

/** Like `loadPhotoFile`, for both photos. `beforeUri` is null for a post without a before photo. */
export async function loadPostFiles(
  session: Pick<AccountSession, 'stylistId' | 'token'>,
  device: PhotoDevice,
  post: PostPhotoFields,
): Promise<{ beforeUri: string | null; afterUri: string } | null> {
  const afterUri = await loadPhotoFile(session, device, getPostPhoto(post, 'after'));
  const beforeUri = await loadPhotoFile(session, device, getPostPhoto(post, 'before'));
  const isBeforeMissing = hasBeforePhoto(post) && beforeUri === null;
  return afterUri === null || isBeforeMissing ? null : { beforeUri, afterUri };
}
