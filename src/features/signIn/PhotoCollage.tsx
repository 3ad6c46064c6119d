import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import cherryCola from '../../assets/collage/cherry-cola.jpg';
import copperGloss from '../../assets/collage/copper-gloss.jpg';
import espressoBob from '../../assets/collage/espresso-bob.jpg';
import honeyBalayage from '../../assets/collage/honey-balayage.jpg';
import roseGold from '../../assets/collage/rose-gold.jpg';
import silverLob from '../../assets/collage/silver-lob.jpg';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const PHOTO_ROWS = [
  [roseGold, honeyBalayage, cherryCola],
  [espressoBob, copperGloss, silverLob],
];

/** Fills its parent with tilted photos that fade into the hero color. */
export function PhotoCollage() {
  const { colors } = useTheme();
  const photoWidth = useWindowDimensions().width * 0.4;
  const photoSize = { width: photoWidth, height: photoWidth * 1.25 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.grid}>
        {PHOTO_ROWS.map((photos, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {photos.map((photo, index) => (
              <Image key={index} source={photo} style={[styles.photo, photoSize]} />
            ))}
          </View>
        ))}
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="collageFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.hero} stopOpacity={1} />
            <Stop offset="0.14" stopColor={colors.hero} stopOpacity={0.05} />
            <Stop offset="0.4" stopColor={colors.hero} stopOpacity={0.15} />
            <Stop offset="0.78" stopColor={colors.hero} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#collageFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm, marginTop: -spacing.sm, transform: [{ rotate: '-8deg' }] },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  photo: { borderRadius: radii.photo },
});
