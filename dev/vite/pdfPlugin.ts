import { json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import type { Connect, Plugin } from 'vite';
import { findChromium } from '../findChromium';

const POINTS_PER_INCH = 72;

interface PdfRequest {
  html: string;
  pageSize: { width: number; height: number };
}

async function renderPdf({ html, pageSize }: PdfRequest): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${pageSize.width / POINTS_PER_INCH}in`,
      height: `${pageSize.height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

function addPdfRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/render-pdf', (request, response, next) => {
    json(request)
      .then(body => renderPdf(body as PdfRequest))
      .then(pdf => response.setHeader('content-type', 'application/pdf').end(pdf), next);
  });
}

/** A page cannot print itself to a file, so the preview's PDF renderer calls this route. */
export const pdfPlugin: Plugin = {
  name: 'pdf',
  configureServer: addPdfRoute,
  configurePreviewServer: addPdfRoute,
};
