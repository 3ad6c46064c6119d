import path from 'node:path';
import type { Page, Request } from '@playwright/test';
import { findAccessibilityProblems } from '../e2e/support/accessibility';
import { test as base, expect } from '../e2e/support/fixtures';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 450;
const MAX_SETTLE_COUNT = 12;

/** Returns a function that waits until no photo is being downloaded. */
function trackPhotoDownloads(page: Page): () => Promise<void> {
  const activeRequests = new Set<Request>();
  page.on('request', request => request.url().includes('/media/') && activeRequests.add(request));
  page.on('requestfinished', request => activeRequests.delete(request));
  page.on('requestfailed', request => activeRequests.delete(request));
  page.on('load', () => activeRequests.clear());
  return async () => {
    // A spec that holds a download open captures the loading state after this limit.
    for (let attempt = 0; attempt < MAX_SETTLE_COUNT; attempt++) {
      const wasIdle = activeRequests.size === 0;
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (wasIdle && activeRequests.size === 0) return;
    }
  };
}

export interface ScreenshotOptions {
  /** Pass it to `createAccount`. */
  themeId: number;
  textScale: number;
}

export const test = base.extend<ScreenshotOptions & { capture: (name: string) => Promise<void> }>({
  themeId: [1, { option: true }],
  textScale: [1, { option: true }],

  /** Saves `screenshots/<project>/<spec>-<name>.png`, and audits a screen of the app. */
  async capture({ page, textScale }, use, testInfo) {
    const area = path.basename(testInfo.file, '.spec.ts');
    const waitForPhotos = trackPhotoDownloads(page);
    await use(async name => {
      const outputPath = path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${area}-${name}.png`);
      const isApp = page.url().includes('?app');
      await waitForPhotos();
      if (isApp && textScale !== 1) {
        const restoreText = await scaleText(page, textScale);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: outputPath });
        await restoreText();
        return;
      }
      await page.screenshot({ path: outputPath });
      if (isApp) expect.soft(await findAccessibilityProblems(page), `${area}-${name}`).toEqual([]);
    });
  },
});
