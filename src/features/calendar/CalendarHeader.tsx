import { formatLocalDate, type LocalDate } from '@foilio/domain/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { IconButton } from '../../ui/components/IconButton';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { TabHeader } from '../../ui/layout/Header';
import { useGutter } from '../../ui/layout/useGutter';
import { spacing } from '../../ui/tokens';
import { CALENDAR_VIEWS, shiftDate, type CalendarView } from './calendarPeriod';

const MIN_WIDTH_FOR_FULL_TITLE = 375;

interface CalendarHeaderProps {
  date: LocalDate;
  view: CalendarView;
  onChangeDate: (date: LocalDate) => void;
  onChangeView: (view: CalendarView) => void;
}

function getTitlePattern(isThisYear: boolean, isNarrow: boolean): string {
  if (isThisYear) return isNarrow ? 'MMM' : 'MMMM';
  return isNarrow ? 'MMM ’YY' : 'MMM YYYY';
}

export function CalendarHeader({ date, view, onChangeDate, onChangeView }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const titlePattern = getTitlePattern(
    date.slice(0, 4) === today.slice(0, 4),
    width / fontScale < MIN_WIDTH_FOR_FULL_TITLE,
  );

  return (
    <>
      <TabHeader title={formatLocalDate(date, titlePattern)}>
        <IconButton
          icon="coffee-outline"
          variant="surface"
          label={t('appointments.calendar.addTimeOff')}
          onPress={() => navigation.navigate('TimeOffEdit', { date })}
        />
        <IconButton
          icon="calendar-today"
          variant="surface"
          label={t('appointments.calendar.goToToday')}
          onPress={() => onChangeDate(today)}
        />
        <IconButton
          icon="plus"
          variant="primary"
          label={t('appointments.calendar.addAppointment')}
          onPress={() => navigation.navigate('AppointmentEdit', date === today ? {} : { date })}
        />
      </TabHeader>
      <View style={[styles.switcher, { paddingHorizontal: useGutter() - spacing.md }]}>
        <IconButton
          icon="chevron-left"
          label={t(`appointments.calendar.previous.${view}`)}
          onPress={() => onChangeDate(shiftDate(date, view, -1))}
        />
        <View style={styles.segments}>
          <SegmentedControl
            options={CALENDAR_VIEWS.map(value => ({
              value,
              label: t(`appointments.calendar.views.${value}`),
            }))}
            value={view}
            onChange={onChangeView}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label={t(`appointments.calendar.next.${view}`)}
          onPress={() => onChangeDate(shiftDate(date, view, 1))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  segments: { flex: 1 },
});
