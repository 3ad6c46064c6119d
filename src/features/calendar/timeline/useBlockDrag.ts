import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { getDragOffset, type DragOffset, type TimelineGeometry } from './timelineGeometry';

export const DRAG_DELAY_MS = 350;

interface BlockDragOptions {
  isEnabled: boolean;
  origin: { columnIndex: number; startMinute: number };
  geometry: TimelineGeometry;
  /** The block stays where it was dropped until the promise settles. */
  onDrop: (offset: DragOffset) => Promise<void>;
}

/** `dragOffset` is null unless the block is lifted. */
export function useBlockDrag({ isEnabled, origin, geometry, onDrop }: BlockDragOptions) {
  const [dragOffset, setDragOffset] = useState<DragOffset | null>(null);

  function moveBlock(x: number, y: number): void {
    const offset = getDragOffset({ x, y }, origin, geometry);
    setDragOffset(previous =>
      previous?.dayCount === offset.dayCount && previous.minuteCount === offset.minuteCount
        ? previous
        : offset,
    );
  }

  async function dropBlock(x: number, y: number, isSuccessful: boolean): Promise<void> {
    const offset = getDragOffset({ x, y }, origin, geometry);
    if (isSuccessful && (offset.dayCount !== 0 || offset.minuteCount !== 0)) await onDrop(offset);
    setDragOffset(null);
  }

  // The block moves in steps and shows its new time, so the gesture drives React state.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => moveBlock(0, 0))
    .onUpdate(event => moveBlock(event.translationX, event.translationY))
    .onEnd((event, isSuccessful) => {
      void dropBlock(event.translationX, event.translationY, isSuccessful);
    });

  return { gesture, dragOffset };
}
