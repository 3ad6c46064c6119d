import { createRecord, submitVisitLog } from '../../../../test/support/clientBook';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { readVisitDraft } from '../visitDraft';

const JANUARY = '2027-01-12T16:00:00.000Z';
const FEBRUARY = '2027-02-09T16:00:00.000Z';
const MARCH = '2027-03-09T16:00:00.000Z';

let session;
let clientId;
beforeEach(async () => {
  session = await openOfflineSession();
  clientId = (await createRecord(session, 'client', { name: 'Maya Chen' })).id;
});
afterEach(() => session.close());

async function createFormula(createdAt) {
  const input = { clientId, title: 'Honey' };
  return (await session.write(writer => writer.create('formula', input, { createdAt }))).id;
}

function createVisit(service, date, fields = {}) {
  const visit = { clientId, service, date, priceChargedCents: 0, productCostCents: 0, ...fields };
  return session.write(writer => writer.create('visit', visit, { createdAt: date }));
}

async function readCheckOutFields(service) {
  const appointment = { clientId, service, start: TEST_NOW, durationMin: 60 };
  const { id: appointmentId } = await createRecord(session, 'appointment', appointment);
  return (await readVisitDraft(session.database, { appointmentId }, TEST_NOW)).fields;
}

test('suggests no formula for a service that used none last time', async () => {
  await createVisit('Cut', FEBRUARY);
  await createVisit('Gloss', MARCH, { formulaId: await createFormula(JANUARY) });
  expect((await readCheckOutFields('Cut')).formulaId).toBeNull();
});

test('suggests no earlier formula for a service that is new to the client', async () => {
  await createVisit('Gloss', MARCH, { formulaId: await createFormula(JANUARY) });
  expect((await readCheckOutFields('Cut')).formulaId).toBeNull();
});

test('suggests the formula of the same service over one that was used later', async () => {
  const glossFormulaId = await createFormula(JANUARY);
  await createVisit('Gloss', FEBRUARY, { formulaId: glossFormulaId });
  await createVisit('Balayage', MARCH, { formulaId: await createFormula(JANUARY) });
  expect((await readCheckOutFields('Gloss')).formulaId).toBe(glossFormulaId);
});

test('suggests a formula that was added since the last visit', async () => {
  await createVisit('Gloss', FEBRUARY, { formulaId: await createFormula(JANUARY) });
  const newFormulaId = await createFormula(TEST_NOW);
  expect((await readCheckOutFields('Gloss')).formulaId).toBe(newFormulaId);
});

test('suggests the last price of a service that is not on the menu', async () => {
  await createVisit('Cut', FEBRUARY, { priceChargedCents: 7000 });
  await createVisit('Gloss', MARCH, { priceChargedCents: 6000 });
  expect((await readCheckOutFields('cut')).priceChargedCents).toBe(7000);
});

test("suggests the stylist's last payment method for a new client", async () => {
  await submitVisitLog(session, {}, { method: 'cash' });
  expect((await readCheckOutFields('Cut')).method).toBe('cash');
});

test("prefers the client's own payment method", async () => {
  await submitVisitLog(session, { clientId }, { date: MARCH, method: 'transfer' });
  await submitVisitLog(session, {}, { method: 'cash' });
  expect((await readCheckOutFields('Cut')).method).toBe('transfer');
});
