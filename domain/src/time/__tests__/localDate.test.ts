import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  listDates,
} from '../localDate';

it('adds days across the end of a year', () => {
  expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
});

it('counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-02', '2027-04-13')).toBe(42);
});

it('clamps an added month to the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it.each([
  [0, '2027-04-18', '2027-04-24'],
  [1, '2027-04-12', '2027-04-18'],
  [6, '2027-04-17', '2027-04-23'],
])(
  'with weekStartsOn %i, puts Sunday 18 April in %s to %s',
  (weekStartsOn, firstDate, lastDate) => {
    expect(getWeekRange('2027-04-18', weekStartsOn)).toEqual({ firstDate, lastDate });
  },
);

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10').lastDate).toBe('2028-02-29');
});

it('lists both ends of a date range', () => {
  expect(listDates({ firstDate: '2027-04-30', lastDate: '2027-05-02' })).toEqual([
    '2027-04-30',
    '2027-05-01',
    '2027-05-02',
  ]);
});
