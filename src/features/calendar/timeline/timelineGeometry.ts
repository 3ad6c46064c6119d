import { addDays } from '@foilio/domain/time/localDate';
import { toLocalTime, toMinuteOfDay } from '@foilio/domain/time/localTime';
import type { LocalDateTime } from '@foilio/domain/time/timeZone';
import type { PositionedEntry } from './dayLayout';
import { MINUTES_PER_DAY, type DaySpan } from './daySpans';
import type { Viewport } from './useTimelineScroll';

export const MIN_BLOCK_HEIGHT = 18;
/** A narrower block shows only a first name and icons. */
export const COMPACT_MAX_WIDTH = 90;
// Half an hour of a wide column, and an hour of a compact one, are at least one touch target high.
const HOUR_HEIGHT = 88;
const COMPACT_HOUR_HEIGHT = 56;
const MAX_FONT_SCALE = 2;
const DRAG_STEP_MIN = 15;
const AUTO_SCROLL_EDGE = 48;
const AUTO_SCROLL_MIN_DRAG = 12;
const AUTO_SCROLL_STEP = 5;

export interface TimelineGeometry {
  minuteHeight: number;
  columnWidth: number;
  columnCount: number;
}

export interface DragOffset {
  dayCount: number;
  minuteCount: number;
}

/** Grows with the text size, except in compact columns, whose text barely scales. */
export function getHourHeight(columnWidth: number, fontScale: number): number {
  if (columnWidth < COMPACT_MAX_WIDTH) return COMPACT_HOUR_HEIGHT;
  return HOUR_HEIGHT * clamp(fontScale, 1, MAX_FONT_SCALE);
}

export function getSpanFrame(span: DaySpan, { minuteHeight }: TimelineGeometry) {
  return {
    top: span.startMinute * minuteHeight,
    height: (span.endMinute - span.startMinute) * minuteHeight,
  };
}

export type BlockFrame = ReturnType<typeof getBlockFrame>;

/** `frame` is relative to the timeline, and `gapFrame` is relative to `frame`. */
export function getBlockFrame(
  { span, gapSpan, left, width, isNested }: PositionedEntry,
  columnIndex: number,
  geometry: TimelineGeometry,
) {
  const { columnWidth, columnCount } = geometry;
  const { top, height } = getSpanFrame(span, geometry);
  const gapFrame = gapSpan && getSpanFrame(gapSpan, geometry);
  return {
    frame: {
      top,
      left: (columnIndex + left) * columnWidth + 1,
      width: width * columnWidth - (isNested && columnCount === 1 ? 6 : 2),
      height: Math.max(height, MIN_BLOCK_HEIGHT),
    },
    gapFrame: gapFrame && { top: gapFrame.top - top, height: gapFrame.height },
  };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Snaps a drag to a column and a quarter hour, and keeps it inside the timeline. */
export function getDragOffset(
  translation: { x: number; y: number },
  origin: { columnIndex: number; startMinute: number },
  { minuteHeight, columnWidth, columnCount }: TimelineGeometry,
): DragOffset {
  const targetColumnIndex = origin.columnIndex + Math.round(translation.x / columnWidth);
  const draggedMin = translation.y / minuteHeight;
  const snappedMinute =
    Math.round((origin.startMinute + draggedMin) / DRAG_STEP_MIN) * DRAG_STEP_MIN;
  // A long press alone must not snap a 10:05 start to 10:00.
  const targetMinute =
    Math.abs(draggedMin) < DRAG_STEP_MIN / 2
      ? origin.startMinute
      : clamp(snappedMinute, 0, MINUTES_PER_DAY - DRAG_STEP_MIN);
  return {
    dayCount: clamp(targetColumnIndex, 0, columnCount - 1) - origin.columnIndex,
    minuteCount: targetMinute - origin.startMinute,
  };
}

/** Shifts on the wall clock, which is what the timeline shows. */
export function applyDragOffset(start: LocalDateTime, offset: DragOffset): LocalDateTime {
  const totalMinute = toMinuteOfDay(start.time) + offset.minuteCount;
  const carriedDayCount = Math.floor(totalMinute / MINUTES_PER_DAY);
  const date = addDays(start.date, offset.dayCount + carriedDayCount);
  return { date, time: toLocalTime(totalMinute - carriedDayCount * MINUTES_PER_DAY) };
}

/** The next scroll offset while a finger that was put down at `initialTouchY` is dragged toward an edge. */
export function getAutoScrollOffset(
  viewport: Viewport,
  initialTouchY: number,
  translationY: number,
): number {
  const { offsetY, height, contentHeight } = viewport;
  const touchY = initialTouchY + translationY;
  if (translationY < -AUTO_SCROLL_MIN_DRAG && touchY < AUTO_SCROLL_EDGE) {
    return Math.max(0, offsetY - AUTO_SCROLL_STEP);
  }
  if (translationY > AUTO_SCROLL_MIN_DRAG && touchY > height - AUTO_SCROLL_EDGE) {
    return Math.min(contentHeight - height, offsetY + AUTO_SCROLL_STEP);
  }
  return offsetY;
}
