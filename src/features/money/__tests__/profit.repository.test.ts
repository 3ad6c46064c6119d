import { getPeriod } from '@foilio/domain/money/period';
import { openOfflineSession } from '../../../../test/support/testSession';
import { readVisitDraft } from '../../visits/visitDraft';
import { saveVisit } from '../../visits/visits.repository';
import { listMethodTotals, readMoneyOverview } from '../profit.repository';

const TODAY = '2027-04-13';
const MONTHLY_600 = { effectiveDate: '2027-01-01', amountCents: 60000, period: 'month' };

let session;
beforeEach(async () => {
  session = await openOfflineSession();
});
afterEach(() => session.close());

function createRecord(entity, input) {
  return session.write(writer => writer.create(entity, input));
}

function createExpense(category, amountCents, fields = {}) {
  return createRecord('expense', { date: TODAY, category, amountCents, ...fields });
}

function readOverview(unit, offset = 0) {
  return readMoneyOverview(session.database, getPeriod(unit, offset, TODAY, 1), session.stylist);
}

async function readReport(unit, offset = 0) {
  return (await readOverview(unit, offset)).report;
}

test('profit is revenue minus product costs, rent and other expenses', async () => {
  await createRecord('rentRate', MONTHLY_600);
  await createRecord('payment', { date: TODAY, amountCents: 100000, tipCents: 15000 });
  await createRecord('visit', { date: '2027-04-13T15:00:00Z', productCostCents: 1200 });
  await createExpense('products', 3000);
  await createExpense('marketing', 5000);

  expect(await readReport('week')).toMatchObject({
    revenueCents: 100000,
    tipCents: 15000,
    visitProductCents: 1200,
    purchasedProductCents: 3000,
    chairRentCents: 14000,
    otherExpenseCents: 5000,
    profitCents: 76800,
  });
});

test('a week includes its first and last day and no other', async () => {
  for (const date of ['2027-04-11', '2027-04-12', '2027-04-18', '2027-04-19']) {
    await createRecord('payment', { date, amountCents: 1000 });
    await createExpense('tools', 100, { date });
  }
  expect(await readReport('week')).toMatchObject({ revenueCents: 2000, costCents: 200 });
});

test('logging the regular rent as an expense does not deduct it twice', async () => {
  await createRecord('rentRate', MONTHLY_600);
  await createExpense('rent', 60000);
  expect((await readReport('month')).profitCents).toBe(-60000);
});

test('extra rent is deducted in addition to chair rent', async () => {
  await createRecord('rentRate', MONTHLY_600);
  await createExpense('rent', 60000);
  await createExpense('rent', 5000, { isExtraRent: true });
  expect((await readReport('month')).costCentsByCategory.rent).toBe(65000);
});

test('a rent expense is deducted only on dates without chair rent', async () => {
  await createRecord('rentRate', { ...MONTHLY_600, effectiveDate: '2027-04-10' });
  await createExpense('rent', 7000, { date: '2027-04-09' });
  await createExpense('rent', 60000, { date: '2027-04-10' });
  expect((await readReport('month')).extraRentCents).toBe(7000);
});

test('a rent expense is deducted after the rate drops to 0', async () => {
  await createRecord('rentRate', MONTHLY_600);
  await createRecord('rentRate', { ...MONTHLY_600, effectiveDate: '2027-04-01', amountCents: 0 });
  await createExpense('rent', 7000);
  expect((await readReport('month')).profitCents).toBe(-7000);
});

test('the current year deducts rent to the end of this month', async () => {
  await createRecord('rentRate', MONTHLY_600);
  expect((await readReport('year')).chairRentCents).toBe(4 * 60000);
});

test('a visit logged at 19:30 on 31 March in Chicago counts in March', async () => {
  const draft = await readVisitDraft(session.database, {}, '2027-04-01T00:30:00.000Z');
  const fields = { ...draft.fields, priceChargedCents: 8500, productCostCents: 1200 };
  await session.write(writer => saveVisit(writer, draft, fields, session.stylist.timeZone));

  const { report: april, previousReport: march } = await readOverview('month');
  expect(march).toMatchObject({ revenueCents: 8500, visitProductCents: 1200 });
  expect(april).toMatchObject({ revenueCents: 0, visitProductCents: 0 });
});

test('the chart of a week has the revenue of each day', async () => {
  await createRecord('payment', { date: TODAY, amountCents: 1000 });
  await createRecord('payment', { date: TODAY, amountCents: 500 });
  const { revenueBuckets } = await readOverview('week');
  expect(revenueBuckets.map(bucket => bucket.revenueCents)).toEqual([0, 1500, 0, 0, 0, 0, 0]);
});

test('the chart of a year has 12 months, and only the revenue that the year counts', async () => {
  await createRecord('payment', { date: '2027-02-28', amountCents: 1000 });
  await createRecord('payment', { date: '2027-09-01', amountCents: 500 });
  const { revenueBuckets } = await readOverview('year');
  expect(revenueBuckets.map(bucket => bucket.revenueCents)).toEqual([
    0,
    1000,
    ...Array(10).fill(0),
  ]);
});

test('services are ranked by the sum of their prices', async () => {
  const date = '2027-04-13T15:00:00Z';
  await createRecord('visit', { date, service: 'Balayage', priceChargedCents: 10000 });
  await createRecord('visit', { date, service: 'Gloss', priceChargedCents: 6000 });
  await createRecord('visit', { date, service: 'Gloss', priceChargedCents: 6000 });
  expect((await readOverview('week')).serviceTotals).toEqual([
    { service: 'Gloss', visitCount: 2, amountCents: 12000 },
    { service: 'Balayage', visitCount: 1, amountCents: 10000 },
  ]);
});

test('sums the payments of a period by method, largest first', async () => {
  await createRecord('payment', { date: '2027-04-12', method: 'cash', amountCents: 2500 });
  await createRecord('payment', { date: '2027-04-13', method: 'card', amountCents: 4000 });
  await createRecord('payment', { date: '2027-04-18', method: 'cash', amountCents: 3000 });
  await createRecord('payment', { date: '2027-04-19', method: 'card', amountCents: 9000 });

  expect(await listMethodTotals(session.database, getPeriod('week', 0, TODAY, 1))).toEqual([
    { method: 'cash', amountCents: 5500 },
    { method: 'card', amountCents: 4000 },
  ]);
});
