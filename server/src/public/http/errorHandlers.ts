import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../http/App';
import { handleError, toHttpError } from '../../http/handleError';
import { HttpError } from '../../http/HttpError';
import { renderErrorPage } from '../pages/errorPage';
import { redirectPermanently, sendContent } from './responses';

export function isFormSubmission({ headers }: FastifyRequest): boolean {
  return headers['content-type']?.startsWith('application/x-www-form-urlencoded') ?? false;
}

function isPageRequest(request: FastifyRequest): boolean {
  const isBrowserNavigation = request.headers.accept?.includes('text/html') ?? false;
  return (
    request.url.startsWith('/@') ||
    isFormSubmission(request) ||
    (request.is404 && isBrowserNavigation)
  );
}

/** Some apps percent-encode the `@` of a shared link, and people add a trailing slash. */
function normalizePageUrl(url: string): string {
  return url.replace(/^\/%40/, '/@').replace(/^(\/@[^?]*)\/(?=\?|$)/, '$1');
}

/** Visitors get a page, and API callers get the JSON error. */
export function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (!isPageRequest(request)) return handleError(error, request, reply);
  const { statusCode } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Page request failed');
  return sendContent(reply, renderErrorPage(statusCode), statusCode);
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler(handlePageError);
  app.setNotFoundHandler(async (request, reply) => {
    const normalizedUrl = normalizePageUrl(request.url);
    if (normalizedUrl !== request.url) return redirectPermanently(reply, normalizedUrl);
    throw new HttpError(404, 'not_found', `No route matches ${request.method} on this path`);
  });
}
