import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { overlayColors } from '../../../ui/tokens';
import { CardBrand } from '../CardBrand';
import type { CardContent } from '../CardContent';
import { toPoints } from '../cardFormats';
import { CardPhoto, SideLabel } from '../CardPhoto';
import { getSafePadding } from './safeArea';

const HANDLE_SIZE = toPoints(124);
const DIVIDER_WIDTH = toPoints(6);

function Divider() {
  const { scrim, onScrim } = overlayColors;
  return (
    <View style={[StyleSheet.absoluteFill, styles.divider]}>
      <View style={styles.line} />
      <Svg width={HANDLE_SIZE} height={HANDLE_SIZE} viewBox="0 0 42 42">
        <Circle cx={21} cy={21} r={20} fill={scrim} stroke={onScrim} strokeWidth={2} />
        <Path d="M17 15l-6 6 6 6M25 15l6 6-6 6" fill="none" stroke={onScrim} strokeWidth={2} />
      </Svg>
      <View style={styles.line} />
    </View>
  );
}

/** A still of the before-and-after slider. */
export function SplitLayout({ content }: { content: CardContent }) {
  const { format, beforeUri, afterUri } = content;
  return (
    <View style={styles.card}>
      <CardPhoto uri={afterUri} style={StyleSheet.absoluteFill} />
      {beforeUri !== null && (
        <>
          <View style={styles.leftHalf}>
            <CardPhoto uri={beforeUri} style={styles.beforePhoto} />
          </View>
          <Divider />
        </>
      )}
      <View style={[styles.overlay, getSafePadding(format)]}>
        <View style={styles.labels}>
          {beforeUri !== null && <SideLabel side="before" />}
          {beforeUri !== null && <SideLabel side="after" />}
        </View>
        <CardBrand content={content} surface="photo" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  leftHalf: { position: 'absolute', width: '50%', height: '100%', overflow: 'hidden' },
  beforePhoto: { width: '200%', height: '100%' },
  divider: { alignItems: 'center' },
  line: { flex: 1, width: DIVIDER_WIDTH, backgroundColor: overlayColors.onScrim },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  labels: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
