import { deriveId } from '@foilio/domain/deriveId';
import type { EntityName, EntityRecord } from '@foilio/domain/entities/entities';
import type { SqlExecutor } from './Database';
import { findRecord } from './readRecords';

/** Returns the first id derived from `sourceId` that is not deleted, and its record if it exists. */
export async function findDerivedRecord<Name extends EntityName>(
  database: SqlExecutor,
  entity: Name,
  sourceId: string,
): Promise<{ id: string; record: EntityRecord<Name> | null }> {
  for (let counter = 0; ; counter++) {
    const id = deriveId(entity, sourceId, counter);
    const tombstones = await database.query('SELECT 1 FROM tombstone WHERE entity = ? AND id = ?', [
      entity,
      id,
    ]);
    if (tombstones.length === 0) return { id, record: await findRecord(database, entity, id) };
  }
}
