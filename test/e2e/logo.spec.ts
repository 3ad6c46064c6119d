import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { chooseFromLibrary } from './support/posts';
import { createAccount, getServerUrl } from './support/serverApi';

/** Three times as wide as it is tall, and transparent except for a red square at its left end. */
const WORDMARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300">
  <rect width="300" height="300" fill="#f00" />
</svg>`;

/** Saves the wordmark as the logo. Returns a function that reads a pixel of the published file. */
async function publishWordmark(phone: Phone, backgroundLabel?: string) {
  const account = await createAccount();
  await phone.launch(account);
  await phone.openTab('Portfolio');
  await phone.tap('Share');
  await phone.tap(/Edit your page/);
  await phone.tap('Add logo');
  await chooseFromLibrary(phone, await sharp(Buffer.from(WORDMARK_SVG)).png().toBuffer());
  if (backgroundLabel) await phone.page.getByRole('tab', { name: backgroundLabel }).click();
  await phone.tap('Use photo');
  await expect(phone.getButton('Change logo')).toBeVisible();
  await phone.tap(/^Save/);

  async function fetchLogoUrl() {
    const response = await fetch(getServerUrl(`/public/${account.stylist.handle}`));
    return (await response.json()).logoUrl;
  }
  await expect.poll(fetchLogoUrl).toBeTruthy();
  const content = await (await fetch(await fetchLogoUrl())).arrayBuffer();
  return async (left: number, top: number) => [
    ...(await sharp(content).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
  ];
}

test('the transparent background of a logo becomes white', async ({ phone }) => {
  const readPixel = await publishWordmark(phone);
  expect(await readPixel(400, 270)).toEqual([255, 255, 255]);
});

test('a wide logo on black keeps its ends', async ({ phone }) => {
  const readPixel = await publishWordmark(phone, 'On black');
  const [red, green] = await readPixel(60, 270);
  expect(red - green).toBeGreaterThan(240);
  expect(await readPixel(400, 270)).toEqual([0, 0, 0]);
});
