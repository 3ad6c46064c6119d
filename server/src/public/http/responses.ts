import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

export interface Content {
  body: string;
  headers: Record<string, string>;
}

/** Content with the work of sending it done in advance, so that it can be cached. */
export interface EncodedContent {
  plainBody: Buffer;
  gzipBody: Buffer;
  etag: string;
  headers: Record<string, string>;
}

const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(?!\.0*[1-9]))/;

export function encodeContent({ body, headers }: Content): EncodedContent {
  const plainBody = Buffer.from(body);
  const etag = `W/"${createHash('sha256').update(plainBody).digest('base64url').slice(0, 22)}"`;
  return {
    plainBody,
    gzipBody: gzipSync(plainBody),
    etag,
    headers: {
      etag,
      vary: 'accept-encoding',
      'cache-control': 'private, no-cache',
      'x-content-type-options': 'nosniff',
      ...headers,
    },
  };
}

export function sendEncodedContent(reply: FastifyReply, content: EncodedContent): FastifyReply {
  const { headers } = reply.request;
  reply.headers(content.headers);
  if (reply.statusCode === 200 && headers['if-none-match'] === content.etag) {
    return reply.status(304).send();
  }
  return ACCEPTS_GZIP_PATTERN.test(headers['accept-encoding'] ?? '')
    ? reply.header('content-encoding', 'gzip').send(content.gzipBody)
    : reply.send(content.plainBody);
}

export function sendContent(reply: FastifyReply, content: Content, statusCode = 200): FastifyReply {
  return sendEncodedContent(reply.status(statusCode), encodeContent(content));
}

/** Browsers must not store the redirect, because a stylist can return to a former handle. */
export function redirectPermanently(reply: FastifyReply, url: string): FastifyReply {
  return reply.header('cache-control', 'no-store').redirect(url, 301);
}
