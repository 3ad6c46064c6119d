import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../ui/tokens';
import type { Direction } from './calendarPeriod';

const ACTIVATION_DISTANCE = 20;
const COMMIT_DISTANCE = 70;
const COMMIT_VELOCITY = 600;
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
      const isCommitted =
        Math.abs(translationX) > COMMIT_DISTANCE || Math.abs(velocityX) > COMMIT_VELOCITY;
      if (isSuccessful && isCommitted) {
        const direction = translationX < 0 ? 1 : -1;
        scheduleOnRN(onSwipe, direction);
        // The new period slides in from the opposite side.
        offsetX.set(direction * FADE_DISTANCE * 0.5);
      }
      offsetX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[style, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
