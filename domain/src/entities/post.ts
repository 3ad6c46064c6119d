import { z } from 'zod';
import type { EntityRecord } from './entities';
import { createTextSchema, instantSchema, mediaUrlSchema, optionalIdSchema } from './fields';

export const postSchema = z.strictObject({
  /**
   * A photo id names the photo's file on the device that took it. It changes when the photo is
   * replaced, so other devices never show or upload an outdated file.
   */
  beforePhotoId: optionalIdSchema,
  beforeUrl: mediaUrlSchema.nullable().default(null),
  afterPhotoId: optionalIdSchema,
  afterUrl: mediaUrlSchema.nullable().default(null),
  caption: createTextSchema(300).default(''),
  tags: z.array(createTextSchema(40).min(1)).max(20).default([]),
  clientId: optionalIdSchema,
  serviceId: optionalIdSchema,
  isPublic: z.boolean().default(false),
  createdAt: instantSchema,
});

export type Post = EntityRecord<'post'>;

/** A post is on the public page only when it is public and each of its photos is uploaded. */
export function isPostPublished(
  post: Pick<Post, 'isPublic' | 'beforePhotoId' | 'beforeUrl' | 'afterUrl'>,
): boolean {
  const isBeforePhotoPending = post.beforePhotoId !== null && post.beforeUrl === null;
  return post.isPublic && post.afterUrl !== null && !isBeforePhotoPending;
}
