import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createImage } from '../support/photoUpload';
import { expect, test } from './support/fixtures';
import { addPost, chooseFromLibrary, pushPublishedPost, takePhoto } from './support/posts';
import { createAccount, getServerUrl, listServerRecords, pushRecord } from './support/serverApi';

async function listPublicPosts(account) {
  const response = await fetch(getServerUrl(`/public/${account.stylist.handle}`));
  return (await response.json()).posts;
}

async function openPortfolio(phone, account) {
  await phone.launch(account);
  await phone.openTab('Portfolio');
}

test('acceptance check 8: the public link shows only the public post, with no client details', async ({
  phone,
  context,
}) => {
  const account = await createAccount();
  await pushRecord(account, 'client', {
    name: 'Maya Chen',
    phone: '+13125550101',
    allergyTags: ['Latex'],
  });
  await openPortfolio(phone, account);
  await addPost(phone, 'Secret trial', 'private');
  await phone.tap('Add post');
  await takePhoto(phone, 'before');
  await takePhoto(phone, 'after');
  await phone.getField('Caption').fill('Silver lob');
  await phone.page.getByRole('switch', { name: 'Show on public page' }).click();
  await phone.tap(/^Client/);
  await phone.tap(/Maya Chen/);
  await phone.tap('Save post');
  await expect.poll(() => listPublicPosts(account)).toHaveLength(1);

  await phone.tap('Share');
  await phone.tap('Share link');
  const visitorPage = await context.newPage();
  await visitorPage.goto((await phone.getOutput()).sharedTexts[0]);
  await expect(visitorPage.getByText('Silver lob').first()).toBeVisible();
  expect(await visitorPage.content()).not.toMatch(/Secret trial|Maya|3125550101|Latex/);
});

test('acceptance check 12: Lookbook opens the upsell, and makes a PDF after the upgrade', async ({
  phone,
}) => {
  const account = await createAccount({ plan: 'free' });
  await pushPublishedPost(account);
  await openPortfolio(phone, account);
  await phone.tap('Lookbook');
  await phone.tap('Start Pro');
  await expect(phone.getButton('Share PDF')).toBeVisible({ timeout: 60_000 });
  await phone.tap('Share PDF');

  const { fileName, content } = await phone.readSharedFile();
  expect(fileName).toBe(`${account.stylist.handle}-lookbook.pdf`);
  // The cover, one page of posts and the business page.
  expect(content.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});

test('the eleventh free post opens the upsell and keeps the draft', async ({ phone }) => {
  const account = await createAccount({ plan: 'free' });
  for (let index = 0; index < 10; index++)
    await pushRecord(account, 'post', { afterPhotoId: randomUUID() });
  await openPortfolio(phone, account);
  await phone.tap('Add post');
  await takePhoto(phone, 'after');
  await phone.getField('Caption').fill('Eleventh look');
  await phone.page.getByRole('switch').click();
  await phone.tap('Save post');
  await expect(phone.getButton('Start Pro')).toBeVisible();
  expect(await listServerRecords(account, 'post')).toHaveLength(10);

  await phone.tap('Start Pro');
  await phone.tap('Save post');
  await expect.poll(() => listPublicPosts(account)).toMatchObject([{ caption: 'Eleventh look' }]);
});

test('a private photo never leaves the phone', async ({ phone, secondPhone }) => {
  const account = await createAccount();
  let uploadCount = 0;
  phone.page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith('/media')) uploadCount++;
  });
  await openPortfolio(phone, account);
  await addPost(phone, 'Secret trial', 'private');
  // The upload of a later public post shows that the queue has run.
  await addPost(phone, 'Silver lob', 'public');
  await expect.poll(() => listPublicPosts(account)).toHaveLength(1);
  expect(uploadCount).toBe(1);

  await openPortfolio(secondPhone, account);
  await expect(secondPhone.getButton(/Secret trial/)).toContainText('on the phone that took it');
});

test('a public post that is added offline uploads after a restart and a reconnect', async ({
  phone,
}) => {
  const account = await createAccount();
  await openPortfolio(phone, account);
  await phone.changeSettings({ isOnline: false });
  await addPost(phone, 'Silver lob', 'public');
  await phone.restart();
  await phone.openTab('Portfolio');
  await expect(phone.getButton(/Silver lob/)).toContainText('Waiting');
  await phone.changeSettings({ isOnline: true });
  await expect.poll(() => listPublicPosts(account)).toHaveLength(1);
});

test('a rotated library photo is cropped upright to where it was dragged', async ({ phone }) => {
  // Stored as landscape with a white left half. Upright, the white half is at the top.
  const whiteHalf = { create: { width: 600, height: 400, channels: 3, background: '#ffffff' } };
  const buffer = await createImage(1200, 400)
    .composite([{ input: whiteHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const account = await createAccount();
  await openPortfolio(phone, account);
  await phone.tap('Add post');
  await phone.tap('Add after photo');
  await chooseFromLibrary(phone, buffer);
  await phone.page.getByTestId('crop-frame').hover({ position: { x: 100, y: 10 } });
  await phone.page.mouse.down();
  await phone.page.mouse.move(120, 700, { steps: 20 });
  await phone.page.mouse.up();
  await phone.tap('Use photo');
  await phone.page.getByRole('switch').click();
  await phone.tap('Save post');
  await expect.poll(() => listPublicPosts(account)).toHaveLength(1);

  const [{ afterUrl }] = await listPublicPosts(account);
  const photo = sharp(await (await fetch(afterUrl)).arrayBuffer());
  expect(await photo.metadata()).toMatchObject({ width: 400, height: 500 });
  expect((await photo.stats()).channels[2].min).toBeGreaterThan(240);
});

test('dragging the slider moves its divider', async ({ phone }) => {
  const account = await createAccount();
  await pushPublishedPost(account);
  await openPortfolio(phone, account);
  await phone.tap(/Copper gloss/);
  await phone.page.getByTestId('before-after-slider').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(80, 320, { steps: 10 });
  await phone.page.mouse.up();
  const divider = phone.page.getByTestId('before-after-divider');
  await expect.poll(async () => (await divider.boundingBox()).x).toBeLessThan(100);
});

test('deleting a post removes it from the grid and the public page', async ({ phone }) => {
  const account = await createAccount();
  await pushPublishedPost(account);
  await openPortfolio(phone, account);
  await phone.tap(/Copper gloss/);
  await phone.tap('More actions');
  await phone.tap('Delete post');
  await phone.tap('Delete');
  await expect(phone.getText('Show off your work')).toBeVisible();
  await expect.poll(() => listPublicPosts(account)).toEqual([]);
});

test('Studio exports a Pro layout as a 1080 × 1920 story after the upgrade', async ({ phone }) => {
  const account = await createAccount({ plan: 'free' });
  await pushPublishedPost(account);
  await openPortfolio(phone, account);
  await phone.tap(/Copper gloss/);
  await phone.tap('Studio');
  await phone.page.getByRole('radio', { name: 'Story' }).click();
  await phone.page.getByRole('radio', { name: 'Inset' }).click();
  await phone.tap('Unlock with Pro');
  await phone.tap('Start Pro');
  await phone.tap('Share image');
  const { content } = await phone.readSharedFile();
  expect(await sharp(content).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
});
