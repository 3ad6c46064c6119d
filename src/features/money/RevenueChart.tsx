import type { PeriodUnit } from '@foilio/domain/money/period';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useFormatters } from '../../core/session/useStylist';
import { Text } from '../../ui/components/Text';
import { createStyles } from '../../ui/theme';
import { MOTION_DURATION_MS, overlayColors, spacing } from '../../ui/tokens';
import type { RevenueBucket } from './profit.repository';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const BAR_GAPS = { week: spacing.sm, month: 3, year: spacing.xs };
const DATE_PATTERNS = { week: 'dddd', month: 'MMM D', year: 'MMMM' };

function getAxisLabel(unit: PeriodUnit, { date }: RevenueBucket, index: number): string {
  if (unit === 'month') return index % 7 === 0 ? String(index + 1) : '';
  return formatLocalDate(date, DATE_PATTERNS[unit]).charAt(0);
}

function Bar({ height, isPeak }: { height: number; isPeak: boolean }) {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: MOTION_DURATION_MS }),
  }));
  return <Animated.View style={[styles.bar, isPeak && styles.peakBar, heightStyle]} />;
}

export function RevenueChart({ unit, buckets }: { unit: PeriodUnit; buckets: RevenueBucket[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const earningBuckets = buckets.filter(bucket => bucket.revenueCents > 0);
  const peakCents = Math.max(1, ...buckets.map(bucket => bucket.revenueCents));
  const peakBucket = earningBuckets.find(bucket => bucket.revenueCents === peakCents);

  const describeBucket = ({ date, revenueCents }: RevenueBucket) =>
    `${formatLocalDate(date, DATE_PATTERNS[unit])}, ${formatPrice(revenueCents)}`;
  const caption = peakBucket
    ? t(`money.periods.${unit}.peak`, { description: describeBucket(peakBucket) })
    : t('money.chart.empty');

  return (
    <View
      accessible
      role="img"
      aria-label={[t('money.chart.label'), caption, ...earningBuckets.map(describeBucket)].join(
        '. ',
      )}
      style={styles.chart}
    >
      <View style={[styles.columns, { gap: BAR_GAPS[unit] }]}>
        {buckets.map((bucket, index) => (
          <View key={index} style={styles.column}>
            <View style={styles.track}>
              <Bar
                height={Math.max(
                  MIN_BAR_HEIGHT,
                  (MAX_BAR_HEIGHT * bucket.revenueCents) / peakCents,
                )}
                isPeak={bucket === peakBucket}
              />
            </View>
            <Text
              variant="caption"
              color="onHeroMuted"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.axisLabel}
            >
              {getAxisLabel(unit, bucket, index)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="onHeroMuted" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  chart: { gap: 4 },
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: 4 },
  track: { height: MAX_BAR_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '100%',
    maxWidth: 56,
    borderRadius: spacing.xs,
    backgroundColor: overlayColors.heroBorder,
  },
  peakBar: { backgroundColor: colors.heroAccent },
  axisLabel: { width: 28, alignSelf: 'center', fontSize: 11 },
}));
