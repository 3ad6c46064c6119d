import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { Phone } from '../e2e/support/Phone';
import { test } from './fixtures';

/** Chromium's PDF viewer reports no event when it has drawn a page. */
const PDF_VIEWER_DELAY_MS = 3000;

export async function waitForPdfPreview(phone: Phone): Promise<void> {
  await expect(phone.getButton('Share PDF')).toBeVisible({ timeout: 240_000 });
  await phone.page.waitForTimeout(PDF_VIEWER_DELAY_MS);
}

/** Presses a share button and saves the shared file under `screenshots/<project>/exports`. */
export async function saveExport(phone: Phone, buttonName: string | RegExp, fileName: string) {
  const countFiles = async () => (await phone.getOutput()).sharedFiles.length;
  const previousCount = await countFiles();
  await phone.tap(buttonName);
  await expect.poll(countFiles).toBe(previousCount + 1);
  const directory = path.join(__dirname, '../../screenshots', test.info().project.name, 'exports');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, fileName), (await phone.readSharedFile()).content);
}
