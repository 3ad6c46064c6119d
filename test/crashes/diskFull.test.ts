import { isDiskFullError } from '../../src/core/database/Database';
import { readVisitDraft } from '../../src/features/visits/visitDraft';
import { saveVisit } from '../../src/features/visits/visits.repository';
import { TEST_NOW } from '../support/testClock';
import { openTestDevice, synchronizeInOrder } from '../support/testDevices';
import { startTestServer } from '../support/testServer';

let server, account, device;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  account = await server.createAccount();
  device = await openTestDevice(server, account);
  // SQLite raises a limit below the current size to that size, so the database cannot grow.
  await device.database.query('PRAGMA max_page_count = 1');
});

const freeSpace = () => device.database.query('PRAGMA max_page_count = 100000');

function logVisit() {
  return device.write(async writer => {
    const draft = await readVisitDraft(writer, {}, TEST_NOW);
    await saveVisit(writer, draft, draft.fields, 'UTC');
  });
}

async function logVisitsUntilFailure() {
  for (let savedCount = 0; ; savedCount++) {
    const error = await logVisit().catch(reason => reason);
    if (error) return { error, savedCount };
  }
}

it('fails a save with an error that the app recognizes', async () => {
  const { error } = await logVisitsUntilFailure();
  expect(isDiskFullError(error)).toBe(true);
});

it('leaves no part of the failed save', async () => {
  const { savedCount } = await logVisitsUntilFailure();
  const lists = [await device.list('visit'), await device.list('payment'), await device.listOps()];
  expect(lists.map(list => list.length)).toEqual([savedCount, savedCount, 2 * savedCount]);
});

it('saves and syncs again once there is space', async () => {
  const { savedCount } = await logVisitsUntilFailure();
  await freeSpace();
  await logVisit();
  const otherDevice = await openTestDevice(server, account);
  await synchronizeInOrder(device, otherDevice);
  expect(await otherDevice.list('visit')).toHaveLength(savedCount + 1);
});

it('pulls a page again that did not fit', async () => {
  const otherDevice = await openTestDevice(server, account);
  const { id } = await otherDevice.create('client', { name: 'Ava', notes: 'x'.repeat(10_000) });
  await otherDevice.synchronize();
  await expect(device.synchronize()).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  await freeSpace();
  await device.synchronize();
  expect(await device.find('client', id)).not.toBeNull();
});
