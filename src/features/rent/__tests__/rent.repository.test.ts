import { openOfflineSession } from '../../../../test/support/testSession';
import { createFirstRentRate, listRentRates, saveRentRate } from '../rent.repository';

const APRIL_RATE = { effectiveDate: '2027-04-01', amountCents: 60000, period: 'month' };
const JULY_RATE = { effectiveDate: '2027-07-01', amountCents: 70000, period: 'month' };

let session;
beforeEach(async () => {
  session = await openOfflineSession();
});
afterEach(() => session.close());

function saveRate(terms, baseline = null) {
  return session.write(writer => saveRentRate(writer, terms, baseline));
}

test('the first rate starts on the first day of the setup month', async () => {
  await session.write(writer =>
    createFirstRentRate(writer, { amountCents: 60000, period: 'month' }),
  );
  expect(await listRentRates(session.database)).toMatchObject([APRIL_RATE]);
});

test('a first rate of 0 is not stored', async () => {
  await session.write(writer => createFirstRentRate(writer, { amountCents: 0, period: 'month' }));
  expect(await listRentRates(session.database)).toEqual([]);
});

test('rates are listed by effectiveDate, whatever their order of entry', async () => {
  await saveRate(JULY_RATE);
  await saveRate(APRIL_RATE);
  expect(await listRentRates(session.database)).toMatchObject([APRIL_RATE, JULY_RATE]);
});

test('refuses a second rate with the same effectiveDate', async () => {
  await saveRate(APRIL_RATE);
  expect(await saveRate({ ...APRIL_RATE, amountCents: 1 })).toBe('duplicateDate');
  expect(await listRentRates(session.database)).toMatchObject([APRIL_RATE]);
});

test('an edited rate can keep its effectiveDate', async () => {
  await saveRate(APRIL_RATE);
  const [baseline] = await listRentRates(session.database);
  await saveRate({ ...APRIL_RATE, amountCents: 65000 }, baseline);
  expect(await listRentRates(session.database)).toMatchObject([{ amountCents: 65000 }]);
});
