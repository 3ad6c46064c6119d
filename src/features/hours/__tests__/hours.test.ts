import { createAllDaySpan } from '@foilio/domain/scheduling/timeOffSpan';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { getRecord } from '../../../core/database/readRecords';
import { formatTimeOffSpan, formatWeekday } from '../formatHours';
import { listTimeOffEndingAfter, saveTimeOff, saveWorkingDays } from '../hours.repository';

test('saving one weekday keeps the stored hours of the others', async () => {
  const monday = { weekday: 1, start: '10:00', end: '16:00' };
  const { database, stylistId, write } = await openOfflineSession({ workingHours: [monday] });
  const range = { start: '09:00', end: '18:00' };
  await write(writer => saveWorkingDays(writer, { stylistId, weekdays: [2], ranges: [range] }));
  const { workingHours } = await getRecord(database, 'stylist', stylistId);
  expect(workingHours).toEqual([monday, { weekday: 2, ...range }]);
});

test('lists time off in progress and omits time off that has ended', async () => {
  const { database, write } = await openOfflineSession();
  const start = '2027-04-01T05:00:00Z';
  await write(writer =>
    saveTimeOff(writer, { title: 'Ended', start, end: '2027-04-02T05:00:00Z' }, null),
  );
  await write(writer =>
    saveTimeOff(writer, { title: 'Leave', start, end: '2027-05-01T05:00:00Z' }, null),
  );
  expect(await listTimeOffEndingAfter(database, TEST_NOW)).toMatchObject([{ title: 'Leave' }]);
});

test('weekday 0 is Sunday', () => {
  expect(formatWeekday(0)).toBe('Sunday');
});

test.each([
  [createAllDaySpan('2027-04-13'), 'Tue, Apr 13 · All day'],
  [createAllDaySpan('2027-12-24', '2028-01-02'), 'Dec 24 – Jan 2, 2028'],
  [{ ...createAllDaySpan('2027-04-13'), isAllDay: false }, 'Tue, Apr 13 · 12:00–1:00 PM'],
])('formats %j as %s', (span, expected) => {
  expect(formatTimeOffSpan(span, '2027-04-13', false)).toBe(expected);
});
