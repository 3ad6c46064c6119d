import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { ScreenshotOptions } from './fixtures';

const SIGNATURE_THEME_ID = 1;
const NOIR_THEME_ID = 13;

export default defineConfig<ScreenshotOptions>(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 300_000,
  projects: [
    { name: 'phone', use: { themeId: SIGNATURE_THEME_ID } },
    { name: 'phone-dark', use: { themeId: NOIR_THEME_ID } },
    { name: 'small', use: { themeId: SIGNATURE_THEME_ID, viewport: { width: 320, height: 568 } } },
    {
      name: 'tablet',
      use: { themeId: SIGNATURE_THEME_ID, viewport: { width: 1024, height: 1366 } },
    },
    { name: 'large-text', use: { themeId: SIGNATURE_THEME_ID, textScale: 2 } },
  ],
});
