import { toInstant } from '@foilio/domain/time/instant';
import { listDates, type DateRange } from '@foilio/domain/time/localDate';
import {
  resolveLocalDateTime,
  toLocalDateTime,
  type LocalDateTime,
} from '@foilio/domain/time/timeZone';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useDevice } from '../../../core/device/DeviceServices';
import { useStylist } from '../../../core/session/useStylist';
import { useGutter } from '../../../ui/layout/useGutter';
import { showToast } from '../../../ui/overlays/toast';
import { spacing } from '../../../ui/tokens';
import type { AppointmentWithClient } from '../../appointments/appointments.repository';
import { useAppointmentUpdate } from '../../appointments/useAppointmentUpdate';
import type { Schedule } from '../calendar.repository';
import { AppointmentBlock } from './AppointmentBlock';
import { CurrentTimeLine } from './CurrentTimeLine';
import { DayBackground } from './DayBackground';
import { createDayLayout } from './dayLayout';
import { MINUTES_PER_DAY } from './daySpans';
import { getFocusMinute } from './getFocusMinute';
import { HOUR_AXIS_WIDTH, HourGrid } from './HourGrid';
import { getHourHeight } from './timelineGeometry';
import { TimeOffBlock } from './TimeOffBlock';
import { useTimelineScroll } from './useTimelineScroll';

const BOTTOM_PADDING = 72;
const EMPTY_SCHEDULE: Schedule = { appointments: [], timeOff: [] };

/** The space on each side of the day columns. */
export function useTimelineInsets(isWeek: boolean) {
  const gutter = useGutter();
  const outerMargin = gutter - spacing.lg;
  return {
    paddingLeft: outerMargin + HOUR_AXIS_WIDTH,
    paddingRight: isWeek ? outerMargin + 2 : gutter,
  };
}

interface TimelineProps {
  dateRange: DateRange;
  /** Undefined while loading. */
  schedule: Schedule | undefined;
}

export function Timeline({ dateRange, schedule }: TimelineProps) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { timeZone, workingHours } = useStylist();
  const { width, fontScale } = useWindowDimensions();
  const { applyUpdate, conflictSheet } = useAppointmentUpdate();
  const { scroller, hasContentSize, scrollViewProps } = useTimelineScroll();

  const dates = listDates(dateRange);
  const isWeek = dates.length > 1;
  const insets = useTimelineInsets(isWeek);
  const columnWidth = (width - insets.paddingLeft - insets.paddingRight) / dates.length;
  const geometry = {
    minuteHeight: getHourHeight(columnWidth, fontScale) / 60,
    columnWidth,
    columnCount: dates.length,
  };
  const layouts = dates.map(date => createDayLayout(date, schedule ?? EMPTY_SCHEDULE, timeZone));
  const now = toLocalDateTime(toInstant(clock.getNowMs()), timeZone);
  const focusMinute = getFocusMinute(layouts, workingHours, now);

  const scrollToFocus = useEffectEvent(() =>
    scroller.scrollTo(focusMinute * geometry.minuteHeight),
  );
  const isReady = hasContentSize && schedule !== undefined;
  useEffect(() => {
    if (isReady) scrollToFocus();
  }, [isReady, dateRange.firstDate]);

  async function moveAppointment(appointment: AppointmentWithClient, target: LocalDateTime) {
    const start = resolveLocalDateTime(target, timeZone);
    if (start) await applyUpdate(appointment, { start });
    else showToast(t('appointments.skippedTime'), 'error');
  }

  return (
    <>
      <ScrollView
        {...scrollViewProps}
        style={!hasContentSize && styles.hidden}
        contentContainerStyle={[styles.content, insets]}
      >
        <View testID="timeScaled" style={{ height: MINUTES_PER_DAY * geometry.minuteHeight }}>
          {layouts.map((layout, columnIndex) => (
            <DayBackground
              key={layout.date}
              layout={layout}
              columnIndex={columnIndex}
              geometry={geometry}
            />
          ))}
          <HourGrid minuteHeight={geometry.minuteHeight} />
          {layouts.flatMap(({ date, timeOff }, columnIndex) =>
            timeOff.map(item => (
              <TimeOffBlock
                key={`${date} ${item.period.id}`}
                {...item}
                columnIndex={columnIndex}
                focusMinute={focusMinute}
                geometry={geometry}
              />
            )),
          )}
          {layouts.flatMap(({ date, entries }, columnIndex) =>
            entries.map(entry => (
              <AppointmentBlock
                key={`${date} ${entry.appointment.id} ${entry.appointment.start}`}
                entry={entry}
                columnIndex={columnIndex}
                geometry={geometry}
                scroller={scroller}
                onMove={moveAppointment}
              />
            )),
          )}
          <CurrentTimeLine dates={dates} geometry={geometry} />
        </View>
      </ScrollView>
      {conflictSheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: BOTTOM_PADDING },
  // Avoids a frame at midnight before the first scroll.
  hidden: { opacity: 0 },
});
