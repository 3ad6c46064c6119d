import { MINUTE_MS } from '@foilio/domain/time/durations';
import { openTestDevice, synchronizeInOrder } from '../../../../test/support/testDevices';
import { startTestServer } from '../../../../test/support/testServer';

let server, account, deviceA, deviceB, clientId;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createBackup() {
  return server.dependencies.pool.query(`
    DROP SCHEMA IF EXISTS backup CASCADE;
    CREATE SCHEMA backup;
    CREATE TABLE backup.accounts AS TABLE accounts;
    CREATE TABLE backup.records AS TABLE records;
    CREATE TABLE backup.sync_commits AS TABLE sync_commits`);
}

function restoreBackup() {
  return server.dependencies.pool.query(`
    TRUNCATE records, sync_commits;
    INSERT INTO records TABLE backup.records;
    INSERT INTO sync_commits TABLE backup.sync_commits;
    UPDATE accounts SET sync_version = saved.sync_version
    FROM backup.accounts AS saved WHERE saved.stylist_id = accounts.stylist_id`);
}

const listNames = async device => (await device.list('client')).map(({ name }) => name).sort();

// Device B stays offline from the backup until after the restore.
beforeEach(async () => {
  account = await server.createAccount();
  deviceA = await openTestDevice(server, account);
  deviceB = await openTestDevice(server, account);
  clientId = (await deviceA.create('client', { name: 'Maya' })).id;
  await synchronizeInOrder(deviceA, deviceB);
  await createBackup();
});

it('pulls records that reuse versions below the cursor', async () => {
  await deviceA.update('client', clientId, { notes: 'After the backup' });
  await deviceA.synchronize();
  await restoreBackup();
  await deviceB.create('client', { name: 'Ava' });
  await deviceB.create('client', { name: 'Zoe' });
  await synchronizeInOrder(deviceB, deviceA);
  expect(await listNames(deviceA)).toEqual(['Ava', 'Maya', 'Zoe']);
});

it('sends a record that was created after the backup again', async () => {
  await deviceA.create('client', { name: 'Ava' });
  await deviceA.synchronize();
  await restoreBackup();
  await synchronizeInOrder(deviceA, deviceB);
  expect(await listNames(deviceB)).toEqual(['Ava', 'Maya']);
});

it('sends an allergy that was added after the backup again', async () => {
  await deviceA.update('client', clientId, { allergyTags: ['PPD'] });
  await deviceA.synchronize();
  await restoreBackup();
  await synchronizeInOrder(deviceA, deviceB);
  expect((await deviceB.find('client', clientId)).allergyTags).toEqual(['PPD']);
});

it('deletes a record that was deleted after the backup again', async () => {
  await deviceA.delete('client', clientId);
  await deviceA.synchronize();
  await restoreBackup();
  await synchronizeInOrder(deviceA, deviceB);
  expect(await listNames(deviceB)).toEqual([]);
});

it('applies a queued edit to the whole of a record that the server lost', async () => {
  const { id } = await deviceA.create('client', { name: 'Ava', notes: 'Quiet' });
  await deviceA.synchronize();
  await restoreBackup();
  await deviceA.update('client', id, { name: 'Ava Lopez' });
  await synchronizeInOrder(deviceA, deviceB);
  expect(await deviceB.find('client', id)).toMatchObject({ name: 'Ava Lopez', notes: 'Quiet' });
});

it('keeps a later edit that another device made after the restore', async () => {
  await deviceA.update('client', clientId, { notes: 'Earlier' });
  await deviceA.synchronize();
  await restoreBackup();
  deviceB.clock.advance(MINUTE_MS);
  await deviceB.update('client', clientId, { notes: 'Later' });
  await synchronizeInOrder(deviceB, deviceA);
  expect((await deviceA.find('client', clientId)).notes).toBe('Later');
});

it('leaves no failed op', async () => {
  await deviceA.update('stylist', account.stylist.id, { bio: 'Curls' });
  await deviceA.synchronize();
  await restoreBackup();
  await deviceA.synchronize();
  expect(await deviceA.listOps()).toEqual([]);
});
