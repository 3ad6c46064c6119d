import { isValidBirthday, type Birthday } from '@foilio/domain/entities/crossFieldRules';
import { addDays, getDateParts } from '@foilio/domain/time/localDate';

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
/** Exports write 0000, 1604 or 1900 for an unknown year. */
const MIN_KNOWN_YEAR = 1901;
const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_SUFFIX_PATTERN = /(t|,? +)\d{1,2}:\d{2}.*$/;

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/. ]+(?<month>\d{1,2}|[a-z]{3,9})[-/. ]+(?<day>\d{1,2})\.?$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^--(?<month>\d{2})-?(?<day>\d{2})$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?(?: of)?[-/. ]*(?<month>[a-z]{3,9})[-/., ]*(?<year>\d{4}|\d{2})?$/,
  /^(?:[a-z]+day, )?(?<month>[a-z]{3,9})[-/. ]*(?<day>\d{1,2})(?:st|nd|rd|th)?(?:[-/., ]+(?<year>\d{4}|\d{2}))?$/,
];
const NUMERIC_PATTERN = /^(\d{1,2})[-/. ]+(\d{1,2})(?:[-/. ]+(\d{4}|\d{2}))?\.?$/;

interface DateFields {
  day: number;
  month: number;
  /** Two or four digits. */
  year?: string;
}

/** Returns 0 for text that is not a month. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;
}

function isInRange({ day, month }: DateFields): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= 31;
}

/** Returns the reading in each order. It is undefined when the day or month is out of range. */
function readDate(rawText: string): Partial<Record<DateOrder, DateFields>> {
  const text = rawText
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(TIME_SUFFIX_PATTERN, '');
  const keepInRange = (fields?: DateFields) => (fields && isInRange(fields) ? fields : undefined);

  const [, first, second, year] = NUMERIC_PATTERN.exec(text) ?? [];
  if (first && second) {
    return {
      monthFirst: keepInRange({ month: Number(first), day: Number(second), year }),
      dayFirst: keepInRange({ day: Number(first), month: Number(second), year }),
    };
  }
  const fields = keepInRange(readUnambiguousDate(text));
  return { monthFirst: fields, dayFirst: fields };
}

function readUnambiguousDate(text: string): DateFields | undefined {
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    const { year, month, day } = getDateParts(addDays(SPREADSHEET_EPOCH, Math.floor(Number(text))));
    return { year: String(year), month, day };
  }
  for (const pattern of UNAMBIGUOUS_PATTERNS) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    if (month && day) return { year, month: parseMonth(month), day: Number(day) };
  }
  return undefined;
}

function resolveYear(yearText: string | undefined, currentYear: number): number | null {
  if (!yearText) return null;
  let year = Number(yearText);
  if (yearText.length === 2) year += 2000 + year <= currentYear ? 2000 : 1900;
  // A spreadsheet completes a typed "May 9" with the current year.
  return year >= MIN_KNOWN_YEAR && year < currentYear ? year : null;
}

export function isDateText(text: string): boolean {
  const { monthFirst, dayFirst } = readDate(text);
  return Boolean(monthFirst ?? dayFirst);
}

/** Returns the only order in which `text` is a date, `ambiguous`, or null if order is irrelevant. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const { monthFirst, dayFirst } = readDate(text);
  if (monthFirst && dayFirst) return monthFirst.day === dayFirst.day ? null : 'ambiguous';
  if (monthFirst) return 'monthFirst';
  return dayFirst ? 'dayFirst' : null;
}

/** Returns null when `text` is not a date. `dateOrder` applies only to an ambiguous one. */
export function parseBirthday(
  text: string,
  dateOrder: DateOrder,
  currentYear: number,
): Birthday | null {
  const readings = readDate(text);
  const fields = readings[dateOrder] ?? readings.monthFirst ?? readings.dayFirst;
  if (!fields) return null;
  const birthday = {
    birthDay: fields.day,
    birthMonth: fields.month,
    birthYear: resolveYear(fields.year, currentYear),
  };
  return isValidBirthday(birthday) ? birthday : null;
}
