import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

// Contact apps wrap copied numbers in bidirectional marks and zero-width characters.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Returns the E.164 form, or null when `text` is not a possible number in `country`. */
export function parsePhone(text: string, country: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(INVISIBLE_CHARACTERS, ''), {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
  });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Uses the national format for numbers of `country`, and the international one otherwise. */
export function formatPhone(phone: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
