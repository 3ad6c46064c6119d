import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { chooseFromLibrary, pushPublishedPost, takePhoto } from '../e2e/support/posts';
import { createAccount, listServerRecords, pushRecord } from '../e2e/support/serverApi';
import { saveExport, waitForPdfPreview } from './exports';
import { test } from './fixtures';

const LAYOUTS = ['Side by side', 'Split', 'Stacked', 'Inset', 'Prints', 'Cover'];
const FORMATS = ['Post 4:5', 'Square', 'Story'];
const WORDMARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="360">
  <text x="450" y="250" font-family="serif" font-size="230" text-anchor="middle" fill="#2f5d46">Juniper</text>
</svg>`;
const LONG_CAPTION =
  'A full color correction from box-dye black to a dimensional copper, with a root melt, face-framing pieces and a gloss, over two long appointments and a lot of tea';

test('filled portfolio', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ plan: 'pro', hasSalonData: true, themeId });
  await phone.launch(account);
  await phone.openTab('Portfolio');
  for (const caption of [/Honey balayage/, /Copper gloss/, /Caramel curls/, /Icy blonde/]) {
    await expect(phone.getButton(caption).locator('img')).toHaveCount(2);
  }
  await capture('grid');
  await phone.tap(/^Results:/);
  await capture('results');
  await phone.tap('Share your page');
  await phone.tap(/Edit your page/);
  await phone.tap('Add logo');
  await chooseFromLibrary(phone, await sharp(Buffer.from(WORDMARK_SVG)).png().toBuffer());
  await phone.getButton('Use photo').hover();
  await capture('logo-crop');
  await phone.tap('Use photo');
  await expect(phone.getButton('Change logo')).toBeVisible();
  await phone.tap(/^Save/);
  await expect(phone.getButton('Copy link')).toBeVisible();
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
  await waitForPdfPreview(phone);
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
  await phone.tap(/Untitled post/);
  await capture('detail-placeholder');
  await phone.tap('Studio');
  await capture('studio-placeholder');
  await phone.tap('Choose a post');
  await capture('studio-picker');
  await phone.page.getByRole('dialog').getByText(LONG_CAPTION).click();
  await capture('studio-after-only');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Lookbook');
  await waitForPdfPreview(phone);
  await saveExport(phone, 'Share PDF', 'lookbook-after-only.pdf');
  await capture('lookbook-skipped');
});

test('offline without the photos', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ plan: 'pro', themeId });
  await pushPublishedPost(account, { isPublic: false });
  await pushPublishedPost(account, { caption: 'Copper refresh' });
  await phone.launch(account);
  await phone.changeSettings({ isOnline: false });
  await phone.page.route('**/media/**', route => route.abort());
  await phone.openTab('Portfolio');
  await capture('grid-offline');
  await phone.tap(/^Results:/);
  await capture('results-offline');
  await phone.tap('Back');
  await phone.tap('Lookbook');
  await expect(phone.getButton('Try again')).toBeVisible();
  await capture('lookbook-offline');
  await phone.tap('Back');
  await phone.tap(/Copper gloss/);
  await phone.tap('Studio');
  await expect(phone.getButton('Try again')).toBeVisible();
  await capture('studio-offline');
  await phone.page.unroute('**/media/**');
  await phone.changeSettings({ isOnline: true });
  await phone.tap('Try again');
  await expect(phone.getButton('Share image')).toBeEnabled();
  await capture('studio-private');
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
  await waitForPdfPreview(phone);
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
  await expect(phone.getText('No public posts yet')).toBeVisible();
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
