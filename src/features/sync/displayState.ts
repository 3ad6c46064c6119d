import type { SyncPhase } from '../../stores/sync.store';
import type { IconName } from '../../ui/components/Icon';
import type { SyncSummary } from './syncSummary.repository';

export const DISPLAY_STATE_ICONS = {
  synced: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
  diskFull: 'cellphone-information',
  needsReview: 'cloud-question-outline',
} satisfies Record<string, IconName>;

export type SyncDisplayState = keyof typeof DISPLAY_STATE_ICONS;

/** A routine poll with nothing to send does not count as `syncing`, so the screen stays still. */
export function getDisplayState(
  { lastSyncedAt, pendingCount, failedCount }: SyncSummary,
  phase: SyncPhase,
  isOnline: boolean,
): SyncDisplayState {
  if (!isOnline) return 'offline';
  if (phase === 'failed' || phase === 'diskFull') return phase;
  if (pendingCount > 0 || lastSyncedAt === null) return 'syncing';
  return failedCount > 0 ? 'needsReview' : 'synced';
}
