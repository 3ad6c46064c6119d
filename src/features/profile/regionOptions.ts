import type { SelectOption } from '../../ui/forms/SelectField';
// Hermes lacks Intl.DisplayNames and Intl.supportedValuesOf, so the lists are bundled. Names are
// from Unicode CLDR, and zones from the IANA time zone database.
import regions from './regions.data.json';

type NamesByCode = Record<string, string>;

const COUNTRY_ALIASES: NamesByCode = { AE: 'UAE', GB: 'UK England Scotland Wales', US: 'USA' };
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD'];

/** The phone's own value can be missing from a bundled list. */
function listEntries(names: NamesByCode, selectedCode: string): [code: string, name: string][] {
  return Object.entries(selectedCode in names ? names : { [selectedCode]: selectedCode, ...names });
}

export function listCountryOptions(selectedCountry: string): SelectOption<string>[] {
  return listEntries(regions.countries, selectedCountry).map(([value, label]) => ({
    value,
    label,
    keywords: [value, COUNTRY_ALIASES[value]].join(' '),
  }));
}

/** The common currencies come first, also among the matches for "dollar" or "pound". */
export function listCurrencyOptions(selectedCurrency: string): SelectOption<string>[] {
  const isCommon = (code: string) => COMMON_CURRENCIES.includes(code);
  return listEntries(regions.currencies, selectedCurrency)
    .sort(([left], [right]) => Number(isCommon(right)) - Number(isCommon(left)))
    .map(([value, label]) => ({ value, label, description: value }));
}

/** The zones of `country` come first. */
export function listTimeZoneOptions(
  selectedTimeZone: string,
  country: string,
): SelectOption<string>[] {
  const zonesByCountry: Record<string, NamesByCode> = regions.timeZonesByCountry;
  const zones: NamesByCode = Object.assign(
    {},
    zonesByCountry[country],
    ...Object.values(zonesByCountry),
  );
  return listEntries(zones, selectedTimeZone).map(([value, description]) => ({
    value,
    label: value.slice(value.lastIndexOf('/') + 1).replaceAll('_', ' '),
    description,
  }));
}
