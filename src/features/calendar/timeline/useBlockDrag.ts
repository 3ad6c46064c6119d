import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  getAutoScrollOffset,
  getDragOffset,
  type DragOffset,
  type TimelineGeometry,
} from './timelineGeometry';
import type { TimelineScroller, Viewport } from './useTimelineScroll';

export const DRAG_DELAY_MS = 350;
const AUTO_SCROLL_INTERVAL_MS = 16;

interface BlockDragOptions {
  isEnabled: boolean;
  origin: { columnIndex: number; startMinute: number };
  geometry: TimelineGeometry;
  scroller: TimelineScroller;
  /** The preview stays where it was dropped until the promise settles. */
  onDrop: (offset: DragOffset) => Promise<void>;
}

interface ActiveDrag {
  /** The distance from the top of the viewport at which the drag started. */
  initialTouchY: number;
  translationX: number;
  translationY: number;
  initialScrollY: number;
  viewport: Viewport;
}

/** `dragOffset` is null unless a drag is in progress. */
export function useBlockDrag({ isEnabled, origin, geometry, scroller, onDrop }: BlockDragOptions) {
  const activeDrag = useRef<ActiveDrag | null>(null);
  const [dragOffset, setDragOffset] = useState<DragOffset | null>(null);

  function getOffset(drag: ActiveDrag): DragOffset {
    const y = drag.translationY + drag.viewport.offsetY - drag.initialScrollY;
    return getDragOffset({ x: drag.translationX, y }, origin, geometry);
  }

  function showOffset(drag: ActiveDrag): void {
    const offset = getOffset(drag);
    setDragOffset(previous =>
      previous?.dayCount === offset.dayCount && previous.minuteCount === offset.minuteCount
        ? previous
        : offset,
    );
  }

  function startDrag(touchY: number): void {
    const viewport = scroller.getViewport();
    activeDrag.current = {
      initialTouchY: origin.startMinute * geometry.minuteHeight + touchY - viewport.offsetY,
      translationX: 0,
      translationY: 0,
      initialScrollY: viewport.offsetY,
      viewport,
    };
    showOffset(activeDrag.current);
  }

  function updateDrag(translationX: number, translationY: number): void {
    if (!activeDrag.current) return;
    activeDrag.current = { ...activeDrag.current, translationX, translationY };
    showOffset(activeDrag.current);
  }

  async function finishDrag(isSuccessful: boolean): Promise<void> {
    const offset = isSuccessful && activeDrag.current ? getOffset(activeDrag.current) : null;
    activeDrag.current = null;
    if (offset && (offset.dayCount !== 0 || offset.minuteCount !== 0)) await onDrop(offset);
    setDragOffset(null);
  }

  const scrollAtEdge = useEffectEvent(() => {
    const drag = activeDrag.current;
    if (!drag) return;
    const offsetY = getAutoScrollOffset(drag.viewport, drag.initialTouchY, drag.translationY);
    if (offsetY === drag.viewport.offsetY) return;
    drag.viewport.offsetY = offsetY;
    scroller.scrollTo(offsetY);
    showOffset(drag);
  });
  const isDragging = dragOffset !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollAtEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  // The preview moves in steps and shows its new time, so the gesture drives React state.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(event => startDrag(event.y))
    .onUpdate(event => updateDrag(event.translationX, event.translationY))
    .onEnd((_event, isSuccessful) => void finishDrag(isSuccessful));

  return { gesture, dragOffset };
}
