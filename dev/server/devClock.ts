import { z } from 'zod';
import type { App } from '../../server/src/http/App';

const querySchema = z.object({ offsetMs: z.coerce.number().int() });

/** A running clock that the dev panel can shift. */
export function createDevClock() {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    registerRoute(app: App): void {
      app.put('/dev/clock', { schema: { querystring: querySchema } }, (request, reply) => {
        offsetMs = request.query.offsetMs;
        return reply.status(204).send();
      });
    },
  };
}
