import { View } from 'react-native';
import { createStyles } from '../../../ui/theme';
import { CardBrand } from '../CardBrand';
import type { CardContent } from '../CardContent';
import { toPoints } from '../cardFormats';
import { CardPhoto } from '../CardPhoto';
import { CardText } from '../CardText';
import { getSafePadding } from './safeArea';

export function SideBySideLayout({ content }: { content: CardContent }) {
  const { format, beforeUri, afterUri, headline } = content;
  const styles = useStyles();
  return (
    <View style={[styles.card, getSafePadding(format)]}>
      {format === 'story' && headline !== '' && (
        <CardText variant="title" color="onHero" sizePx={84} numberOfLines={3}>
          {headline}
        </CardText>
      )}
      <View style={styles.photos}>
        {beforeUri !== null && <CardPhoto uri={beforeUri} side="before" style={styles.photo} />}
        <CardPhoto uri={afterUri} side={beforeUri ? 'after' : undefined} style={styles.photo} />
      </View>
      <CardBrand content={content} surface="hero" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { flex: 1, gap: toPoints(40), backgroundColor: colors.hero },
  photos: { flex: 1, flexDirection: 'row', gap: toPoints(12) },
  photo: { flex: 1, borderRadius: toPoints(32) },
}));
