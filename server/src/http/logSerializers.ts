import type { FastifyRequest } from 'fastify';
import { ExternalServiceError } from './fetchExternal';
import { HttpError } from './HttpError';

type LoggedError = {
  type: string;
  code?: string;
  message: string;
  stack: string;
  cause?: LoggedError;
};

/**
 * Messages and properties of other libraries' errors can quote row values, addresses and tokens.
 * Their type, code (such as a SQLSTATE) and stack frames identify the failure without them.
 */
function serializeError(error: NodeJS.ErrnoException): LoggedError {
  const hasSafeMessage = error instanceof HttpError || error instanceof ExternalServiceError;
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: error.code,
    message: hasSafeMessage ? error.message : '[redacted]',
    stack: stackLines.filter(line => line.startsWith('    at ')).join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route's pattern, because paths and query strings can hold status-link tokens. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export const logSerializers = { err: serializeError, req: serializeRequest };
