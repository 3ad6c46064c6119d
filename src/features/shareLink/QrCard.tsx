import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { Text } from '../../ui/components/Text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { CapturableLogo } from '../logo/CapturableLogo';
import { QrCode } from './QrCode';

export const QR_CARD_SIZE_PX = { width: 1080, height: 1350 };

/** Scanners need dark modules on a light ground, also in a dark theme. */
const QR_COLORS = getTheme(DEFAULT_THEME_ID).colors;

interface QrCardProps {
  url: string;
  width: number;
  /** The view to capture, which has square corners. */
  ref: Ref<View>;
}

/** A printable card. It is an image, so its text ignores the system's text size. */
export function QrCard({ url, width, ref }: QrCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { businessName, handle } = useStylist();
  const height = (width * QR_CARD_SIZE_PX.height) / QR_CARD_SIZE_PX.width;
  return (
    <View accessible role="img" aria-label={t('portfolio.shareLink.qrLabel')} style={styles.frame}>
      <View ref={ref} collapsable={false} style={[styles.card, { width, height }]}>
        <View style={styles.textGroup}>
          <CapturableLogo size={width * 0.15} />
          <Text variant="title" color="onHero" allowFontScaling={false} numberOfLines={1}>
            {businessName}
          </Text>
        </View>
        <View style={styles.code}>
          <QrCode text={url} size={width * 0.48} color={QR_COLORS.text} />
        </View>
        <View style={styles.textGroup}>
          <Text variant="bodyStrong" color="onHero" allowFontScaling={false}>
            {t('portfolio.shareLink.scanPrompt')}
          </Text>
          <Text variant="overline" color="heroAccent" allowFontScaling={false} numberOfLines={1}>
            {`@${handle}`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.hero },
  card: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: spacing.sm,
    backgroundColor: colors.hero,
  },
  textGroup: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  code: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: QR_COLORS.background },
}));
