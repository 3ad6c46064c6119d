import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { writeSyncState } from '../../../core/sync/syncState';
import { HAS_SHARED_LINK_KEY } from '../../shareLink/publicPageUrl';
import { readChecklist, saveChecklistState } from '../checklist.repository';

async function openSyncedSession() {
  const session = await openOfflineSession();
  await writeSyncState(session.database, { cursor: 1, clockOffsetMs: 0, lastSyncedAt: TEST_NOW });
  return session;
}

test('has no checklist before the first sync completes', async () => {
  const { database } = await openOfflineSession();
  expect(await readChecklist(database)).toBeNull();
});

test('opens for an account without clients', async () => {
  const { database } = await openSyncedSession();
  expect(await readChecklist(database)).toMatchObject({ state: 'open', isStateSaved: false });
});

test('starts closed when the first sync brought clients', async () => {
  const { database, write } = await openSyncedSession();
  await write(writer => writer.create('client', { name: 'Maya Chen' }));
  expect(await readChecklist(database)).toMatchObject({ state: 'closed' });
});

test('stays open when the first client is added afterwards', async () => {
  const { database, write } = await openSyncedSession();
  await write(writer => saveChecklistState(writer, 'open'));
  await write(writer => writer.create('client', { name: 'Maya Chen' }));
  expect(await readChecklist(database)).toMatchObject({
    state: 'open',
    progress: { hasClients: true },
  });
});

test('does not count a private post', async () => {
  const { database, write } = await openSyncedSession();
  await write(writer => writer.create('post', { isPublic: false }));
  expect(await readChecklist(database)).toMatchObject({ progress: { hasPublicPost: false } });
});

test('names an existing private post as the one to publish', async () => {
  const { database, write } = await openSyncedSession();
  const { id } = await write(writer => writer.create('post', { isPublic: false }));
  expect(await readChecklist(database)).toMatchObject({ latestPostId: id });
});

test('closes when every step is complete', async () => {
  const { database, stylistId, write } = await openSyncedSession();
  await write(async writer => {
    await saveChecklistState(writer, 'open');
    await writer.create('service', { name: 'Gloss', durationMin: 60 });
    await writer.update('stylist', stylistId, {
      workingHours: [{ weekday: 2, start: '09:00', end: '18:00' }],
    });
    await writer.create('client', { name: 'Maya Chen' });
    await writer.create('post', { isPublic: true });
    await writer.setLocalValue(HAS_SHARED_LINK_KEY, true);
  });
  expect(await readChecklist(database)).toMatchObject({ state: 'closed', isStateSaved: false });
});

test('has no checklist after it is dismissed', async () => {
  const { database, write } = await openSyncedSession();
  await write(writer => saveChecklistState(writer, 'closed'));
  expect(await readChecklist(database)).toBeNull();
});
