import type { ReactNode, Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radii } from '../../ui/tokens';
import {
  applyCropChange,
  getCoverScale,
  type CropBounds,
  type CropTransform,
} from './cropGeometry';

export interface CropFrameOptions {
  /** Drawn over the image. */
  guides: ReactNode;
  /** Drawn behind the image. */
  backgroundColor?: string;
  /** The view with the background and the image, without the guides and the rounded corners. */
  captureRef?: Ref<View>;
}

interface CropFrameProps extends CropFrameOptions {
  uri: string;
  bounds: CropBounds;
  transform: SharedValue<CropTransform>;
}

/**
 * The image behind a fixed frame, with pinch to zoom and drag to move. It is React Native's own
 * Image, because Android cannot capture the hardware bitmaps of the app's cached image component.
 */
export function CropFrame(props: CropFrameProps) {
  const { uri, bounds, transform, guides, backgroundColor, captureRef } = props;
  const { image, frame } = bounds;
  const coverScale = getCoverScale(image, frame);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    'worklet';
    transform.set(applyCropChange(transform.get(), { zoomFactor: scaleChange }, bounds));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      transform.set(applyCropChange(transform.get(), { deltaX: changeX, deltaY: changeY }, bounds));
    });
  const transformStyle = useAnimatedStyle(() => {
    const { zoom, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} testID="crop-frame" style={[styles.frame, frame]}>
        <View ref={captureRef} collapsable={false} style={[styles.canvas, { backgroundColor }]}>
          <Animated.View style={transformStyle}>
            <Image
              source={{ uri }}
              fadeDuration={0}
              style={{ width: image.width * coverScale, height: image.height * coverScale }}
            />
          </Animated.View>
        </View>
        {guides}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.photo, pointerEvents: 'box-only' },
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
