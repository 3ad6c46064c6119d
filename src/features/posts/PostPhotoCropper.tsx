import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { overlayColors } from '../../ui/tokens';
import { CropEditor, type CropperProps } from '../photos/CropEditor';
import { POST_PHOTO_ASPECT_RATIO } from '../photos/photoReference';

/** Tall enough to fill a 1080 × 1920 story. */
const JPEG_OPTIONS = { maxWidth: 1536, quality: 0.88 };
const GUIDE_POSITIONS = ['33.3%', '66.6%'] as const;

export function PostPhotoCropper(props: CropperProps) {
  const { imageProcessor } = useDevice();
  return (
    <CropEditor
      {...props}
      aspectRatio={POST_PHOTO_ASPECT_RATIO}
      encodeCrop={crop => imageProcessor.encodeJpeg(props.image.uri, { ...JPEG_OPTIONS, crop })}
      guides={GUIDE_POSITIONS.map(position => (
        <View key={position} style={StyleSheet.absoluteFill}>
          <View style={[styles.guide, styles.verticalGuide, { left: position }]} />
          <View style={[styles.guide, styles.horizontalGuide, { top: position }]} />
        </View>
      ))}
    />
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', opacity: 0.45, backgroundColor: overlayColors.onScrim },
  verticalGuide: { width: 1, height: '100%' },
  horizontalGuide: { width: '100%', height: 1 },
});
