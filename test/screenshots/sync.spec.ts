import { openSettings } from '../e2e/support/accountFlows';
import {
  addFormula,
  deleteServerRecord,
  editClientNotes,
  openFailedChanges,
  startRejectingOps,
} from '../e2e/support/failedChanges';
import { createAccount, pushRecord } from '../e2e/support/serverApi';
import { REJECTED_TEXT } from '../support/rejectedText';
import { test } from './fixtures';

const LONG_NAME = 'Alexandria Montgomery-Vanderbilt de la Cruz';

test('sync states', async ({ phone, capture, themeId }) => {
  await phone.launch(await createAccount({ themeId }));
  await openSettings(phone);
  await phone.tap(/^Sync/);
  await capture('synced');
  await phone.page.route('**/sync', route => route.abort());
  await phone.tap('Sync now');
  await capture('unreachable');
});

test('failed changes', async ({ phone, capture, themeId }) => {
  const account = await createAccount({ themeId });
  const deletedId = await pushRecord(account, 'client', { name: LONG_NAME });
  await pushRecord(account, 'client', { name: 'Maya Chen' });
  await phone.launch(account);
  await startRejectingOps(phone);
  await phone.changeSettings({ isOnline: false });
  await editClientNotes(phone, 'Maya Chen', REJECTED_TEXT);
  await editClientNotes(phone, LONG_NAME, 'Growing out her fringe');
  await addFormula(phone, LONG_NAME, 'Copper roots');
  await openSettings(phone);
  await phone.tap(/^Sync/);
  await capture('offline');
  await phone.tap('Back');
  await phone.tap('Back');

  await deleteServerRecord(account, 'client', deletedId);
  await phone.changeSettings({ isOnline: true });
  await phone.getButton(/didn’t sync/).waitFor();
  await capture('banner');
  await openFailedChanges(phone);
  await capture('failed');
  await phone.tap('Discard: Maya Chen');
  await capture('discard');
  await phone.tap('Cancel');
  await phone.getButton('Restore as new: Copper roots').scrollIntoViewIfNeeded();
  await capture('failed-end');
  await phone.tap('Restore as new: Copper roots');
  await capture('choose-client');
});
