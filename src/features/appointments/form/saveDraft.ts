import type { Instant } from '@foilio/domain/time/instant';
import type { RecordWriter } from '../../../core/sync/RecordWriter';
import { acceptBookingRequest } from '../acceptBookingRequest';
import { createAppointment, updateAppointment, type SaveResult } from '../saveAppointment';
import { createSeries } from '../series.repository';
import type { AppointmentFormValues } from './appointmentFormSchema';
import type { AppointmentDraft } from './loadAppointmentDraft';

interface Submission {
  draft: AppointmentDraft;
  values: AppointmentFormValues;
  start: Instant;
  /** The repeats that the form listed as available. */
  repeatStarts: readonly Instant[];
}

export function saveDraft(
  writer: RecordWriter,
  { draft, values, start, repeatStarts }: Submission,
): Promise<SaveResult> {
  const { clientId, service, serviceId, timing, note } = values;
  const details = { service, serviceId, start, ...timing, note };
  if (draft.mode === 'accept') {
    return acceptBookingRequest(writer, draft.request.id, { ...details, clientId });
  }
  if (clientId === null) throw new Error(`clientId is required in mode ${draft.mode}`);

  const fields = { ...details, clientId };
  if (draft.mode === 'edit') {
    return updateAppointment(writer, { baseline: draft.appointment, changes: fields });
  }
  return repeatStarts.length > 0
    ? createSeries(writer, fields, repeatStarts)
    : createAppointment(writer, fields);
}
