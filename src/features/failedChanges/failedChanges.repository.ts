import type { EntityFields, EntityName, Payload } from '@foilio/domain/entities/entities';
import type { RecordReference } from '@foilio/domain/sync/protocol';
import type { SqlExecutor } from '../../core/database/Database';
import { findRecord } from '../../core/database/readRecords';
import type { Page } from '../../core/query/usePagedQuery';
import { deleteFailedOps, listFailedOps, requeueFailedOps } from '../../core/sync/failedOps';
import { RECORD_DELETED_CODE } from '../../core/sync/opQueue';
import { findCopy, findPaymentCopy } from '../../core/sync/overriddenCopies';
import { addPendingReload } from '../../core/sync/pendingReloads';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { deleteClient } from '../clients/clients.repository';
import { deleteSupply } from '../supplies/supplies.repository';
import { FAILED_RECORDS_SQL } from '../sync/syncSummary.repository';
import { deleteVisit } from '../visits/visits.repository';

/** `overridden` is the local copy of a record that another device deleted. */
export type FailureKind = 'rejectedCreate' | 'rejectedUpdate' | 'overridden';

export type EntityWithFields = {
  [Name in EntityName]: { entity: Name; fields: EntityFields<Name> };
}[EntityName];

/** The failed ops of one record. */
export type FailedChange = EntityWithFields & {
  id: string;
  kind: FailureKind;
  /** The first field that the server's message names. */
  invalidField: string | null;
  /** The client whom the record refers to, if the device has them or their copy. */
  clientName: string | null;
};

async function findClientName(database: SqlExecutor, { clientId }: Payload) {
  if (typeof clientId !== 'string') return null;
  const client =
    (await findRecord(database, 'client', clientId)) ??
    (await findCopy(database, 'client', clientId));
  return client?.name ?? null;
}

async function findFailedChange(
  database: SqlExecutor,
  { entity, id }: RecordReference,
): Promise<FailedChange | null> {
  const ops = await listFailedOps(database, { entity, id });
  const lastOp = ops.at(-1);
  if (!lastOp) return null;

  let kind: FailureKind = ops.some(op => op.isCreate) ? 'rejectedCreate' : 'rejectedUpdate';
  if (lastOp.errorCode === RECORD_DELETED_CODE) kind = 'overridden';
  const fields: Payload = (await findRecord(database, entity, id)) ?? lastOp.payload;
  const clientName = await findClientName(database, fields);
  const invalidField = lastOp.errorMessage?.match(/^\w+\.(\w+)/)?.[1] ?? null;
  return { entity, id, fields, kind, invalidField, clientName } as FailedChange;
}

/** Clients come first, because the copies of their other records follow them when restored. */
export async function listFailedChanges(
  database: SqlExecutor,
  { limit, offset }: Page,
): Promise<FailedChange[]> {
  const references = await database.query<RecordReference>(
    `${FAILED_RECORDS_SQL} ORDER BY entity = 'client' DESC, sequence DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  const changes = await Promise.all(
    references.map(reference => findFailedChange(database, reference)),
  );
  return changes.filter(change => change !== null);
}

export async function retryFailedChange(
  writer: RecordWriter,
  reference: RecordReference,
): Promise<void> {
  const change = await findFailedChange(writer, reference);
  if (!change || change.kind === 'overridden') return;
  await requeueFailedOps(writer, reference);
  writer.changedTables.add('syncOp');
}

/** Also deletes what cannot exist without the record, which the server may have accepted. */
async function deleteCreatedRecord(writer: RecordWriter, change: FailedChange): Promise<void> {
  if (change.entity === 'client') {
    return deleteClient(writer, change.id, { unpublishesPosts: false });
  }
  if (change.entity === 'supplyItem') return deleteSupply(writer, change.id);
  const visitId = change.entity === 'payment' ? change.fields.visitId : change.id;
  const visit = visitId ? await findRecord(writer, 'visit', visitId) : null;
  return visit ? deleteVisit(writer, visit) : writer.delete(change.entity, change.id);
}

/** Deletes a created record, drops a copy, or reloads an edited record at the next sync. */
export async function discardFailedChange(
  writer: RecordWriter,
  reference: RecordReference,
): Promise<void> {
  const change = await findFailedChange(writer, reference);
  if (!change) return;
  await deleteFailedOps(writer, reference);
  writer.changedTables.add('syncOp');

  if (change.kind === 'rejectedCreate') await deleteCreatedRecord(writer, change);
  if (change.kind === 'rejectedUpdate') await addPendingReload(writer, reference);
  if (change.kind === 'overridden' && change.entity === 'visit') {
    const payment = await findPaymentCopy(writer, change.id);
    if (payment) await deleteFailedOps(writer, { entity: 'payment', id: payment.id });
  }
}
