import { MINUTE_MS, SECOND_MS } from '../time/durations';

const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];

/** `failureCount` is the number of consecutive failures, starting at 1. */
export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
