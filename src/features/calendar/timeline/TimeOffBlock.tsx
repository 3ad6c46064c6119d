import type { TimeOff } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { GRID_FONT_SIZE_MULTIPLIER } from '../DayCell';
import { useFormatSpan } from '../useFormatSpan';
import type { DaySpan } from './daySpans';
import { getSpanFrame, type TimelineGeometry } from './timelineGeometry';

interface TimeOffBlockProps {
  period: TimeOff;
  span: DaySpan;
  columnIndex: number;
  /** The minute at the top of the timeline when it opens. A longer block puts its label there. */
  focusMinute: number;
  geometry: TimelineGeometry;
}

export function TimeOffBlock({
  period,
  span,
  columnIndex,
  focusMinute,
  geometry,
}: TimeOffBlockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatSpan = useFormatSpan();
  const { columnWidth, columnCount, minuteHeight } = geometry;
  const isCompact = columnCount > 1;
  const { top, height } = getSpanFrame(span, geometry);
  const labelMinute = Math.min(focusMinute, span.endMinute - 60);
  const title = period.title || t('appointments.calendar.timeOff');
  const subtitle = [period.title && t('appointments.calendar.timeOff'), formatSpan(span)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('TimeOffEdit', { timeOffId: period.id })}
      style={[
        styles.block,
        isCompact && styles.compact,
        {
          top: top + 1,
          height: height - 2,
          left: columnIndex * columnWidth + 1,
          width: columnWidth - 2,
        },
      ]}
    >
      <View style={{ marginTop: Math.max(0, labelMinute - span.startMinute) * minuteHeight }}>
        <Text
          variant={isCompact ? 'badge' : 'bodyStrong'}
          color={isCompact ? 'textMuted' : 'text'}
          numberOfLines={1}
          ellipsizeMode={isCompact ? 'clip' : 'tail'}
          maxFontSizeMultiplier={isCompact ? GRID_FONT_SIZE_MULTIPLIER : 2}
          style={isCompact && styles.compactTitle}
        >
          {title}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingTop: 2,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { paddingHorizontal: 2, borderRadius: 6, borderLeftWidth: 2 },
  compactTitle: { fontSize: 11, lineHeight: 14 },
}));
