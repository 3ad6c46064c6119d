import type { SqlExecutor } from './Database';

/** The tables that the activity columns of `client` are computed from. */
export const CLIENT_ACTIVITY_TABLES = ['client', 'visit', 'appointment', 'service'] as const;

/** In whole days. Two visits on one day have no gap. */
const VISIT_GAPS = `
  SELECT gapDays FROM (
    SELECT round(julianday(date) - julianday(lag(date) OVER (ORDER BY date))) AS gapDays
    FROM visit WHERE clientId = client.id
  ) WHERE gapDays > 0`;

/** The average of the middle gap, or of the middle two. */
const MEDIAN_GAP_DAYS = `
  SELECT avg(gapDays) FROM (
    SELECT gapDays, row_number() OVER (ORDER BY gapDays) AS position, count(*) OVER () AS gapCount
    FROM (${VISIT_GAPS})
  ) WHERE position IN ((gapCount + 1) / 2, (gapCount + 2) / 2)`;

/** The appointment still identifies a service that was renamed after the visit. */
const SERVICE_INTERVAL_DAYS = `
  SELECT 7 * min(rebookIntervalWeeks) FROM service
  WHERE name = lastVisit.service COLLATE NOCASE OR id = (
    SELECT serviceId FROM appointment
    WHERE id = lastVisit.appointmentId AND service = lastVisit.service
  )`;

/**
 * Recomputes the cached activity of the clients that triggers have marked as stale. Every write and
 * every pulled page ends with it, so no read waits for it. Computing the columns inside the triggers
 * would repeat the work for every visit of a first sync, and computing them in each query would
 * leave no index to sort by.
 */
export async function refreshClientActivity(transaction: SqlExecutor): Promise<void> {
  await transaction.query(`
    UPDATE client SET
      isActivityStale = 0,
      lastBookedStart = (
        SELECT max(start) FROM appointment WHERE clientId = client.id AND status = 'booked'
      ),
      (lastVisitAt, lastService, medianGapDays, rebookDueAt) = (
        SELECT date, service, gapDays, strftime(
          '%Y-%m-%dT%H:%M:%fZ', date, coalesce(gapDays, (${SERVICE_INTERVAL_DAYS})) || ' days'
        )
        FROM (
          SELECT date, service, appointmentId, (${MEDIAN_GAP_DAYS}) AS gapDays
          FROM visit WHERE clientId = client.id ORDER BY date DESC LIMIT 1
        ) AS lastVisit
      )
    WHERE isActivityStale`);
}
