import type { ErrorResponse } from '@foilio/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { HttpError } from './HttpError';

export function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const entries = error.validation.map(({ instancePath, message = 'Invalid value' }) => [
      instancePath.slice(1).replaceAll('/', '.') || 'body',
      message,
    ]);
    const message = entries.map(entry => entry.join(': ')).join('; ');
    return new HttpError(400, 'invalid_request', message, Object.fromEntries(entries));
  }
  if (statusCode >= 500) return new HttpError(500, 'internal_error', 'Internal server error');
  return new HttpError(
    statusCode,
    statusCode === 413 ? 'too_large' : 'invalid_request',
    (error as Error).message,
  );
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, fields } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return reply
    .status(statusCode)
    .send({ error: { code, message, fields } } satisfies ErrorResponse);
}
