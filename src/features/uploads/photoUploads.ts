import { mediaUrlSchema } from '@foilio/domain/entities/fields';
import { MINUTE_MS } from '@foilio/domain/time/durations';
import { z } from 'zod';
import type { SqlExecutor } from '../../core/database/Database';
import { findRecord } from '../../core/database/readRecords';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { LOCAL_LOGO_KEY, readLocalLogo } from '../logo/localLogo';
import { listStoredPhotoIds } from '../photos/photoFiles';
import { getPhotoPath } from '../photos/photoPaths';
import { getPostPhoto, type PhotoSide } from '../photos/photoReference';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const uploadResponseSchema = z.object({ url: mediaUrlSchema });

export type PhotoUpload =
  | { target: PhotoSide; photoId: string; postId: string }
  | { target: 'logo'; photoId: string; postId: null };

type UploadDevice = Pick<DeviceServices, 'files'>;

/** The logo and the photos of public posts that have a file on this device and no URL. */
export async function listPendingUploads(
  { database, stylistId }: AccountSession,
  device: UploadDevice,
): Promise<PhotoUpload[]> {
  const uploads = await database.query<PhotoUpload>(
    `SELECT 'after' AS target, afterPhotoId AS photoId, id AS postId FROM post
       WHERE isPublic AND afterPhotoId IS NOT NULL AND afterUrl IS NULL
     UNION ALL SELECT 'before', beforePhotoId, id FROM post
       WHERE isPublic AND beforePhotoId IS NOT NULL AND beforeUrl IS NULL
     ORDER BY postId`,
  );
  const logo = await readLocalLogo(database);
  if (logo?.url === null) uploads.unshift({ target: 'logo', photoId: logo.photoId, postId: null });
  if (uploads.length === 0) return [];

  const storedPhotoIds = await listStoredPhotoIds(device, stylistId);
  return uploads.filter(({ photoId }) => storedPhotoIds.has(photoId));
}

async function isUploadPending(database: SqlExecutor, upload: PhotoUpload): Promise<boolean> {
  if (upload.target === 'logo') {
    const logo = await readLocalLogo(database);
    return logo?.photoId === upload.photoId && logo.url === null;
  }
  const post = await findRecord(database, 'post', upload.postId);
  if (!post?.isPublic) return false;
  const { photoId, url } = getPostPhoto(post, upload.target);
  return photoId === upload.photoId && url === null;
}

async function storeUrl(writer: RecordWriter, stylistId: string, upload: PhotoUpload, url: string) {
  if (upload.target === 'logo') {
    await writer.setLocalValue(LOCAL_LOGO_KEY, { photoId: upload.photoId, url });
    await writer.update('stylist', stylistId, { logoUrl: url });
  } else {
    await writer.update('post', upload.postId, { [`${upload.target}Url`]: url });
  }
}

/**
 * Makes one attempt. The post can be deleted, made private or given another photo at any time,
 * so it is checked before the file is sent and again in the transaction that stores the URL.
 */
export async function uploadPhoto(
  session: AccountSession,
  { files }: UploadDevice,
  upload: PhotoUpload,
  signal?: AbortSignal,
): Promise<void> {
  if (!(await isUploadPending(session.database, upload))) return;
  const body = await files.createUploadBody(getPhotoPath(session.stylistId, upload.photoId));
  // axios removes Content-Type for React Native's FormData, and the platform adds the boundary.
  const response = await session.api.post('/media', body, { timeout: UPLOAD_TIMEOUT_MS, signal });
  const { url } = uploadResponseSchema.parse(response.data);
  await session.write(async writer => {
    if (await isUploadPending(writer, upload))
      await storeUrl(writer, session.stylistId, upload, url);
  });
}
