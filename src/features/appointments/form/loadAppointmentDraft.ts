import type { Appointment, BookingRequest } from '@foilio/domain/entities/scheduling';
import type { ServiceTiming } from '@foilio/domain/scheduling/conflicts';
import { DEFAULT_TIMING } from '@foilio/domain/scheduling/processingGap';
import {
  addWeeks,
  getRebookOptions,
  type RebookOptions,
} from '@foilio/domain/scheduling/recurrence';
import type { Instant } from '@foilio/domain/time/instant';
import { addDays, type LocalDate } from '@foilio/domain/time/localDate';
import {
  getStartOfDay,
  toLocalDate,
  toLocalDateTime,
  type LocalDateTime,
} from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../../core/database/Database';
import { findRecord } from '../../../core/database/readRecords';
import type { AppointmentEditParams } from '../../../navigation/routes/appointments.routes';
import { findClientsByPhone, type ClientSummary } from '../../clients/clientSummary';
import { listServices } from '../../services/services.repository';
import { findNextSlots, type ScheduleSettings } from '../availability.repository';
import { getServiceValues, type AppointmentFormValues } from './appointmentFormSchema';
import { findClientByName } from './findClientByName';
import { findRebookSource, toRebookSource } from './rebookSource';

const DEFAULT_START_TIME = '09:00';
const BLANK_VALUES = {
  clientId: null,
  addsClient: false,
  service: '',
  serviceId: null,
  timing: DEFAULT_TIMING,
  recurrence: null,
  note: '',
};

/** What the form opens with. */
export type AppointmentDraft = { values: AppointmentFormValues } & (
  | { mode: 'create' }
  | { mode: 'edit'; appointment: Appointment }
  | { mode: 'rebook'; rebookOptions: RebookOptions }
  | {
      mode: 'accept';
      request: BookingRequest;
      isExpired: boolean;
      suggestedClients: ClientSummary[];
    }
);

interface DraftContext {
  database: SqlExecutor;
  settings: ScheduleSettings;
  now: Instant;
}

/** The first available slot on `date`, or from now on when no date is given. */
async function findDefaultStart(
  { database, settings, now }: DraftContext,
  timing: ServiceTiming,
  date?: LocalDate,
): Promise<LocalDateTime> {
  const { timeZone } = settings;
  const start = date ? getStartOfDay(date, timeZone) : now;
  const [slot = now] = await findNextSlots(database, { ...timing, start }, settings, now);
  const local = toLocalDateTime(slot, timeZone);
  return !date || local.date === date ? local : { date, time: DEFAULT_START_TIME };
}

async function loadCreateDraft(
  context: DraftContext,
  { clientId, start, date, durationMin = DEFAULT_TIMING.durationMin }: AppointmentEditParams,
): Promise<AppointmentDraft> {
  const timing = { ...DEFAULT_TIMING, durationMin };
  const local = start
    ? toLocalDateTime(start, context.settings.timeZone)
    : await findDefaultStart(context, timing, date);
  const values = { ...BLANK_VALUES, ...local, clientId: clientId ?? null, timing };
  return { mode: 'create', values };
}

async function loadEditDraft(
  { database, settings }: DraftContext,
  appointmentId: string,
): Promise<AppointmentDraft | null> {
  const appointment = await findRecord(database, 'appointment', appointmentId);
  if (!appointment) return null;
  const values = {
    ...BLANK_VALUES,
    ...toRebookSource(appointment).values,
    ...toLocalDateTime(appointment.start, settings.timeZone),
    clientId: appointment.clientId,
    note: appointment.note,
  };
  return { mode: 'edit', appointment, values };
}

async function loadRebookDraft(
  context: DraftContext,
  clientId: string,
  sourceAppointmentId: string | undefined,
): Promise<AppointmentDraft> {
  const { database, now } = context;
  const { timeZone } = context.settings;
  const today = toLocalDate(now, timeZone);
  const services = await listServices(database);
  const sourceAppointment =
    sourceAppointmentId && (await findRecord(database, 'appointment', sourceAppointmentId));
  const endOfToday = getStartOfDay(addDays(today, 1), timeZone);
  const source = sourceAppointment
    ? toRebookSource(sourceAppointment)
    : await findRebookSource(database, clientId, endOfToday, services);
  if (!source) return loadCreateDraft(context, { clientId });

  const values = { ...BLANK_VALUES, ...source.values, clientId };
  const last = toLocalDateTime(source.start, timeZone);
  const service = services.find(({ id }) => id === values.serviceId);
  const rebookOptions = getRebookOptions(last.date, today, service?.rebookIntervalWeeks ?? null);
  const date = addWeeks(rebookOptions.baseDate, rebookOptions.defaultWeekCount);
  const { time } = source.hasBookedTime
    ? last
    : await findDefaultStart(context, values.timing, date);
  return { mode: 'rebook', rebookOptions, values: { ...values, date, time } };
}

async function loadAcceptDraft(
  context: DraftContext,
  bookingRequestId: string,
  chosenStart: Instant | undefined,
): Promise<AppointmentDraft | null> {
  const { database, settings, now } = context;
  const request = await findRecord(database, 'bookingRequest', bookingRequestId);
  if (!request) return null;
  const service = request.serviceId && (await findRecord(database, 'service', request.serviceId));
  const suggestedClients = await findClientsByPhone(database, request.phone);
  // Families share a phone, so the stylist has to choose when the name does not match too.
  const matchingClient = findClientByName(suggestedClients, request.name);
  const values = {
    ...BLANK_VALUES,
    ...(service ? getServiceValues(service) : { service: request.service }),
    clientId: matchingClient?.id ?? null,
    addsClient: suggestedClients.length === 0,
    note: request.message,
  };
  const start = chosenStart ?? request.preferredStart;
  const isExpired = start < now;
  const local = isExpired
    ? await findDefaultStart(context, values.timing)
    : toLocalDateTime(start, settings.timeZone);
  return { mode: 'accept', request, isExpired, suggestedClients, values: { ...values, ...local } };
}

/** Returns null when the appointment or booking request that `params` names does not exist. */
export function loadAppointmentDraft(
  context: DraftContext,
  params: AppointmentEditParams,
): Promise<AppointmentDraft | null> {
  if (params.appointmentId) return loadEditDraft(context, params.appointmentId);
  if (params.bookingRequestId) {
    return loadAcceptDraft(context, params.bookingRequestId, params.start);
  }
  if (params.isRebook && params.clientId) {
    return loadRebookDraft(context, params.clientId, params.sourceAppointmentId);
  }
  return loadCreateDraft(context, params);
}
