import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleSettings } from '../core/device/system.types';

export function getLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    country: locale.regionCode ?? 'US',
    currency: locale.currencyCode ?? 'USD',
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? false,
    // expo-localization numbers Sunday as 1.
    weekStartsOn: (calendar.firstWeekday ?? 1) - 1,
    decimalSeparator: locale.decimalSeparator ?? '.',
  };
}
