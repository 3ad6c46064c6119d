import type { CropRectangle, ImageSize } from '../../core/device/media.types';

const MAX_ZOOM = 3;

/** At zoom 1 the image just covers the frame. Offsets are points from the frame's center. */
export interface CropTransform {
  zoom: number;
  offsetX: number;
  offsetY: number;
}

export interface CropBounds {
  image: ImageSize;
  frame: ImageSize;
  /** Below 1, the image can leave part of the frame empty. */
  minZoom: number;
}

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Points per image pixel at zoom 1. */
export function getCoverScale(image: ImageSize, frame: ImageSize): number {
  'worklet';
  return Math.max(frame.width / image.width, frame.height / image.height);
}

/** The zoom at which the image's corners touch the circle that is inscribed in a square frame. */
export function getCircleFitZoom({ width, height }: ImageSize): number {
  return Math.min(width, height) / Math.hypot(width, height);
}

interface CropChange {
  zoomFactor?: number;
  deltaX?: number;
  deltaY?: number;
}

/**
 * Zooms around the frame's center, then moves. On each axis, the smaller of the image and the frame
 * stays inside the other.
 */
export function applyCropChange(
  transform: CropTransform,
  change: CropChange,
  bounds: CropBounds,
): CropTransform {
  'worklet';
  const { image, frame, minZoom } = bounds;
  const zoom = clamp(transform.zoom * (change.zoomFactor ?? 1), minZoom, MAX_ZOOM);
  const zoomRatio = zoom / transform.zoom;
  const scale = getCoverScale(image, frame) * zoom;
  const maxOffsetX = Math.abs(image.width * scale - frame.width) / 2;
  const maxOffsetY = Math.abs(image.height * scale - frame.height) / 2;
  return {
    zoom,
    offsetX: clamp(transform.offsetX * zoomRatio + (change.deltaX ?? 0), -maxOffsetX, maxOffsetX),
    offsetY: clamp(transform.offsetY * zoomRatio + (change.deltaY ?? 0), -maxOffsetY, maxOffsetY),
  };
}

/** The pixels of the image that are inside the frame. */
export function getCropRectangle(
  { zoom, offsetX, offsetY }: CropTransform,
  image: ImageSize,
  frame: ImageSize,
): CropRectangle {
  const scale = getCoverScale(image, frame) * zoom;
  const width = frame.width / scale;
  const height = frame.height / scale;
  return {
    originX: (image.width - width) / 2 - offsetX / scale,
    originY: (image.height - height) / 2 - offsetY / scale,
    width,
    height,
  };
}
