import type { EntityFields, EntityName } from '@foilio/domain/entities/entities';
import { isActiveAppointment } from '@foilio/domain/scheduling/conflicts';
import type { RecordReference } from '@foilio/domain/sync/protocol';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { findDerivedRecord } from '../../core/database/findDerivedRecord';
import { findRecord, listRecords, RecordNotFoundError } from '../../core/database/readRecords';
import { deleteFailedOps } from '../../core/sync/failedOps';
import { findCopy, findPaymentCopy, replaceIdInCopies } from '../../core/sync/overriddenCopies';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import type { AppointmentWithClient } from '../appointments/appointments.repository';
import { findConflict } from '../appointments/availability.repository';
import { isAtFreeLimit } from '../plan/freeLimit';
import { createSupply } from '../supplies/supplies.repository';
import type { EntityWithFields } from './failedChanges.repository';

const ENTITIES_THAT_NEED_CLIENT: EntityName[] = ['formula', 'pinnedReminder', 'appointment'];

export interface RestoreRequest extends RecordReference {
  timeZone: string;
  /** Replaces the copy's client, after a `needsClient` outcome. */
  clientId?: string;
}

/** Only `restored` has written anything. */
export type RestoreResult =
  | { outcome: 'restored'; id: string }
  | { outcome: 'needsClient' }
  | { outcome: 'conflict'; conflict: AppointmentWithClient; clientId: string }
  | { outcome: 'limitReached'; entity: 'formula' | 'post' }
  | { outcome: 'alreadyCheckedOut' };

async function findObstacle(
  writer: RecordWriter,
  { entity, fields }: EntityWithFields,
): Promise<RestoreResult | null> {
  if ((entity === 'formula' || entity === 'post') && (await isAtFreeLimit(writer, entity))) {
    return { outcome: 'limitReached', entity };
  }
  if (ENTITIES_THAT_NEED_CLIENT.includes(entity) && 'clientId' in fields) {
    const client = fields.clientId && (await findRecord(writer, 'client', fields.clientId));
    if (!client) return { outcome: 'needsClient' };
  }
  if (entity === 'appointment' && isActiveAppointment(fields)) {
    const conflict = await findConflict(writer, fields);
    if (conflict) return { outcome: 'conflict', conflict, clientId: fields.clientId };
  }
  if (entity === 'visit' && fields.appointmentId) {
    const { record } = await findDerivedRecord(writer, 'visit', fields.appointmentId);
    if (record) return { outcome: 'alreadyCheckedOut' };
  }
  return null;
}

/** Visits and payments outlive their client, so they become the restored client's history. */
async function restoreClient(
  writer: RecordWriter,
  previousId: string,
  fields: EntityFields<'client'>,
): Promise<string> {
  const { id: clientId } = await writer.create('client', fields);
  for (const entity of ['visit', 'payment'] as const) {
    for (const { id } of await listRecords(writer, entity, 'WHERE clientId = ?', [previousId])) {
      await writer.update(entity, id, { clientId });
    }
  }
  return clientId;
}

async function restoreVisit(
  writer: RecordWriter,
  { id: previousId, timeZone }: RestoreRequest,
  fields: EntityFields<'visit'>,
): Promise<string> {
  const { appointmentId, clientId, date, priceChargedCents } = fields;
  const visitId = appointmentId
    ? (await findDerivedRecord(writer, 'visit', appointmentId)).id
    : writer.createUuid();
  await writer.create('visit', fields, { id: visitId });

  const paymentCopy = await findPaymentCopy(writer, previousId);
  const { tipCents = 0, method } = paymentCopy?.fields ?? {};
  const amountCents = priceChargedCents + tipCents;
  await writer.create(
    'payment',
    { visitId, clientId, date: toLocalDate(date, timeZone), amountCents, tipCents, method },
    { id: (await findDerivedRecord(writer, 'payment', visitId)).id },
  );
  if (paymentCopy) await deleteFailedOps(writer, { entity: 'payment', id: paymentCopy.id });

  if (appointmentId && (await findRecord(writer, 'appointment', appointmentId))) {
    await writer.update('appointment', appointmentId, { status: 'completed' });
  }
  return visitId;
}

/** The `supplyStock` row outlives its item, so the quantity is still known. */
async function restoreSupply(
  writer: RecordWriter,
  previousId: string,
  fields: EntityFields<'supplyItem'>,
): Promise<string> {
  const [stock] = await writer.query<{ quantity: number }>(
    'SELECT thousandths / 1000.0 AS quantity FROM supplyStock WHERE supplyItemId = ?',
    [previousId],
  );
  return createSupply(writer, { ...fields, quantity: stock?.quantity ?? 0 });
}

async function createFromCopy(
  writer: RecordWriter,
  request: RestoreRequest,
  { entity, fields }: EntityWithFields,
): Promise<string> {
  switch (entity) {
    case 'client':
      return restoreClient(writer, request.id, fields);
    case 'visit':
      return restoreVisit(writer, request, fields);
    case 'supplyItem':
      return restoreSupply(writer, request.id, fields);
    case 'payment':
      return (await writer.create('payment', { ...fields, visitId: null })).id;
    default:
      return (await writer.create(entity, fields)).id;
  }
}

/** Creates a new record from the copy of one that another device deleted, and drops the copy. */
export async function restoreCopy(
  writer: RecordWriter,
  request: RestoreRequest,
): Promise<RestoreResult> {
  const { entity, id: previousId, clientId } = request;
  const fields = await findCopy(writer, entity, previousId);
  if (!fields) throw new RecordNotFoundError(`${entity} ${previousId} has no copy`);
  const copy = { entity, fields: clientId ? { ...fields, clientId } : fields } as EntityWithFields;

  const obstacle = await findObstacle(writer, copy);
  if (obstacle) return obstacle;

  const id = await createFromCopy(writer, request, copy);
  await deleteFailedOps(writer, request);
  await replaceIdInCopies(writer, previousId, id);
  return { outcome: 'restored', id };
}
