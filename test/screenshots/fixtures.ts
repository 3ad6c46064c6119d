import path from 'node:path';
import { findAccessibilityProblems } from '../e2e/support/accessibility';
import { test as base, expect } from '../e2e/support/fixtures';
import { scaleText } from './scaleText';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 450;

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
    await use(async name => {
      const outputPath = path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${area}-${name}.png`);
      const isApp = page.url().includes('?app');
      await page.waitForTimeout(SETTLE_DELAY_MS);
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
