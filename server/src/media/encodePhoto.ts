import sharp from 'sharp';
import { HttpError } from '../http/HttpError';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_SIDE_PX = 2048;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

// libvips would otherwise keep recent images in memory and their files open.
sharp.cache(false);

export interface EncodedPhoto {
  content: Buffer;
  width: number;
  height: number;
}

function createPhotoError(statusCode: number, code: string, message: string): HttpError {
  return new HttpError(statusCode, code, message, { file: message });
}

function rejectInvalidImage(): never {
  throw createPhotoError(400, 'invalid_image', 'file must be a complete JPEG, PNG or WebP image');
}

let previousEncoding: Promise<unknown> = Promise.resolve();

/** Encodes one photo at a time, which bounds memory and leaves the thread pool to other work. */
function enqueueEncoding<Result>(encode: () => Promise<Result>): Promise<Result> {
  const encoding = previousEncoding.then(encode, encode);
  previousEncoding = encoding;
  return encoding;
}

/**
 * Returns an upright JPEG. sharp drops all metadata unless asked to keep it.
 * `input` is the image's content or its file path.
 */
export async function encodePhoto(input: Buffer | string): Promise<EncodedPhoto> {
  const image = sharp(input, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(rejectInvalidImage);
  if (!SUPPORTED_FORMATS.includes(format)) rejectInvalidImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw createPhotoError(
      413,
      'too_large',
      `file must be at most 50 megapixels; received ${width} × ${height}`,
    );
  }
  const { data, info } = await enqueueEncoding(() =>
    image
      .autoOrient()
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      // Optimized Huffman tables save 5% of the file but buffer the whole image in memory.
      .jpeg({ quality: 85, optimiseCoding: false })
      .toBuffer({ resolveWithObject: true }),
  ).catch(rejectInvalidImage);
  return { content: data, width: info.width, height: info.height };
}
