import { formatPickerValue, parsePickerValue } from '../pickerValue';

test.each([
  ['date', '2028-02-29'],
  ['date', '2027-12-31'],
  ['time', '00:00'],
  ['time', '23:55'],
])('keeps the %s %s through a round trip', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

test('rounds a time down to the minute interval', () => {
  expect(formatPickerValue('time', parsePickerValue('time', '23:59'))).toBe('23:55');
});
