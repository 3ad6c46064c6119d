import { strFromU8, unzipSync } from 'fflate';
import { backgroundApp, openSettings } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { openImport, pickImportFile } from './support/importFlows';
import { createAccount, listServerRecords, pushRecord } from './support/serverApi';

test('imports a workbook and reports its skipped row', async ({ phone }) => {
  await phone.launch(await createAccount());
  await openImport(phone);
  await pickImportFile(phone, 'vagaro.xlsx');
  await phone.tap('Preview clients');
  await phone.tap('Import 2 clients');
  await expect(phone.getText('Row 7 · A total, not a client')).toBeVisible();
  await phone.tap('See my clients');
  await expect(phone.getButton(/Renée Cole/)).toBeVisible();
});

test('imports with a corrected column and a chosen date order', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await openImport(phone);
  await pickImportFile(phone, 'list.csv', 'Who,Phone,DOB\nAna Ruiz,3125550164,03/04/1985');
  await phone.tap(/^Who/);
  await phone.page.getByRole('radio', { name: 'Full name' }).click();
  await phone.tap('Preview clients');
  await phone.tap(/Day first/);
  await phone.tap('Import 1 client');
  await expect
    .poll(() => listServerRecords(account, 'client'))
    .toMatchObject([{ name: 'Ana Ruiz', birthDay: 3, birthMonth: 4 }]);
});

test('imports only the chosen contacts, keeping the choice after going back', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await openImport(phone);
  await phone.tap(/^From your contacts/);
  await phone.page.getByRole('checkbox', { name: /Amelia Torres/ }).click();
  await phone.tap('Preview 1 client');
  await expect(phone.getButton('Import 1 client')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Preview 1 client');
  await phone.tap('Import 1 client');
  await expect
    .poll(() => listServerRecords(account, 'client'))
    .toMatchObject([{ name: 'Amelia Torres', phone: '+13125550401' }]);
});

test('offers the system settings when contacts access is denied', async ({ phone }) => {
  await phone.launch(await createAccount(), { allowsContacts: false });
  await openImport(phone);
  await phone.tap(/^From your contacts/);
  await phone.tap('Open Settings');
  expect((await phone.getOutput()).openedUrls).toEqual(['app-settings:']);
});

test('shares an export while offline', async ({ phone }) => {
  const account = await createAccount();
  await pushRecord(account, 'client', { name: 'Mia Test' });
  await phone.launch(account);
  await phone.openTab('Clients');
  await expect(phone.getButton(/Mia Test/)).toBeVisible();
  await phone.changeSettings({ isOnline: false });
  await openSettings(phone);
  await phone.tap(/^Export your data/);
  await phone.tap('Export everything');
  const { content } = await phone.readSharedFile();
  expect(strFromU8(unzipSync(content)['csv/clients.csv'])).toContain('Mia Test');
});

test('does not open the share sheet when the app left the foreground during the export', async ({
  phone,
}) => {
  await phone.launch(await createAccount({ plan: 'pro', hasSalonData: true }));
  await openSettings(phone);
  await phone.tap(/^Export your data/);
  await phone.page.route('**/media/**', async route => {
    await backgroundApp(phone, 0);
    await route.continue();
  });
  await phone.tap('Export everything');
  await expect(phone.getText('Your export is ready')).toBeVisible({ timeout: 60_000 });
  await expect(phone.getText('a connection')).toBeHidden();
  expect((await phone.getOutput()).sharedFiles).toEqual([]);
});
