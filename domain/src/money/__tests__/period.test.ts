import { getComparisonPeriod, getPeriod, getYearPeriod } from '../period';

const TODAY = '2027-04-13';

function getDates({ firstDate, lastDate }) {
  return [firstDate, lastDate];
}

test('a week starts on weekStartsOn', () => {
  expect(getDates(getPeriod('week', 0, TODAY, 0))).toEqual(['2027-04-11', '2027-04-17']);
});

test('the month before 31 March is February', () => {
  expect(getDates(getPeriod('month', -1, '2027-03-31', 1))).toEqual(['2027-02-01', '2027-02-28']);
});

test('the current year ends with the current month', () => {
  expect(getDates(getPeriod('year', 0, TODAY, 1))).toEqual(['2027-01-01', '2027-04-30']);
});

test('a past year has all its months', () => {
  expect(getDates(getPeriod('year', -1, TODAY, 1))).toEqual(['2026-01-01', '2026-12-31']);
});

test('a 30-day month is compared with all 31 days of the previous one', () => {
  const april = getPeriod('month', 0, TODAY, 1);
  expect(getDates(getComparisonPeriod(april))).toEqual(['2027-03-01', '2027-03-31']);
});

test('a partial year is compared with the same months of the previous year', () => {
  const period = getYearPeriod(2029, '2029-02-10');
  expect(getDates(getComparisonPeriod(period))).toEqual(['2028-01-01', '2028-02-29']);
});
