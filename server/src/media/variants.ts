import type { MediaReference } from '@foilio/domain/mediaUrl';
import sharp from 'sharp';
import type { ServerDependencies } from '../dependencies';
import { getMediaDirectoryKey, getOriginalKey } from './mediaStore';

/** A fixed list bounds the work and storage that requests can cause for one photo. */
export const VARIANT_WIDTHS = [200, 400, 720, 1200] as const;
export type VariantWidth = (typeof VARIANT_WIDTHS)[number];

const WEBP_QUALITY = 72;

/** Returns a function that reads a WebP variant, and encodes and stores it on first use. */
export function createVariantLoader({ pool, mediaStore }: ServerDependencies) {
  const pendingLoadByKey = new Map<string, Promise<Buffer | null>>();

  async function readOrEncode(key: string, reference: MediaReference, width: VariantWidth) {
    const storedVariant = await mediaStore.getObject(key);
    if (storedVariant) return storedVariant;
    const original = await mediaStore.getObject(getOriginalKey(reference));
    if (!original) return null;
    const variant = await sharp(original)
      .resize({ width, withoutEnlargement: true })
      .webp({ quality: WEBP_QUALITY })
      .toBuffer();
    await mediaStore.putObject(key, variant);

    // A deletion that ran during the encoding did not see this object.
    const { rowCount } = await pool.query('SELECT 1 FROM media WHERE stylist_id = $1 AND id = $2', [
      reference.stylistId,
      reference.mediaId,
    ]);
    if (rowCount !== 0) return variant;
    await mediaStore.deleteDirectory(getMediaDirectoryKey(reference));
    return null;
  }

  return function loadVariant(reference: MediaReference, width: VariantWidth) {
    const key = `${getMediaDirectoryKey(reference)}/${width}.webp`;
    const load =
      pendingLoadByKey.get(key) ??
      readOrEncode(key, reference, width).finally(() => pendingLoadByKey.delete(key));
    pendingLoadByKey.set(key, load);
    return load;
  };
}
