export type AmountParseResult =
  { isValid: true; amountCents: number } | { isValid: false; reason: 'format' | 'precision' };

const INVALID_FORMAT: AmountParseResult = { isValid: false, reason: 'format' };

/** Symbols such as `€` and `CA$`, ISO codes, and the currencies that are written in letters. */
const CURRENCY =
  '[A-Z]{0,3}[$£¥฿\u20A0-\u20C0]|[A-Z]{3}|usd|eur|gbp|[Kk]r\\.?|Fr\\.?|Rs\\.?|R[Mp]?|zł|Kč|Ft|lei|S/';
const AMOUNT_PATTERN = new RegExp(
  `^(?:${CURRENCY})?\\s*([\\d.,](?:[\\d.,'’\\s]*[\\d.,])?)\\s*(?:${CURRENCY})?$`,
);
/** Groups of three digits, or Indian groups of two before the last three, with one separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(\D)(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Removes the direction marks of pasted text, and converts the output of Arabic keypads. */
function normalizeDigits(text: string): string {
  return text
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .trim();
}

function findDecimalSeparator(digits: string, localeSeparator: string): string | undefined {
  const separators = digits.match(/\D/g) ?? [];
  const lastSeparator = separators.at(-1);
  if (lastSeparator !== '.' && lastSeparator !== ',') return undefined;
  if (separators.length > 1) return separators[0] === lastSeparator ? undefined : lastSeparator;
  const isAmbiguous = GROUPED_INTEGER_PATTERN.test(digits);
  return isAmbiguous && lastSeparator !== localeSeparator ? undefined : lastSeparator;
}

/**
 * Parses a non-negative amount such as `85.5`, `85,50`, `$1,200.00` or `1.200,00 €`.
 * `localeSeparator` is the device's decimal separator, and decides ambiguous input like `1,200`.
 */
export function parseAmount(text: string, localeSeparator: string): AmountParseResult {
  const digits = AMOUNT_PATTERN.exec(normalizeDigits(text))?.[1];
  if (!digits || !/\d/.test(digits)) return INVALID_FORMAT;

  const separator = findDecimalSeparator(digits, normalizeDigits(localeSeparator));
  const [integer = '', fraction = '', excess] = separator ? digits.split(separator) : [digits];
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer);
  if (!isIntegerValid || excess !== undefined) return INVALID_FORMAT;
  if (fraction.length > 2) return { isValid: false, reason: 'precision' };

  const amountCents = Number(integer.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return { isValid: true, amountCents };
}

/** The editable text for an amount: `140` or `85.50`. */
export function formatAmountInput(amountCents: number, localeSeparator: string): string {
  return (amountCents / 100).toFixed(amountCents % 100 === 0 ? 0 : 2).replace('.', localeSeparator);
}
