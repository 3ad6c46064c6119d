import type { Visit } from '@foilio/domain/entities/clientBook';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { toInstantRange } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { listRecords } from '../../core/database/readRecords';
import {
  CLIENT_SUMMARY_TABLES,
  findClientSummaries,
  type ClientSummary,
} from '../clients/clientSummary';

export const DAILY_VISIT_TABLES = ['visit', 'payment', ...CLIENT_SUMMARY_TABLES] as const;

export type WalkIn = Visit & { client: ClientSummary | null };

export interface DailyVisits {
  visitCount: number;
  /** Every payment of the day, including tips and payments without a visit. */
  revenueCents: number;
  /** The visits without an appointment, newest first. */
  walkIns: WalkIn[];
}

export async function readDailyVisits(
  database: SqlExecutor,
  date: LocalDate,
  timeZone: string,
): Promise<DailyVisits> {
  const { start, end } = toInstantRange({ firstDate: date, lastDate: date }, timeZone);
  const visits = await listRecords(
    database,
    'visit',
    'WHERE date >= ? AND date < ? ORDER BY date DESC, createdAt DESC',
    [start, end],
  );
  const walkIns = visits.filter(({ appointmentId }) => appointmentId === null);
  const clients = await findClientSummaries(
    database,
    walkIns.map(({ clientId }) => clientId),
  );
  const [totals] = await database.query<{ revenueCents: number | null }>(
    'SELECT sum(amountCents) AS revenueCents FROM payment WHERE date = ?',
    [date],
  );
  return {
    visitCount: visits.length,
    revenueCents: totals?.revenueCents ?? 0,
    walkIns: walkIns.map(visit => ({
      ...visit,
      client: visit.clientId === null ? null : (clients.get(visit.clientId) ?? null),
    })),
  };
}
