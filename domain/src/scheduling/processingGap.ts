import { DURATION_STEP_MIN } from '../entities/scheduling';
import type { ServiceTiming } from './conflicts';

export const NO_PROCESSING_GAP = { processingOffsetMin: null, processingDurationMin: null };

/** Shortens the gap, then moves it earlier, until it ends within `durationMin`. */
export function clampProcessingGap(timing: ServiceTiming): ServiceTiming {
  const { durationMin, processingOffsetMin, processingDurationMin } = timing;
  if (processingOffsetMin === null || processingDurationMin === null) {
    return { durationMin, ...NO_PROCESSING_GAP };
  }
  const offsetMin = Math.min(processingOffsetMin, durationMin - DURATION_STEP_MIN);
  return {
    durationMin,
    processingOffsetMin: offsetMin,
    processingDurationMin: Math.min(processingDurationMin, durationMin - offsetMin),
  };
}

/** Returns a timing whose gap is the middle third of `durationMin`. */
export function createDefaultProcessingGap(durationMin: number): ServiceTiming {
  const thirdMin = Math.floor(durationMin / 3 / DURATION_STEP_MIN) * DURATION_STEP_MIN;
  return { durationMin, processingOffsetMin: thirdMin, processingDurationMin: thirdMin };
}

/** For a service that is not on the menu. */
export const DEFAULT_TIMING: ServiceTiming = { durationMin: 60, ...NO_PROCESSING_GAP };

export function pickTiming(source: ServiceTiming): ServiceTiming {
  const { durationMin, processingOffsetMin, processingDurationMin } = source;
  return { durationMin, processingOffsetMin, processingDurationMin };
}
