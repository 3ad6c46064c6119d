import { REJECTED_TEXT } from '../support/rejectedText';
import {
  addFormula,
  deleteServerRecord,
  editClientNotes,
  openFailedChanges,
  startRejectingOps,
} from './support/failedChanges';
import { expect, test } from './support/fixtures';
import { createAccount, listServerRecords, pushRecord } from './support/serverApi';

test('syncs a rejected edit once it is fixed', async ({ phone }) => {
  const account = await createAccount();
  await pushRecord(account, 'client', { name: 'Maya Chen' });
  await phone.launch(account);
  await startRejectingOps(phone);
  await editClientNotes(phone, 'Maya Chen', REJECTED_TEXT);

  await openFailedChanges(phone);
  await phone.tap('Fix: Maya Chen');
  await phone.getField('Notes').fill('Fixed');
  await phone.tap('Save client');
  await expect(phone.getText(/^Everything is synced/)).toBeVisible();
  expect(await listServerRecords(account, 'client')).toMatchObject([{ notes: 'Fixed' }]);
});

test('removes a discarded change from the list', async ({ phone }) => {
  const account = await createAccount();
  await pushRecord(account, 'client', { name: 'Maya Chen' });
  await phone.launch(account);
  await startRejectingOps(phone);
  await editClientNotes(phone, 'Maya Chen', REJECTED_TEXT);

  await openFailedChanges(phone);
  await phone.tap('Discard: Maya Chen');
  await phone.tap('Discard');
  await expect(phone.getText(/^Everything is synced/)).toBeVisible();
});

test('restores the formula of a deleted client for another client', async ({ phone }) => {
  const account = await createAccount();
  const deletedId = await pushRecord(account, 'client', { name: 'Maya Chen' });
  const clientId = await pushRecord(account, 'client', { name: 'Ava Lopez' });
  await phone.launch(account);
  await phone.changeSettings({ isOnline: false });
  await addFormula(phone, 'Maya Chen', 'Copper roots');
  await deleteServerRecord(account, 'client', deletedId);
  await phone.changeSettings({ isOnline: true });

  await openFailedChanges(phone);
  await phone.tap('Restore as new: Copper roots');
  await phone.tap(/Ava Lopez/);
  await expect
    .poll(() => listServerRecords(account, 'formula'))
    .toMatchObject([{ clientId, title: 'Copper roots' }]);
});
