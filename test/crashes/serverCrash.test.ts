import { setTimeout as delay } from 'node:timers/promises';
import { isPostPublished } from '@foilio/domain/entities/post';
import { startSyncScheduler } from '../../src/features/sync/syncScheduler';
import { startUploadQueue } from '../../src/features/uploads/uploadQueue';
import { createFakeAppLifecycle } from '../fakes/createFakeAppLifecycle';
import { createFakePhotoDevice } from '../fakes/createFakePhotoDevice';
import { buildProductionServer, startProductionServer } from '../support/productionServer';
import { openTestDevice } from '../support/testDevices';
import { createTestPost } from '../support/testPosts';
import { startTestServer } from '../support/testServer';

const APPLICATION_NAME = 'crash-test';
const INSTANCE_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND application_name = '${APPLICATION_NAME}'`;
const POLL_INTERVAL_MS = 50;

let testServer, build, instance, account, device, stopTasks;

function startInstance(variables = {}) {
  const databaseUrl = new URL(testServer.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  return startProductionServer(build, {
    DATABASE_URL: databaseUrl.toString(),
    SMTP_URL: testServer.inbox.smtpUrl,
    MEDIA_DIRECTORY: testServer.mediaDirectory,
    // A killed process leaves its spooled upload behind.
    TMPDIR: testServer.mediaDirectory,
    ...variables,
  });
}

beforeAll(async () => {
  [testServer, build] = await Promise.all([startTestServer(), buildProductionServer()]);
  instance = await startInstance();
});
afterAll(async () => {
  await instance.stop();
  await Promise.all([testServer.close(), build.deleteBuild()]);
});

beforeEach(async () => {
  account = await testServer.createAccount();
  device = await openTestDevice(instance, account);
});
afterEach(async () => {
  stopTasks();
  await device.close();
});

async function waitUntil(condition) {
  while (!(await condition())) await delay(POLL_INTERVAL_MS);
}

const queryDatabase = sql => testServer.dependencies.pool.query(sql);

async function killAndRestartServer() {
  await instance.stop('SIGKILL');
  instance = await startInstance({ PORT: new URL(instance.url).port });
}

const terminateConnections = () =>
  queryDatabase(`SELECT pg_terminate_backend(pid, 5000) FROM ${INSTANCE_CONNECTIONS}`);

/** Runs `crash` while the server is inside the transaction of the device's second request to `url`. */
async function crashDuringSecondRequest(url, writtenTable, crash) {
  const lockHolder = await testServer.dependencies.pool.connect();
  let requestCount = 0;
  device.api.interceptors.request.use(async request => {
    if (request.url === url && ++requestCount === 2) {
      await lockHolder.query(`BEGIN; LOCK TABLE ${writtenTable} IN SHARE MODE`);
    }
    return request;
  });
  startTasks();

  const blockedWrite = `SELECT 1 FROM ${INSTANCE_CONNECTIONS}
    AND wait_event_type = 'Lock' AND query LIKE '%INSERT INTO ${writtenTable}%'`;
  await waitUntil(async () => (await queryDatabase(blockedWrite)).rowCount > 0);
  await crash();
  await lockHolder.query('ROLLBACK');
  lockHolder.release();
}

const photoDevice = createFakePhotoDevice();

/** The app's own scheduler and upload queue. Nothing else makes the device retry. */
function startTasks() {
  const ignore = () => {};
  const services = {
    files: photoDevice.files,
    appLifecycle: createFakeAppLifecycle(),
    backgroundSync: { registerTask: () => ignore },
    connectivity: {
      subscribe(listener) {
        listener(true);
        return ignore;
      },
    },
  };
  const options = { session: device, device: services };
  const tasks = [
    startSyncScheduler({ ...options, onPhaseChange: ignore, onUnauthorized: ignore }),
    startUploadQueue({ ...options, onStatusChange: ignore }),
  ];
  stopTasks = () => tasks.forEach(task => task.stop());
}

async function listOnNewDeviceAfterRecovery(entity) {
  await waitUntil(async () => (await device.listOps()).length === 0);
  const newDevice = await openTestDevice(instance, account);
  await newDevice.synchronize();
  return newDevice.list(entity);
}

describe.each([
  ['is killed', killAndRestartServer],
  ['loses its database connections', terminateConnections],
])('when the server %s', (_title, crash) => {
  it('during a sync, every record arrives', async () => {
    const items = Array.from({ length: 2500 }, (_, index) => ({ input: { name: `Ava ${index}` } }));
    await device.write(writer => writer.createMany('client', items));
    const expectedClients = await device.list('client');

    await crashDuringSecondRequest('/sync', 'records', crash);
    expect(await listOnNewDeviceAfterRecovery('client')).toEqual(expectedClients);
  });

  it('during an upload, every photo is published', async () => {
    await createTestPost(device, photoDevice, { isPublic: true });
    await createTestPost(device, photoDevice, { isPublic: true });

    await crashDuringSecondRequest('/media', 'media', crash);
    await waitUntil(async () => (await device.list('post')).every(isPostPublished));
    const posts = await listOnNewDeviceAfterRecovery('post');
    const responses = await Promise.all(posts.map(({ afterUrl }) => fetch(afterUrl)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});
