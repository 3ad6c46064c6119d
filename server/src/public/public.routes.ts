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
import { requireProfile } from './profile/requireProfile';
import { createViewCounter } from './views/viewCounter';
import { registerViewRoutes, scheduleViewFlushes } from './views/views.routes';

export async function registerPublicRoutes(
  app: App,
  dependencies: ServerDependencies,
): Promise<void> {
  const { pool } = dependencies;
  const viewCounter = createViewCounter(pool);
  const runInBackground = createBackgroundRunner(app);

  await app.register(formBody);
  registerErrorHandlers(app);
  scheduleViewFlushes(app, viewCounter);
  registerFontRoutes(app);
  app.register(async (profilePages: App) => {
    requireProfile(profilePages, createProfileCache(pool));
    registerPortfolioRoutes(profilePages, dependencies, viewCounter);
    registerBookingRoutes(profilePages, dependencies, runInBackground);
    registerStatusRoutes(profilePages, dependencies);
  });
  registerViewRoutes(app, pool, viewCounter);
}
