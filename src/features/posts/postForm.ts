import { postSchema, type Post } from '@foilio/domain/entities/post';
import type { Service } from '@foilio/domain/entities/scheduling';
import { z } from 'zod';
import { i18n } from '../../core/i18n/i18n';
import { getPhotoFileId, getPostPhoto } from '../photos/photoReference';
import type { PostDraft } from './posts.repository';
import { addTypedTags } from './postTags';

const { caption, tags } = postSchema.shape;
const photoSchema = z.object({ photoId: z.string().nullable(), url: z.string().nullable() });

export const postFormSchema = z
  .object({
    before: photoSchema,
    after: photoSchema.refine(photo => getPhotoFileId(photo) !== null, {
      error: () => i18n.t('portfolio.postEdit.afterPhotoRequired'),
    }),
    caption: z.string().trim().pipe(caption.unwrap()),
    tags: z.array(z.string()),
    /** Typed and not yet added. Saving adds it. */
    tagText: z.string(),
    clientId: z.string().nullable(),
    serviceId: z.string().nullable(),
    isPublic: z.boolean(),
  })
  .refine(values => tags.safeParse(addTypedTags(values.tags, values.tagText, [])).success, {
    path: ['tagText'],
    error: () => i18n.t('portfolio.postEdit.tagLimit'),
  });

export type PostFormValues = z.output<typeof postFormSchema>;

export const NO_PHOTO = { photoId: null, url: null };

export interface PostPrefill {
  clientId?: string;
  service?: Pick<Service, 'id' | 'name'>;
}

export function getPostFormDefaults(post: Post | null, prefill: PostPrefill): PostFormValues {
  return {
    before: post ? getPostPhoto(post, 'before') : NO_PHOTO,
    after: post ? getPostPhoto(post, 'after') : NO_PHOTO,
    caption: post?.caption ?? prefill.service?.name ?? '',
    tags: post?.tags ?? [],
    tagText: '',
    clientId: (post ?? prefill).clientId ?? null,
    serviceId: post ? post.serviceId : (prefill.service?.id ?? null),
    isPublic: post?.isPublic ?? false,
  };
}

export function toPostDraft(values: PostFormValues, knownTags: string[]): PostDraft {
  const { before, after, tagText, ...fields } = values;
  return {
    ...fields,
    beforePhotoId: before.photoId,
    afterPhotoId: after.photoId,
    tags: addTypedTags(values.tags, tagText, knownTags),
  };
}
