import type { Post } from '@foilio/domain/entities/post';
import { getMediaPath, parseMediaUrl } from '@foilio/domain/mediaUrl';

/** Width divided by height. */
export const POST_PHOTO_ASPECT_RATIO = 4 / 5;
export const PHOTO_SIDES = ['before', 'after'] as const;

export type PhotoSide = (typeof PHOTO_SIDES)[number];
export type PostPhotoFields = Pick<Post, `${PhotoSide}PhotoId` | `${PhotoSide}Url`>;

/** `url` is null until the photo is uploaded. */
export interface PhotoReference {
  photoId: string | null;
  url: string | null;
}

export function getPostPhoto(post: PostPhotoFields, side: PhotoSide): PhotoReference {
  return { photoId: post[`${side}PhotoId`], url: post[`${side}Url`] };
}

export function hasBeforePhoto(post: PostPhotoFields): boolean {
  return post.beforePhotoId !== null || post.beforeUrl !== null;
}

/** The id that names the photo's files. A photo that has only a URL is stored under its media id. */
export function getPhotoFileId({ photoId, url }: PhotoReference): string | null {
  return photoId ?? parseMediaUrl(url ?? '')?.mediaId ?? null;
}

/** Replaces the origin of `url` with `serverUrl`, so the token is never sent to another host. */
export function getDownloadRequest(serverUrl: string, token: string, url: string | null) {
  const media = parseMediaUrl(url ?? '');
  if (!media) return null;
  return { uri: serverUrl + getMediaPath(media), headers: { Authorization: `Bearer ${token}` } };
}
