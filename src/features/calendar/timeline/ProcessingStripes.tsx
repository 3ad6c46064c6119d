import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColor } from '../../../ui/theme';

const STRIPE_PERIOD = 16;

interface ProcessingStripesProps {
  top: number;
  width: number;
  height: number;
}

export function ProcessingStripes({ top, width, height }: ProcessingStripesProps) {
  const stripeCount = Math.ceil((width + height) / STRIPE_PERIOD) + 1;
  // Each stripe overshoots both edges, so that its ends are clipped flat.
  const length = height + 2 * STRIPE_PERIOD;
  const path = Array.from(
    { length: stripeCount },
    (_, index) => `M${(index + 1) * STRIPE_PERIOD} ${-STRIPE_PERIOD}l${-length} ${length}`,
  ).join('');
  return (
    <View aria-hidden style={[styles.container, { top, height }]}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={useColor('background')} strokeWidth={5} strokeOpacity={0.8} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
