import { z } from 'zod';
import type { Payload } from '../entities/entities';
import { idSchema, mediaUrlSchema } from '../entities/fields';

const PHOTO_FIELD_PAIRS = [
  ['beforePhotoId', 'beforeUrl'],
  ['afterPhotoId', 'afterUrl'],
] as const;

/**
 * The key of a post op that reports finished uploads. An upload is not an edit: as one, it would
 * bring back a photo that another device has replaced meanwhile.
 */
export const photoUploadChangeSchema = z.object({
  uploadedPhotos: z
    .array(z.strictObject({ photoId: idSchema, url: mediaUrlSchema }))
    .max(PHOTO_FIELD_PAIRS.length)
    .optional(),
});

export type PhotoUploadChange = z.output<typeof photoUploadChangeSchema>;

/** Moves each first URL of an unchanged photo from `changedFields` into `uploadedPhotos`. */
export function describePhotoUploads(baseline: Payload, changedFields: Payload): Payload {
  const uploadedPairs = PHOTO_FIELD_PAIRS.filter(
    ([idField, urlField]) =>
      changedFields[urlField] &&
      baseline[urlField] === null &&
      baseline[idField] !== null &&
      baseline[idField] === changedFields[idField],
  );
  if (uploadedPairs.length === 0) return changedFields;
  const uploadedFields: string[] = uploadedPairs.flat();
  return {
    ...Object.fromEntries(
      Object.entries(changedFields).filter(([field]) => !uploadedFields.includes(field)),
    ),
    uploadedPhotos: uploadedPairs.map(([idField, urlField]) => ({
      photoId: changedFields[idField],
      url: changedFields[urlField],
    })),
  };
}

/** Returns the URL fields to set: those of uploaded photos that `post` still has without a URL. */
export function selectUploadedUrls(post: Payload, { uploadedPhotos }: PhotoUploadChange): Payload {
  const urls: Payload = {};
  for (const [idField, urlField] of PHOTO_FIELD_PAIRS) {
    const upload = uploadedPhotos?.find(({ photoId }) => photoId === post[idField]);
    if (upload && post[urlField] === null) urls[urlField] = upload.url;
  }
  return urls;
}
