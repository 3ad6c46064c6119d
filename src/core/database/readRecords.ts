import type { EntityName, EntityRecord } from '@foilio/domain/entities/entities';
import type { SqlValue } from '../device/storage.types';
import type { SqlExecutor } from './Database';
import { decodeRow, listRecordColumns } from './rowCodec';

export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';
}

/** `clauses` follows `FROM <entity>`, for example `WHERE clientId = ? ORDER BY createdAt`. */
export async function listRecords<Name extends EntityName>(
  database: SqlExecutor,
  entity: Name,
  clauses = '',
  parameters: readonly SqlValue[] = [],
): Promise<EntityRecord<Name>[]> {
  const columns = listRecordColumns(entity).map(column => `${entity}."${column}"`);
  const rows = await database.query(
    `SELECT ${columns.join()} FROM ${entity} ${clauses}`,
    parameters,
  );
  return rows.map(row => decodeRow(entity, row));
}

export async function findRecord<Name extends EntityName>(
  database: SqlExecutor,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | null> {
  const [record] = await listRecords(database, entity, 'WHERE id = ?', [id]);
  return record ?? null;
}

export async function getRecord<Name extends EntityName>(
  database: SqlExecutor,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name>> {
  const record = await findRecord(database, entity, id);
  if (!record) throw new RecordNotFoundError(`${entity} ${id} does not exist`);
  return record;
}

export async function countRecords(
  database: SqlExecutor,
  entity: EntityName,
  clauses = '',
  parameters: readonly SqlValue[] = [],
): Promise<number> {
  const [row] = await database.query<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${entity} ${clauses}`,
    parameters,
  );
  return row?.rowCount ?? 0;
}
