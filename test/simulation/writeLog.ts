import assert from 'node:assert/strict';
import { ENTITY_NAMES, type EntityName } from '@foilio/domain/entities/entities';
import type { SyncOp } from '@foilio/domain/sync/protocol';
import type { SimulatedDevice } from './simulatedDevice';

const SELECT_UPDATE_TIMES = ENTITY_NAMES.map(entity => `SELECT id, updatedAt FROM ${entity}`).join(
  ' UNION ALL ',
);

/** Fields that are valid only together. The model merges by field, so it cannot notice a split. */
const FIELD_GROUPS = [
  ['birthDay', 'birthMonth', 'birthYear'],
  ['durationMin', 'processingOffsetMin', 'processingDurationMin'],
  ['tipCents', 'amountCents'],
];

function assertGroupsWhole({ entity, payload }: SyncOp): void {
  for (const group of FIELD_GROUPS.filter(([firstField]) => firstField in payload)) {
    assert(
      group.every(field => field in payload),
      `Field group: ${entity} splits ${group}`,
    );
  }
}

/** A record that the server created. Any write from a device is later. */
export function toInitialWrite(entity: EntityName, { id, updatedAt, ...payload }): SyncOp {
  return { id, entity, entityId: id, op: 'upsert', payload, createdAt: '0' };
}

/** Runs `action` and returns the ops that it queued. Each edit must be later than what it saw. */
export async function captureWrites(
  device: SimulatedDevice,
  action: () => Promise<unknown>,
): Promise<SyncOp[]> {
  const [{ lastSequence }] = device.inspect(
    'SELECT coalesce(max(sequence), 0) AS lastSequence FROM syncOp',
  );
  const seenRecords = device.inspect(SELECT_UPDATE_TIMES);
  await action();

  const rows = device.inspect('SELECT * FROM syncOp WHERE sequence > ?', [lastSequence]);
  const writes = rows.map(row => ({ ...row, payload: JSON.parse(row.payload) }));
  for (const { op, entity, entityId, createdAt } of writes) {
    const seenAt = seenRecords.find(record => record.id === entityId)?.updatedAt ?? '';
    assert(op === 'delete' || createdAt > seenAt, `Causality: ${entity} edited before ${seenAt}`);
  }
  writes.forEach(assertGroupsWhole);
  return writes;
}
