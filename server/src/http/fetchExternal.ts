import { SECOND_MS } from '@foilio/domain/time/durations';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The message holds no request or response content, so it can be logged. */
export class ExternalServiceError extends Error {
  override name = 'ExternalServiceError';
}

export interface ExternalResponse {
  status: number;
  /** The response text. */
  body: string;
}

/** Sends a request to Apple or Google, with a timeout. */
export async function fetchExternal(url: string, init: RequestInit): Promise<ExternalResponse> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  return { status: response.status, body: await response.text() };
}

export function assertSuccess({ status }: ExternalResponse, endpointName: string): void {
  if (status >= 300) throw new ExternalServiceError(`${endpointName} returned status ${status}`);
}
