import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Badge } from '../../ui/components/Badge';
import { Icon } from '../../ui/components/Icon';
import { Touchable } from '../../ui/components/Touchable';
import { heights, MOTION_DURATION_MS, overlayColors, radii, spacing } from '../../ui/tokens';
import { getPostPhoto, PHOTO_SIDES, type PostPhotoFields } from '../photos/photoReference';
import { PostPhoto } from '../photos/PostPhoto';

/** A vertical drag scrolls the screen until the finger has moved this far sideways. */
const DRAG_THRESHOLD = 6;
const HANDLE_SIZE = heights.touchTarget;

/** Fills its parent. The Before and After buttons move the divider without a gesture. */
export function BeforeAfterSlider({ post }: { post: PostPhotoFields }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const beforeFraction = useSharedValue(0.5);

  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      'worklet';
      beforeFraction.set(Math.min(Math.max(x / width, 0), 1));
    });
  // The clip and the photo inside it move in opposite directions, so no frame needs a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (beforeFraction.get() - 1) * width }],
  }));
  const clippedPhotoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - beforeFraction.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: beforeFraction.get() * width }],
  }));

  const renderPhoto = (side: 'before' | 'after') => (
    <PostPhoto
      {...getPostPhoto(post, side)}
      size="full"
      accessibilityLabel={t(`portfolio.photo.${side}Title`)}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.fill}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} testID="before-after-slider" style={styles.photos}>
          {renderPhoto('after')}
          {width > 0 && (
            <>
              <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
                <Animated.View style={[styles.fill, clippedPhotoStyle]}>
                  {renderPhoto('before')}
                </Animated.View>
              </Animated.View>
              <Animated.View testID="before-after-divider" style={[styles.divider, dividerStyle]}>
                <View style={styles.handle}>
                  <Icon name="unfold-more-vertical" color="onScrim" />
                </View>
              </Animated.View>
            </>
          )}
        </View>
      </GestureDetector>
      {PHOTO_SIDES.map(side => (
        <Touchable
          key={side}
          aria-label={t(`portfolio.postDetail.show.${side}`)}
          onPress={() =>
            beforeFraction.set(
              withTiming(side === 'before' ? 1 : 0, { duration: MOTION_DURATION_MS }),
            )
          }
          style={[styles.sideButton, side === 'before' ? { left: 0 } : { right: 0 }]}
        >
          <Badge tone="onPhoto" label={t(`portfolio.photo.${side}`)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photos: { flex: 1, pointerEvents: 'box-only' },
  clip: { overflow: 'hidden' },
  divider: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overlayColors.onScrim,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: overlayColors.onScrim,
    backgroundColor: overlayColors.scrim,
  },
  sideButton: { position: 'absolute', top: 0, padding: spacing.md },
});
