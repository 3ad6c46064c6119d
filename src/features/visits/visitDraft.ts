import type { Visit } from '@foilio/domain/entities/clientBook';
import type { Payment } from '@foilio/domain/entities/money';
import type { Appointment } from '@foilio/domain/entities/scheduling';
import type { Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../../core/database/Database';
import { findDerivedRecord } from '../../core/database/findDerivedRecord';
import { findRecord, listRecords } from '../../core/database/readRecords';
import { listClientFormulas, type ClientFormula } from '../formulas/formulas.repository';

const DEFAULT_PAYMENT_METHOD = 'card';

export const VISIT_DRAFT_TABLES = [
  'visit',
  'payment',
  'appointment',
  'service',
  'formula',
] as const;

/** What the stylist enters for a visit and its payment. */
export type VisitFields = Pick<
  Visit,
  | 'clientId'
  | 'date'
  | 'service'
  | 'formulaId'
  | 'priceChargedCents'
  | 'productCostCents'
  | 'postIds'
> &
  Pick<Payment, 'tipCents' | 'method'>;

/** What Visit Log opens with. `visit` is set for an edit, and `appointment` for a check-out. */
export interface VisitDraft {
  fields: VisitFields;
  visit: Visit | null;
  appointment: Appointment | null;
}

export interface VisitSource {
  visitId?: string;
  appointmentId?: string;
  clientId?: string;
}

async function findPayment(database: SqlExecutor, visit: Visit): Promise<Payment | null> {
  return (await findDerivedRecord(database, 'payment', visit.id)).record;
}

export async function readVisitFields(database: SqlExecutor, visit: Visit): Promise<VisitFields> {
  const { clientId, date, service, formulaId, priceChargedCents, productCostCents, postIds } =
    visit;
  const payment = await findPayment(database, visit);
  return {
    clientId,
    date,
    service,
    formulaId,
    priceChargedCents,
    productCostCents,
    postIds,
    tipCents: payment?.tipCents ?? 0,
    method: payment?.method ?? DEFAULT_PAYMENT_METHOD,
  };
}

async function findServicePriceCents(
  database: SqlExecutor,
  { service: name, serviceId }: Appointment,
): Promise<number | null> {
  const [service] = await listRecords(
    database,
    'service',
    'WHERE id = ? OR name = ? COLLATE NOCASE ORDER BY id = ? DESC LIMIT 1',
    [serviceId, name, serviceId],
  );
  return service?.priceCents ?? null;
}

/** A null `service` matches every visit of the client. */
async function findLastVisit(
  database: SqlExecutor,
  clientId: string | null,
  service: string | null,
): Promise<Visit | undefined> {
  const [visit] = await listRecords(
    database,
    'visit',
    'WHERE clientId = ? AND service = coalesce(?, service) COLLATE NOCASE ORDER BY date DESC LIMIT 1',
    [clientId, service],
  );
  return visit;
}

/**
 * A formula added since the last visit, or else the one that this service used last time. Any
 * other guess would record a color on a haircut.
 */
function suggestFormulaId(
  formulas: ClientFormula[],
  lastVisit: Visit | undefined,
  sameServiceVisit: Visit | undefined,
): string | null {
  const newFormula = formulas.find(
    ({ lastUsedAt, createdAt }) => !lastUsedAt && (!lastVisit || createdAt > lastVisit.createdAt),
  );
  const formula = newFormula ?? formulas.find(({ id }) => id === sameServiceVisit?.formulaId);
  return formula?.id ?? null;
}

/** The method of the client's last visit, or else of the stylist's last payment. */
async function suggestPaymentMethod(
  database: SqlExecutor,
  lastVisit?: Visit,
): Promise<Payment['method']> {
  const clientPayment = lastVisit && (await findPayment(database, lastVisit));
  if (clientPayment) return clientPayment.method;
  const [payment] = await listRecords(
    database,
    'payment',
    'ORDER BY date DESC, createdAt DESC LIMIT 1',
  );
  return payment?.method ?? DEFAULT_PAYMENT_METHOD;
}

/** An appointment decides the service. Without one, the client's last service is suggested. */
async function prefillFields(
  database: SqlExecutor,
  clientId: string | null,
  appointment: Appointment | null,
  now: Instant,
): Promise<VisitFields> {
  const lastVisit = await findLastVisit(database, clientId, null);
  const formulas = clientId ? await listClientFormulas(database, clientId) : [];
  const service = appointment?.service ?? lastVisit?.service ?? '';
  const servicePriceCents = appointment && (await findServicePriceCents(database, appointment));
  const sameServiceVisit = await findLastVisit(database, clientId, service);
  return {
    clientId,
    date: appointment && appointment.start < now ? appointment.start : now,
    service,
    formulaId: suggestFormulaId(formulas, lastVisit, sameServiceVisit),
    priceChargedCents: servicePriceCents ?? sameServiceVisit?.priceChargedCents ?? 0,
    productCostCents: 0,
    postIds: [],
    tipCents: 0,
    method: await suggestPaymentMethod(database, lastVisit),
  };
}

async function readEditDraft(database: SqlExecutor, visit: Visit): Promise<VisitDraft> {
  return { fields: await readVisitFields(database, visit), visit, appointment: null };
}

/** Returns null when the visit or appointment is deleted. A checked-out one edits its visit. */
export async function readVisitDraft(
  database: SqlExecutor,
  { visitId, appointmentId, clientId }: VisitSource,
  now: Instant,
): Promise<VisitDraft | null> {
  if (visitId) {
    const visit = await findRecord(database, 'visit', visitId);
    return visit && readEditDraft(database, visit);
  }
  if (appointmentId) {
    const { record: visit } = await findDerivedRecord(database, 'visit', appointmentId);
    if (visit) return readEditDraft(database, visit);
    const appointment = await findRecord(database, 'appointment', appointmentId);
    if (!appointment) return null;
    const fields = await prefillFields(database, appointment.clientId, appointment, now);
    return { fields, visit: null, appointment };
  }
  const fields = await prefillFields(database, clientId ?? null, null, now);
  return { fields, visit: null, appointment: null };
}
