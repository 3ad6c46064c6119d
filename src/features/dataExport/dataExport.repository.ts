import {
  ENTITY_NAMES,
  ENTITY_SCHEMAS,
  type EntityName,
  type Payload,
} from '@foilio/domain/entities/entities';
import type { SqlExecutor } from '../../core/database/Database';
import { countRecords } from '../../core/database/readRecords';
import { decodeRow, listRecordColumns } from '../../core/database/rowCodec';

const PAGE_SIZE = 250;

export type RecordCounts = Record<EntityName, number>;

/** Maps the name of a column that is not stored to its SQL expression. */
export type ComputedColumns = Record<string, string>;

export async function countAllRecords(database: SqlExecutor): Promise<RecordCounts> {
  const entries = [];
  for (const entity of ENTITY_NAMES) entries.push([entity, await countRecords(database, entity)]);
  return Object.fromEntries(entries) as RecordCounts;
}

/** The values that a person would otherwise have to look up in another CSV file. */
export function getCsvComputedColumns(entity: EntityName): ComputedColumns {
  const selectClientName = (idColumn: string) =>
    `SELECT name FROM client AS linkedClient WHERE linkedClient.id = ${entity}.${idColumn}`;
  if (entity === 'client') return { referredBy: selectClientName('referredByClientId') };
  if (entity === 'supplyItem') {
    return {
      quantity: `SELECT coalesce(sum(thousandths), 0) / 1000.0 FROM supplyStock
        WHERE supplyItemId = supplyItem.id`,
    };
  }
  return 'clientId' in ENTITY_SCHEMAS[entity].shape
    ? { clientName: selectClientName('clientId') }
    : {};
}

/** Pages by rowid, which costs the same at any depth and is not shifted by concurrent writes. */
export async function* readRecordPages(
  database: SqlExecutor,
  entity: EntityName,
  computedColumns: ComputedColumns = {},
): AsyncGenerator<Payload[]> {
  const columns = [
    ...listRecordColumns(entity).map(column => `"${column}"`),
    ...Object.entries(computedColumns).map(([name, expression]) => `(${expression}) AS ${name}`),
  ];
  for (let lastRowId = 0; ;) {
    const rows = await database.query(
      `SELECT rowid AS rowId, ${columns.join()} FROM ${entity} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastRowId, PAGE_SIZE],
    );
    if (rows.length === 0) return;
    lastRowId = Number(rows.at(-1)?.rowId);
    yield rows.map(({ rowId, ...row }) => decodeRow<Payload>(entity, row));
  }
}
