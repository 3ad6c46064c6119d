import type { FormulaContent, Visit } from '@foilio/domain/entities/clientBook';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { findDerivedRecord } from '../../core/database/findDerivedRecord';
import { findRecord } from '../../core/database/readRecords';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { updateAppointment } from '../appointments/saveAppointment';
import { getFormulaContent } from '../formulas/formulas.repository';
import { readVisitFields, type VisitDraft, type VisitFields } from './visitDraft';

async function copyFormula(
  writer: RecordWriter,
  formulaId: string | null,
): Promise<{ formulaId: string | null; formulaCopy: FormulaContent | null }> {
  const formula = formulaId ? await findRecord(writer, 'formula', formulaId) : null;
  return { formulaId: formula?.id ?? null, formulaCopy: formula && getFormulaContent(formula) };
}

function toPaymentFields(fields: VisitFields, timeZone: string) {
  const { clientId, date, method, priceChargedCents, tipCents } = fields;
  const amountCents = priceChargedCents + tipCents;
  return { clientId, date: toLocalDate(date, timeZone), method, amountCents, tipCents };
}

async function createVisit(
  writer: RecordWriter,
  { id, appointmentId }: Pick<Visit, 'id' | 'appointmentId'>,
  fields: VisitFields,
  timeZone: string,
): Promise<void> {
  const { tipCents, method, ...visitFields } = fields;
  const formula = await copyFormula(writer, fields.formulaId);
  await writer.create('visit', { ...visitFields, ...formula, appointmentId }, { id });
  const { id: paymentId } = await findDerivedRecord(writer, 'payment', id);
  await writer.create(
    'payment',
    { ...toPaymentFields(fields, timeZone), visitId: id },
    { id: paymentId },
  );
}

/** Writes only what differs from `baseline`, so that changes which synced in meanwhile are kept. */
async function updateVisit(
  writer: RecordWriter,
  visit: Visit,
  baseline: VisitFields,
  fields: VisitFields,
  timeZone: string,
): Promise<void> {
  const { priceChargedCents, tipCents, method, formulaId, ...visitChanges } = fields;
  const formula = formulaId === baseline.formulaId ? {} : await copyFormula(writer, formulaId);
  await writer.update('visit', visit.id, { ...visitChanges, ...formula }, visit);

  const paymentFields = toPaymentFields(fields, timeZone);
  const { id: paymentId, record: payment } = await findDerivedRecord(writer, 'payment', visit.id);
  if (payment) {
    const { clientId, date } = paymentFields;
    const paymentBaseline = { ...payment, ...toPaymentFields(baseline, timeZone) };
    await writer.update('payment', paymentId, { clientId, date, method }, paymentBaseline);
  } else {
    await writer.create('payment', { ...paymentFields, visitId: visit.id }, { id: paymentId });
  }

  if (priceChargedCents === baseline.priceChargedCents && tipCents === baseline.tipCents) return;
  const { amountCents } = paymentFields;
  await writer.updateTogether([
    { entity: 'visit', id: visit.id, changes: { priceChargedCents } },
    { entity: 'payment', id: paymentId, changes: { amountCents, tipCents } },
  ]);
}

async function checkOutAppointment(
  writer: RecordWriter,
  appointmentId: string,
  fields: VisitFields,
  timeZone: string,
): Promise<void> {
  const { id, record: visit } = await findDerivedRecord(writer, 'visit', appointmentId);
  // Another device's check-out can sync in while the form is open.
  if (visit)
    await updateVisit(writer, visit, await readVisitFields(writer, visit), fields, timeZone);
  else await createVisit(writer, { id, appointmentId }, fields, timeZone);

  // The income stays even when the appointment was deleted, or cancelled and its time rebooked.
  const baseline = await findRecord(writer, 'appointment', appointmentId);
  if (baseline) await updateAppointment(writer, { baseline, changes: { status: 'completed' } });
}

/** Writes the visit and its payment. `draft` is what the form opened with. */
export function saveVisit(
  writer: RecordWriter,
  draft: VisitDraft,
  fields: VisitFields,
  timeZone: string,
): Promise<void> {
  if (draft.visit) return updateVisit(writer, draft.visit, draft.fields, fields, timeZone);
  if (draft.appointment) return checkOutAppointment(writer, draft.appointment.id, fields, timeZone);
  return createVisit(writer, { id: writer.createUuid(), appointmentId: null }, fields, timeZone);
}

/** Also deletes the payment, and returns a completed appointment to booked. */
export async function deleteVisit(writer: RecordWriter, visit: Visit): Promise<void> {
  const { id: paymentId } = await findDerivedRecord(writer, 'payment', visit.id);
  await writer.delete('payment', paymentId);
  await writer.delete('visit', visit.id);

  const { appointmentId } = visit;
  const appointment = appointmentId ? await findRecord(writer, 'appointment', appointmentId) : null;
  if (appointment?.status === 'completed') {
    await writer.update('appointment', appointment.id, { status: 'booked' });
  }
}
