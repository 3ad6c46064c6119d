import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, request as createRequest } from 'node:http';
import { DAY_MS } from '@foilio/domain/time/durations';
import { createTemporaryDatabase } from '../../../dev/server/database';
import { findFreePort } from '../../../dev/server/findFreePort';
import { uploadPhoto } from '../../../test/support/photoUpload';
import {
  buildProductionServer,
  startProductionServer,
} from '../../../test/support/productionServer';
import { createUpsertOp, startTestServer } from '../../../test/support/testServer';

/** Supplies the database, the inbox and accounts. Requests go to the production instances. */
let testServer;
let build;
let instances = [];

beforeAll(async () => {
  [testServer, build] = await Promise.all([startTestServer(), buildProductionServer()]);
});
afterAll(() => Promise.all([testServer.close(), build.deleteBuild()]));
afterEach(async () => {
  await Promise.all(instances.map(instance => instance.stop()));
  instances = [];
});

async function startInstance(variables = {}) {
  const instance = await startProductionServer(build, {
    DATABASE_URL: testServer.databaseUrl,
    SMTP_URL: testServer.inbox.smtpUrl,
    MEDIA_DIRECTORY: testServer.mediaDirectory,
    ...variables,
  });
  instances.push(instance);
  return instance;
}

async function postJson({ url }, path, body, headers = {}) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...JSON.parse((await response.text()) || '{}') };
}

const createClientOp = () => createUpsertOp('client', randomUUID(), { name: 'Maya' });

describe('the bundle', () => {
  it('contains no module from dev or test', async () => {
    const { sources } = JSON.parse(await readFile(`${build.bundlePath}.map`, 'utf8'));
    expect(sources).toContainEqual(expect.stringMatching(/src\/main\.ts$/));
    expect(sources.filter(source => /\/(dev|test|__tests__)\//.test(source))).toEqual([]);
  });

  it('has no dev route', async () => {
    const instance = await startInstance();
    expect((await fetch(`${instance.url}/dev/inbox.json`)).status).toBe(404);
    expect((await postJson(instance, '/dev/accounts', {})).status).toBe(404);
  });

  it('refuses the dev sign-in token', async () => {
    const body = { provider: 'google', idToken: 'fake:pro@foilio.test' };
    expect(await postJson(await startInstance(), '/auth/social', body)).toHaveProperty('error');
  });

  it('refuses the dev purchase', async () => {
    const { stylist, headers } = await testServer.createAccount();
    const body = { store: 'google', purchaseToken: `fake:${stylist.id}:2099-01-01T00:00:00Z:1` };
    const result = await postJson(await startInstance(), '/billing/verify', body, headers);
    expect(result).toHaveProperty('error');
  });

  it('renders the public page', async () => {
    const { stylist } = await testServer.createAccount();
    const response = await fetch(`${(await startInstance()).url}/@${stylist.handle}`);
    expect(await response.text()).toContain(stylist.businessName);
  });

  it('describes its routes in /openapi.json', async () => {
    const { paths } = await (await fetch(`${(await startInstance()).url}/openapi.json`)).json();
    expect(paths['/sync'].post).toMatchObject({
      security: [{ sessionToken: [] }],
      requestBody: { required: true },
      responses: { 200: { content: { 'application/json': { schema: { type: 'object' } } } } },
    });
  });
});

describe('start and shutdown', () => {
  it('exits with the name of an invalid variable', async () => {
    await expect(startInstance({ MAIL_FROM: '' })).rejects.toThrow(
      /Exit code 1.*MAIL_FROM is required/s,
    );
  });

  it('exits when the database is unreachable', async () => {
    const DATABASE_URL = `postgres://foilio@127.0.0.1:${await findFreePort()}/foilio`;
    await expect(startInstance({ DATABASE_URL })).rejects.toThrow(/DATABASE_URL.*ECONNREFUSED/);
  });

  it('migrates an empty database when two instances start together', async () => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    try {
      const pair = await Promise.all(
        [1, 2].map(() => startInstance({ DATABASE_URL: databaseUrl })),
      );
      for (const instance of pair) {
        expect((await postJson(instance, '/auth/code', { email: 'a@foilio.test' })).status).toBe(
          204,
        );
      }
    } finally {
      await dropDatabase();
    }
  });

  it('finishes a request in progress and exits with 0 on SIGTERM', async () => {
    const [instance, { headers }] = await Promise.all([
      startInstance(),
      testServer.createAccount(),
    ]);
    const request = createRequest(`${instance.url}/sync`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { ...headers, 'content-type': 'application/json' },
    });
    request.write('{"ops":');
    await instance.waitForOutput('incoming request');
    const exitCode = instance.stop();
    await instance.waitForOutput('Shutting down');
    request.end(`[${JSON.stringify(createClientOp())}]}`);

    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('client addresses', () => {
  /** Sends 11 booking requests, one more than an address may send, each from another visitor. */
  async function getLastBookingStatus(instance) {
    const { stylist } = await testServer.createAccount();
    const preferredStart = new Date(Date.now() + 7 * DAY_MS).toISOString();
    let result;
    for (let index = 10; index <= 20; index += 1) {
      const body = { name: 'Ana', phone: `+131255501${index}`, service: 'Cut', preferredStart };
      const headers = { 'x-forwarded-for': `198.51.100.${index}` };
      result = await postJson(instance, `/public/${stylist.handle}/requests`, body, headers);
    }
    return result.status;
  }

  it('uses X-Forwarded-For from a trusted proxy', async () => {
    expect(await getLastBookingStatus(await startInstance())).toBe(201);
  });

  it('ignores X-Forwarded-For from any other peer', async () => {
    const instance = await startInstance({ TRUSTED_PROXIES: '10.0.0.0/8' });
    expect(await getLastBookingStatus(instance)).toBe(429);
  });
});

describe('two instances', () => {
  let first, second;
  beforeEach(async () => {
    [first, second] = await Promise.all([startInstance(), startInstance()]);
  });

  it("accepts the other instance's sign-in code", async () => {
    const email = `${randomUUID()}@foilio.test`;
    await postJson(first, '/auth/code', { email });
    const [code] = /\d{6}/.exec(testServer.inbox.emails.find(({ to }) => to === email).text);
    expect(await postJson(second, '/auth/verify', { email, code })).toHaveProperty('token');
  });

  it("serves the other instance's upload", async () => {
    const { token, headers } = await testServer.createAccount();
    const { url } = await uploadPhoto(first.url, token);
    expect((await fetch(url.replace(first.url, second.url), { headers })).status).toBe(200);
  });

  it('delivers every record to two devices that write through different instances', async () => {
    const { headers } = await testServer.createAccount();
    const devices = [first, second].map(instance => ({ instance, cursor: null, ids: new Set() }));

    async function syncDevice(device, ops) {
      const page = await postJson(
        device.instance,
        '/sync',
        { cursor: device.cursor, ops },
        headers,
      );
      device.cursor = page.cursor;
      for (const { entity, id } of page.records) if (entity === 'client') device.ids.add(id);
    }
    async function createClients(device) {
      for (let index = 0; index < 40; index += 1) await syncDevice(device, [createClientOp()]);
    }
    await Promise.all(devices.map(createClients));
    await Promise.all(devices.map(device => syncDevice(device, [])));

    expect(devices.map(({ ids }) => ids.size)).toEqual([80, 80]);
  });
});
