import type { Page } from '@playwright/test';
import { createUniqueName, signIn } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { addPost, takePhoto } from './support/posts';
import { getServerUrl } from './support/serverApi';

async function completeBusinessSetup(phone: Phone, handle: string) {
  await phone.getField('Business name').fill('Juniper Hair');
  await phone.getField('Handle').fill(handle);
  await phone.page.getByRole('radio', { name: 'Sage' }).click();
  await phone.tap('Add logo');
  await phone.tap('Take photo');
  await phone.tap('Use photo');
  await phone.tap(/^Time zone/);
  await phone.page.getByRole('searchbox').fill('Chicago');
  await phone.tap(/^Chicago/);
  await phone.getField('Rent amount').fill('150');
  await phone.page.getByRole('radio', { name: 'Weekly' }).click();
  await phone.tap('Open my book');
}

async function requestBooking(visitorPage: Page) {
  await visitorPage.getByRole('link', { name: 'Book this look' }).click();
  await visitorPage.getByLabel('Service', { exact: true }).fill('Balayage');
  await visitorPage.getByLabel('Preferred date and time').fill('2027-04-13T15:00');
  await visitorPage.getByLabel('Your name').fill('Lily Vega');
  await visitorPage.getByLabel('Mobile number').fill('(773) 555-0142');
  await visitorPage.getByRole('button', { name: 'Send request' }).click();
}

test('a portfolio post turns into a booked appointment', async ({
  phone,
  secondPhone,
  browser,
  request,
}) => {
  const handle = createUniqueName();
  const email = `${handle}@foilio.test`;
  const getPublicProfile = async () =>
    (await request.get(getServerUrl(`/public/${handle}`))).json();
  const visitorPage = await browser.newPage();

  await test.step('the stylist signs in and completes Business Setup', async () => {
    await phone.launch();
    await signIn(phone, email);
    await completeBusinessSetup(phone, handle);
    await expect(phone.getText('No appointments today')).toBeVisible();
    await expect.poll(getPublicProfile).toMatchObject({ themeId: 5, logoUrl: expect.any(String) });
  });

  await test.step('she publishes a post and shares her link', async () => {
    await phone.openTab('Portfolio');
    await addPost(phone, 'Secret trial', 'private');
    await phone.tap('Add post');
    await takePhoto(phone, 'before');
    await takePhoto(phone, 'after');
    await phone.getField('Caption').fill('Rose gold');
    await phone.page.getByRole('switch', { name: 'Show on public page' }).click();
    await phone.tap('Save post');
    await expect.poll(getPublicProfile).toMatchObject({ posts: [{ caption: 'Rose gold' }] });
    await phone.tap('Share');
    await phone.tap('Share link');
    await phone.tap('Back');
  });

  await test.step('a visitor sees only the public post and sends a request', async () => {
    await visitorPage.goto((await phone.getOutput()).sharedTexts[0]);
    await expect(visitorPage.getByText('Secret trial')).toHaveCount(0);
    await requestBooking(visitorPage);
    await expect(visitorPage.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  });

  await test.step('the request is pending on Today, and Accept books it', async () => {
    await phone.openTab('Today');
    await phone.sync();
    await phone.tap(/Lily Vega/);
    await phone.tap('Accept: Lily Vega');
    await phone.tap('Save appointment');
    await expect(phone.getButton('Send confirmation')).toBeEnabled();
    await phone.sync();
  });

  await test.step('the client and the appointment reach a second device', async () => {
    await secondPhone.launch();
    await signIn(secondPhone, email);
    await expect(secondPhone.getText('3:00–4:00 PM')).toBeVisible();
    await secondPhone.openTab('Clients');
    await expect(secondPhone.getButton(/Lily Vega/)).toBeVisible();
  });
  await visitorPage.close();
});
