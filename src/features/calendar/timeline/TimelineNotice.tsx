import { isActiveAppointment } from '@foilio/domain/scheduling/conflicts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../ui/components/Chip';
import { Text } from '../../../ui/components/Text';
import { Sheet } from '../../../ui/overlays/Sheet';
import { createStyles } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { AppointmentRow } from '../../appointments/AppointmentRow';
import type { Schedule } from '../calendar.repository';

/** Floats over the timeline: a way to the appointments that it leaves out, or a hint when empty. */
export function TimelineNotice({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isFocused = useIsFocused();
  const inactiveAppointments = schedule.appointments.filter(item => !isActiveAppointment(item));

  // A row opens another screen, and the sheet would stay above it.
  useEffect(() => {
    if (!isFocused) setIsSheetVisible(false);
  }, [isFocused]);

  return (
    <View style={styles.container}>
      {schedule.appointments.length === 0 && schedule.timeOff.length === 0 && (
        <View style={styles.hint}>
          <Text variant="label" color="accentText" isCentered>
            {t('appointments.calendar.emptyHint')}
          </Text>
        </View>
      )}
      {inactiveAppointments.length > 0 && (
        <Chip
          icon="calendar-remove-outline"
          label={t('appointments.calendar.inactiveCount', { count: inactiveAppointments.length })}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet
        title={t('appointments.calendar.inactiveTitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          {inactiveAppointments.map((appointment, index) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              showsDate
              hasDivider={index < inactiveAppointments.length - 1}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
    pointerEvents: 'none',
  },
}));
