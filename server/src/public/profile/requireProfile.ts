import type { App } from '../../http/App';
import { handleParamsSchema } from '../http/requestSchemas';
import { redirectPermanently } from '../http/responses';
import type { ProfileCache } from './profileCache';
import type { PublicProfile } from './publicProfile';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes behind `requireProfile`. */
    profile: PublicProfile;
  }
}

/** Loads the profile of `:handle` for every route of `app`, and redirects from a former handle. */
export function requireProfile(app: App, { getProfile }: ProfileCache): void {
  app.decorateRequest('profile');
  app.addHook('preHandler', async (request, reply) => {
    const { handle } = handleParamsSchema.parse(request.params);
    request.profile = await getProfile(handle);
    // A redirect would drop the body of a POST.
    if (request.profile.handle === handle || request.method === 'POST') return;
    const url = request.url.replace(/^(\/@|\/public\/)[^/?]+/, `$1${request.profile.handle}`);
    return redirectPermanently(reply, url);
  });
}
