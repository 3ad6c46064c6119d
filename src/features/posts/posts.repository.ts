import type { Post } from '@foilio/domain/entities/post';
import type { SqlExecutor } from '../../core/database/Database';
import { countRecords, listRecords } from '../../core/database/readRecords';
import type { Page } from '../../core/query/usePagedQuery';
import type { RecordChanges, RecordWriter } from '../../core/sync/RecordWriter';
import { PHOTO_SIDES } from '../photos/photoReference';
import { isAtFreeLimit } from '../plan/freeLimit';

export type PostDraft = Omit<Post, 'id' | 'createdAt' | 'updatedAt' | 'beforeUrl' | 'afterUrl'>;

/** Newest first. A null `tag` lists every post. */
export function listPosts(
  database: SqlExecutor,
  tag: string | null,
  { limit, offset }: Page,
): Promise<Post[]> {
  return listRecords(
    database,
    'post',
    `WHERE ? IS NULL OR EXISTS (SELECT 1 FROM json_each(tags) WHERE value = ?)
     ORDER BY createdAt DESC LIMIT ? OFFSET ?`,
    [tag, tag, limit, offset],
  );
}

export function listPublicPosts(database: SqlExecutor): Promise<Post[]> {
  return listRecords(database, 'post', 'WHERE isPublic ORDER BY createdAt DESC');
}

export function countPublicPosts(database: SqlExecutor): Promise<number> {
  return countRecords(database, 'post', 'WHERE isPublic');
}

/** Most used first. */
export async function listPostTags(database: SqlExecutor): Promise<string[]> {
  const rows = await database.query<{ tag: string }>(
    'SELECT value AS tag FROM post, json_each(post.tags) GROUP BY value ORDER BY count(*) DESC, value',
  );
  return rows.map(row => row.tag);
}

/** Returns null, and writes nothing, at the free plan's limit. */
export async function createPost(writer: RecordWriter, draft: PostDraft): Promise<Post | null> {
  return (await isAtFreeLimit(writer, 'post')) ? null : writer.create('post', draft);
}

/** A replaced or removed photo loses its URL in the same write. */
export function updatePost(writer: RecordWriter, baseline: Post, draft: PostDraft): Promise<Post> {
  const changes: RecordChanges<'post'> = { ...draft };
  for (const side of PHOTO_SIDES) {
    if (draft[`${side}PhotoId`] !== baseline[`${side}PhotoId`]) changes[`${side}Url`] = null;
  }
  return writer.update('post', baseline.id, changes, baseline);
}
