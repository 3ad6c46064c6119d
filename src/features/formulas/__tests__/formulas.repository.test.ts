import { createRecord, submitVisitLog } from '../../../../test/support/clientBook';
import { openOfflineSession } from '../../../../test/support/testSession';
import { countRecords } from '../../../core/database/readRecords';
import { formulaFormSchema, toFormulaFormValues } from '../formulaForm';
import { listClientFormulas, saveFormula } from '../formulas.repository';

let session;
let clientId;
afterEach(() => session?.close());

async function createFormulas(count, stylistOverrides = {}) {
  session = await openOfflineSession(stylistOverrides);
  clientId = (await createRecord(session, 'client', { name: 'Maya' })).id;
  const formulas = [];
  for (let index = 0; index < count; index++) {
    formulas.push(await createRecord(session, 'formula', { clientId, title: `Mix ${index}` }));
  }
  return formulas;
}

function submitForm(baseline, values) {
  const content = formulaFormSchema.parse({ ...toFormulaFormValues(baseline), ...values });
  return session.write(writer => saveFormula(writer, { clientId, content, baseline }));
}

test('refuses a sixth formula on the free plan', async () => {
  await createFormulas(5);
  expect(await submitForm(null, { title: 'Sixth' })).toBe('limitReached');
  expect(await countRecords(session.database, 'formula')).toBe(5);
});

test('saves a sixth formula on Pro', async () => {
  await createFormulas(5, { plan: 'pro', proUntil: '2028-01-01T00:00:00.000Z' });
  expect(await submitForm(null, { title: 'Sixth' })).toBe('saved');
});

test('edits a formula while over the free limit', async () => {
  const [formula] = await createFormulas(6);
  expect(await submitForm(formula, { toner: '09V' })).toBe('saved');
});

test('stores a mix as typed', async () => {
  await createFormulas(0);
  await submitForm(null, { title: 'Copper', baseColor: '09V + 7/43\n5,1' });
  expect(await listClientFormulas(session.database, clientId)).toMatchObject([
    { baseColor: '09V + 7/43\n5,1', developerVol: null, processMinutes: null },
  ]);
});

test.each(['0', '121', '35.5', 'ten'])('rejects the process time %j', async processMinutes => {
  await createFormulas(0);
  expect(() => submitForm(null, { title: 'Copper', processMinutes })).toThrow('processMinutes');
});

test('lists the most recently used formula first', async () => {
  const [older, newer] = await createFormulas(2);
  await submitVisitLog(
    session,
    { clientId },
    { formulaId: older.id, date: '2027-01-05T16:00:00Z' },
  );
  await submitVisitLog(
    session,
    { clientId },
    { formulaId: newer.id, date: '2027-03-02T16:00:00Z' },
  );
  expect(await listClientFormulas(session.database, clientId)).toMatchObject([
    { id: newer.id, lastUsedAt: '2027-03-02T16:00:00.000Z' },
    { id: older.id },
  ]);
});
