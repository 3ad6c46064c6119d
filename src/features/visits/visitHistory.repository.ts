import type { Visit } from '@foilio/domain/entities/clientBook';
import type { Payment } from '@foilio/domain/entities/money';
import type { SqlExecutor } from '../../core/database/Database';
import type { Page } from '../../core/query/usePagedQuery';

export const VISIT_HISTORY_TABLES = ['visit', 'payment', 'post'] as const;

export interface VisitHistoryItem extends Pick<
  Visit,
  'id' | 'date' | 'service' | 'priceChargedCents'
> {
  method: Payment['method'] | null;
  tipCents: number | null;
  /** The after photo of the first linked post. */
  photoId: string | null;
  photoUrl: string | null;
}

/** Newest first. */
export function listVisitHistory(
  database: SqlExecutor,
  clientId: string,
  { limit, offset }: Page,
): Promise<VisitHistoryItem[]> {
  return database.query<VisitHistoryItem>(
    `SELECT visit.id, visit.date, service, priceChargedCents, method, tipCents,
      afterPhotoId AS photoId, afterUrl AS photoUrl
    FROM visit
    LEFT JOIN payment ON payment.id = (
      SELECT id FROM payment WHERE clientId = visit.clientId AND visitId = visit.id
    )
    LEFT JOIN post ON post.id = json_extract(visit.postIds, '$[0]')
    WHERE visit.clientId = ? ORDER BY visit.date DESC LIMIT ? OFFSET ?`,
    [clientId, limit, offset],
  );
}
