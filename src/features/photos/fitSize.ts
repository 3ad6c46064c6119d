import type { ImageSize } from '../../core/device/media.types';

/** The largest size with `aspectRatio` that fits in `bounds`. */
export function fitSize(aspectRatio: number, bounds: ImageSize): ImageSize {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
