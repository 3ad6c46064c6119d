import type { Direction } from './calendarPeriod';

const COMMIT_DISTANCE = 70;
const PROJECTION_SECONDS = 0.1;

/** Returns null when the swipe, continued at `velocityX` for a moment, is too short or reverses. */
export function getSwipeDirection(translationX: number, velocityX: number): Direction | null {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  if (translationX < 0) return projectedX < -COMMIT_DISTANCE ? 1 : null;
  return projectedX > COMMIT_DISTANCE ? -1 : null;
}
