import { formatLocalTime, formatLocalTimeRange, toLocalTime, toMinuteOfDay } from '../localTime';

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

describe('formatLocalTimeRange', () => {
  it.each([
    ['15:00', '16:00', '3:00–4:00 PM'],
    ['12:00', '13:00', '12:00–1:00 PM'],
    ['11:00', '12:00', '11:00 AM–12:00 PM'],
    ['23:00', '02:00', '11:00 PM–2:00 AM'],
    ['09:00', '00:00', '9:00 AM–12:00 AM'],
  ])('formats %s to %s as %s', (start, end, expected) => {
    expect(formatLocalTimeRange({ start, end }, false)).toBe(expected);
  });

  it('keeps both times whole on a 24-hour clock', () => {
    expect(formatLocalTimeRange({ start: '09:00', end: '10:30' }, true)).toBe('09:00–10:30');
  });
});
