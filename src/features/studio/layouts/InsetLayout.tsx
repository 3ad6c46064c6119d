import { StyleSheet, View } from 'react-native';
import { overlayColors } from '../../../ui/tokens';
import { POST_PHOTO_ASPECT_RATIO } from '../../photos/photoReference';
import { CardBrand } from '../CardBrand';
import type { CardContent } from '../CardContent';
import { toPoints } from '../cardFormats';
import { CardPhoto } from '../CardPhoto';
import { getSafePadding } from './safeArea';

export function InsetLayout({ content }: { content: CardContent }) {
  const { format, beforeUri, afterUri } = content;
  return (
    <View style={styles.card}>
      <CardPhoto uri={afterUri} style={StyleSheet.absoluteFill} />
      <View style={[styles.overlay, getSafePadding(format)]}>
        {beforeUri !== null && (
          <View style={styles.insetFrame}>
            <CardPhoto uri={beforeUri} side="before" isInset style={styles.inset} />
          </View>
        )}
        <CardBrand content={content} surface="photo" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  overlay: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', gap: toPoints(24) },
  insetFrame: {
    padding: toPoints(8),
    borderRadius: toPoints(40),
    backgroundColor: overlayColors.onScrim,
  },
  inset: { width: toPoints(320), aspectRatio: POST_PHOTO_ASPECT_RATIO, borderRadius: toPoints(32) },
});
