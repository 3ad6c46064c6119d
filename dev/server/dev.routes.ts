import type { ServerDependencies } from '../../server/src/dependencies';
import type { App } from '../../server/src/http/App';
import { createDevAccount, devAccountOptionsSchema } from '../seed/createDevAccount';
import type { Inbox } from './inbox';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The preview runs on another port, so its requests are cross-origin. A phone's are not. */
function allowPreviewOrigin(app: App): void {
  app.options('/*', (_request, reply) => reply.status(204).send());
  // onSend also runs for a request that an earlier hook refused with a 401.
  app.addHook('onSend', async (request, reply) => {
    const { origin } = request.headers;
    if (!origin || !LOOPBACK_ORIGIN_PATTERN.test(origin)) return;
    reply.headers({
      'access-control-allow-origin': origin,
      'access-control-allow-headers': 'authorization, content-type',
      'access-control-allow-methods': 'GET, POST, PUT, DELETE',
      'access-control-max-age': '600',
    });
  });
}

export function registerDevRoutes(app: App, dependencies: ServerDependencies, inbox: Inbox): void {
  allowPreviewOrigin(app);
  app.get('/dev/inbox.json', async () => inbox.emails);
  app.post('/dev/accounts', { schema: { body: devAccountOptionsSchema } }, request =>
    createDevAccount(dependencies, request.body),
  );
}
