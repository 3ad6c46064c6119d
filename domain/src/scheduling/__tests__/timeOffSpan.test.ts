import {
  createAllDaySpan,
  moveTimeOffSpan,
  resolveTimeOffSpan,
  toTimeOffSpan,
} from '../timeOffSpan';

const TIME_ZONE = 'America/Chicago';

function createHourSpan(date: string, startTime: string, endTime: string) {
  return { isAllDay: false, startDate: date, startTime, endDate: date, endTime };
}

test('whole days run from midnight to midnight across a clock change', () => {
  expect(resolveTimeOffSpan(createAllDaySpan('2027-03-13', '2027-03-14'), TIME_ZONE).range).toEqual(
    {
      start: '2027-03-13T06:00:00.000Z',
      end: '2027-03-15T05:00:00.000Z',
    },
  );
});

test.each([
  ['whole days', createAllDaySpan('2027-05-24', '2027-05-30')],
  ['hours', createHourSpan('2027-04-13', '12:00', '12:45')],
])('a span of %s survives a round trip', (_unit, span) => {
  const { range } = resolveTimeOffSpan(span, TIME_ZONE);
  expect(range && toTimeOffSpan(range, TIME_ZONE)).toEqual(span);
});

test.each([
  ['endNotAfterStart', createAllDaySpan('2027-04-13', '2027-04-12')],
  ['endNotAfterStart', createHourSpan('2027-04-13', '12:00', '12:00')],
  ['nonexistentStart', createHourSpan('2027-03-14', '02:30', '04:00')],
  ['nonexistentEnd', createHourSpan('2027-03-14', '01:00', '02:30')],
])('reports %s for %j', (error, span) => {
  expect(resolveTimeOffSpan(span, TIME_ZONE)).toEqual({ error });
});

test('moving the first day keeps the day count', () => {
  const span = createAllDaySpan('2027-04-13', '2027-04-15');
  expect(moveTimeOffSpan(span, '2027-05-01').endDate).toBe('2027-05-03');
});
