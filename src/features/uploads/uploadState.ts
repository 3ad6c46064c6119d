import { isPostPublished, type Post } from '@foilio/domain/entities/post';
import { getPostPhoto, PHOTO_SIDES } from '../photos/photoReference';

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

export interface UploadQueueStatus {
  uploadingPhotoIds: string[];
  /** The error code of each photo's last attempt. */
  errorCodeByPhotoId: Record<string, string>;
}

export const IDLE_QUEUE_STATUS: UploadQueueStatus = {
  uploadingPhotoIds: [],
  errorCodeByPhotoId: {},
};

function listPendingPhotoIds(post: Post): string[] {
  if (!post.isPublic) return [];
  return PHOTO_SIDES.map(side => getPostPhoto(post, side)).flatMap(({ photoId, url }) =>
    photoId !== null && url === null ? [photoId] : [],
  );
}

export function findUploadErrorCode(post: Post, status: UploadQueueStatus): string | undefined {
  return listPendingPhotoIds(post)
    .map(photoId => status.errorCodeByPhotoId[photoId])
    .find(Boolean);
}

/** `local` is a private post, or a public one that waits for a connection or for another device. */
export function getUploadState(post: Post, status: UploadQueueStatus): UploadState {
  if (isPostPublished(post)) return 'uploaded';
  if (listPendingPhotoIds(post).some(photoId => status.uploadingPhotoIds.includes(photoId))) {
    return 'uploading';
  }
  return findUploadErrorCode(post, status) ? 'failed' : 'local';
}
