import { PixelRatio } from 'react-native';

export const EXPORT_WIDTH_PX = 1080;
export const CARD_HEIGHTS_PX = { post: 1350, square: 1080, story: 1920 } as const;

export type CardFormat = keyof typeof CARD_HEIGHTS_PX;

/**
 * Converts pixels of the exported image to points. The card is laid out at exactly its export
 * size in device pixels, so the capture is never scaled up, whatever the screen's density.
 */
export function toPoints(pixelCount: number): number {
  return pixelCount / PixelRatio.get();
}
