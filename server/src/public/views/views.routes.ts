import { viewCountsSchema } from '@foilio/domain/api/metrics';
import { requireSession } from '../../auth/sessions';
import type { Queryable } from '../../database/pool';
import type { App } from '../../http/App';
import type { ViewCounter } from './viewCounter';

export function registerViewRoutes(app: App, database: Queryable, viewCounter: ViewCounter): void {
  app.register(async (authenticated: App) => {
    requireSession(authenticated, database);
    authenticated.get(
      '/metrics/views',
      { schema: { response: { 200: viewCountsSchema } } },
      (request, reply) => {
        reply.header('cache-control', 'no-store');
        return viewCounter.getViewCounts(request.stylistId);
      },
    );
  });
}
