import { idSchema } from '@foilio/domain/entities/fields';
import { z } from 'zod';
import { findSession } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { HttpError } from '../http/HttpError';
import { getOriginalKey } from './mediaStore';

const paramsSchema = z.object({ stylistId: idSchema, mediaId: idSchema });

export function registerMediaDownloadRoutes(
  app: App,
  { pool, mediaStore }: ServerDependencies,
): void {
  app.get(
    '/media/:stylistId/:mediaId.jpg',
    { schema: { params: paramsSchema } },
    async (request, reply) => {
      const isOwner = (await findSession(pool, request))?.stylistId === request.params.stylistId;
      const content = isOwner ? await mediaStore.getObject(getOriginalKey(request.params)) : null;
      if (!content) throw new HttpError(404, 'not_found', 'Media does not exist');
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .send(content);
    },
  );
}
