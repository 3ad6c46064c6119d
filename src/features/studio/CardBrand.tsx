import { View } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { Avatar } from '../../ui/components/Avatar';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import type { CardContent } from './CardContent';
import { toPoints } from './cardFormats';
import { CardImage } from './CardImage';
import { CardText } from './CardText';

interface CardBrandProps {
  content: CardContent;
  /** What it lies on. On a photo it brings its own background. */
  surface: 'hero' | 'page' | 'photo';
}

/** The logo and handle overlay. */
export function CardBrand({ content, surface }: CardBrandProps) {
  const { logoUri, showsLogo, showsHandle } = content;
  const styles = useStyles();
  const { businessName, handle } = useStylist();
  if (!showsLogo && !showsHandle) return null;

  const isOnPhoto = surface === 'photo';
  const isOnPage = surface === 'page';
  return (
    <View style={[styles.brand, isOnPhoto && styles.pill]}>
      {showsLogo && (
        <View style={styles.logoRing}>
          <Avatar name={businessName} size={toPoints(isOnPhoto ? 100 : 124)}>
            {logoUri ? <CardImage uri={logoUri} /> : null}
          </Avatar>
        </View>
      )}
      {showsHandle && (
        <View style={styles.names}>
          <CardText
            variant="title"
            color={isOnPage ? 'text' : 'onHero'}
            sizePx={isOnPhoto ? 46 : 56}
          >
            {businessName}
          </CardText>
          <CardText
            variant="overline"
            color={isOnPage ? 'accentText' : 'heroAccent'}
            sizePx={isOnPhoto ? 27 : 32}
          >
            {`@${handle}`}
          </CardText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  brand: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  pill: { padding: toPoints(16), borderRadius: radii.full, backgroundColor: colors.hero },
  logoRing: { borderRadius: radii.full, borderWidth: toPoints(3), borderColor: colors.accent },
  names: { flexShrink: 1, paddingHorizontal: toPoints(28) },
}));
