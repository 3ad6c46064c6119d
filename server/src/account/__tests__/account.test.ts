import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { dumpTables } from '../../../../test/support/dumpTables';
import { uploadPhoto } from '../../../../test/support/photoUpload';
import { setUpServer } from '../../../../test/support/serverSetUp';
import { createUpsertOp } from '../../../../test/support/testServer';
import { resumeAccountDeletions } from '../deleteAccount';

const PROFILE = {
  businessName: 'Copper & Co',
  currency: 'USD',
  timeZone: 'America/Chicago',
  country: 'US',
};
const BOOKING = {
  name: 'Ana Ruiz',
  phone: '+13125550142',
  service: 'Cut',
  preferredStart: '2027-04-20T15:00:00.000Z',
};

const server = setUpServer();

async function sendRequest({ headers }, method, url, body?) {
  const response = await server.app.inject({ method, url, headers, body });
  return { status: response.statusCode, ...(response.body && response.json()) };
}

async function signIn(email = `${randomUUID()}@foilio.test`) {
  const body = { provider: 'google', idToken: `fake:${email}` };
  const session = await sendRequest({}, 'POST', '/auth/social', body);
  return { ...session, headers: { authorization: `Bearer ${session.token}` } };
}

const createHandle = () => `handle-${randomUUID().slice(0, 8)}`;
const saveProfile = (account, fields) =>
  sendRequest(account, 'PUT', '/account', { ...PROFILE, ...fields });
const deleteAccount = account => sendRequest(account, 'DELETE', '/account');
const hasMedia = ({ stylist }) => existsSync(path.join(server.mediaDirectory, stylist.id));

describe('PUT /account', () => {
  it('creates a stylist on the free plan, whatever plan is sent', async () => {
    const handle = createHandle();
    const { stylist } = await saveProfile(await signIn(), { handle, plan: 'pro' });
    expect(stylist).toMatchObject({ ...PROFILE, handle, plan: 'free' });
  });

  it('changes only the handle of an existing stylist', async () => {
    const account = await server.createAccount({ businessName: 'Juniper Hair' });
    const handle = createHandle();
    await saveProfile(account, { handle });
    const { payload } = await account.findRecord(account.stylist.id);
    expect(payload).toMatchObject({ businessName: 'Juniper Hair', handle });
  });

  it('gives a handle to one of two accounts that request it together', async () => {
    const handle = createHandle();
    const accounts = [await signIn(), await signIn()];
    const results = await Promise.all(accounts.map(account => saveProfile(account, { handle })));
    expect(results.map(({ error }) => error?.code).sort()).toEqual(['handle_taken', undefined]);
  });

  it('keeps a former handle reserved for its account', async () => {
    const account = await server.createAccount();
    const { handle } = account.stylist;
    await saveProfile(account, { handle: createHandle() });
    expect((await saveProfile(await signIn(), { handle })).status).toBe(409);
    expect((await saveProfile(account, { handle })).status).toBe(200);
  });

  it.each([
    ['handle', 'ab'],
    ['handle', 'a'.repeat(31)],
    ['handle', 'Upper Case'],
    ['businessName', 'a'.repeat(201)],
    ['businessName', 'a\u0000'],
    ['businessName', '\ud800'],
    ['timeZone', 'Mars/Olympus'],
    ['country', 'constructor'],
    ['themeId', 17],
  ])('names the invalid field %s (%#)', async (field, value) => {
    const { error } = await saveProfile(await signIn(), { handle: createHandle(), [field]: value });
    expect(Object.keys(error.fields)).toEqual([field]);
  });
});

describe('DELETE /account', () => {
  /** Writes to each table that can hold an account's data. */
  async function createFullAccount() {
    const account = await server.createAccount();
    await account.sync([createUpsertOp('client', randomUUID(), { name: 'Maya Chen' })]);
    await uploadPhoto(server.url, account.token);
    const { id, handle } = account.stylist;
    const purchaseToken = `fake:${id}:2030-01-01T00:00:00.000Z:1`;
    await signIn(account.email);
    await sendRequest({}, 'POST', '/auth/code', { email: account.email });
    await sendRequest(account, 'POST', '/billing/verify', { store: 'google', purchaseToken });
    await server.app.inject(`/@${handle}`);
    await sendRequest(account, 'GET', '/metrics/views');
    const bookingRequest = await sendRequest({}, 'POST', `/public/${handle}/requests`, BOOKING);
    expect(bookingRequest.status).toBe(201);
    return account;
  }

  async function findRows({ email, stylist }) {
    const rows = (await dumpTables(server.dependencies.pool)).split('\n');
    return rows.filter(row => [email, stylist.id, stylist.handle].some(key => row.includes(key)));
  }

  it('leaves no row of the account in any table', async () => {
    const account = await createFullAccount();
    expect(await findRows(account)).not.toEqual([]);
    await deleteAccount(account);
    expect(await findRows(account)).toEqual([]);
  });

  it('accepts a JSON content type without a body', async () => {
    const account = await server.createAccount();
    const headers = { ...account.headers, 'content-type': 'application/json' };
    expect((await deleteAccount({ headers })).status).toBe(204);
  });

  it('deletes the media', async () => {
    const account = await server.createAccount();
    await uploadPhoto(server.url, account.token);
    expect(hasMedia(account)).toBe(true);
    await deleteAccount(account);
    expect(hasMedia(account)).toBe(false);
  });

  it('deletes the media later when the first attempt is interrupted', async () => {
    const account = await server.createAccount();
    await uploadPhoto(server.url, account.token);
    jest
      .spyOn(server.dependencies.mediaStore, 'deleteDirectory')
      .mockRejectedValueOnce(new Error());
    await deleteAccount(account);
    expect(hasMedia(account)).toBe(true);

    await resumeAccountDeletions(server.dependencies, server.app.log);
    expect(hasMedia(account)).toBe(false);
  });

  it('deletes a photo that is stored during the deletion', async () => {
    const account = await server.createAccount();
    const { mediaStore } = server.dependencies;
    const { putObject } = mediaStore;
    jest.spyOn(mediaStore, 'putObject').mockImplementationOnce(async (key, content) => {
      await deleteAccount(account);
      await putObject(key, content);
    });
    await uploadPhoto(server.url, account.token);
    expect(hasMedia(account)).toBe(false);
  });

  it("answers another device's token with account_deleted", async () => {
    const account = await server.createAccount();
    const otherDevice = await signIn(account.email);
    await deleteAccount(account);
    expect(await sendRequest(otherDevice, 'POST', '/sync', {})).toMatchObject({
      status: 401,
      error: { code: 'account_deleted' },
    });
  });

  it('gives the same email a new, empty account', async () => {
    const account = await server.createAccount();
    await deleteAccount(account);
    expect((await signIn(account.email)).stylist).toBeNull();
  });
});
