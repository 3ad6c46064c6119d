import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useDevice } from '../../core/device/DeviceServices';
import type { ImageFile } from '../../core/device/media.types';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { useColor } from '../../ui/theme';
import { overlayColors } from '../../ui/tokens';
import { CropEditor, type CropperProps } from '../photos/CropEditor';
import { getCircleFitZoom } from '../photos/cropGeometry';

const LOGO_SIZE_PX = { width: 540, height: 540 };
const JPEG_OPTIONS = { maxWidth: LOGO_SIZE_PX.width, quality: 0.92 };
/** These become pixels of the logo's file, so they do not follow the theme. */
const BACKGROUND_COLORS = { white: '#FFFFFF', black: '#000000' };
const BACKGROUND_NAMES = ['white', 'black'] as const;
/** A wider image is taken for a wordmark, and starts zoomed out to show all of it. */
const MAX_COVERING_ASPECT_RATIO = 1.4;

/** Dims what lies outside the circle in which the logo is shown. */
function CircleGuide() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d="M0 0H100V100H0Z M0 50a50 50 0 1 0 100 0a50 50 0 1 0 -100 0Z"
          fill={overlayColors.scrim}
          fillRule="evenodd"
        />
        <Circle
          cx={50}
          cy={50}
          r={49.7}
          fill="none"
          stroke={useColor('accent')}
          strokeWidth={0.6}
        />
      </Svg>
    </View>
  );
}

export function LogoCropper(props: CropperProps) {
  const { image } = props;
  const { t } = useTranslation();
  const { imageProcessor, viewCapture } = useDevice();
  const captureRef = useRef<View>(null);
  const [backgroundName, setBackgroundName] = useState<keyof typeof BACKGROUND_COLORS>('white');
  const minZoom = getCircleFitZoom(image);

  /** The native image library cannot fill transparent pixels, so the frame itself is captured. */
  async function encodeFrame(): Promise<ImageFile> {
    const opaqueUri = await viewCapture.capturePng(captureRef, LOGO_SIZE_PX);
    return imageProcessor.encodeJpeg(opaqueUri, JPEG_OPTIONS);
  }

  return (
    <CropEditor
      {...props}
      aspectRatio={1}
      minZoom={minZoom}
      initialZoom={image.width / image.height > MAX_COVERING_ASPECT_RATIO ? minZoom : 1}
      guides={<CircleGuide />}
      backgroundColor={BACKGROUND_COLORS[backgroundName]}
      captureRef={captureRef}
      encodeCrop={encodeFrame}
    >
      <View style={styles.backgrounds}>
        <SegmentedControl
          options={BACKGROUND_NAMES.map(value => ({
            value,
            label: t(`portfolio.logo.backgrounds.${value}`),
          }))}
          value={backgroundName}
          onChange={setBackgroundName}
        />
      </View>
    </CropEditor>
  );
}

const styles = StyleSheet.create({
  backgrounds: { width: '100%', maxWidth: 340, alignSelf: 'center' },
});
