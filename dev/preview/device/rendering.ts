import { toBlob } from 'html-to-image';
import frauncesUrl from '../../../src/assets/fonts/Fraunces-SemiBold.ttf?url';
import interRegularUrl from '../../../src/assets/fonts/Inter-Regular.ttf?url';
import interSemiboldUrl from '../../../src/assets/fonts/Inter-SemiBold.ttf?url';
import type {
  ImageFile,
  ImageProcessor,
  ImageTransformOptions,
  PdfRenderer,
  ViewCapture,
} from '../../../src/core/device/media.types';
import { fetchBlob, toBase64 } from './blobStore';

const PDF_FONTS = [
  { family: 'Fraunces', weight: 600, url: frauncesUrl },
  { family: 'Inter', weight: 400, url: interRegularUrl },
  { family: 'Inter', weight: 600, url: interSemiboldUrl },
];

async function encodeImage(
  uri: string,
  { crop, maxWidth }: ImageTransformOptions,
  encodeOptions: ImageEncodeOptions,
): Promise<ImageFile> {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const area = crop ?? { originX: 0, originY: 0, width: bitmap.width, height: bitmap.height };
  const width = Math.round(Math.min(area.width, maxWidth));
  const height = Math.round((area.height * width) / area.width);
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    ?.drawImage(bitmap, area.originX, area.originY, area.width, area.height, 0, 0, width, height);
  return { uri: URL.createObjectURL(await canvas.convertToBlob(encodeOptions)), width, height };
}

export const previewImageProcessor: ImageProcessor = {
  encodeJpeg: (uri, options) =>
    encodeImage(uri, options, { type: 'image/jpeg', quality: options.quality }),
  encodePng: (uri, options) => encodeImage(uri, options, { type: 'image/png' }),
};

export const previewViewCapture: ViewCapture = {
  async capturePng(viewRef, { width, height }) {
    const element = viewRef.current as unknown as HTMLElement;
    const blob = await toBlob(element, { canvasWidth: width, canvasHeight: height, pixelRatio: 1 });
    return URL.createObjectURL(blob as Blob);
  },
};

export const previewPdfRenderer: PdfRenderer = {
  renderPdf: async request =>
    URL.createObjectURL(
      await fetchBlob('/render-pdf', { method: 'POST', body: JSON.stringify(request) }),
    ),

  async getFontFaceCss() {
    const rules = PDF_FONTS.map(async ({ family, weight, url }) => {
      const base64 = await toBase64(await fetchBlob(url));
      return `@font-face{font-family:${family};font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`;
    });
    return (await Promise.all(rules)).join('');
  },
};
