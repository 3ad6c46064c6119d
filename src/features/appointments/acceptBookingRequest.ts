import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { findDerivedRecord } from '../../core/database/findDerivedRecord';
import { getRecord } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { mentionsAllergy } from '../clients/mentionsAllergy';
import { findConflict } from './availability.repository';
import type { NewAppointment, SaveResult } from './saveAppointment';

/** A null `clientId` adds the visitor as a new client. */
export type AcceptedFields = Omit<NewAppointment, 'clientId'> & { clientId: string | null };

async function findOrCreateClient(writer: RecordWriter, request: BookingRequest) {
  const { id, record } = await findDerivedRecord(writer, 'client', request.id);
  const { name, phone, message, createdAt } = request;
  const allergyReview = mentionsAllergy(message) && { notes: message, needsAllergyReview: true };
  return record ?? writer.create('client', { name, phone, ...allergyReview }, { id, createdAt });
}

/**
 * Ids derive from the request's, so two accepts merge into one appointment and one client. The
 * creates carry the request's `createdAt`, so a stale second accept loses to every edit.
 */
export async function acceptBookingRequest(
  writer: RecordWriter,
  bookingRequestId: string,
  fields: AcceptedFields,
): Promise<SaveResult> {
  const request = await getRecord(writer, 'bookingRequest', bookingRequestId);
  const { id, record } = await findDerivedRecord(writer, 'appointment', request.id);

  let appointment = record;
  if (!appointment) {
    const conflict = await findConflict(writer, fields);
    if (conflict) return { outcome: 'conflict', conflict };
    const client =
      fields.clientId === null
        ? await findOrCreateClient(writer, request)
        : await getRecord(writer, 'client', fields.clientId);
    appointment = await writer.create(
      'appointment',
      { ...fields, clientId: client.id, bookingRequestId },
      { id, createdAt: request.createdAt },
    );
  }
  await writer.update('bookingRequest', bookingRequestId, {
    status: 'accepted',
    clientId: appointment.clientId,
  });
  return { outcome: 'saved', appointment };
}
