import path from 'node:path';
import { test as base } from '../e2e/support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 450;

export interface ScreenshotOptions {
  /** Pass it to `createAccount`. */
  themeId: number;
}

export const test = base.extend<ScreenshotOptions & { capture: (name: string) => Promise<void> }>({
  themeId: [1, { option: true }],

  /** Saves `screenshots/<project>/<spec>-<name>.png` once animations and images have settled. */
  async capture({ page }, use, testInfo) {
    const area = path.basename(testInfo.file, '.spec.ts');
    await use(async name => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, testInfo.project.name, `${area}-${name}.png`),
      });
    });
  },
});
