import { html, SafeHtml } from '@foilio/domain/html';
import type { ImageSize, PdfRenderer } from '../../core/device/media.types';

const LETTER_PAGE_SIZE = { width: 612, height: 792 };
const A4_PAGE_SIZE = { width: 595, height: 842 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'PR', 'CL', 'CO'];
/** A page box of exactly the paper's height can round up and add a blank page. */
const PAGE_HEIGHT_TOLERANCE_PT = 2;

export interface PdfDocument {
  title: string;
  /** Without the extension. */
  fileName: string;
  pageSize: ImageSize;
  /** Emitted unescaped, so it must not contain user text. */
  css: string;
  /** Each becomes one `section.page`: a positioned box of `pageSize` that clips its overflow. */
  pages: readonly SafeHtml[];
}

/** Portrait, in points. */
export function getPageSize(country: string): ImageSize {
  return LETTER_COUNTRIES.includes(country) ? LETTER_PAGE_SIZE : A4_PAGE_SIZE;
}

export function buildPdfHtml(
  { title, pageSize, css, pages }: PdfDocument,
  fontFaceCss: string,
): string {
  // WebKit prints 1.25 CSS pixels a point and Chromium 1.33. Both shrink a wider document to the
  // paper, so `min-width` gives them the same scale. iOS also enlarges small text by default.
  const baseCss = `
    @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { min-width: ${pageSize.width}pt; font-family: Inter, sans-serif; -webkit-text-size-adjust: none; }
    h1, h2 { font-family: Fraunces, serif; font-weight: 600; }
    .page {
      position: relative; width: 100%; overflow: hidden; page-break-inside: avoid;
      aspect-ratio: ${pageSize.width} / ${pageSize.height - PAGE_HEIGHT_TOLERANCE_PT};
    }
    .page + .page { page-break-before: always; }`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${new SafeHtml(`<style>${fontFaceCss}${baseCss}${css}</style>`)}
      </head>
      <body>
        ${pages.map(page => html`<section class="page">${page}</section>`)}
      </body>
    </html>`.markup;
}

/** Returns the URI of a temporary PDF file. Its CSS can use `Fraunces` and `Inter`. */
export async function renderPdfDocument(
  pdfRenderer: PdfRenderer,
  pdfDocument: PdfDocument,
): Promise<string> {
  const { fileName, pageSize } = pdfDocument;
  const markup = buildPdfHtml(pdfDocument, await pdfRenderer.getFontFaceCss());
  return pdfRenderer.renderPdf({ html: markup, fileName, pageSize });
}
