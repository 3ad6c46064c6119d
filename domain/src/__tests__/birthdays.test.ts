import { getNextBirthday } from '../birthdays';

test.each([
  ['later this year', 6, 12, '2027-04-13', '2027-06-12'],
  ['on the first date itself', 4, 13, '2027-04-13', '2027-04-13'],
  ['next year once it has passed', 4, 12, '2027-04-13', '2028-04-12'],
  ['on 28 February when the year has no 29th', 2, 29, '2027-02-28', '2027-02-28'],
  ['on 29 February in a leap year', 2, 29, '2027-03-01', '2028-02-29'],
])('returns a birthday %s', (_description, month, day, firstDate, expected) => {
  expect(getNextBirthday(month, day, firstDate)).toBe(expected);
});
