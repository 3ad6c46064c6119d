import { ENTITY_NAMES, type EntityName, type Payload } from '@foilio/domain/entities/entities';
import type { RecordReference } from '@foilio/domain/sync/protocol';
import { SERVER_OWNED_STYLIST_FIELDS } from '@foilio/domain/sync/serverOwnedFields';
import type { Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../database/Database';
import { listRecords } from '../database/readRecords';
import { enqueueOps } from './opQueue';

const RECORDS_PER_READ = 2000;
/** Only the server can create a booking request. */
const SNAPSHOT_ENTITIES = ENTITY_NAMES.filter(entity => entity !== 'bookingRequest');

function selectWritableFields(entity: EntityName, fields: Payload): Payload {
  if (entity !== 'stylist') return fields;
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => !SERVER_OWNED_STYLIST_FIELDS.includes(field)),
  );
}

async function enqueueRecords(
  transaction: SqlExecutor,
  entity: EntityName,
  createUuid: () => string,
): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const records: (Payload & { id: string; updatedAt: Instant })[] = await listRecords(
      transaction,
      entity,
      `WHERE id > ? AND NOT EXISTS (SELECT 1 FROM syncOp WHERE entityId = ${entity}.id AND isCreate)
       ORDER BY id LIMIT ?`,
      [lastId, RECORDS_PER_READ],
    );
    await enqueueOps(
      transaction,
      records.map(({ id, updatedAt, ...fields }) => ({
        id: createUuid(),
        entity,
        entityId: id,
        op: 'upsert',
        payload: selectWritableFields(entity, fields),
        createdAt: updatedAt,
        isCreate: false,
      })),
    );
    lastId = records.at(-1)?.id;
  }
}

async function enqueueTombstones(
  transaction: SqlExecutor,
  now: Instant,
  createUuid: () => string,
): Promise<void> {
  const tombstones = await transaction.query<RecordReference>('SELECT entity, id FROM tombstone');
  await enqueueOps(
    transaction,
    tombstones.map(({ entity, id }) => ({
      id: createUuid(),
      entity,
      entityId: id,
      op: 'delete',
      payload: {},
      createdAt: now,
      isCreate: false,
    })),
  );
}

/**
 * Queues every record and deletion that the device knows, for a server that was restored from an
 * older backup. Each record keeps its `updatedAt`, so later writes on the server still win.
 */
export async function enqueueSnapshot(
  transaction: SqlExecutor,
  now: Instant,
  createUuid: () => string,
): Promise<void> {
  const [queue] = await transaction.query<{ lastSequence: number }>(
    'SELECT max(sequence, 0) AS lastSequence FROM syncOp ORDER BY sequence DESC LIMIT 1',
  );
  for (const entity of SNAPSHOT_ENTITIES) await enqueueRecords(transaction, entity, createUuid);
  await enqueueTombstones(transaction, now, createUuid);
  // The snapshot goes first, because a queued edit can refer to a record that the server lost.
  await transaction.query('UPDATE syncOp SET sequence = -sequence WHERE sequence > ?', [
    queue?.lastSequence ?? 0,
  ]);
}
