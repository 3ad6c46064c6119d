import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exitWithError } from '../../dev/exitWithError';
import { getDatabaseFileName } from '../../src/core/session/accountStorage';
import { createNodeSqliteDriver } from '../fakes/createNodeSqliteDriver';
import { REJECTED_TEXT } from '../support/rejectedText';
import { openTestDevice, synchronizeInOrder, type TestDevice } from '../support/testDevices';
import { startTestServer, type TestServer } from '../support/testServer';
import { FIXTURES_DIRECTORY, listRecordsByEntity, writeFixtureFile } from './fixtureFiles';

/** Leaves `device` with a rejected op, the copy of a deleted record, and a queued op. */
async function createUnsyncedState(device: TestDevice, otherDevice: TestDevice) {
  await synchronizeInOrder(device, otherDevice);
  const [expense] = await device.list('expense');
  await device.update('expense', expense.id, { note: 'Edited while it was deleted' });
  await otherDevice.delete('expense', expense.id);
  await device.create('client', { name: 'Rejected Client', notes: REJECTED_TEXT });
  await synchronizeInOrder(otherDevice, device);
  return device.create('client', { name: 'Queued Client', allergyTags: ['PPD'] });
}

/** Plain INSERT statements without psql's meta-commands, so that any client can load the dump. */
function dumpDatabase(databaseUrl: string): string {
  const dumpArguments = ['--no-owner', '--no-privileges', '--rows-per-insert=500', databaseUrl];
  const dump = execFileSync('pg_dump', dumpArguments, { encoding: 'utf8', maxBuffer: Infinity });
  return dump.replace(/^\\(un)?restrict .*$/gm, '');
}

async function writeFixture(formatName: string, server: TestServer, deviceDirectory: string) {
  const { token, stylist } = await server.createAccount({
    email: 'fixture@foilio.test',
    handle: 'fixture',
    plan: 'pro',
    hasSalonData: true,
  });
  const account = { token, stylist };
  const sqlite = createNodeSqliteDriver(deviceDirectory);
  const device = await openTestDevice(server, account, { sqlite });
  const otherDevice = await openTestDevice(server, account);
  const queuedClient = await createUnsyncedState(device, otherDevice);
  const expected = {
    account,
    queuedClient,
    phoneRecords: await listRecordsByEntity(device),
    serverRecords: await listRecordsByEntity(otherDevice),
  };
  await device.close();
  const phoneFile = await readFile(path.join(deviceDirectory, getDatabaseFileName(stylist.id)));
  const dump = dumpDatabase(server.databaseUrl);

  await mkdir(path.join(FIXTURES_DIRECTORY, formatName), { recursive: true });
  await writeFixtureFile(formatName, 'phone.sqlite', phoneFile);
  await writeFixtureFile(formatName, 'server.sql', dump);
  await writeFixtureFile(formatName, 'expected.json', JSON.stringify(expected));
}

/** Saves a phone database and a server dump in today's format. Needs pg_dump on PATH. */
async function createFixture(formatName = ''): Promise<void> {
  if (!/^[\w-]+$/.test(formatName))
    throw new Error('Pass the name of the format, such as format-2');
  if (existsSync(path.join(FIXTURES_DIRECTORY, formatName))) {
    throw new Error(`The fixture ${formatName} exists, and a released format must not change`);
  }
  const server = await startTestServer();
  const deviceDirectory = await mkdtemp(path.join(tmpdir(), 'foilio-fixture-'));
  try {
    await writeFixture(formatName, server, deviceDirectory);
  } finally {
    await Promise.all([server.close(), rm(deviceDirectory, { recursive: true })]);
  }
}

createFixture(process.argv[2]).catch(exitWithError);
