import { createUniqueName, openSettings, signIn } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { createAccount, getServerUrl, listServerRecords } from './support/serverApi';

test('syncs a chosen theme', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await openSettings(phone);
  await phone.tap(/^Theme/);
  await phone.page.getByRole('radio', { name: 'Noir' }).click();
  await expect.poll(() => listServerRecords(account, 'stylist')).toMatchObject([{ themeId: 13 }]);
});

test('shows a changed handle after saving the profile', async ({ phone }) => {
  const handle = createUniqueName();
  await phone.launch(await createAccount());
  await phone.openTab('More');
  await phone.tap(/^Juniper Hair/);
  await phone.getField('Handle').fill(handle);
  await phone.tap('Save');
  await expect(phone.getButton(new RegExp(`@${handle}`))).toBeVisible();
});

test('sends an offline change after signing out and in again', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account, { isOnline: false });
  await openSettings(phone);
  await phone.tap(/^Birthday reminder time/);
  await phone.page.getByRole('radio', { name: '7:00 AM' }).click();
  await phone.tap(/^Sign out/);
  await phone.tap('Sign out');
  await expect(phone.getField('Email')).toBeVisible();

  await phone.changeSettings({ isOnline: true });
  await signIn(phone, account.email);
  await expect
    .poll(() => listServerRecords(account, 'stylist'))
    .toMatchObject([{ birthdayReminderHour: 7 }]);
});

test('ends the session on the server when signing out', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await openSettings(phone);
  await phone.tap(/^Sign out/);
  await phone.tap('Sign out');
  await expect(() =>
    expect(listServerRecords(account, 'stylist')).rejects.toThrow('returned 401'),
  ).toPass();
});

test('counts unsynced changes before removing the account from the phone', async ({ phone }) => {
  await phone.launch(await createAccount(), { isOnline: false });
  await openSettings(phone);
  await phone.tap(/^Birthday reminder time/);
  await phone.page.getByRole('radio', { name: '7:00 AM' }).click();
  await phone.tap(/^Remove from this phone/);
  await expect(phone.getText('1 change hasn’t synced')).toBeVisible();
});

test('deletes the account from the server and the phone', async ({ phone, request }) => {
  const account = await createAccount();
  await phone.launch(account);
  await openSettings(phone);
  await phone.tap('Delete account');
  await expect(phone.getText('This can’t be undone')).toBeVisible();
  await phone.tap('Delete account');
  await phone.tap('Delete everything');

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  expect(await phone.listStoredFiles()).toEqual([]);
  expect((await request.get(getServerUrl(`/public/${account.stylist.handle}`))).status()).toBe(404);
});
