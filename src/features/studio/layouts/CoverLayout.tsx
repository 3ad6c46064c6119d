import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../ui/theme';
import { POST_PHOTO_ASPECT_RATIO } from '../../photos/photoReference';
import { CardBrand } from '../CardBrand';
import type { CardContent } from '../CardContent';
import { toPoints } from '../cardFormats';
import { CardPhoto } from '../CardPhoto';
import { CardText } from '../CardText';
import { getSafePadding } from './safeArea';

const ARCH_WIDTHS_PX = { square: 560, post: 700, story: 800 };

/** A magazine cover: the caption as headline, over the after photo in an arch. */
export function CoverLayout({ content }: { content: CardContent }) {
  const { format, beforeUri, afterUri, headline } = content;
  const { t } = useTranslation();
  const styles = useStyles();
  const width = toPoints(ARCH_WIDTHS_PX[format]);
  const archStyle = { borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 };
  return (
    <View style={[styles.card, getSafePadding(format)]}>
      <View style={styles.headline}>
        <CardText variant="overline" color="heroAccent" sizePx={30} isCentered>
          {t('portfolio.studio.coverOverline')}
        </CardText>
        {headline !== '' && (
          <CardText variant="title" color="onHero" sizePx={76} numberOfLines={3} isCentered>
            {headline}
          </CardText>
        )}
      </View>
      <View style={[styles.photos, { width }]}>
        <CardPhoto uri={afterUri} style={[styles.photos, archStyle]} />
        {beforeUri !== null && (
          <View style={styles.insetFrame}>
            <CardPhoto uri={beforeUri} side="before" isInset style={styles.inset} />
          </View>
        )}
      </View>
      <CardBrand content={content} surface="hero" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { flex: 1, alignItems: 'center', gap: toPoints(32), backgroundColor: colors.hero },
  headline: { alignSelf: 'stretch', gap: toPoints(6), paddingTop: toPoints(16) },
  photos: { flex: 1 },
  insetFrame: {
    position: 'absolute',
    left: toPoints(-110),
    bottom: toPoints(40),
    padding: toPoints(6),
    backgroundColor: colors.heroAccent,
  },
  inset: { width: toPoints(250), aspectRatio: POST_PHOTO_ASPECT_RATIO },
}));
