import formBody from '@fastify/formbody';
import { MINUTE_MS, SECOND_MS } from '@foilio/domain/time/durations';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { registerFontRoutes } from './assets/fonts';
import { registerBookingRoutes } from './booking/booking.routes';
import { deleteExpiredSubmissions } from './booking/rateLimit';
import { registerStatusRoutes } from './booking/status.routes';
import { createBackgroundTasks } from './http/backgroundTasks';
import { registerErrorHandlers } from './http/errorHandlers';
import { registerPortfolioRoutes } from './portfolio.routes';
import { createProfileCache } from './profile/profileCache';
import { createViewCounter } from './views/viewCounter';
import { registerViewRoutes } from './views/views.routes';

const VIEW_FLUSH_INTERVAL_MS = 10 * SECOND_MS;
const SUBMISSION_CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export async function registerPublicRoutes(
  app: App,
  dependencies: ServerDependencies,
): Promise<void> {
  const { pool, clock } = dependencies;
  const profileCache = createProfileCache(pool);
  const viewCounter = createViewCounter(pool);

  const backgroundTasks = createBackgroundTasks(app);
  backgroundTasks.scheduleTask('flushCounts', VIEW_FLUSH_INTERVAL_MS, viewCounter.flushCounts);
  backgroundTasks.scheduleTask('deleteExpiredSubmissions', SUBMISSION_CLEANUP_INTERVAL_MS, () =>
    deleteExpiredSubmissions(pool, clock.getNowMs()),
  );

  await app.register(formBody);
  registerErrorHandlers(app);
  registerFontRoutes(app);
  registerPortfolioRoutes(app, dependencies, profileCache, viewCounter);
  registerBookingRoutes(app, dependencies, profileCache, backgroundTasks);
  registerStatusRoutes(app, dependencies, profileCache);
  registerViewRoutes(app, pool, viewCounter);
}
