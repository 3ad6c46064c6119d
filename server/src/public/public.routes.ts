import formBody from '@fastify/formbody';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { registerFontRoutes } from './assets/fonts';
import { registerBookingRoutes } from './booking/booking.routes';
import { registerStatusRoutes } from './booking/status.routes';
import { createBackgroundRunner } from './http/backgroundRunner';
import { registerErrorHandlers } from './http/errorHandlers';
import { registerPortfolioRoutes } from './portfolio.routes';
import { createProfileCache } from './profile/profileCache';
import { createViewCounter } from './views/viewCounter';
import { registerViewRoutes, scheduleViewFlushes } from './views/views.routes';

export async function registerPublicRoutes(
  app: App,
  dependencies: ServerDependencies,
): Promise<void> {
  const { pool } = dependencies;
  const profileCache = createProfileCache(pool);
  const viewCounter = createViewCounter(pool);
  const runInBackground = createBackgroundRunner(app);

  await app.register(formBody);
  registerErrorHandlers(app);
  scheduleViewFlushes(app, viewCounter);
  registerFontRoutes(app);
  registerPortfolioRoutes(app, dependencies, profileCache, viewCounter);
  registerBookingRoutes(app, dependencies, profileCache, runInBackground);
  registerStatusRoutes(app, dependencies, profileCache);
  registerViewRoutes(app, pool, viewCounter);
}
