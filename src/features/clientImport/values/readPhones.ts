import { parsePhone } from '@foilio/domain/phone';
import { splitValues } from './cellText';

const GROUPED_DIGITS_PATTERN = /^\d{1,3}([,. ]\d{3})+$/;
const EXPONENT_PATTERN = /^(\d)[.,](\d+)e\+?(\d+)$/i;

export interface PhoneCell {
  text: string;
  /** The column holds country codes without `+`, as Fresha's does. */
  hasBareCountryCode: boolean;
}

export interface ReadPhone {
  text: string;
  /** E.164, or null when `text` is not a phone number. */
  phone: string | null;
}

export function isMobileLabel(label: string): boolean {
  return /mobile|cell|iphone|celular|m[oó]vil|portable|handy/i.test(label);
}

/** Undoes the formats that a spreadsheet applies to a phone number stored as a quantity. */
function removeNumberFormat(rawText: string): string {
  const text = rawText.normalize('NFKC');
  if (GROUPED_DIGITS_PATTERN.test(text)) return text.replace(/\D/g, '');
  const [, leadingDigit, fraction, exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  // 3.12556E+09 has lost digits, and padding it with zeros would give a stranger's number.
  if (fraction && fraction.length >= Number(exponent)) {
    return `${leadingDigit}${fraction.slice(0, Number(exponent))}`;
  }
  return text.replace(/^(\d{7,})[.,]0{1,2}$/, '$1');
}

export function isBareInternationalNumber(text: string): boolean {
  return /^[1-9]\d{10,14}$/.test(removeNumberFormat(text));
}

function readPhone(text: string, hasBareCountryCode: boolean, country: string): ReadPhone {
  const phone = parsePhone(text, country);
  const needsPlus = phone === null && hasBareCountryCode && isBareInternationalNumber(text);
  return { text, phone: needsPlus ? parsePhone(`+${text}`, country) : phone };
}

/** Reads every number in a cell. */
export function readPhones(cell: PhoneCell, country: string): ReadPhone[] {
  const text = removeNumberFormat(cell.text);
  if (EXPONENT_PATTERN.test(text)) return [{ text, phone: null }];
  return splitValues(text).map(part => readPhone(part, cell.hasBareCountryCode, country));
}
