import { randomUUID } from 'node:crypto';
import {
  createDeleteOp,
  createUpsertOp,
  startTestServer,
  type TestAccount,
  type TestServer,
} from '../../../../test/support/testServer';

const EARLIER = '2027-04-13T15:00:00.000Z';
const LATER = '2027-04-13T16:00:00.000Z';

let server: TestServer;
let account: TestAccount;
let clientId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  account = await server.createAccount();
  clientId = randomUUID();
  await account.sync([
    createUpsertOp('client', clientId, { name: 'Maya Chen', allergyNotes: 'Latex' }),
  ]);
});

const editClient = (payload, createdAt) => createUpsertOp('client', clientId, payload, createdAt);
const getClientPayload = async () => (await account.findRecord(clientId)).payload;

describe('merging', () => {
  it('fills omitted fields of a new record with defaults', async () => {
    expect(await getClientPayload()).toMatchObject({
      name: 'Maya Chen',
      phone: null,
      allergyTags: [],
    });
  });

  it('keeps concurrent edits of different fields', async () => {
    await account.sync([
      editClient({ notes: 'Quiet' }, LATER),
      editClient({ name: 'Maya C' }, EARLIER),
    ]);
    expect(await getClientPayload()).toMatchObject({ name: 'Maya C', notes: 'Quiet' });
  });

  it('returns the current record when an op loses a field', async () => {
    const { cursor } = await account.sync([editClient({ name: 'Later' }, LATER)]);
    const { records } = await account.sync([editClient({ name: 'Earlier' }, EARLIER)], cursor);
    expect(records.map(record => record.payload.name)).toEqual(['Later']);
  });

  it('changes nothing when ops are replayed', async () => {
    const ops = [
      editClient({ allergyNotes: 'PPD', replacedAllergyNotes: 'Latex' }, EARLIER),
      editClient({ allergyNotes: 'Henna', replacedAllergyNotes: 'PPD' }, LATER),
    ];
    const firstResponse = await account.sync(ops);
    expect(await account.sync(ops)).toEqual(firstResponse);
  });

  it('keeps allergy tags that two devices added', async () => {
    await account.sync([
      editClient({ addedAllergyTags: ['PPD'] }, LATER),
      editClient({ addedAllergyTags: ['nickel'] }, EARLIER),
    ]);
    expect((await getClientPayload()).allergyTags).toEqual(['PPD', 'nickel']);
  });

  it('keeps both allergy notes when neither editor saw the other', async () => {
    await account.sync([
      editClient({ allergyNotes: 'Latex\nPPD', replacedAllergyNotes: 'Latex' }, LATER),
      editClient({ allergyNotes: 'Latex\nHenna', replacedAllergyNotes: 'Latex' }, EARLIER),
    ]);
    expect((await getClientPayload()).allergyNotes).toBe('PPD\nLatex\nHenna');
  });
});

describe('deleting', () => {
  it('erases a record despite a later edit', async () => {
    await account.sync([
      createDeleteOp('client', clientId, EARLIER),
      editClient({ name: 'Back' }, LATER),
    ]);
    expect(await account.findRecord(clientId)).toEqual(
      expect.objectContaining({ deleted: true, payload: {} }),
    );
  });

  it('deletes the stored formulas of a deleted client', async () => {
    const formulaId = randomUUID();
    await account.sync([createUpsertOp('formula', formulaId, { clientId, title: 'Roots' })]);
    await account.sync([createDeleteOp('client', clientId)]);
    expect((await account.findRecord(formulaId)).deleted).toBe(true);
  });

  it('erases the formula copy of a visit that arrives after its client was deleted', async () => {
    const visitId = randomUUID();
    await account.sync([createDeleteOp('client', clientId)]);
    await account.sync([
      createUpsertOp('visit', visitId, { clientId, date: LATER, formulaCopy: { title: 'Roots' } }),
    ]);
    expect((await account.findRecord(visitId)).payload).toMatchObject({
      clientId,
      formulaCopy: null,
    });
  });
});

describe('rejecting', () => {
  it('applies the ops that follow an invalid op', async () => {
    await account.sync([
      editClient({ phone: '555' }, EARLIER),
      editClient({ notes: 'Kept' }, LATER),
    ]);
    expect(await getClientPayload()).toMatchObject({ phone: null, notes: 'Kept' });
  });

  it('names the invalid field', async () => {
    const op = editClient({ phone: '555' }, EARLIER);
    expect((await account.sync([op])).rejectedOps).toEqual([
      { id: op.id, code: 'invalid_op', message: expect.stringContaining('client.phone') },
    ]);
  });

  it('rejects an edit of a record whose create was rejected', async () => {
    const id = randomUUID();
    const { rejectedOps } = await account.sync([
      createUpsertOp('client', id, { name: 'Ava', phone: '555' }),
      createUpsertOp('client', id, { name: 'Ava L' }, LATER),
    ]);
    expect(rejectedOps.map(({ code }) => code)).toEqual(['invalid_op', 'create_rejected']);
  });

  it.each([{ plan: 'pro' }, { proUntil: LATER }, { handle: 'other' }])(
    'rejects the stylist fields %j',
    async payload => {
      const { rejectedOps } = await account.sync([
        createUpsertOp('stylist', account.stylist.id, payload, LATER),
      ]);
      expect(rejectedOps.map(({ code }) => code)).toEqual(['read_only']);
    },
  );
});

describe('paging', () => {
  it('continues a full page from its cursor', async () => {
    const createOps = () =>
      Array.from({ length: 1000 }, () => createUpsertOp('client', randomUUID(), { name: 'Ava' }));
    await account.sync(createOps());
    const firstPage = await account.sync(createOps());
    const secondPage = await account.sync([], firstPage.cursor);
    expect([firstPage, secondPage].map(page => [page.records.length, page.hasMore])).toEqual([
      [2000, true],
      [2, false],
    ]);
  });

  it('refuses a cursor that is past the version of the account', async () => {
    await expect(account.sync([], 9_000_000_000)).rejects.toThrow(/409.*cursor_invalid/);
  });
});
