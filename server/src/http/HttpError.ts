/** An error whose code and message are sent to the caller. */
export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Reports the failure of an external service. `cause` is logged and not sent. */
export function createUnavailableError(code: string, message: string, cause?: unknown): HttpError {
  return Object.assign(new HttpError(503, code, message), { cause });
}
