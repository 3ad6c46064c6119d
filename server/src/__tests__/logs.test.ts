import { randomUUID } from 'node:crypto';
import { createUpsertOp, startTestServer } from '../../../test/support/testServer';
import { logSerializers } from '../http/logSerializers';

const MARKER = 'private-marker';
const EMAIL = `${MARKER}@foilio.test`;
const PHONE = '+13125550142';
const START = '2027-04-20T15:00:00.000Z';

let server, account, logLines;

beforeEach(async () => {
  logLines = [];
  const stream = { write: line => logLines.push(line) };
  const logger = { level: 'info', serializers: logSerializers, stream };
  server = await startTestServer({ fastifyOptions: { logger } });
  account = await server.createAccount({ email: EMAIL });
});
afterEach(() => server.close());

const sendRequest = (method, url, body?) =>
  server.app.inject({ method, url, body, headers: account.headers });

function createMarkedOps() {
  const clientId = randomUUID();
  const createOp = (entity, textFields, fields) =>
    createUpsertOp(entity, entity === 'client' ? clientId : randomUUID(), {
      ...Object.fromEntries(textFields.map(field => [field, MARKER])),
      ...fields,
    });
  return [
    createOp('client', ['name', 'notes', 'allergyNotes'], {
      email: EMAIL,
      phone: PHONE,
      allergyTags: [MARKER],
    }),
    createOp('pinnedReminder', ['text'], { clientId }),
    createOp('formula', ['title', 'baseColor', 'highlights', 'toner', 'notes'], { clientId }),
    createOp('visit', ['service'], { clientId, date: START, formulaCopy: { title: MARKER } }),
    createOp('appointment', ['service', 'note'], { clientId, start: START, durationMin: 60 }),
    createOp('timeOff', ['title'], { start: START, end: '2027-04-21T15:00:00.000Z' }),
    createOp('post', ['caption'], { tags: [MARKER] }),
    createOp('expense', ['note'], { date: '2027-04-20', amountCents: 1, category: 'other' }),
    createOp('supplyItem', ['name', 'brand', 'shade', 'unit'], { category: 'color' }),
    createUpsertOp('stylist', account.stylist.id, { smsTemplate: MARKER }),
  ];
}

const sendBookingRequest = () =>
  sendRequest('POST', `/public/${account.stylist.handle}/requests`, {
    name: MARKER,
    phone: PHONE,
    service: MARKER,
    message: MARKER,
    preferredStart: START,
  });

function expectLogWithout(...secrets: string[]) {
  expect(logLines.map(line => JSON.parse(line).msg)).toContain('request completed');
  for (const secret of [MARKER, PHONE, account.token, ...secrets]) {
    expect(logLines.filter(line => line.includes(secret))).toEqual([]);
  }
}

it('logs the route pattern and the status', async () => {
  await sendRequest('GET', `/@${account.stylist.handle}`);
  expect(logLines.slice(-2).map(line => JSON.parse(line))).toMatchObject([
    { req: { method: 'GET', route: '/@:handle' } },
    { res: { statusCode: 200 } },
  ]);
});

it('logs no field of a synced record', async () => {
  expect((await account.sync(createMarkedOps())).rejectedOps).toEqual([]);
  expectLogWithout();
});

it('logs no email address or session token', async () => {
  await sendRequest('POST', '/auth/code', { email: EMAIL });
  const [code] = /\d{6}/.exec(server.inbox.emails[0].text);
  const { token } = (await sendRequest('POST', '/auth/verify', { email: EMAIL, code })).json();
  expectLogWithout(token, `"${code}"`);
});

it('logs no booking request or status link', async () => {
  const { id, statusUrl } = (await sendBookingRequest()).json();
  expect((await fetch(statusUrl)).status).toBe(200);
  expectLogWithout(id);
});

it.each([`/health?q=${MARKER}`, `/${MARKER}`, `/media/%ff${MARKER}/a.jpg`])(
  'logs no part of the URL %s',
  async url => {
    await sendRequest('GET', url);
    await sendRequest('GET', '/health');
    expectLogWithout();
  },
);

it.each([
  ['detail', "payload ->> 'notes' IS NULL", '23514'],
  ['message', "(payload ->> 'notes')::integer > 0", '22P02'],
])('logs the SQLSTATE of a database error without its %s', async (_part, check, sqlState) => {
  await server.dependencies.pool.query(`ALTER TABLE records ADD CHECK (${check})`);
  expect((await sendRequest('POST', '/sync', { ops: createMarkedOps() })).statusCode).toBe(500);
  expect(logLines.join()).toContain(`"code":"${sqlState}"`);
  expectLogWithout();
});

it('logs the code of a mail error without the recipient', async () => {
  const error = Object.assign(new Error(`550 Unknown user\n    at ${EMAIL}`), {
    code: 'EENVELOPE',
    rejected: [EMAIL],
  });
  jest.spyOn(server.dependencies.mailer, 'sendEmail').mockRejectedValue(error);
  await sendRequest('POST', '/auth/code', { email: EMAIL });
  expect(logLines.join()).toContain('EENVELOPE');
  expectLogWithout();
});
