import { expect, test } from './support/fixtures';
import { createAccount, listServerRecords, pushRecord } from './support/serverApi';
import { pushBooking } from './support/workday';

test('the next client’s last formula is one tap from launch', async ({ phone }) => {
  await phone.launch(await createAccount({ hasSalonData: true }));
  await expect(phone.getButton(/Next · in .*Maya Chen.*latex/i)).toBeVisible();
  await phone.tap('Last formula');
  await expect(phone.getText('30 g 6N + 10 g 6A')).toBeVisible();
});

test('Today does not claim to be empty before the first sync', async ({ phone }) => {
  await phone.launch(await createAccount(), { isOnline: false });
  await expect(phone.getText('Waiting for your book')).toBeVisible();
  await expect(phone.getText('No appointments today')).toBeHidden();

  await phone.changeSettings({ isOnline: true });
  await expect(phone.getText('No appointments today')).toBeVisible();
  await expect(phone.getButton('Add appointment')).toBeVisible();
});

test('Today flags an overlap that arrives through sync', async ({ phone }) => {
  const account = await createAccount();
  await pushBooking(account, { name: 'Maya Chen' }, '2027-04-15T15:00:00Z');
  await phone.launch(account);
  await pushBooking(account, { name: 'Theo Park' }, '2027-04-15T15:30:00Z');
  await phone.sync();
  await expect(phone.getText(/Maya Chen and Theo Park overlap on Thu, Apr 15/)).toBeVisible();
});

test('the checklist leads through services and hours', async ({ phone, page }) => {
  await phone.launch(await createAccount());
  await phone.tap(/Add services and hours/);
  await phone.tap('Choose common services');
  await page.getByRole('checkbox', { name: /Skin fade/ }).click();
  await phone.tap('Add 1 service');
  await expect(phone.getButton(/Skin fade.*\$45/)).toBeVisible();
  await phone.tap('Back');

  await phone.tap(/Next, set your working hours/);
  await phone.tap('Set my hours');
  await phone.pickDateTime('Until', '17:00');
  await phone.tap('Save hours');
  await expect(phone.getButton('Saturday: 9:00 AM–5:00 PM')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getText('1 of 4 done')).toBeVisible();
});

test('time off names the appointments inside it, and saves', async ({ phone }) => {
  const account = await createAccount();
  await pushBooking(account, { name: 'Maya Chen' }, '2027-04-22T15:00:00Z');
  await phone.launch(account);
  await phone.openTab('More');
  await phone.tap(/Working hours/);
  await phone.tap('Add time off');
  await phone.pickDateTime('First day', '2027-04-20');
  await phone.pickDateTime('Last day', '2027-04-22');
  await expect(phone.getButton(/Maya Chen/)).toBeVisible();
  await phone.tap('Save time off');
  await expect(phone.getText('Apr 20 – Apr 22')).toBeVisible();
});

test('deleting a service removes it from the menu and the server', async ({ phone }) => {
  const account = await createAccount();
  await pushRecord(account, 'service', { name: 'Gloss', durationMin: 60 });
  await phone.launch(account);
  await phone.openTab('More');
  await phone.tap(/Services/);
  await phone.tap(/Gloss/);
  await phone.tap('Delete service');
  await phone.tap('Delete');
  await expect(phone.getText('Build your service menu')).toBeVisible();
  await expect.poll(() => listServerRecords(account, 'service')).toEqual([]);
});

test('a walk-in shows on Today with the day’s revenue', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.tap('Walk-in');
  await phone.getField('Price').fill('25');
  await phone.tap('Save visit');
  await expect(phone.getButton(/Today so far.*1 visit.*\$25/)).toBeVisible();
});
