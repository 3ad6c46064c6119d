import { dumpTables } from '../../../test/support/dumpTables';
import { uploadPhoto } from '../../../test/support/photoUpload';
import { createDeleteOp, createUpsertOp, startTestServer } from '../../../test/support/testServer';
import { buildApp } from '../buildApp';

const MARKER = 'private-marker';
const CLIENT_ID = '00000000-0000-4000-8000-000000000001';
const PROFILE = { businessName: 'B', currency: 'USD', timeZone: 'UTC', country: 'US' };

let server, accountA, accountB, photoUrl, purchaseProof;

async function sendRequest({ headers }, method, url, body?) {
  const response = await server.app.inject({ method, url, headers, body });
  return { status: response.statusCode, text: response.body };
}

/** For each route that takes a session, a request by account B that aims at account A's data. */
const TEST_BY_ROUTE = {
  'POST /sync': async () => {
    const { id } = accountA.stylist;
    const { text } = await sendRequest(accountB, 'POST', '/sync', {
      stylistId: id,
      ops: [
        createUpsertOp('stylist', id, { businessName: 'Changed' }),
        createUpsertOp('client', CLIENT_ID, { name: 'Changed' }),
        createDeleteOp('client', CLIENT_ID),
      ],
      reloadRecords: [
        { entity: 'stylist', id },
        { entity: 'client', id: CLIENT_ID },
      ],
    });
    expect(JSON.parse(text).records).toHaveLength(2);
    expect(text).not.toContain(MARKER);
  },
  'PUT /account': async () => {
    const { id, handle } = accountA.stylist;
    const { status } = await sendRequest(accountB, 'PUT', '/account', { ...PROFILE, id, handle });
    expect(status).toBe(409);
  },
  'DELETE /account': async () => {
    await sendRequest(accountB, 'DELETE', `/account?stylistId=${accountA.stylist.id}`);
    expect((await fetch(photoUrl, { headers: accountA.headers })).status).toBe(200);
  },
  'POST /billing/verify': async () => {
    expect((await sendRequest(accountB, 'POST', '/billing/verify', purchaseProof)).status).toBe(
      409,
    );
  },
  'POST /media': async () => {
    expect((await uploadPhoto(server.url, accountB.token)).url).toContain(accountB.stylist.id);
  },
  'GET /media/:stylistId/:mediaId.jpg': async () => {
    await accountB.sync([
      createUpsertOp('post', CLIENT_ID, { afterUrl: photoUrl, isPublic: true }),
      createUpsertOp('stylist', accountB.stylist.id, { logoUrl: photoUrl }),
    ]);
    expect((await fetch(photoUrl, { headers: accountB.headers })).status).toBe(404);
  },
  'GET /metrics/views': async () => {
    const { text } = await sendRequest(accountB, 'GET', '/metrics/views');
    expect(JSON.parse(text)).toEqual({ pageViewCount: 0, viewCountByPostId: {} });
  },
  'DELETE /auth/session': async () => {
    await sendRequest(accountB, 'DELETE', '/auth/session');
    expect((await sendRequest(accountA, 'POST', '/sync', {})).status).toBe(200);
  },
};

/** These read the session without requiring one. */
const OPTIONAL_SESSION_ROUTES = ['GET /media/:stylistId/:mediaId.jpg', 'DELETE /auth/session'];

async function listRoutesRequiringSession() {
  const app = buildApp(server.dependencies);
  const routes = [];
  app.addHook('onRoute', route => routes.push(route));
  await app.ready();
  await app.close();
  return routes.filter(({ method, schema }) => method !== 'HEAD' && schema?.security);
}

/** Account B's own rows can quote an id of account A, so only key columns are matched. */
async function listRowsOfAccountA() {
  const rows = (await dumpTables(server.dependencies.pool)).split('\n');
  return rows.filter(row => row.includes(`"stylist_id":"${accountA.stylist.id}"`));
}

beforeAll(async () => {
  server = await startTestServer();
  accountA = await server.createAccount({ businessName: MARKER });
  await accountA.sync([createUpsertOp('client', CLIENT_ID, { name: MARKER })]);
  photoUrl = (await uploadPhoto(server.url, accountA.token)).url;
  const purchaseToken = `fake:${accountA.stylist.id}:2030-01-01T00:00:00.000Z:1`;
  purchaseProof = { store: 'google', purchaseToken };
  await sendRequest(accountA, 'POST', '/billing/verify', purchaseProof);
  await server.app.inject(`/@${accountA.stylist.handle}`);
  // Reading the view counts writes the buffered ones to the database.
  await sendRequest(accountA, 'GET', '/metrics/views');
});
afterAll(() => server.close());
beforeEach(async () => {
  accountB = await server.createAccount();
});

it('has a test for every route that takes a session', async () => {
  const routes = (await listRoutesRequiringSession()).map(({ method, url }) => `${method} ${url}`);
  expect([...routes, ...OPTIONAL_SESSION_ROUTES].sort()).toEqual(Object.keys(TEST_BY_ROUTE).sort());
});

it.each([{}, { authorization: 'Bearer unknown' }])('answers headers %j with 401', async headers => {
  for (const { method, url } of await listRoutesRequiringSession()) {
    const { status } = await sendRequest({ headers }, method, url);
    expect({ method, url, status }).toEqual({ method, url, status: 401 });
  }
});

it.each(Object.entries(TEST_BY_ROUTE))(
  "%s neither reads nor changes another account's data",
  async (_route, runTest) => {
    const rowsBefore = await listRowsOfAccountA();
    await runTest();
    expect(rowsBefore.join()).toContain(MARKER);
    expect(await listRowsOfAccountA()).toEqual(rowsBefore);
  },
);
