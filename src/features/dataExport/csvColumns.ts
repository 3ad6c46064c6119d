import { toLocalDateTime } from '@foilio/domain/time/timeZone';
import type { CsvCell } from '../documents/csv';

const CENTS_COLUMN_PATTERN = /Cents$/;
const TIME_COLUMN_PATTERN = /^(date|start|end)$|(At|Start|Until)$/;
const METADATA_COLUMN_PATTERN = /^(id|createdAt|updatedAt)$|Ids?$/;

function getColumnRank(column: string): number {
  if (column === 'clientName') return 0;
  return METADATA_COLUMN_PATTERN.test(column) ? 2 : 1;
}

/** The client's name comes first, and ids and write times last. */
export function sortCsvColumns(columns: string[]): string[] {
  return [...columns].sort((left, right) => getColumnRank(left) - getColumnRank(right));
}

/** Amounts are in currency units, so `amountCents` becomes `amount`. */
export function getCsvHeading(column: string): string {
  return column.replace(CENTS_COLUMN_PATTERN, '');
}

/** An instant becomes `YYYY-MM-DD HH:mm` in `timeZone`, which a spreadsheet reads as a time. */
export function toCsvCell(column: string, value: unknown, timeZone: string): CsvCell {
  if (typeof value === 'number' && CENTS_COLUMN_PATTERN.test(column)) return value / 100;
  // The `date` of a payment or an expense is already local, and has no "Z".
  if (typeof value === 'string' && value.endsWith('Z') && TIME_COLUMN_PATTERN.test(column)) {
    const { date, time } = toLocalDateTime(value, timeZone);
    return `${date} ${time}`;
  }
  if (value === null || typeof value !== 'object') return value as CsvCell;
  const isTextList = Array.isArray(value) && value.every(item => typeof item === 'string');
  return isTextList ? value.join(', ') : JSON.stringify(value);
}
