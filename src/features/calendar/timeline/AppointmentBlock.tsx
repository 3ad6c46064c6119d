import { toLocalDateTime, type LocalDateTime } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFormatters, useStylist } from '../../../core/session/useStylist';
import { Touchable } from '../../../ui/components/Touchable';
import type { AppointmentWithClient } from '../../appointments/appointments.repository';
import { getClientName } from '../../appointments/getClientName';
import { describeAllergies } from '../../clients/allergies';
import { AppointmentBlockContent } from './AppointmentBlockContent';
import type { PositionedEntry } from './dayLayout';
import { DragPreview } from './DragPreview';
import { ProcessingGapButton } from './ProcessingGapButton';
import {
  applyDragOffset,
  getBlockFrame,
  MIN_BLOCK_HEIGHT,
  type TimelineGeometry,
} from './timelineGeometry';
import { DRAG_DELAY_MS, useBlockDrag } from './useBlockDrag';
import type { TimelineScroller } from './useTimelineScroll';

// Recognizing the long press just before the drag starts keeps its release from counting as a tap.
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
  const navigation = useNavigation();
  const { timeZone } = useStylist();
  const { formatDate, formatTimeRange } = useFormatters();
  const { appointment, span, hasOverlap } = entry;
  const { client, status } = appointment;
  const isBooked = status === 'booked';
  const isWeek = geometry.columnCount > 1;
  const { gesture, dragOffset } = useBlockDrag({
    isEnabled: isBooked,
    origin: { columnIndex, startMinute: span.startMinute },
    geometry,
    scroller,
    onDrop: offset =>
      onMove(appointment, applyDragOffset(toLocalDateTime(appointment.start, timeZone), offset)),
  });

  const blockFrame = getBlockFrame(entry, columnIndex, geometry);
  const { frame, gapFrame } = blockFrame;
  const labelParts = [
    getClientName(appointment),
    appointment.service,
    isWeek && formatDate(appointment.start),
    formatTimeRange(appointment.start, appointment.durationMin),
    client && describeAllergies(client),
    hasOverlap && t('appointments.calendar.overlap'),
    status === 'completed' && t('appointments.status.completed'),
  ];

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          aria-hidden={dragOffset !== null}
          collapsable={false}
          style={[styles.frame, frame, dragOffset && styles.dragged]}
        >
          <Touchable
            {...(isBooked && LONG_PRESS_PROPS)}
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityHint={t('appointments.calendar.moveHint')}
            onPress={() =>
              navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
            }
            style={styles.button}
          >
            <AppointmentBlockContent entry={entry} blockFrame={blockFrame} isCompact={isWeek} />
          </Touchable>
          {gapFrame && isBooked && !isWeek && (
            <ProcessingGapButton
              {...LONG_PRESS_PROPS}
              {...gapFrame}
              appointment={appointment}
              hasLabel={gapFrame.top >= MIN_BLOCK_HEIGHT && entry.width === 1}
            />
          )}
        </View>
      </GestureDetector>
      {dragOffset && (
        <DragPreview
          entry={entry}
          blockFrame={blockFrame}
          offset={dragOffset}
          geometry={geometry}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  dragged: { opacity: 0.35 },
  button: { flex: 1 },
});
