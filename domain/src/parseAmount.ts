export type AmountParseResult =
  { isValid: true; amountCents: number } | { isValid: false; reason: 'format' | 'precision' };

const INVALID_FORMAT: AmountParseResult = { isValid: false, reason: 'format' };

/** Digits with separators, between an optional currency symbol or code on either side. */
const AMOUNT_PATTERN = /^[^\d.,()−–-]{0,4}([\d.,]+)[^\d.,()−–-]{0,4}$/;
/** Groups of three digits, or Indian groups of two before the last three. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/;

function findDecimalSeparator(digits: string, localeSeparator: string): string | undefined {
  const separators = digits.match(/[.,]/g) ?? [];
  const lastSeparator = separators.at(-1);
  if (separators.length > 1) return separators[0] === lastSeparator ? undefined : lastSeparator;
  const isAmbiguous = GROUPED_INTEGER_PATTERN.test(digits);
  return isAmbiguous && lastSeparator !== localeSeparator ? undefined : lastSeparator;
}

/**
 * Parses a non-negative amount such as `85.5`, `85,50`, `$1,200.00` or `1.200,00 €`.
 * `localeSeparator` is the device's decimal separator, and decides ambiguous input like `1,200`.
 */
export function parseAmount(text: string, localeSeparator: string): AmountParseResult {
  const digits = AMOUNT_PATTERN.exec(text.replace(/[\s'’]/g, ''))?.[1];
  // "1.2k" must not read as 1.20.
  if (!digits || !/\d/.test(digits) || /\d\s*[km]\s*$/i.test(text)) return INVALID_FORMAT;

  const separator = findDecimalSeparator(digits, localeSeparator);
  const [integer = '', fraction = '', excess] = separator ? digits.split(separator) : [digits];
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer);
  if (!isIntegerValid || excess !== undefined) return INVALID_FORMAT;
  if (fraction.length > 2) return { isValid: false, reason: 'precision' };

  const amountCents = Number(integer.replace(/[.,]/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  return { isValid: true, amountCents };
}

/** The editable text for an amount: `140` or `85.50`. */
export function formatAmountInput(amountCents: number, localeSeparator: string): string {
  return (amountCents / 100).toFixed(amountCents % 100 === 0 ? 0 : 2).replace('.', localeSeparator);
}
