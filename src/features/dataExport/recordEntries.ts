import { ENTITY_NAMES, type EntityName } from '@foilio/domain/entities/entities';
import type { Instant } from '@foilio/domain/time/instant';
import { strToU8 } from 'fflate';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecordColumns } from '../../core/database/rowCodec';
import { toCsv } from '../documents/csv';
import { getCsvHeading, sortCsvColumns, toCsvCell } from './csvColumns';
import { getCsvComputedColumns, readRecordPages } from './dataExport.repository';
import type { ZipEntry } from './streamZip';

const FORMAT_VERSION = 1;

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

async function* streamCsv(
  database: SqlExecutor,
  entity: EntityName,
  timeZone: string,
  onPage: PageListener,
) {
  const computedColumns = getCsvComputedColumns(entity);
  const columns = sortCsvColumns([...listRecordColumns(entity), ...Object.keys(computedColumns)]);
  yield strToU8(toCsv([columns.map(getCsvHeading)]));
  for await (const records of readRecordPages(database, entity, computedColumns)) {
    const rows = records.map(record =>
      columns.map(column => toCsvCell(column, record[column], timeZone)),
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
  timeZone: string,
  onPage: PageListener,
): ZipEntry[] {
  return [
    { path: 'foilio.json', shouldCompress: true, chunks: streamJson(database, exportedAt, onPage) },
    ...ENTITY_NAMES.map(entity => ({
      path: `csv/${CSV_FILE_NAMES[entity]}.csv`,
      shouldCompress: true,
      chunks: streamCsv(database, entity, timeZone, onPage),
    })),
  ];
}
