import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import { findFreePort } from '../../../../dev/server/findFreePort';
import { dumpTables } from '../../../../test/support/dumpTables';
import { setUpServer } from '../../../../test/support/serverSetUp';
import { createSmtpMailer } from '../../mail/mailer';

const server = setUpServer();
let email: string;

beforeEach(() => {
  // Resets the hourly limit of the IP address that all tests share.
  server.clock.advance(HOUR_MS);
  email = `${randomUUID()}@foilio.test`;
});

const postJson = (url, body, headers?) => server.app.inject({ method: 'POST', url, body, headers });
const requestCode = (address = email) => postJson('/auth/code', { email: address });
const verifyCode = async code => (await postJson('/auth/verify', { email, code })).json();
const getIncorrectCode = code => (code === '000000' ? '000001' : '000000');

async function receiveCode(address = email) {
  await requestCode(address);
  return /\d{6}/.exec(server.inbox.emails.find(({ to }) => to === email).text)[0];
}

function runConcurrently(count, callback) {
  return Promise.all(Array.from({ length: count }, callback));
}

it('signs in with the code that arrives by SMTP', async () => {
  expect(await verifyCode(await receiveCode())).toEqual({
    token: expect.any(String),
    email,
    stylist: null,
  });
});

it('opens the existing account regardless of letter case and spaces', async () => {
  const { stylist } = await server.createAccount({ email });
  const code = await receiveCode(` ${email.toUpperCase()} `);
  expect((await verifyCode(code)).stylist.id).toBe(stylist.id);
});

it('refuses the code of another address', async () => {
  const code = await receiveCode();
  email = 'other@foilio.test';
  expect((await verifyCode(code)).error.code).toBe('code_expired');
});

it('accepts a code once, also when it is sent concurrently', async () => {
  const code = await receiveCode();
  const results = await runConcurrently(4, () => verifyCode(code));
  expect(results.filter(result => result.token)).toHaveLength(1);
});

it.each([
  [10 * MINUTE_MS - 1, undefined],
  [10 * MINUTE_MS, 'code_expired'],
])('answers a code that is %i ms old with error %p', async (ageMs, expectedErrorCode) => {
  const code = await receiveCode();
  server.clock.advance(ageMs);
  expect((await verifyCode(code)).error?.code).toBe(expectedErrorCode);
});

it('invalidates a code when a newer one is sent', async () => {
  const olderCode = await receiveCode();
  await receiveCode();
  expect((await verifyCode(olderCode)).error.code).toBe('code_incorrect');
});

it.each([
  [4, undefined],
  [5, 'code_expired'],
])('answers the code after %i incorrect attempts with error %p', async (count, expectedCode) => {
  const code = await receiveCode();
  await runConcurrently(count, () => verifyCode(getIncorrectCode(code)));
  expect((await verifyCode(code)).error?.code).toBe(expectedCode);
});

it('evaluates only 5 of 40 concurrent guesses', async () => {
  const incorrectCode = getIncorrectCode(await receiveCode());
  const results = await runConcurrently(40, () => verifyCode(incorrectCode));
  expect(results.filter(({ error }) => error.code === 'code_incorrect')).toHaveLength(5);
});

it('sends only 5 of 8 concurrently requested codes', async () => {
  const responses = await runConcurrently(8, () => requestCode());
  expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(3);
  expect(server.inbox.emails.filter(({ to }) => to === email)).toHaveLength(5);
});

it('sends codes again after an hour', async () => {
  await runConcurrently(5, () => requestCode());
  server.clock.advance(HOUR_MS);
  expect((await requestCode()).statusCode).toBe(204);
});

it('stores neither the code nor the token', async () => {
  const code = await receiveCode();
  const { token } = await verifyCode(code);
  const dump = await dumpTables(server.dependencies.pool);
  expect(dump).not.toContain(`"${code}"`);
  expect(dump).not.toContain(token);
});

it('invalidates only the token that signs out', async () => {
  const otherDevice = await server.createAccount({ email });
  const headers = { authorization: `Bearer ${(await verifyCode(await receiveCode())).token}` };
  await server.app.inject({ method: 'DELETE', url: '/auth/session', headers });

  expect((await postJson('/sync', {}, headers)).statusCode).toBe(401);
  expect((await postJson('/sync', {}, otherDevice.headers)).statusCode).toBe(200);
});

describe('the limit of an IP address', () => {
  const requestOtherCodes = count =>
    runConcurrently(count, () => requestCode(`${randomUUID()}@foilio.test`));

  it('sends only 30 of 33 concurrently requested codes', async () => {
    const responses = await requestOtherCodes(33);
    expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(3);
  });

  it('does not count a code that was used', async () => {
    await verifyCode(await receiveCode());
    await requestOtherCodes(29);
    expect((await requestCode()).statusCode).toBe(204);
  });

  it('does not affect another IP address', async () => {
    await requestOtherCodes(30);
    const request = { method: 'POST', url: '/auth/code', body: { email } };
    const response = await server.app.inject({ ...request, remoteAddress: '127.0.0.2' });
    expect(response.statusCode).toBe(204);
  });
});

describe('when the SMTP server is down', () => {
  beforeEach(async () => {
    const mailer = createSmtpMailer(`smtp://127.0.0.1:${await findFreePort()}`, 'a@foilio.test');
    jest.replaceProperty(server.dependencies, 'mailer', mailer);
  });

  it('reports mail_unavailable', async () => {
    const response = await requestCode();
    expect([response.statusCode, response.json().error.code]).toEqual([503, 'mail_unavailable']);
  });

  it('does not use up the hourly codes', async () => {
    await runConcurrently(5, () => requestCode());
    jest.restoreAllMocks();
    expect((await requestCode()).statusCode).toBe(204);
  });
});
