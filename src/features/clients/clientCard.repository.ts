import type { Post } from '@foilio/domain/entities/post';
import type { Instant } from '@foilio/domain/time/instant';
import { CLIENT_ACTIVITY_TABLES } from '../../core/database/clientActivity';
import type { SqlExecutor } from '../../core/database/Database';
import { countRecords, findRecord, listRecords } from '../../core/database/readRecords';
import { listReferredClients } from './clientSummary';

const MAX_POST_COUNT = 20;

export const CLIENT_CARD_TABLES = [
  ...CLIENT_ACTIVITY_TABLES,
  'payment',
  'pinnedReminder',
  'post',
] as const;

export interface ClientStatistics {
  visitCount: number;
  /** Includes tips. */
  spentCents: number;
  medianGapDays: number | null;
}

export type ClientCard = NonNullable<Awaited<ReturnType<typeof readClientCard>>>;

async function readClientStatistics(
  database: SqlExecutor,
  clientId: string,
): Promise<ClientStatistics> {
  const [row] = await database.query<{ spentCents: number | null; medianGapDays: number | null }>(
    `SELECT medianGapDays,
      (SELECT sum(amountCents) FROM payment WHERE clientId = client.id) AS spentCents
    FROM client WHERE id = ?`,
    [clientId],
  );
  return {
    visitCount: await countRecords(database, 'visit', 'WHERE clientId = ?', [clientId]),
    spentCents: row?.spentCents ?? 0,
    medianGapDays: row?.medianGapDays ?? null,
  };
}

/** A null `clientId` lists the posts that are linked to no client. */
export function listRecentPosts(database: SqlExecutor, clientId: string | null): Promise<Post[]> {
  return listRecords(database, 'post', 'WHERE clientId IS ? ORDER BY createdAt DESC LIMIT ?', [
    clientId,
    MAX_POST_COUNT,
  ]);
}

/** Returns null when the client is deleted. `todayStart` is where upcoming appointments begin. */
export async function readClientCard(database: SqlExecutor, clientId: string, todayStart: Instant) {
  const client = await findRecord(database, 'client', clientId);
  if (!client) return null;
  const { referredByClientId } = client;
  return {
    client,
    statistics: await readClientStatistics(database, clientId),
    reminders: await listRecords(
      database,
      'pinnedReminder',
      'WHERE clientId = ? ORDER BY createdAt, id',
      [clientId],
    ),
    upcomingAppointments: await listRecords(
      database,
      'appointment',
      "WHERE clientId = ? AND start >= ? AND status = 'booked' ORDER BY start",
      [clientId, todayStart],
    ),
    appointmentCount: await countRecords(database, 'appointment', 'WHERE clientId = ?', [clientId]),
    noShows: await listRecords(
      database,
      'appointment',
      "WHERE clientId = ? AND status = 'noShow' ORDER BY start DESC",
      [clientId],
    ),
    posts: await listRecentPosts(database, clientId),
    referrer: referredByClientId ? await findRecord(database, 'client', referredByClientId) : null,
    referredClients: await listReferredClients(database, clientId),
  };
}
