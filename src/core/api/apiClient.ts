import { errorResponseSchema } from '@foilio/domain/api/errors';
import { SECOND_MS } from '@foilio/domain/time/durations';
import axios, { isAxiosError, type AxiosInstance } from 'axios';

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    /** Null when no response arrived. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** True when the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function getApiErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiError(null, 'unreachable', error.message);
  const body = errorResponseSchema.safeParse(error.response.data).data;
  return new ApiError(
    error.response.status,
    body?.error.code ?? 'unknown',
    body?.error.message ?? error.message,
  );
}

/** Every failed request rejects with an `ApiError`. */
export function createApiClient(serverUrl: string, token?: string): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, error => Promise.reject(toApiError(error)));
  return client;
}
