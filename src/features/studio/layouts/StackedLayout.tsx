import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../ui/theme';
import type { PhotoSide } from '../../photos/photoReference';
import { CardBrand } from '../CardBrand';
import type { CardContent } from '../CardContent';
import { toPoints, type CardFormat } from '../cardFormats';
import { CardPhoto } from '../CardPhoto';
import { CardText } from '../CardText';
import { getSafePadding } from './safeArea';

const PHOTO_WIDTHS_PX = { square: 420, post: 500, story: 560 };

function PhotoRow({ uri, side, format }: { uri: string; side: PhotoSide; format: CardFormat }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, side === 'after' && styles.reversedRow]}>
      <CardPhoto uri={uri} style={[styles.photo, { width: toPoints(PHOTO_WIDTHS_PX[format]) }]} />
      <View style={styles.label}>
        <CardText variant="title" color={side === 'after' ? 'accentText' : 'text'} sizePx={96}>
          {t(`portfolio.photo.${side}`)}
        </CardText>
        <View style={styles.rule} />
      </View>
    </View>
  );
}

export function StackedLayout({ content }: { content: CardContent }) {
  const { format, beforeUri, afterUri } = content;
  const styles = useStyles();
  return (
    <View style={[styles.card, getSafePadding(format)]}>
      {beforeUri === null ? (
        <CardPhoto uri={afterUri} style={[styles.row, styles.photo]} />
      ) : (
        <>
          <PhotoRow uri={beforeUri} side="before" format={format} />
          <PhotoRow uri={afterUri} side="after" format={format} />
        </>
      )}
      <CardBrand content={content} surface="page" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { flex: 1, gap: toPoints(24), backgroundColor: colors.surface },
  row: { flex: 1, flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  photo: { borderRadius: toPoints(32) },
  label: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: toPoints(16) },
  rule: { width: toPoints(96), height: toPoints(6), backgroundColor: colors.accent },
}));
