import type { Stylist } from './entities/stylist';
import { DAY_MS } from './time/durations';

export const FREE_PLAN_LIMITS = { post: 10, formula: 5 } as const;

const OFFLINE_GRACE_PERIOD_MS = 7 * DAY_MS;

/** The server ends Pro at `proUntil`. A device that cannot sync keeps it for a grace period. */
export function isProActive(
  { plan, proUntil }: Pick<Stylist, 'plan' | 'proUntil'>,
  nowMs: number,
): boolean {
  return (
    plan === 'pro' && proUntil !== null && nowMs <= Date.parse(proUntil) + OFFLINE_GRACE_PERIOD_MS
  );
}
