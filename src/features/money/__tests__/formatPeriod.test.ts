import { formatDateRange } from '../formatPeriod';

test.each([
  ['2027-04-05', '2027-04-11', 'April 5–11'],
  ['2027-03-29', '2027-04-04', 'Mar 29–Apr 4'],
  ['2026-04-06', '2026-04-12', 'April 6–12, 2026'],
  ['2027-04-05', '2027-04-05', 'April 5'],
])('formats %s to %s as %s', (firstDate, lastDate, expectedText) => {
  expect(formatDateRange({ firstDate, lastDate }, '2027-04-13')).toBe(expectedText);
});
