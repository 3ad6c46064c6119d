import { MAX_DURATION_MIN, type Appointment } from '@foilio/domain/entities/scheduling';
import { BOOKING_HORIZON_DAYS } from '@foilio/domain/scheduling/availability';
import { findOverlappingPairs } from '@foilio/domain/scheduling/overlaps';
import { addMinutes, type Instant } from '@foilio/domain/time/instant';
import type { InstantRange } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';
import type { TableName } from '../../core/database/TableName';
import {
  CLIENT_SUMMARY_TABLES,
  findClientSummaries,
  type ClientSummary,
} from '../clients/clientSummary';

const OVERDUE_WINDOW_DAYS = 14;
const MAX_OVERDUE_COUNT = 5;

/** `client` is null until the client's record has synced to this device. */
export type AppointmentWithClient = Appointment & { client: ClientSummary | null };
export type OverlappingPair = [AppointmentWithClient, AppointmentWithClient];

export const APPOINTMENT_TABLES: readonly TableName[] = ['appointment', ...CLIENT_SUMMARY_TABLES];

/** The SQL expression for the end of the appointment row `alias`, as an `Instant`. */
function getEndSql(alias: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%fZ', ${alias}.start, ${alias}.durationMin || ' minutes')`;
}

/** Selects the appointments that overlap `range`. The first bound limits the index scan. */
export function createRangeFilter({ start, end }: InstantRange) {
  return {
    sql: `start > ? AND start < ? AND (start >= ? OR ${getEndSql('appointment')} > ?)`,
    parameters: [addMinutes(start, -MAX_DURATION_MIN), end, start, start],
  };
}

export async function attachClients(
  database: SqlExecutor,
  appointments: readonly Appointment[],
): Promise<AppointmentWithClient[]> {
  const clientIds = [...new Set(appointments.map(appointment => appointment.clientId))];
  const clients = await findClientSummaries(database, clientIds);
  return appointments.map(appointment => ({
    ...appointment,
    client: clients.get(appointment.clientId) ?? null,
  }));
}

/** Returns the appointments of every status that overlap `range`, by start. */
export async function listAppointmentsInRange(
  database: SqlExecutor,
  range: InstantRange,
): Promise<AppointmentWithClient[]> {
  const { sql, parameters } = createRangeFilter(range);
  const clauses = `WHERE ${sql} ORDER BY start, id`;
  return attachClients(database, await listRecords(database, 'appointment', clauses, parameters));
}

/** Returns the latest appointments that ended in the two weeks to `todayStart` and are still booked. */
export async function listOverdueCheckouts(
  database: SqlExecutor,
  todayStart: Instant,
): Promise<AppointmentWithClient[]> {
  const appointments = await listRecords(
    database,
    'appointment',
    `WHERE start >= ? AND start < ? AND status = 'booked' AND ${getEndSql('appointment')} <= ?
     ORDER BY start DESC LIMIT ?`,
    [
      addMinutes(todayStart, -OVERDUE_WINDOW_DAYS * 24 * 60),
      todayStart,
      todayStart,
      MAX_OVERDUE_COUNT,
    ],
  );
  return attachClients(database, appointments);
}

/** Returns the conflicts between booked appointments from `now` to the booking horizon. */
export async function listUpcomingOverlaps(
  database: SqlExecutor,
  now: Instant,
): Promise<OverlappingPair[]> {
  // CROSS JOIN and INDEXED BY fix the query plan. Without them SQLite scans the whole table.
  const candidates = await listRecords(
    database,
    'appointment',
    `WHERE id IN (
      SELECT pair.value FROM appointment earlier
      CROSS JOIN appointment later INDEXED BY appointmentByStart ON later.start >= earlier.start
        AND later.start < ${getEndSql('earlier')} AND later.id <> earlier.id
      CROSS JOIN json_each(json_array(earlier.id, later.id)) pair
      WHERE earlier.start > ? AND earlier.start < ?
        AND earlier.status = 'booked' AND later.status = 'booked'
    ) ORDER BY start, id`,
    [addMinutes(now, -MAX_DURATION_MIN), addMinutes(now, BOOKING_HORIZON_DAYS * 24 * 60)],
  );
  const overlapping = findOverlappingPairs(candidates)
    .filter(pair => pair.every(({ start, durationMin }) => addMinutes(start, durationMin) > now))
    .flat();
  return findOverlappingPairs(await attachClients(database, [...new Set(overlapping)]));
}
