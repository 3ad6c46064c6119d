import { formatWeekdayDate } from '@foilio/domain/formatters';
import { formatLocalTime, toLocalTime } from '@foilio/domain/time/localTime';
import { resolveOrShiftLocalDateTime } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStylist } from '../../../core/session/useStylist';
import { createStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { DayLayout } from './dayLayout';
import { listClosedSpans } from './daySpans';
import { listFreeSpans } from './listFreeSpans';
import { getSpanFrame, type TimelineGeometry } from './timelineGeometry';

interface DayBackgroundProps {
  layout: DayLayout;
  columnIndex: number;
  geometry: TimelineGeometry;
}

/** One day's closed hours, and a button for each empty slot. */
export function DayBackground({ layout, columnIndex, geometry }: DayBackgroundProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeZone, workingHours, uses24HourClock } = useStylist();
  const { date } = layout;
  const { columnWidth, columnCount } = geometry;
  const dateText = formatWeekdayDate(date);

  return (
    <View
      style={[
        styles.column,
        { left: columnIndex * columnWidth, width: columnWidth },
        columnCount > 1 && styles.divided,
      ]}
    >
      {listClosedSpans(date, workingHours).map(span => (
        <View
          key={span.startMinute}
          style={[styles.span, styles.closed, getSpanFrame(span, geometry)]}
        />
      ))}
      {listFreeSpans(layout, columnCount > 1 ? 60 : 30).map(span => {
        const time = toLocalTime(span.startMinute);
        return (
          <Pressable
            key={time}
            role="button"
            aria-label={t('appointments.calendar.bookSlot', {
              date: dateText,
              time: formatLocalTime(time, uses24HourClock),
            })}
            onPress={() =>
              navigation.navigate('AppointmentEdit', {
                start: resolveOrShiftLocalDateTime({ date, time }, timeZone),
              })
            }
            style={({ pressed }) => [
              styles.span,
              getSpanFrame(span, geometry),
              pressed && styles.pressed,
            ]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  column: { position: 'absolute', top: 0, bottom: 0 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  span: { position: 'absolute', left: 0, right: 0 },
  closed: { backgroundColor: colors.surface },
  pressed: { borderRadius: radii.thumbnail, backgroundColor: colors.accentSurface },
}));
