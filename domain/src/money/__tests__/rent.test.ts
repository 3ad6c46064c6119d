import { calculateChairRent, calculateProratedRent, getFirstRentDate } from '../rent';

const MONTHLY_600 = { effectiveDate: '2027-01-01', amountCents: 60000, period: 'month' };
const JULY_RAISE = { effectiveDate: '2027-07-01', amountCents: 70000, period: 'month' };
const WEEKLY_100 = { effectiveDate: '2027-01-01', amountCents: 10000, period: 'week' };

function prorateRent(rates, firstDate, lastDate) {
  return calculateProratedRent(rates, { firstDate, lastDate });
}

test('600 a month is 138.06 for 29 March to 4 April', () => {
  expect(prorateRent([MONTHLY_600], '2027-03-29', '2027-04-04')).toBe(13806);
});

test('600 a month is exactly 600.00 for March', () => {
  expect(prorateRent([MONTHLY_600], '2027-03-01', '2027-03-31')).toBe(60000);
});

test('600 a month is exactly 600.00 for February of a leap year', () => {
  expect(prorateRent([MONTHLY_600], '2028-02-01', '2028-02-29')).toBe(60000);
});

test('a weekly rate is exact for a week that spans two months', () => {
  expect(prorateRent([WEEKLY_100], '2027-03-29', '2027-04-04')).toBe(10000);
});

test('raising rent on 1 July leaves June unchanged', () => {
  expect(prorateRent([MONTHLY_600, JULY_RAISE], '2027-06-01', '2027-06-30')).toBe(60000);
});

test('a week with a rent change uses the rate and month of each day', () => {
  // 3 × 600 / 30 + 4 × 700 / 31
  expect(prorateRent([MONTHLY_600, JULY_RAISE], '2027-06-28', '2027-07-04')).toBe(15032);
});

test('days before the first rate have no rent', () => {
  expect(prorateRent([JULY_RAISE], '2027-06-01', '2027-06-30')).toBe(0);
});

test('a rate of 0 ends the rent', () => {
  const end = { effectiveDate: '2027-04-11', amountCents: 0, period: 'month' };
  expect(prorateRent([MONTHLY_600, end], '2027-04-01', '2027-04-30')).toBe(20000);
});

test('the last of two rates with one effectiveDate applies', () => {
  expect(prorateRent([MONTHLY_600, WEEKLY_100], '2027-04-05', '2027-04-11')).toBe(10000);
});

test('rounds half a cent up', () => {
  expect(prorateRent([{ ...MONTHLY_600, amountCents: 15 }], '2027-04-01', '2027-04-01')).toBe(1);
});

test('a year is the sum of its rounded months', () => {
  const year = { unit: 'year', firstDate: '2027-01-01', lastDate: '2027-12-31' };
  expect(calculateChairRent([WEEKLY_100], year)).toBe(7 * 44286 + 4 * 42857 + 40000);
});

test.each([
  ['the first day of the setup month', '2027-04-13T14:41:00.000Z', '2027-04-01'],
  ['the start of the setup week when that is earlier', '2027-04-02T14:41:00.000Z', '2027-03-29'],
  ['the setup month of the business time zone', '2027-04-01T00:30:00.000Z', '2027-03-01'],
])('the first rate starts with %s', (_title, createdAt, expectedDate) => {
  const stylist = { createdAt, timeZone: 'America/Chicago', weekStartsOn: 1 };
  expect(getFirstRentDate(stylist)).toBe(expectedDate);
});
