import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { HttpError } from '../http/HttpError';

export async function registerPublicRoutes(
  app: App,
  _dependencies: ServerDependencies,
): Promise<void> {
  app.setNotFoundHandler(async request => {
    throw new HttpError(404, 'not_found', `No route matches ${request.method} on this path`);
  });
}
