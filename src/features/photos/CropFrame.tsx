import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useDevice } from '../../core/device/DeviceServices';
import type { ImageFile, ImageSize } from '../../core/device/media.types';
import { overlayColors, radii } from '../../ui/tokens';
import { applyCropChange, getCoverScale, type CropTransform } from './cropGeometry';

const GUIDE_POSITIONS = ['33.3%', '66.6%'] as const;

interface CropFrameProps {
  image: ImageFile;
  frame: ImageSize;
  transform: SharedValue<CropTransform>;
}

/** The image behind a fixed frame, with pinch to zoom and drag to move. */
export function CropFrame({ image, frame, transform }: CropFrameProps) {
  const { Image } = useDevice().components;
  const coverScale = getCoverScale(image, frame);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    'worklet';
    transform.set(applyCropChange(transform.get(), { zoomFactor: scaleChange }, image, frame));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const change = { deltaX: changeX, deltaY: changeY };
      transform.set(applyCropChange(transform.get(), change, image, frame));
    });
  const transformStyle = useAnimatedStyle(() => {
    const { zoom, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} testID="crop-frame" style={[styles.frame, frame]}>
        <Animated.View style={[styles.image, transformStyle]}>
          <Image
            source={{ uri: image.uri }}
            style={{ width: image.width * coverScale, height: image.height * coverScale }}
          />
        </Animated.View>
        {GUIDE_POSITIONS.map(position => (
          <View key={position} style={StyleSheet.absoluteFill}>
            <View style={[styles.guide, styles.verticalGuide, { left: position }]} />
            <View style={[styles.guide, styles.horizontalGuide, { top: position }]} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.photo,
  },
  image: { pointerEvents: 'none' },
  guide: { position: 'absolute', opacity: 0.45, backgroundColor: overlayColors.onScrim },
  verticalGuide: { width: 1, height: '100%' },
  horizontalGuide: { width: '100%', height: 1 },
});
