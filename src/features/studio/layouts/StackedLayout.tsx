import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../ui/theme';
import type { PhotoSide } from '../../photos/photoReference';
import { CardBrand } from '../CardBrand';
import type { CardContent } from '../CardContent';
import { toPoints } from '../cardFormats';
import { CardPhoto } from '../CardPhoto';
import { CardText } from '../CardText';
import { getSafePadding } from './safeArea';

function PhotoRow({ uri, side }: { uri: string; side: PhotoSide }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, side === 'after' && styles.reversedRow]}>
      <CardPhoto uri={uri} style={styles.photo} />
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
        <CardPhoto uri={afterUri} style={styles.photo} />
      ) : (
        <>
          <PhotoRow uri={beforeUri} side="before" />
          <PhotoRow uri={afterUri} side="after" />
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
  photo: { flex: 1, borderRadius: toPoints(32) },
  label: { width: '46%', alignItems: 'center', justifyContent: 'center', gap: toPoints(16) },
  rule: { width: toPoints(96), height: toPoints(6), backgroundColor: colors.accent },
}));
