import { randomUUID } from 'node:crypto';
import { MAX_SYNC_BODY_BYTES } from '@foilio/domain/sync/protocol';
import fc from 'fast-check';
import { setUpAccount, setUpServer } from '../../../test/support/serverSetUp';
import { createUpsertOp } from '../../../test/support/testServer';

const JSON_ROUTES = [
  ['POST', '/auth/code'],
  ['POST', '/auth/verify'],
  ['POST', '/auth/social'],
  ['PUT', '/account'],
  ['POST', '/billing/verify'],
  ['POST', '/sync'],
];
const NESTED_JSON = '['.repeat(100_000) + ']'.repeat(100_000);
const UNSTORABLE_TEXTS = ['a\u0000b', 'a\ud800b', 'a\udc00'];

const server = setUpServer();
const account = setUpAccount(server);

function sendJson(method, url, body) {
  const headers = { ...account.headers, 'content-type': 'application/json' };
  return server.app.inject({ method, url, headers, body });
}

const createClientOp = (payload = {}) =>
  createUpsertOp('client', randomUUID(), { name: 'Maya', ...payload });
const createClientOps = (count, payload?) =>
  Array.from({ length: count }, () => createClientOp(payload));

describe.each(JSON_ROUTES)('%s %s', (method, url) => {
  it.each([
    ['an empty body', '', 400],
    ['truncated JSON', '{"email":"a', 400],
    ['null', 'null', 400],
    ['invalid UTF-8', Buffer.from([0x22, 0xff, 0xfe, 0x22]), 400],
    ['a __proto__ key', '{"__proto__":{"plan":"pro"}}', 400],
    ['deep nesting', NESTED_JSON, 400],
    ['more than 4 MB', `"${'a'.repeat(MAX_SYNC_BODY_BYTES)}"`, 413],
  ])('refuses %s', async (_description, body, expectedStatus) => {
    const response = await sendJson(method, url, body);
    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().error).toHaveProperty('code');
  });
});

it.each(UNSTORABLE_TEXTS)('refuses the email %j', async text => {
  const response = await sendJson('POST', '/auth/code', { email: `${text}@foilio.test` });
  expect(response.statusCode).toBe(400);
});

it('answers a malformed URL in the error format', async () => {
  const response = await server.app.inject('/media/%ff/a.jpg');
  expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalid_request']);
});

describe('sync ops', () => {
  /** Sends the op's JSON before a valid op, which must still be stored. */
  async function expectRejectedAlone(opJson: string) {
    const validOp = createClientOp();
    const body = `{"ops":[${opJson},${JSON.stringify(validOp)}]}`;
    const { rejectedOps, records } = (await sendJson('POST', '/sync', body)).json();
    expect(rejectedOps).toHaveLength(1);
    expect(records.map(({ id }) => id)).toContain(validOp.entityId);
  }

  describe.each(UNSTORABLE_TEXTS)('with %j', text => {
    it.each([
      ['a value', () => createClientOp({ notes: text })],
      ['a tag', () => createClientOp({ addedAllergyTags: [text] })],
      ['a key of a create', () => createClientOp({ [text]: 1 })],
      ['a key of an edit', () => createUpsertOp('stylist', account.stylist.id, { [text]: 1 })],
      ['the op id', () => ({ ...createClientOp(), id: text })],
      ['the entity id', () => ({ ...createClientOp(), entityId: text })],
    ])('rejects the op that has it in %s', async (_description, createOp) => {
      await expectRejectedAlone(JSON.stringify(createOp()));
    });
  });

  it.each(['notes', 'allergyTags', 'addedAllergyTags', 'unknownField'])(
    'rejects deep nesting in %s',
    async field => {
      const opJson = JSON.stringify(createClientOp({ [field]: 'NESTED' }));
      await expectRejectedAlone(opJson.replace('"NESTED"', NESTED_JSON));
    },
  );

  it.each([
    ['name', 200],
    ['notes', 10_000],
  ])('limits %s to %i characters', async (field, maxLength) => {
    const ops = [maxLength, maxLength + 1].map(length =>
      createClientOp({ [field]: 'a'.repeat(length) }),
    );
    const { rejectedOps } = await account.sync(ops);
    expect(rejectedOps).toMatchObject([
      { id: ops[1].id, message: expect.stringContaining(String(maxLength)) },
    ]);
  });

  it('answers any JSON value in any field without a server error', async () => {
    const clientOp = createClientOp();
    await account.sync([clientOp]);
    const { records } = await account.sync();
    const fieldArbitrary = fc.constantFrom(
      ...records.flatMap(({ entity, id, payload }) =>
        [...Object.keys(payload), 'addedAllergyTags'].map(field => ({ entity, id, field })),
      ),
    );
    const valueArbitrary = fc.jsonValue({ stringUnit: 'binary' });
    const opArbitrary = fc
      .tuple(fieldArbitrary, valueArbitrary)
      .map(([{ entity, id, field }, value]) => createUpsertOp(entity, id, { [field]: value }));

    await fc.assert(
      fc.asyncProperty(fc.array(opArbitrary, { minLength: 30 }), async ops => {
        expect((await sendJson('POST', '/sync', { ops })).statusCode).toBeLessThan(500);
      }),
      { seed: 8, numRuns: 30 },
    );
  });
});

describe('sync limits', () => {
  it.each([
    [1000, 200],
    [1001, 400],
  ])('answers %i ops with %i', async (opCount, expectedStatus) => {
    const response = await sendJson('POST', '/sync', { ops: createClientOps(opCount) });
    expect(response.statusCode).toBe(expectedStatus);
  });

  it.each([-1, 1.5, 1e30, '1'])('refuses the cursor %p', async cursor => {
    expect((await sendJson('POST', '/sync', { cursor })).statusCode).toBe(400);
  });

  it('limits a page to 2,000 records', async () => {
    await account.sync(createClientOps(1000));
    const { records, hasMore } = await account.sync(createClientOps(1000));
    expect([records.length, hasMore]).toEqual([2000, true]);
  });

  it('limits a page to 4 MB', async () => {
    const payload = { notes: 'é'.repeat(10_000) };
    await account.sync(createClientOps(150, payload));
    const response = await sendJson('POST', '/sync', { ops: createClientOps(150, payload) });
    expect(response.rawPayload.length).toBeLessThanOrEqual(MAX_SYNC_BODY_BYTES);
    expect(response.json().hasMore).toBe(true);
  });
});
