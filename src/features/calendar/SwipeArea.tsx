import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import type { Direction } from './calendarPeriod';
import { getSwipeDirection } from './getSwipeDirection';

// Android's scroll view claims a touch after 8 points of vertical movement, so this stays near that.
const ACTIVATION_DISTANCE = 12;
const FADE_DISTANCE = 400;

interface SwipeAreaProps {
  /** 1 is a swipe to the left, which shows the next period. */
  onSwipe: (direction: Direction) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps) {
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offsetX.get()) / FADE_DISTANCE),
    transform: [{ translateX: offsetX.get() }],
  }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const direction = isSuccessful ? getSwipeDirection(translationX, velocityX) : null;
      if (direction !== null) {
        scheduleOnRN(onSwipe, direction);
        // The new period slides in from the opposite side.
        offsetX.set(direction * FADE_DISTANCE * 0.5);
      }
      offsetX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View collapsable={false} style={[style, slideStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
