import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { handleParamsSchema, optionalQueryTextSchema } from './http/requestSchemas';
import {
  encodeContent,
  sendContent,
  sendEncodedContent,
  type Content,
  type EncodedContent,
} from './http/responses';
import { renderPostNotFoundPage } from './pages/errorPage';
import { renderGalleryPage } from './pages/galleryPage';
import { renderPortfolioPage } from './pages/portfolioPage';
import { renderPostPage } from './pages/postPage';
import { profileResponseSchema, toProfileResponse } from './profile/profileResponse';
import { findById, type PublicProfile } from './profile/publicProfile';
import type { ViewCounter } from './views/viewCounter';

const MAX_CACHE_SIZE_BYTES = 32 * 1024 * 1024;
const CRAWLER_PATTERN = /[Bb]ot\b|[Cc]rawler|[Ss]pider|facebookexternalhit|^WhatsApp/;

const portfolioSchema = { hide: true, params: handleParamsSchema };
const gallerySchema = {
  ...portfolioSchema,
  querystring: z.object({ tag: optionalQueryTextSchema }),
};
const postSchema = { hide: true, params: handleParamsSchema.extend({ postId: z.string() }) };
const jsonSchema = {
  summary: 'Get a public profile',
  params: handleParamsSchema,
  response: { 200: profileResponseSchema },
};

/** Link previews and search engines are not visitors. */
function isVisitorView({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && !CRAWLER_PATTERN.test(headers['user-agent'] ?? '');
}

export function registerPortfolioRoutes(
  app: App,
  { publicUrl }: ServerDependencies,
  viewCounter: ViewCounter,
): void {
  const contentCache = new LRUCache<string, EncodedContent>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: content => content.plainBody.length + content.gzipBody.length,
  });

  /** `render` must depend only on `profile` and `pageKey`. */
  function sendCached(
    reply: FastifyReply,
    profile: PublicProfile,
    pageKey: string,
    render: () => Content,
  ): FastifyReply {
    const cacheKey = `${profile.stylistId}:${profile.syncVersion}:${pageKey}`;
    let content = contentCache.get(cacheKey);
    if (!content) {
      content = encodeContent(render());
      contentCache.set(cacheKey, content);
    }
    return sendEncodedContent(reply, content);
  }

  app.get('/@:handle', { schema: portfolioSchema }, async (request, reply) => {
    const { profile } = request;
    if (isVisitorView(request)) viewCounter.countView(profile.stylistId);
    return sendCached(reply, profile, 'portfolio', () => renderPortfolioPage(profile, publicUrl));
  });

  app.get('/@:handle/posts', { schema: gallerySchema }, async ({ profile, query }, reply) => {
    const tag = profile.posts.flatMap(post => post.tags).find(postTag => postTag === query.tag);
    return sendCached(reply, profile, `gallery:${tag ?? ''}`, () =>
      renderGalleryPage(profile, tag, publicUrl),
    );
  });

  app.get('/@:handle/posts/:postId', { schema: postSchema }, async (request, reply) => {
    const { profile } = request;
    const post = findById(profile.posts, request.params.postId);
    if (!post) return sendContent(reply, renderPostNotFoundPage(profile), 404);
    if (isVisitorView(request)) viewCounter.countView(profile.stylistId, post.id);
    return sendCached(reply, profile, `post:${post.id}`, () =>
      renderPostPage(profile, post, publicUrl),
    );
  });

  app.get('/public/:handle', { schema: jsonSchema }, async ({ profile }, reply) => {
    return sendCached(reply, profile, 'json', () => ({
      body: JSON.stringify(toProfileResponse(profile, publicUrl)),
      headers: { 'content-type': 'application/json; charset=utf-8' },
    }));
  });
}
