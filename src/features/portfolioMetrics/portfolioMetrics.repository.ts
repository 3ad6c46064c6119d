import { viewCountsSchema, type ViewCounts } from '@foilio/domain/api/metrics';
import type { Post } from '@foilio/domain/entities/post';
import type { SqlExecutor } from '../../core/database/Database';
import { readLocalValue } from '../../core/database/localValues';
import { listRecords } from '../../core/database/readRecords';
import type { AccountSession } from '../../core/session/AccountSession';

const VIEW_COUNTS_KEY = 'viewCounts';

export interface Metrics {
  viewCount: number;
  requestCount: number;
  bookingCount: number;
}

export interface PortfolioMetrics {
  page: Metrics;
  /** Has no entry for a post without views or requests. */
  metricsByPostId: Record<string, Metrics>;
}

const EMPTY_METRICS: Metrics = { viewCount: 0, requestCount: 0, bookingCount: 0 };

/** Stores the server's view counts on the device, so they are available offline. */
export async function refreshViewCounts(session: AccountSession): Promise<ViewCounts> {
  const viewCounts = viewCountsSchema.parse((await session.api.get('/metrics/views')).data);
  await session.write(writer => writer.setLocalValue(VIEW_COUNTS_KEY, viewCounts));
  return viewCounts;
}

/** A request counts as a booking when it is accepted or has an appointment. */
export async function readPortfolioMetrics(database: SqlExecutor): Promise<PortfolioMetrics> {
  const viewCounts = await readLocalValue<ViewCounts>(database, VIEW_COUNTS_KEY);
  const rows = await database.query<Omit<Metrics, 'viewCount'> & { postId: string | null }>(
    `SELECT postId, count(*) AS requestCount, sum(status = 'accepted' OR EXISTS (
       SELECT 1 FROM appointment WHERE bookingRequestId = bookingRequest.id
     )) AS bookingCount FROM bookingRequest GROUP BY postId`,
  );

  const page = { ...EMPTY_METRICS, viewCount: viewCounts?.pageViewCount ?? 0 };
  const metricsByPostId: Record<string, Metrics> = {};
  for (const [postId, viewCount] of Object.entries(viewCounts?.viewCountByPostId ?? {})) {
    metricsByPostId[postId] = { ...EMPTY_METRICS, viewCount };
  }
  for (const { postId, ...counts } of rows) {
    page.requestCount += counts.requestCount;
    page.bookingCount += counts.bookingCount;
    if (postId)
      metricsByPostId[postId] = { ...(metricsByPostId[postId] ?? EMPTY_METRICS), ...counts };
  }
  return { page, metricsByPostId };
}

export function getPostMetrics(metrics: PortfolioMetrics | undefined, postId: string): Metrics {
  return metrics?.metricsByPostId[postId] ?? EMPTY_METRICS;
}

/** The posts that have views or requests, by bookings, then requests, then views. */
export async function listTopPosts(
  database: SqlExecutor,
): Promise<{ post: Post; metrics: Metrics }[]> {
  const portfolioMetrics = await readPortfolioMetrics(database);
  const posts = await listRecords(
    database,
    'post',
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(Object.keys(portfolioMetrics.metricsByPostId))],
  );
  return posts
    .map(post => ({ post, metrics: getPostMetrics(portfolioMetrics, post.id) }))
    .sort(
      ({ metrics: left }, { metrics: right }) =>
        right.bookingCount - left.bookingCount ||
        right.requestCount - left.requestCount ||
        right.viewCount - left.viewCount,
    );
}
