import { ENTITY_NAMES, type EntityName } from '@foilio/domain/entities/entities';
import type { Instant } from '@foilio/domain/time/instant';
import { strToU8 } from 'fflate';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecordColumns } from '../../core/database/rowCodec';
import { toCsv, type CsvCell } from '../documents/csv';
import { getCsvComputedColumns, readRecordPages } from './dataExport.repository';
import type { ZipEntry } from './streamZip';

const FORMAT_VERSION = 1;
const CENTS_SUFFIX_PATTERN = /Cents$/;

const CSV_FILE_NAMES: Record<EntityName, string> = {
  stylist: 'business',
  client: 'clients',
  pinnedReminder: 'pinned-reminders',
  formula: 'formulas',
  visit: 'visits',
  appointment: 'appointments',
  bookingRequest: 'booking-requests',
  post: 'posts',
  payment: 'payments',
  expense: 'expenses',
  supplyItem: 'supplies',
  supplyAdjustment: 'supply-adjustments',
  service: 'services',
  timeOff: 'time-off',
  rentRate: 'rent-rates',
};

/** Awaited after each page, with its number of records. Rejecting stops the export. */
type PageListener = (recordCount: number) => Promise<void>;

async function* streamJson(database: SqlExecutor, exportedAt: Instant, onPage: PageListener) {
  yield strToU8(`{"formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}","records":{`);
  for (const [index, entity] of ENTITY_NAMES.entries()) {
    yield strToU8(`${index === 0 ? '' : ','}\n"${entity}":[`);
    let separator = '\n';
    for await (const records of readRecordPages(database, entity)) {
      yield strToU8(separator + records.map(record => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
      await onPage(records.length);
    }
    yield strToU8(']');
  }
  yield strToU8('}}\n');
}

function convertToCell(value: unknown, isCents: boolean): CsvCell {
  if (typeof value === 'number' && isCents) return value / 100;
  if (value === null || typeof value !== 'object') return value as CsvCell;
  const isTextList = Array.isArray(value) && value.every(item => typeof item === 'string');
  return isTextList ? value.join(', ') : JSON.stringify(value);
}

/** Amounts are in currency units, so `amountCents` becomes `amount`. */
async function* streamCsv(database: SqlExecutor, entity: EntityName, onPage: PageListener) {
  const computedColumns = getCsvComputedColumns(entity);
  const columns = [...Object.keys(computedColumns), ...listRecordColumns(entity)].map(name => ({
    name,
    isCents: CENTS_SUFFIX_PATTERN.test(name),
  }));
  yield strToU8(toCsv([columns.map(({ name }) => name.replace(CENTS_SUFFIX_PATTERN, ''))]));
  for await (const records of readRecordPages(database, entity, computedColumns)) {
    const rows = records.map(record =>
      columns.map(({ name, isCents }) => convertToCell(record[name], isCents)),
    );
    // Only the start of the file keeps its byte order mark.
    yield strToU8(toCsv(rows).replace(/^\uFEFF/, '\r\n'));
    await onPage(records.length);
  }
}

/** Each record is read twice: once for the JSON file and once for its table's CSV file. */
export function createRecordEntries(
  database: SqlExecutor,
  exportedAt: Instant,
  onPage: PageListener,
): ZipEntry[] {
  return [
    { path: 'foilio.json', shouldCompress: true, chunks: streamJson(database, exportedAt, onPage) },
    ...ENTITY_NAMES.map(entity => ({
      path: `csv/${CSV_FILE_NAMES[entity]}.csv`,
      shouldCompress: true,
      chunks: streamCsv(database, entity, onPage),
    })),
  ];
}
