import { expect, type Locator, type Page } from '@playwright/test';
import type {} from '../../../dev/preview/PreviewControls';
import type { PreviewSettings } from '../../../dev/preview/previewState';
import type { DevAccount } from '../../../dev/seed/createDevAccount';
import { TEST_NOW } from '../../support/testClock';

type TabName = 'Today' | 'Clients' | 'Calendar' | 'Portfolio' | 'More';

/** Operates the app in the preview. Locators match only what is on the front screen. */
export class Phone {
  readonly uncaughtErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.uncaughtErrors.push(error));
  }

  /** Starts the app at `TEST_NOW`. With an account, it signs in and waits for the first sync. */
  async launch(account?: DevAccount, settings: Partial<PreviewSettings> = {}): Promise<void> {
    const state = { clockOffsetMs: Date.parse(TEST_NOW) - Date.now(), ...settings };
    await this.page.addInitScript(
      storage => {
        if (!location.search.includes('app') || localStorage.getItem('previewSettings')) return;
        for (const [key, value] of Object.entries(storage))
          localStorage.setItem(key, JSON.stringify(value));
      },
      { previewSettings: { state, version: 0 }, ...(account && { credentials: account }) },
    );
    const firstSync = account && settings.isOnline !== false && this.waitForSync();
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}/?app&insets`);
    await firstSync;
    await this.waitForApp();
  }

  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForApp();
  }

  /** Brings the app to the foreground, which syncs. */
  async sync(): Promise<void> {
    await Promise.all([
      this.waitForSync(),
      this.page.evaluate(() => window.foilioPreview.setAppState('active')),
    ]);
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .visible();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** A string matches the whole accessible name. Use a pattern for a row with several texts. */
  tap(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  openTab(name: TabName): Promise<void> {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.tap(new RegExp(`^${label}:`));
    await this.page.getByLabel('Picked value').fill(value);
    await this.page.getByRole('dialog').last().getByRole('button', { name: 'Done' }).click();
  }

  changeSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate(values => window.foilioPreview.changeSettings(values), changes);
  }

  setNow(instant: string): Promise<void> {
    return this.page.evaluate(value => window.foilioPreview.setNow(value), instant);
  }

  getOutput() {
    return this.page.evaluate(() => window.foilioPreview.output);
  }

  /** The paths of every database and photo on the phone. */
  listStoredFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map(name => caches.open(name)));
      const requests = await Promise.all(stores.map(store => store.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
  }

  /** Waits for the app to share a file, and returns the latest one. */
  async readSharedFile(): Promise<{ fileName: string; content: Buffer }> {
    await expect.poll(async () => (await this.getOutput()).sharedFiles.length).toBeGreaterThan(0);
    const { fileName, uri } = (await this.getOutput()).sharedFiles.slice(-1)[0];
    const bytes = await this.page.evaluate(async url => (await fetch(url)).bytes(), uri);
    return { fileName, content: Buffer.from(bytes) };
  }

  private async waitForSync(): Promise<void> {
    const response = await this.page.waitForResponse(
      candidate => candidate.url().endsWith('/sync') && candidate.request().method() === 'POST',
    );
    await response.finished();
  }

  private async waitForApp(): Promise<void> {
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }
}
