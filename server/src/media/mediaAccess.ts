import { isPostPublished, type Post } from '@foilio/domain/entities/post';
import { getMediaPath, parseMediaUrl, type MediaReference } from '@foilio/domain/mediaUrl';
import type { Queryable } from '../database/pool';

type PostPhotos = Pick<Post, 'isPublic' | 'beforePhotoId' | 'beforeUrl' | 'afterUrl'>;

export interface PhotoPaths {
  beforePath: string | null;
  afterPath: string;
}

/** Returns null for another account's media, which a record can name but never publish. */
export function getOwnMediaPath(stylistId: string, url: string | null): string | null {
  const reference = url === null ? null : parseMediaUrl(url);
  return reference?.stylistId === stylistId ? getMediaPath(reference) : null;
}

/** Returns null when visitors must not see the post. */
export function getPublishedPhotoPaths(stylistId: string, post: PostPhotos): PhotoPaths | null {
  const afterPath = getOwnMediaPath(stylistId, post.afterUrl);
  if (!isPostPublished(post) || afterPath === null) return null;
  return { beforePath: getOwnMediaPath(stylistId, post.beforeUrl), afterPath };
}

/** Media is public while a published post or the logo of its own account references it. */
export async function isMediaPublic(
  database: Queryable,
  reference: MediaReference,
): Promise<boolean> {
  const { rows } = await database.query<{ entity: 'stylist' } | { entity: 'post'; payload: Post }>({
    name: 'findMediaReferences',
    text: `SELECT entity, payload FROM records
           WHERE stylist_id = $1 AND entity IN ('post', 'stylist') AND (
             payload ->> 'afterUrl' LIKE $2 OR payload ->> 'beforeUrl' LIKE $2 OR payload ->> 'logoUrl' LIKE $2
           )`,
    values: [reference.stylistId, `%${getMediaPath(reference)}`],
  });
  return rows.some(
    row =>
      row.entity === 'stylist' || getPublishedPhotoPaths(reference.stylistId, row.payload) !== null,
  );
}
