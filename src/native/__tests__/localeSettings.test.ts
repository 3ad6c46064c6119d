import { getCalendars, getLocales } from 'expo-localization';
import { getLocaleSettings } from '../localeSettings';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('reads the region, currency, clock and first weekday of the phone', () => {
  getLocales.mockReturnValue([{ regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' }]);
  getCalendars.mockReturnValue([
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
  ]);
  expect(getLocaleSettings()).toEqual({
    country: 'DE',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    weekStartsOn: 1,
    decimalSeparator: ',',
  });
});

test('uses defaults for values that the phone does not report', () => {
  getLocales.mockReturnValue([{ regionCode: null, currencyCode: null, decimalSeparator: null }]);
  getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null, firstWeekday: null }]);
  expect(getLocaleSettings()).toEqual({
    country: 'US',
    currency: 'USD',
    timeZone: 'UTC',
    uses24HourClock: false,
    weekStartsOn: 0,
    decimalSeparator: '.',
  });
});
