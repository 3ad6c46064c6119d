import type { EntityFields, EntityName, EntityRecord } from '@foilio/domain/entities/entities';
import type { Queryable } from '../database/pool';

interface RecordRow<Name extends EntityName> {
  id: string;
  payload: EntityFields<Name>;
  updated_at: string;
}

const SELECT_LIVE_RECORDS =
  'SELECT id, payload, updated_at FROM records WHERE stylist_id = $1 AND entity = $2 AND NOT deleted';

function toEntityRecord<Name extends EntityName>(row: RecordRow<Name>): EntityRecord<Name> {
  return { ...row.payload, id: row.id, updatedAt: row.updated_at };
}

export async function findRecord<Name extends EntityName>(
  database: Queryable,
  stylistId: string,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | null> {
  const { rows } = await database.query<RecordRow<Name>>(`${SELECT_LIVE_RECORDS} AND id = $3`, [
    stylistId,
    entity,
    id,
  ]);
  return rows[0] ? toEntityRecord(rows[0]) : null;
}

export async function listRecords<Name extends EntityName>(
  database: Queryable,
  stylistId: string,
  entity: Name,
): Promise<EntityRecord<Name>[]> {
  const { rows } = await database.query<RecordRow<Name>>(SELECT_LIVE_RECORDS, [stylistId, entity]);
  return rows.map(toEntityRecord);
}
