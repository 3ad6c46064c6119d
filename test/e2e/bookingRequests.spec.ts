import { expect, test } from './support/fixtures';
import { createAccount, getServerUrl, listServerRecords, pushRecord } from './support/serverApi';
import { submitRequest } from './support/workday';

test('acceptance check 9: a request from the public page is pending, and Accept books it', async ({
  phone,
  browser,
}) => {
  const account = await createAccount();
  await phone.launch(account);

  const publicPage = await browser.newPage();
  await publicPage.goto(getServerUrl(`/@${account.stylist.handle}`));
  await publicPage.getByRole('link', { name: 'Request booking' }).first().click();
  await publicPage.getByLabel('Service', { exact: true }).fill('Balayage');
  await publicPage.getByLabel('Preferred date and time').fill('2027-04-15T10:00');
  await publicPage.getByLabel('Your name').fill('Lily Vega');
  await publicPage.getByLabel('Mobile number').fill('(773) 555-0142');
  await publicPage.getByRole('button', { name: 'Send request' }).click();
  await expect(publicPage.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await publicPage.close();

  await phone.sync();
  await phone.tap(/Lily Vega/);
  await expect(phone.page.getByRole('tab', { name: 'Pending · 1' })).toBeVisible();
  await phone.tap('Accept: Lily Vega');
  await phone.tap('Save appointment');

  await expect(phone.getButton('Send confirmation')).toBeEnabled();
  await expect
    .poll(() => listServerRecords(account, 'appointment'))
    .toMatchObject([{ service: 'Balayage', start: '2027-04-15T15:00:00.000Z', status: 'booked' }]);
});

test('only a request that arrives after the first sync is notified', async ({ phone, page }) => {
  const account = await createAccount();
  await submitRequest(account, { name: 'Marcus Webb' });
  await phone.launch(account);
  await expect(phone.getButton(/Marcus Webb/)).toBeVisible();

  await submitRequest(account, { name: 'Lily Vega' });
  await phone.sync();
  await expect
    .poll(() => page.evaluate(() => window.foilioPreview.notifier.listDelivered()))
    .toMatchObject([{ body: 'Lily Vega asked for Balayage, Thu, Apr 15 at 10:00 AM.' }]);
});

test('a decline offers a text and can be undone', async ({ phone, page }) => {
  const account = await createAccount();
  await submitRequest(account);
  await phone.launch(account);
  await phone.tap(/Lily Vega/);
  await phone.tap('Decline: Lily Vega');
  await phone.tap('Send text');
  await expect
    .poll(async () => (await phone.getOutput()).composedTexts)
    .toEqual([{ phone: '+17735550142', body: expect.stringContaining('Thu, Apr 15 at 10:00 AM') }]);

  await page.getByRole('tab', { name: 'Declined' }).click();
  await phone.tap('Undo decline: Lily Vega');
  await expect(page.getByRole('tab', { name: 'Pending · 1' })).toBeVisible();
});

test('Other time books an open time, and its text says that the time changed', async ({
  phone,
  page,
}) => {
  const account = await createAccount();
  await submitRequest(account);
  await phone.launch(account);
  await phone.tap(/Lily Vega/);
  await phone.tap('Other time: Lily Vega');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: '2:00 PM', exact: true })
    .first()
    .click();
  await phone.tap('Save appointment');
  await expect(phone.getText('Request accepted')).toBeVisible();

  await phone.tap('Send confirmation');
  await expect
    .poll(async () => (await phone.getOutput()).composedTexts)
    .toEqual([
      {
        phone: '+17735550142',
        body: expect.stringContaining('Thu, Apr 15 at 2:00 PM for you instead'),
      },
    ]);
});

test('a request with a client’s phone and another name needs a choice of client', async ({
  phone,
  page,
}) => {
  const account = await createAccount();
  await pushRecord(account, 'client', { name: 'Rosa Vega', phone: '+17735550142' });
  await submitRequest(account);
  await phone.launch(account);
  await phone.tap(/Lily Vega/);
  await phone.tap('Accept: Lily Vega');
  await phone.tap('Save appointment');
  await expect(phone.getText('Choose a client, or add a new one.')).toBeVisible();

  await page.getByRole('radio', { name: 'New client' }).click();
  await phone.tap('Save appointment');
  await expect(phone.getText('Request accepted')).toBeVisible();
});
