import { readdirSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '../../dev/server/database';
import { createPool } from '../../server/src/database/pool';
import { getDatabaseFileName } from '../../src/core/session/accountStorage';
import { listFailedChanges } from '../../src/features/failedChanges/failedChanges.repository';
import { createNodeSqliteDriver } from '../fakes/createNodeSqliteDriver';
import { openTestDevice, synchronizeInOrder } from '../support/testDevices';
import { startTestServer } from '../support/testServer';
import { FIXTURES_DIRECTORY, listRecordsByEntity, readFixtureFile } from './fixtureFiles';

async function loadServerDump(formatName, databaseUrl) {
  const pool = createPool(databaseUrl);
  await pool.query((await readFixtureFile(formatName, 'server.sql')).toString());
  await pool.end();
}

const readSchema = ({ database }) =>
  database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(readdirSync(FIXTURES_DIRECTORY))('%s', formatName => {
  let expected, temporaryDatabase, server, deviceDirectory, phone, newPhone;

  beforeEach(async () => {
    expected = JSON.parse(await readFixtureFile(formatName, 'expected.json'));
    temporaryDatabase = await createTemporaryDatabase();
    await loadServerDump(formatName, temporaryDatabase.databaseUrl);
    server = await startTestServer({ databaseUrl: temporaryDatabase.databaseUrl });

    deviceDirectory = await mkdtemp(path.join(tmpdir(), 'foilio-stored-data-'));
    await writeFile(
      path.join(deviceDirectory, getDatabaseFileName(expected.account.stylist.id)),
      await readFixtureFile(formatName, 'phone.sqlite'),
    );
    const sqlite = createNodeSqliteDriver(deviceDirectory);
    phone = await openTestDevice(server, expected.account, { sqlite });
    newPhone = await openTestDevice(server, expected.account);
  });

  afterEach(async () => {
    await Promise.all([phone.close(), newPhone.close(), server.close()]);
    await Promise.all([temporaryDatabase.dropDatabase(), rm(deviceDirectory, { recursive: true })]);
  });

  it('migrates the phone to the schema of a new installation', async () => {
    expect(await readSchema(phone)).toEqual(await readSchema(newPhone));
  });

  it('opens every record on the phone', async () => {
    expect(await listRecordsByEntity(phone)).toMatchObject(expected.phoneRecords);
  });

  it('keeps the failed changes of the phone', async () => {
    const changes = await listFailedChanges(phone.database, { limit: 50, offset: 0 });
    expect(changes.map(({ kind }) => kind)).toEqual(['rejectedCreate', 'overridden']);
  });

  it('serves every record of the server to the stored session', async () => {
    await newPhone.synchronize();
    expect(await listRecordsByEntity(newPhone)).toMatchObject(expected.serverRecords);
  });

  it('sends the queued op of the phone', async () => {
    await synchronizeInOrder(phone, newPhone);
    expect(await newPhone.find('client', expected.queuedClient.id)).toMatchObject(
      expected.queuedClient,
    );
  });
});
