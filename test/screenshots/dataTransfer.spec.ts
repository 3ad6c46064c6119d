import { randomUUID } from 'node:crypto';
import { openSettings } from '../e2e/support/accountFlows';
import { openImport, pickImportFile } from '../e2e/support/importFlows';
import { createAccount, pushRecord } from '../e2e/support/serverApi';
import { expect } from '../e2e/support/fixtures';
import { test } from './fixtures';

test('import', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }), { allowsContacts: false });
  await openImport(phone);
  await capture('import');
  await phone.tap(/^From your contacts/);
  await capture('contacts-denied');
  await pickImportFile(phone, 'clients.csv', Buffer.from('Name\nZoë Núñez', 'latin1'));
  await capture('file-error');

  await phone.changeSettings({ allowsContacts: true });
  await phone.tap(/^From your contacts/);
  await phone.page.getByRole('checkbox', { name: /Amelia/ }).click();
  await phone.page.getByRole('checkbox', { name: /Chloé/ }).click();
  await capture('contacts');
  await phone.tap('Back');

  await pickImportFile(phone, 'list.csv', 'Who,Phone,DOB\nAna Ruiz,3125550164,03/04/1985');
  await capture('columns-without-name');
  await phone.tap(/^Who/);
  await capture('column-field');
  await phone.page.getByRole('radio', { name: 'Full name' }).click();
  await phone.tap('Preview clients');
  await capture('date-order');
  await phone.tap('Back');
  await phone.tap('Back');

  await pickImportFile(phone, 'square.csv');
  await capture('columns');
  await phone.tap('Preview clients');
  await capture('preview');
  await phone.tap('Import 3 clients');
  await capture('report');
  await phone.tap('See my clients');

  await openImport(phone);
  await pickImportFile(phone, 'square.csv');
  await phone.tap('Preview clients');
  await capture('preview-nobody-new');
  await phone.tap('Choose something else');

  const names = Array.from({ length: 20_000 }, (_, index) => `Client ${index}`);
  await pickImportFile(phone, 'large.csv', ['Name', ...names].join('\n'));
  await phone.tap('Preview clients');
  await phone.tap('Import 20,000 clients');
  await expect(phone.page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0', {
    timeout: 60_000,
  });
  await capture('import-progress');
});

test('export', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId, plan: 'pro', hasSalonData: true });
  await pushRecord(account, 'post', { afterPhotoId: randomUUID() });
  await phone.launch(account);
  await openSettings(phone);
  await phone.tap(/^Export your data/);
  await capture('export');
  await phone.changeSettings({ isOnline: false });
  await capture('export-offline');
  await phone.tap('Export everything');
  await phone.getText('Your export is ready').waitFor();
  await capture('export-missing-photos');
  await phone.changeSettings({ isOnline: true });
  await phone.tap('Export again');
  await capture('export-progress');
});
