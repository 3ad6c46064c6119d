import { TEST_NOW } from '../../../../test/support/testClock';
import { getDisplayState } from '../displayState';

const SYNCED = { lastSyncedAt: TEST_NOW, pendingCount: 0, failedCount: 0 };

it.each([
  ['offline', 'after a failure without a connection', {}, 'failed', false],
  ['failed', 'after a failure with a connection', { pendingCount: 1 }, 'failed', true],
  ['syncing', 'before the first sync completes', { lastSyncedAt: null }, 'syncing', true],
  ['syncing', 'with queued changes', { pendingCount: 1 }, 'idle', true],
  ['synced', 'during a routine poll', {}, 'syncing', true],
  ['needsReview', 'with a failed change', { failedCount: 1 }, 'idle', true],
])('is %s %s', (expected, _title, summary, phase, isOnline) => {
  expect(getDisplayState({ ...SYNCED, ...summary }, phase, isOnline)).toBe(expected);
});
