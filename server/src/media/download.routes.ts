import { idSchema } from '@foilio/domain/entities/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findSession } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { HttpError } from '../http/HttpError';
import { isMediaPublic } from './mediaAccess';
import { getOriginalKey } from './mediaStore';
import { createVariantLoader, VARIANT_WIDTHS } from './variants';

const paramsSchema = z.object({ stylistId: idSchema, mediaId: idSchema });
const querySchema = z.object({
  width: z.coerce.number().pipe(z.literal(VARIANT_WIDTHS)).optional(),
});

const OWNER_CACHE_CONTROL = 'private, max-age=31536000, immutable';
// Caches revalidate on every use, so that unpublishing takes effect at once.
const VISITOR_CACHE_CONTROL = 'public, no-cache';

function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', 'Media does not exist');
}

export function registerMediaDownloadRoutes(app: App, dependencies: ServerDependencies): void {
  const { pool, mediaStore } = dependencies;
  const loadVariant = createVariantLoader(dependencies);

  async function isOwnerRequest(request: FastifyRequest, stylistId: string): Promise<boolean> {
    if (!request.headers.authorization) return false;
    return (await findSession(pool, request))?.stylistId === stylistId;
  }

  app.get(
    '/media/:stylistId/:mediaId.jpg',
    {
      schema: {
        summary: 'Download a photo, or a WebP variant of it',
        params: paramsSchema,
        querystring: querySchema,
      },
    },
    async (request, reply) => {
      const reference = request.params;
      const { width } = request.query;
      const isOwner = await isOwnerRequest(request, reference.stylistId);
      if (!isOwner && !(await isMediaPublic(pool, reference))) throw createNotFoundError();

      const headers = {
        etag: `"${reference.mediaId}-${width ?? 'original'}"`,
        'cache-control': isOwner ? OWNER_CACHE_CONTROL : VISITOR_CACHE_CONTROL,
        vary: 'authorization',
        'x-content-type-options': 'nosniff',
      };
      if (request.headers['if-none-match'] === headers.etag) {
        return reply.status(304).headers(headers).send();
      }

      const content = width
        ? await loadVariant(reference, width)
        : await mediaStore.getObject(getOriginalKey(reference));
      if (!content) throw createNotFoundError();
      return reply
        .headers(headers)
        .type(width ? 'image/webp' : 'image/jpeg')
        .send(content);
    },
  );
}
