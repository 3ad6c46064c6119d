import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { overlayColors, radii } from '../../ui/tokens';
import type { PhotoSide } from '../photos/photoReference';
import { toPoints } from './cardFormats';
import { CardImage } from './CardImage';
import { CardText } from './CardText';

export function SideLabel({ side }: { side: PhotoSide }) {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <CardText variant="badge" color="onScrim" sizePx={36}>
        {t(`portfolio.photo.${side}`)}
      </CardText>
    </View>
  );
}

interface CardPhotoProps {
  uri: string;
  /** Labels the photo. */
  side?: PhotoSide;
  /** Moves the label to the bottom, where it does not cover the hair in a small photo. */
  isInset?: boolean;
  style: StyleProp<ViewStyle>;
}

export function CardPhoto({ uri, side, isInset, style }: CardPhotoProps) {
  return (
    <View style={[styles.photo, style]}>
      <CardImage uri={uri} />
      {side && (
        <View style={isInset ? styles.bottomLabel : styles.topLabel}>
          <SideLabel side={side} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { overflow: 'hidden' },
  topLabel: { position: 'absolute', top: toPoints(24), left: toPoints(24) },
  bottomLabel: { position: 'absolute', bottom: toPoints(12), alignSelf: 'center' },
  label: {
    paddingHorizontal: toPoints(28),
    paddingVertical: toPoints(11),
    borderRadius: radii.full,
    backgroundColor: overlayColors.scrim,
  },
});
