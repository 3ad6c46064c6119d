import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { Phone } from '../e2e/support/Phone';
import { pushPublishedPost, takePhoto } from '../e2e/support/posts';
import {
  createAccount,
  getServerUrl,
  listServerRecords,
  pushRecord,
} from '../e2e/support/serverApi';
import { test } from './fixtures';

const LAYOUTS = ['Side by side', 'Split', 'Stacked', 'Inset', 'Prints', 'Cover'];
const FORMATS = ['Post 4:5', 'Square', 'Story'];
const LONG_CAPTION =
  'A full color correction from box-dye black to a dimensional copper, with a root melt, face-framing pieces and a gloss, over two long appointments and a lot of tea';

/** Presses a share button and saves the shared file under `screenshots/<project>/exports`. */
async function saveExport(phone: Phone, buttonName: string | RegExp, fileName: string) {
  const countFiles = async () => (await phone.getOutput()).sharedFiles.length;
  const previousCount = await countFiles();
  await phone.tap(buttonName);
  await expect.poll(countFiles).toBe(previousCount + 1);
  const directory = path.join(__dirname, '../../screenshots', test.info().project.name, 'exports');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, fileName), (await phone.readSharedFile()).content);
}

test('filled portfolio', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ plan: 'pro', hasSalonData: true, themeId });
  await fetch(getServerUrl(`/@${account.stylist.handle}`));
  await phone.launch(account);
  await phone.openTab('Portfolio');
  await capture('grid');
  await phone.tap(/^Results:/);
  await capture('results');
  await phone.tap('Share your page');
  await phone.tap(/Edit your page/);
  await phone.tap('Add logo');
  await phone.tap('Take photo');
  await phone.getButton('Use photo').hover();
  await capture('logo-crop');
  await phone.tap('Use photo');
  await expect(phone.getButton('Change logo')).toBeVisible();
  await phone.tap(/^Save/);
  await capture('share-link');
  await saveExport(phone, /Print or save/, 'qr-code.png');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/Honey balayage/);
  await capture('detail');
  await phone.getButton(/Maya Chen/).scrollIntoViewIfNeeded();
  await capture('detail-end');
  await phone.tap('Edit');
  await capture('edit');
  await phone.getText('Maya Chen').scrollIntoViewIfNeeded();
  await capture('edit-end');
  await phone.tap('Close');
  await phone.tap('More actions');
  await capture('menu');
  await phone.tap('Delete post');
  await capture('delete');
  await phone.tap('Cancel');
  await phone.tap('Studio');
  await saveExport(phone, 'Share image', 'logo.png');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Lookbook');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await capture('lookbook-progress');
  await saveExport(phone, 'Share PDF', 'lookbook.pdf');
  await capture('lookbook');
});

test('first post', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }), { allowsPhotos: false });
  await phone.openTab('Portfolio');
  await capture('empty');
  await phone.tap(/^Results:/);
  await capture('results-empty');
  await phone.tap('Back');
  await phone.tap('Add post');
  await phone.tap('Add before photo');
  await capture('photo-sources');
  await phone.tap('Take photo');
  await phone.tap('Save post');
  await capture('new-errors');
  await phone.changeSettings({ allowsPhotos: true });
  await takePhoto(phone, 'before');
  await phone.tap('Add after photo');
  await phone.tap('Take photo');
  await phone.tap('Zoom in');
  await capture('crop');
  await phone.tap('Use photo');
  await phone.getField('Caption').fill(LONG_CAPTION);
  await phone.page.getByRole('switch').click();
  await phone.page.route('**/media', route => route.abort());
  await phone.tap('Save post');
  await phone.tap(/Not uploaded/);
  await capture('upload-failed');
  await phone.changeSettings({ isOnline: false });
  await phone.tap('Studio');
  await phone.page.getByRole('radio', { name: 'Cover' }).click();
  await capture('studio-free');
  await phone.tap('Back');
  await phone.tap('Back');
  await capture('grid-free');
  await phone.tap('Share');
  await capture('share-link-offline');
});

test('photos on another phone', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ plan: 'pro', themeId });
  await pushPublishedPost(account, { caption: LONG_CAPTION, beforePhotoId: null, beforeUrl: null });
  await pushRecord(account, 'post', { afterPhotoId: randomUUID(), isPublic: true });
  await phone.launch(account);
  await phone.openTab('Portfolio');
  await capture('grid-placeholder');
  await phone.tap(/Untitled look/);
  await capture('detail-placeholder');
  await phone.tap('Studio');
  await capture('studio-placeholder');
  await phone.tap('Choose a look');
  await capture('studio-picker');
  await phone.page.getByRole('dialog').getByText(LONG_CAPTION).click();
  await capture('studio-after-only');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Lookbook');
  await saveExport(phone, 'Share PDF', 'lookbook-after-only.pdf');
  await capture('lookbook-skipped');
});

test('lookbook of 200 posts', async ({ phone, themeId }) => {
  test.skip(test.info().project.name !== 'phone', 'The PDF does not depend on the viewport');
  const account = await createAccount({ plan: 'pro', themeId });
  await pushPublishedPost(account, { caption: LONG_CAPTION, tags: ['Red', 'Correction'] });
  const [{ id, ...post }] = await listServerRecords(account, 'post');
  for (let index = 1; index < 200; index++) await pushRecord(account, 'post', post);
  await phone.launch(account);
  await phone.openTab('Portfolio');
  await phone.tap('Lookbook');
  await expect(phone.getButton('Share PDF')).toBeVisible({ timeout: 240_000 });
  await saveExport(phone, 'Share PDF', 'lookbook-200-posts.pdf');
});

test('empty Studio and Lookbook', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }));
  await phone.openTab('More');
  await phone.tap(/Studio/);
  await capture('studio-empty');
  await phone.tap('Back');
  await phone.openTab('Portfolio');
  await phone.tap('Lookbook');
  await phone.tap('Close');
  await capture('lookbook-locked');
  await phone.tap('Unlock with Pro');
  await phone.tap('Start Pro');
  await expect(phone.getText('No public looks yet')).toBeVisible();
  await capture('lookbook-empty');
});

test('Studio exports', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ plan: 'pro', themeId });
  await pushPublishedPost(account);
  await phone.launch(account);
  await phone.openTab('Portfolio');
  await phone.tap(/Copper gloss/);
  await phone.tap('Studio');
  await expect(phone.getButton('Share image')).toBeEnabled();
  await capture('studio');
  for (const format of FORMATS) {
    await phone.page.getByRole('radio', { name: format }).click();
    for (const layout of LAYOUTS) {
      await phone.page.getByRole('radio', { name: layout }).click();
      const name = `${format} ${layout}`.toLowerCase().replace(/\W/g, '-');
      await saveExport(phone, 'Share image', `studio-${name}.png`);
    }
  }
  await capture('studio-story');
});
