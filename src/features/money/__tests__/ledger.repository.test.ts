import { openOfflineSession } from '../../../../test/support/testSession';
import { listLedgerEntries } from '../ledger.repository';
import { getLineFilter } from '../moneyLines';

const APRIL = { firstDate: '2027-04-01', lastDate: '2027-04-30' };

let session;
beforeEach(async () => {
  session = await openOfflineSession();
});
afterEach(() => session.close());

function createRecord(entity, input) {
  return session.write(writer => writer.create(entity, input));
}

function listEntries(filter, page = { limit: 50, offset: 0 }) {
  const query = { filter, range: APRIL, timeZone: session.stylist.timeZone };
  return listLedgerEntries(session.database, query, page);
}

describe('with payments and expenses', () => {
  beforeEach(async () => {
    await createRecord('payment', { date: '2027-03-31', amountCents: 1 });
    await createRecord('payment', { date: '2027-04-02', amountCents: 2 });
    await createRecord('expense', { date: '2027-04-03', amountCents: 3, category: 'tools' });
    await createRecord('payment', { date: '2027-04-04', amountCents: 4 });
    await createRecord('expense', { date: '2027-04-05', amountCents: 5, category: 'products' });
  });

  test.each([
    ['activity', [5, 4, 3, 2]],
    ['revenue', [4, 2]],
    ['products', [5]],
    ['otherExpenses', [3]],
  ])('the line %s lists its records of the period, newest first', async (line, expectedAmounts) => {
    const entries = await listEntries(getLineFilter(line));
    expect(entries.map(entry => entry.amountCents)).toEqual(expectedAmounts);
  });

  test('a page continues across both tables', async () => {
    const entries = await listEntries({ source: 'all' }, { limit: 2, offset: 1 });
    expect(entries.map(entry => entry.amountCents)).toEqual([4, 3]);
  });
});

test('a payment carries the name of its client and the service of its visit', async () => {
  const { id: clientId } = await createRecord('client', { name: 'Maya Chen' });
  const visit = await createRecord('visit', {
    clientId,
    date: '2027-04-02T15:00:00Z',
    service: 'Gloss',
  });
  await createRecord('payment', {
    clientId,
    visitId: visit.id,
    date: '2027-04-02',
    amountCents: 1,
  });
  expect(await listEntries({ source: 'payments' })).toMatchObject([
    { clientName: 'Maya Chen', service: 'Gloss', visitId: visit.id },
  ]);
});

test('a payment of a deleted client is listed without a name', async () => {
  const { id: clientId } = await createRecord('client', { name: 'Maya Chen' });
  await createRecord('payment', { clientId, date: '2027-04-02', amountCents: 1 });
  await session.write(writer => writer.delete('client', clientId));
  expect(await listEntries({ source: 'payments' })).toMatchObject([{ clientId, clientName: null }]);
});

test('a payment of the regular rent is listed and marked', async () => {
  await createRecord('rentRate', {
    effectiveDate: '2027-04-01',
    amountCents: 60000,
    period: 'month',
  });
  await createRecord('expense', { date: '2027-04-01', amountCents: 60000, category: 'rent' });
  expect(await listEntries(getLineFilter('rent'))).toMatchObject([{ isChairRentPayment: true }]);
});

test('visits with a product cost are listed under their date in the business time zone', async () => {
  await createRecord('visit', { date: '2027-05-01T00:30:00Z', productCostCents: 1200 });
  await createRecord('visit', { date: '2027-04-10T15:00:00Z', productCostCents: 0 });
  expect(await listEntries({ source: 'visitProducts' })).toMatchObject([
    { date: '2027-04-30', amountCents: 1200 },
  ]);
});

test('a service lists the prices of its own visits', async () => {
  const date = '2027-04-10T15:00:00Z';
  await createRecord('visit', { date, service: 'Kid’s cut', priceChargedCents: 2500 });
  await createRecord('visit', { date, service: 'Gloss', priceChargedCents: 6000 });
  expect(await listEntries({ source: 'service', service: 'Kid’s cut' })).toMatchObject([
    { amountCents: 2500 },
  ]);
});
