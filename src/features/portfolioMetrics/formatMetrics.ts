import { i18n } from '../../core/i18n/i18n';
import type { Metrics } from './portfolioMetrics.repository';

const NO_BREAK_SPACE = '\u00a0';

/** For example `214 views · 9 requests · 7 booked`. A post can get requests without a view. */
export function formatMetrics({ viewCount, requestCount, bookingCount }: Metrics): string {
  const showsViews = viewCount > 0 || requestCount === 0;
  return [
    ...(showsViews ? [i18n.t('portfolio.metrics.viewCount', { count: viewCount })] : []),
    i18n.t('portfolio.metrics.requestCount', { count: requestCount }),
    i18n.t('portfolio.metrics.bookingCount', { count: bookingCount }),
  ]
    .map(part => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

/** The request count, else the view count, else null. */
export function formatLeadingMetric({ viewCount, requestCount }: Metrics): string | null {
  if (requestCount > 0) return i18n.t('portfolio.metrics.requestCount', { count: requestCount });
  return viewCount > 0 ? i18n.t('portfolio.metrics.viewCount', { count: viewCount }) : null;
}
