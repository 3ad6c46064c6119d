import { addMinutes } from '@foilio/domain/time/instant';
import { View } from 'react-native';
import { useFormatters } from '../../../core/session/useStylist';
import { Text } from '../../../ui/components/Text';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { GRID_FONT_SIZE_MULTIPLIER } from '../DayCell';
import { AppointmentBlockContent } from './AppointmentBlockContent';
import type { PositionedEntry } from './dayLayout';
import { HOUR_AXIS_WIDTH } from './HourGrid';
import type { BlockFrame, DragOffset, TimelineGeometry } from './timelineGeometry';

interface DragPreviewProps {
  entry: PositionedEntry;
  blockFrame: BlockFrame;
  offset: DragOffset;
  geometry: TimelineGeometry;
}

/**
 * A copy of a dragged block at its target, with the target time on the hour axis. The original
 * keeps its `zIndex`: Fabric reorders a view by detaching it, which can cancel its gesture.
 */
export function DragPreview({ entry, blockFrame, offset, geometry }: DragPreviewProps) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { frame } = blockFrame;
  const top = frame.top + offset.minuteCount * geometry.minuteHeight;
  const left = frame.left + offset.dayCount * geometry.columnWidth;
  const start = addMinutes(entry.appointment.start, offset.minuteCount);
  return (
    <>
      <View aria-hidden style={[styles.preview, { ...frame, top, left }]}>
        <AppointmentBlockContent
          entry={{ ...entry, appointment: { ...entry.appointment, start } }}
          blockFrame={blockFrame}
          isCompact={geometry.columnCount > 1}
        />
      </View>
      <View style={[styles.time, { top: top - 12 }]}>
        <Text
          variant="badge"
          color="onPrimary"
          isTabular
          maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
        >
          {formatTime(start)}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  preview: {
    position: 'absolute',
    zIndex: 1,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
    boxShadow: '0 8px 20px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
  time: {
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
