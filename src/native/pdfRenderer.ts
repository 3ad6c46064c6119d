import { MainBundlePath, moveFile, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import type { PdfRenderer, PdfRequest } from '../core/device/media.types';
import { convertPathToUri, prepareCachePath } from './localFiles';

const RENDER_TIMEOUT_MS = 60_000;
const FONT_FACES = [
  { family: 'Fraunces', weight: 600, fileName: 'Fraunces-SemiBold.ttf' },
  { family: 'Inter', weight: 400, fileName: 'Inter-Regular.ttf' },
  { family: 'Inter', weight: 500, fileName: 'Inter-Medium.ttf' },
  { family: 'Inter', weight: 600, fileName: 'Inter-SemiBold.ttf' },
];

// The native module has one web view and one pending promise.
const renderMutex = new Mutex();

/** On iOS a page that fails to load never settles the library's promise. */
function generatePdfWithTimeout({ html, pageSize }: PdfRequest): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF rendering exceeded the timeout of ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    generatePDF({ html, ...pageSize, padding: 0, bgColor: '#FFFFFF', shouldPrintBackgrounds: true })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function readFontBase64(fileName: string): Promise<string> {
  return Platform.OS === 'ios'
    ? readFile(`${MainBundlePath}/${fileName}`, 'base64')
    : readFileAssets(`fonts/${fileName}`, 'base64');
}

export const pdfRenderer: PdfRenderer = {
  renderPdf(request) {
    return renderMutex.runExclusive(async () => {
      const { filePath } = await generatePdfWithTimeout(request);
      // The library's own `fileName` option gets a random suffix on Android.
      const cachePath = await prepareCachePath('exports', `${request.fileName}.pdf`);
      await moveFile(filePath, cachePath);
      return convertPathToUri(cachePath);
    });
  },

  async getFontFaceCss() {
    const rules = FONT_FACES.map(async ({ family, weight, fileName }) => {
      const source = `url(data:font/ttf;base64,${await readFontBase64(fileName)})`;
      return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: ${source}; }`;
    });
    return (await Promise.all(rules)).join('\n');
  },
};
