import { viewCountsSchema } from '@foilio/domain/api/metrics';
import { SECOND_MS } from '@foilio/domain/time/durations';
import { requireSession } from '../../auth/sessions';
import type { Queryable } from '../../database/pool';
import type { App } from '../../http/App';
import type { ViewCounter } from './viewCounter';

const FLUSH_INTERVAL_MS = 10 * SECOND_MS;

export function scheduleViewFlushes(app: App, viewCounter: ViewCounter): void {
  const flushOrLog = () =>
    viewCounter
      .flushCounts()
      .catch((err: unknown) => app.log.error({ err }, 'Flushing view counts failed'));

  const timer = setInterval(flushOrLog, FLUSH_INTERVAL_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await flushOrLog();
  });
}

export function registerViewRoutes(app: App, database: Queryable, viewCounter: ViewCounter): void {
  app.register(async (authenticated: App) => {
    requireSession(authenticated, database);
    authenticated.get(
      '/metrics/views',
      { schema: { summary: 'Get all-time view counts', response: { 200: viewCountsSchema } } },
      (request, reply) => {
        reply.header('cache-control', 'no-store');
        return viewCounter.getViewCounts(request.stylistId);
      },
    );
  });
}
