import type { LocalDate } from '@foilio/domain/time/localDate';
import { toMinuteOfDay } from '@foilio/domain/time/localTime';
import { toLocalDateTime } from '@foilio/domain/time/timeZone';
import { View } from 'react-native';
import { useNow } from '../../../core/session/useNow';
import { useStylist } from '../../../core/session/useStylist';
import { createStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { TimelineGeometry } from './timelineGeometry';

const DOT_SIZE = 10;

interface CurrentTimeLineProps {
  dates: readonly LocalDate[];
  geometry: TimelineGeometry;
}

export function CurrentTimeLine({ dates, geometry }: CurrentTimeLineProps) {
  const styles = useStyles();
  const { date, time } = toLocalDateTime(useNow(), useStylist().timeZone);
  const columnIndex = dates.indexOf(date);
  if (columnIndex === -1) return null;
  const frame = {
    top: toMinuteOfDay(time) * geometry.minuteHeight - DOT_SIZE / 2,
    left: columnIndex * geometry.columnWidth - DOT_SIZE / 2,
    width: geometry.columnWidth + DOT_SIZE / 2,
  };
  return (
    <View aria-hidden style={[styles.container, frame]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
