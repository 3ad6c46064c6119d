import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageSize } from '../../core/device/media.types';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { fitSize } from '../photos/fitSize';
import type { CardContent } from './CardContent';
import { CARD_HEIGHTS_PX, EXPORT_WIDTH_PX, toPoints } from './cardFormats';
import type { CardLayout } from './cardLayouts';

interface CardPreviewProps {
  layout: CardLayout;
  content: CardContent;
  bounds: ImageSize;
  /** The view to capture. Only its parent is scaled and rounded. */
  ref: Ref<View>;
}

export function CardPreview({ layout, content, bounds, ref }: CardPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardSize = {
    width: toPoints(EXPORT_WIDTH_PX),
    height: toPoints(CARD_HEIGHTS_PX[content.format]),
  };
  const previewSize = fitSize(cardSize.width / cardSize.height, bounds);
  const transform = [{ scale: previewSize.width / cardSize.width }];
  return (
    <View
      accessible
      role="img"
      aria-label={t('portfolio.studio.preview')}
      style={[styles.preview, previewSize]}
    >
      <View style={[cardSize, { transform }]}>
        <View ref={ref} collapsable={false} style={styles.card}>
          <layout.Component content={content} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  card: { flex: 1, overflow: 'hidden', backgroundColor: colors.hero },
}));
