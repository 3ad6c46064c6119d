import helmet from '@fastify/helmet';
import Fastify, { type FastifyServerOptions } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/account.routes';
import { registerAuthRoutes } from './auth/auth.routes';
import { requireSession } from './auth/sessions';
import { registerBillingRoutes } from './billing/billing.routes';
import type { ServerDependencies } from './dependencies';
import type { App } from './http/App';
import { handleError } from './http/handleError';
import { registerOpenApi } from './http/openApi';
import { registerMediaDownloadRoutes } from './media/download.routes';
import { registerMediaUploadRoutes } from './media/upload.routes';
import { handlePageError } from './public/http/errorHandlers';
import { registerPublicRoutes } from './public/public.routes';
import { registerSyncRoutes } from './sync/sync.routes';

export function buildApp(
  dependencies: ServerDependencies,
  options: FastifyServerOptions = {},
): App {
  const app = Fastify({
    frameworkErrors: handlePageError,
    ...options,
  }).withTypeProvider<ZodTypeProvider>();
  // Many clients send a JSON content type with every request, also without a body.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  registerOpenApi(app);

  app.register(async (api: App) => {
    await api.register(helmet);

    api.get('/health', async () => {
      await dependencies.pool.query('SELECT 1');
      return { status: 'ok' };
    });
    registerAuthRoutes(api, dependencies);

    api.register(async (authenticated: App) => {
      requireSession(authenticated, dependencies.pool);
      registerAccountRoutes(authenticated, dependencies);
      registerBillingRoutes(authenticated, dependencies);
      registerSyncRoutes(authenticated, dependencies);
      await registerMediaUploadRoutes(authenticated, dependencies);
    });
  });

  // These routes set their own security headers.
  app.register(async (media: App) => registerMediaDownloadRoutes(media, dependencies));
  app.register(async (site: App) => registerPublicRoutes(site, dependencies));

  return app;
}
