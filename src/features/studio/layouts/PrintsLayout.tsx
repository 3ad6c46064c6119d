import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { createStyles } from '../../../ui/theme';
import { POST_PHOTO_ASPECT_RATIO, type PhotoSide } from '../../photos/photoReference';
import { CardBrand } from '../CardBrand';
import type { CardContent } from '../CardContent';
import { toPoints } from '../cardFormats';
import { CardPhoto } from '../CardPhoto';
import { CardText } from '../CardText';
import { getSafePadding } from './safeArea';

const PHOTO_WIDTHS_PX = {
  square: { before: 400, after: 480 },
  post: { before: 440, after: 540 },
  story: { before: 480, after: 580 },
};

interface PrintProps {
  uri: string;
  side: PhotoSide;
  widthPx: number;
  style?: ViewStyle;
}

function Print({ uri, side, widthPx, style }: PrintProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.print, style]}>
      <CardPhoto
        uri={uri}
        style={{ width: toPoints(widthPx), aspectRatio: POST_PHOTO_ASPECT_RATIO }}
      />
      <CardText variant="title" sizePx={48} style={styles.label}>
        {t(`portfolio.photo.${side}`)}
      </CardText>
    </View>
  );
}

/** Two tilted photo prints. */
export function PrintsLayout({ content }: { content: CardContent }) {
  const { format, beforeUri, afterUri } = content;
  const styles = useStyles();
  const widthsPx = PHOTO_WIDTHS_PX[format];
  return (
    <View style={[styles.card, getSafePadding(format)]}>
      <View style={styles.prints}>
        {beforeUri !== null && (
          <Print uri={beforeUri} side="before" widthPx={widthsPx.before} style={styles.before} />
        )}
        <Print
          uri={afterUri}
          side="after"
          widthPx={widthsPx.after}
          style={beforeUri ? styles.after : undefined}
        />
      </View>
      <CardBrand content={content} surface="page" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { flex: 1, alignItems: 'center', backgroundColor: colors.accentSurface },
  prints: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  print: {
    paddingTop: toPoints(22),
    paddingHorizontal: toPoints(22),
    borderWidth: toPoints(3),
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  label: { paddingVertical: toPoints(22), paddingLeft: toPoints(8) },
  before: { position: 'absolute', top: '4%', left: '3%', transform: [{ rotate: '-5deg' }] },
  after: { position: 'absolute', bottom: '7%', right: '3%', transform: [{ rotate: '4deg' }] },
}));
