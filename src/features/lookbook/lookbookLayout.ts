import { POST_PHOTO_ASPECT_RATIO } from '../photos/photoReference';

const MAX_SPACIOUS_POST_COUNT = 24;
/** A web view can hold every photo decoded at once, at 4 bytes a pixel. This is 160 MB. */
export const MAX_TOTAL_PIXEL_COUNT = 40_000_000;
const MAX_PHOTO_WIDTH_PX = 800;

export interface LookbookLayout {
  density: 'spacious' | 'compact';
  postsPerPage: number;
  photoWidthPx: number;
}

/** More posts get smaller photos and more of them a page, which keeps them sharp in print. */
export function getLookbookLayout(postCount: number): LookbookLayout {
  const pixelCountPerPhoto = MAX_TOTAL_PIXEL_COUNT / (2 * postCount);
  const budgetedWidthPx = Math.floor(Math.sqrt(pixelCountPerPhoto * POST_PHOTO_ASPECT_RATIO));
  const photoWidthPx = Math.min(budgetedWidthPx, MAX_PHOTO_WIDTH_PX);
  return postCount <= MAX_SPACIOUS_POST_COUNT
    ? { density: 'spacious', postsPerPage: 2, photoWidthPx }
    : { density: 'compact', postsPerPage: 6, photoWidthPx };
}
