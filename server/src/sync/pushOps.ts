import { isSameValue } from '@foilio/domain/sync/opPayload';
import {
  getRecordKey,
  type RecordReference,
  type RejectedOp,
  type SyncOp,
} from '@foilio/domain/sync/protocol';
import { InvalidPayloadError } from '@foilio/domain/sync/validatePayload';
import type { AccountTransaction } from './accountTransaction';
import { applyClientDeletions } from './applyClientDeletions';
import { assertOpAllowed } from './assertOpAllowed';
import { mergeOp } from './mergeOp';
import { OpRejection } from './OpRejection';
import { parseOps } from './parseOps';
import { RecordBatch } from './RecordBatch';
import type { StoredRecord } from './storedRecords';

export interface PushResult {
  rejectedOps: RejectedOp[];
  /** Where an op lost to a later write or a delete. The device needs these records now. */
  lostRecords: RecordReference[];
  /** The account's version before and after the push, when it only created records as sent. */
  createdVersions?: { before: number; after: number };
}

function toRejectedOp(id: string, error: unknown): RejectedOp {
  if (error instanceof OpRejection) return { id, code: error.code, message: error.message };
  if (error instanceof InvalidPayloadError)
    return { id, code: 'invalid_op', message: error.message };
  throw error;
}

/** False when the server filled in a default or normalized a value. */
function isStoredAsSent({ payload }: StoredRecord, op: SyncOp): boolean {
  return Object.keys(payload).every(field => isSameValue(payload[field], op.payload[field]));
}

/** Merges `ops` into `batch` in order. A rejected op changes nothing. */
function mergeOps(batch: RecordBatch, ops: SyncOp[]) {
  const rejectedOps: RejectedOp[] = [];
  const lostRecords: RecordReference[] = [];
  const recordsCreatedAsSent = new Set<StoredRecord>();
  const deletedClientIds: string[] = [];
  const rejectedCreateKeys = new Set<string>();
  for (const op of ops) {
    const key = getRecordKey(op.entity, op.entityId);
    const storedRecord = batch.find({ entity: op.entity, id: op.entityId });
    try {
      assertOpAllowed(op, storedRecord !== undefined);
      // Otherwise an edit could pass as a create and replace the rejected fields with defaults.
      if (op.op === 'upsert' && rejectedCreateKeys.has(key)) {
        throw new OpRejection('create_rejected', `The op that creates ${key} was rejected`);
      }
      const { record, hasLostField } = mergeOp(storedRecord, op);
      if (hasLostField) lostRecords.push(record);
      if (record === storedRecord) continue;
      batch.replace(record);
      if (!storedRecord && isStoredAsSent(record, op)) recordsCreatedAsSent.add(record);
      if (record.entity === 'client' && record.deleted) deletedClientIds.push(record.id);
    } catch (error) {
      rejectedOps.push(toRejectedOp(op.id, error));
      if (!storedRecord) rejectedCreateKeys.add(key);
    }
  }
  return { rejectedOps, lostRecords, recordsCreatedAsSent, deletedClientIds };
}

/** The records that `ops` edit and that are deleted, by themselves or with their client. */
function listOverriddenRecords(batch: RecordBatch, ops: SyncOp[]): RecordReference[] {
  return ops
    .filter(({ op }) => op === 'upsert')
    .map(({ entity, entityId }) => ({ entity, id: entityId }))
    .filter(reference => batch.find(reference)?.deleted);
}

export async function pushOps(
  transaction: AccountTransaction,
  rawOps: { id: string }[],
): Promise<PushResult> {
  const { ops, rejectedOps: malformedOps } = parseOps(rawOps);
  const batch = new RecordBatch(transaction);
  await batch.load(ops.map(op => ({ entity: op.entity, id: op.entityId })));
  const { rejectedOps, lostRecords, recordsCreatedAsSent, deletedClientIds } = mergeOps(batch, ops);
  await applyClientDeletions(batch, deletedClientIds);
  await batch.save();

  const changedRecords = batch.listChanged();
  const hasOnlyCreated = changedRecords.every(record => recordsCreatedAsSent.has(record));
  const before = transaction.initialVersion;
  return {
    rejectedOps: [...malformedOps, ...rejectedOps],
    lostRecords: [...lostRecords, ...listOverriddenRecords(batch, ops)],
    createdVersions: hasOnlyCreated ? { before, after: before + changedRecords.length } : undefined,
  };
}
