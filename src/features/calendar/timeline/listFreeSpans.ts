import type { DayLayout } from './dayLayout';
import { MINUTES_PER_DAY, type DaySpan } from './daySpans';

/** One span for each slot with free time. It starts where an earlier appointment or time off ends. */
export function listFreeSpans({ entries, timeOff }: DayLayout, slotMin: number): DaySpan[] {
  const occupiedSpans = [...entries, ...timeOff]
    .map(({ span }) => span)
    .sort((left, right) => left.startMinute - right.startMinute);

  const freeSpans: DaySpan[] = [];
  for (let slotMinute = 0; slotMinute < MINUTES_PER_DAY; slotMinute += slotMin) {
    let startMinute = slotMinute;
    for (const span of occupiedSpans) {
      if (span.startMinute <= startMinute) startMinute = Math.max(startMinute, span.endMinute);
    }
    const endMinute = slotMinute + slotMin;
    if (startMinute < endMinute) freeSpans.push({ startMinute, endMinute });
  }
  return freeSpans;
}
