import { formatLocalTime, toLocalTime, toMinuteOfDay } from '../localTime';

it('converts a time to its minute of the day', () => {
  expect(toMinuteOfDay('09:05')).toBe(545);
});

it('pads the hour and minute of a minute of the day', () => {
  expect(toLocalTime(545)).toBe('09:05');
});

it.each([
  ['00:00', '12:00 AM'],
  ['09:05', '9:05 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('formats %s as %s on the 12-hour clock', (time, expectedText) => {
  expect(formatLocalTime(time, false)).toBe(expectedText);
});

it('leaves a time unchanged on the 24-hour clock', () => {
  expect(formatLocalTime('17:30', true)).toBe('17:30');
});
