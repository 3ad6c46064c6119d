import { formatLocalTime } from '@foilio/domain/time/localTime';
import { toLocalDateTime, type LocalDateTime } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFormatters, useStylist } from '../../../core/session/useStylist';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import type { AppointmentWithClient } from '../../appointments/appointments.repository';
import { getClientName } from '../../appointments/getClientName';
import { hasAllergy } from '../../clients/allergies';
import { AppointmentLabel } from './AppointmentLabel';
import type { PositionedEntry } from './dayLayout';
import { HOUR_AXIS_WIDTH } from './HourGrid';
import { ProcessingGapButton } from './ProcessingGapButton';
import { ProcessingStripes } from './ProcessingStripes';
import { applyDragOffset, getSpanFrame, type TimelineGeometry } from './timelineGeometry';
import { DRAG_DELAY_MS, useBlockDrag } from './useBlockDrag';
import type { TimelineScroller } from './useTimelineScroll';

const MIN_BLOCK_HEIGHT = 18;
// A long press belongs to the drag. Handling it here keeps its release from counting as a tap.
const LONG_PRESS_PROPS = { delayLongPress: DRAG_DELAY_MS - 50, onLongPress: () => undefined };

interface AppointmentBlockProps {
  entry: PositionedEntry;
  columnIndex: number;
  geometry: TimelineGeometry;
  scroller: TimelineScroller;
  onMove: (appointment: AppointmentWithClient, target: LocalDateTime) => Promise<void>;
}

export function AppointmentBlock({
  entry,
  columnIndex,
  geometry,
  scroller,
  onMove,
}: AppointmentBlockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeZone, uses24HourClock } = useStylist();
  const { formatDate, formatTimeRange } = useFormatters();
  const { appointment, span, gapSpan, isNested, hasOverlap } = entry;
  const { client, status } = appointment;
  const { columnWidth, columnCount, minuteHeight } = geometry;
  const localStart = toLocalDateTime(appointment.start, timeZone);
  const { gesture, dragOffset } = useBlockDrag({
    isEnabled: status === 'booked',
    origin: { columnIndex, startMinute: span.startMinute },
    geometry,
    scroller,
    onDrop: offset => onMove(appointment, applyDragOffset(localStart, offset)),
  });

  const spanFrame = getSpanFrame(span, geometry);
  const frame = {
    top: spanFrame.top + (dragOffset?.minuteCount ?? 0) * minuteHeight,
    left: (columnIndex + (dragOffset?.dayCount ?? 0) + entry.left) * columnWidth + 1,
    width: entry.width * columnWidth - (isNested && columnCount === 1 ? 6 : 2),
    height: Math.max(spanFrame.height, MIN_BLOCK_HEIGHT),
  };
  const gapFrame = gapSpan && getSpanFrame(gapSpan, geometry);
  const gapTop = gapFrame ? gapFrame.top - spanFrame.top : frame.height;
  const labelParts = [
    getClientName(appointment),
    appointment.service,
    columnCount > 1 && formatDate(appointment.start),
    formatTimeRange(appointment.start, appointment.durationMin),
    client && hasAllergy(client) && t('appointments.calendar.allergy'),
    hasOverlap && t('appointments.calendar.overlap'),
    status === 'completed' && t('appointments.status.completed'),
  ];

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={[styles.frame, frame, dragOffset && styles.lifted]}>
          <Touchable
            {...LONG_PRESS_PROPS}
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityHint={t('appointments.calendar.moveHint')}
            onPress={() =>
              navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
            }
            style={[
              styles.block,
              columnCount > 1 && styles.compact,
              status === 'completed' && styles.completed,
              isNested && styles.nested,
              hasOverlap && styles.overlapping,
            ]}
          >
            {gapFrame && (
              <ProcessingStripes top={gapTop} width={frame.width} height={gapFrame.height} />
            )}
            <AppointmentLabel entry={entry} width={frame.width} height={gapTop} />
          </Touchable>
          {gapFrame && columnCount === 1 && status === 'booked' && (
            <ProcessingGapButton
              {...LONG_PRESS_PROPS}
              appointment={appointment}
              top={gapTop}
              height={gapFrame.height}
              hasLabel={gapTop >= MIN_BLOCK_HEIGHT && entry.width === 1}
            />
          )}
        </View>
      </GestureDetector>
      {dragOffset && (
        <View style={[styles.dragTime, { top: frame.top - 12 }]}>
          <Text variant="badge" color="onPrimary" isTabular>
            {formatLocalTime(applyDragOffset(localStart, dragOffset).time, uses24HourClock)}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  frame: { position: 'absolute', borderRadius: radii.thumbnail },
  lifted: {
    zIndex: 1,
    backgroundColor: colors.background,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.3)',
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentSurface,
    // Separates back-to-back blocks without shrinking their touch targets.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.background,
  },
  compact: { borderRadius: 6, borderLeftWidth: 2 },
  completed: { borderLeftColor: colors.success, backgroundColor: colors.successSurface },
  nested: { borderLeftWidth: 0, backgroundColor: colors.primary, outlineWidth: 0 },
  overlapping: { borderWidth: 1, borderColor: colors.danger, borderLeftColor: colors.danger },
  dragTime: {
    position: 'absolute',
    zIndex: 2,
    left: 2 - HOUR_AXIS_WIDTH,
    paddingHorizontal: spacing.xs,
    paddingVertical: 4,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
