import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

export interface Viewport {
  offsetY: number;
  height: number;
  contentHeight: number;
}

export interface TimelineScroller {
  getViewport(): Viewport;
  scrollTo(offsetY: number): void;
}

/** Spread `scrollViewProps` onto the timeline's `ScrollView`. */
export function useTimelineScroll() {
  const ref = useRef<ScrollView>(null);
  const viewport = useRef<Viewport>({ offsetY: 0, height: 0, contentHeight: 0 });
  const [hasContentSize, setHasContentSize] = useState(false);

  const scroller: TimelineScroller = {
    getViewport: () => ({ ...viewport.current }),
    scrollTo: y => ref.current?.scrollTo({ y, animated: false }),
  };
  const handlers: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      viewport.current.offsetY = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
    },
    onContentSizeChange(_width, height) {
      viewport.current.contentHeight = height;
      setHasContentSize(true);
    },
  };
  return { scroller, hasContentSize, scrollViewProps: { ...handlers, ref } };
}
