import type { ViewCounts } from '@foilio/domain/api/metrics';
import type { Queryable } from '../../database/pool';

interface BufferedCount {
  stylistId: string;
  /** A post's id, or `stylistId` for the portfolio page. */
  pageId: string;
  viewCount: number;
}

export interface ViewCounter {
  countView(stylistId: string, postId?: string): void;
  /** Writes the buffered counts in one statement. After a failure they stay in the buffer. */
  flushCounts(): Promise<void>;
  getViewCounts(stylistId: string): Promise<ViewCounts>;
}

export function createViewCounter(database: Queryable): ViewCounter {
  const bufferedCountByKey = new Map<string, BufferedCount>();
  let lastFlush = Promise.resolve();

  function addToBuffer({ stylistId, pageId, viewCount }: BufferedCount): void {
    const key = stylistId + pageId;
    const previousCount = bufferedCountByKey.get(key)?.viewCount ?? 0;
    bufferedCountByKey.set(key, { stylistId, pageId, viewCount: previousCount + viewCount });
  }

  async function writeBuffer(): Promise<void> {
    const counts = [...bufferedCountByKey.values()];
    if (counts.length === 0) return;
    bufferedCountByKey.clear();
    try {
      // The join skips deleted accounts. The order prevents deadlocks between instances.
      await database.query(
        `INSERT INTO view_counts (stylist_id, page_id, view_count)
         SELECT stylist_id, "pageId", "viewCount"
         FROM jsonb_to_recordset($1) AS buffered ("stylistId" uuid, "pageId" uuid, "viewCount" bigint)
         JOIN accounts ON stylist_id = "stylistId" ORDER BY 1, 2
         ON CONFLICT (stylist_id, page_id)
         DO UPDATE SET view_count = view_counts.view_count + excluded.view_count`,
        [JSON.stringify(counts)],
      );
    } catch (error) {
      counts.forEach(addToBuffer);
      throw error;
    }
  }

  // Flushes run in sequence, so a caller also waits for counts that an earlier flush is writing.
  function flushCounts(): Promise<void> {
    lastFlush = lastFlush.then(writeBuffer, writeBuffer);
    return lastFlush;
  }

  return {
    flushCounts,

    countView(stylistId, postId) {
      addToBuffer({ stylistId, pageId: postId ?? stylistId, viewCount: 1 });
    },

    async getViewCounts(stylistId) {
      await flushCounts();
      const { rows } = await database.query<{ page_id: string; view_count: string }>(
        'SELECT page_id, view_count FROM view_counts WHERE stylist_id = $1',
        [stylistId],
      );
      const { [stylistId]: pageViewCount = 0, ...viewCountByPostId } = Object.fromEntries(
        rows.map(row => [row.page_id, Number(row.view_count)]),
      );
      return { pageViewCount, viewCountByPostId };
    },
  };
}
