import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  uri: string;
}

export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export interface ImageTransformOptions {
  /** In pixels of the upright image. It is clamped to the image's bounds. */
  crop?: CropRectangle;
  /** Scales down, keeping the aspect ratio. A narrower image keeps its size. */
  maxWidth: number;
}

export interface JpegOptions extends ImageTransformOptions {
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata to a temporary file. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<ImageFile>;
  /** Like `encodeJpeg`, and keeps transparent pixels, which a JPEG can turn black. */
  encodePng(uri: string, options: ImageTransformOptions): Promise<ImageFile>;
}

export interface ViewCapture {
  /** Returns the URI of a PNG of exactly `size` pixels. */
  capturePng(viewRef: RefObject<View | null>, size: ImageSize): Promise<string>;
}

export interface PdfRequest {
  /** Must be self-contained, with images and fonts as data URIs. */
  html: string;
  /** Without the extension. */
  fileName: string;
  /** In points, at 72 per inch. */
  pageSize: ImageSize;
}

export interface PdfRenderer {
  /** Returns the URI of a temporary PDF file. */
  renderPdf(request: PdfRequest): Promise<string>;
  /** Returns `@font-face` rules that embed the app's fonts as `Fraunces` and `Inter`. */
  getFontFaceCss(): Promise<string>;
}
