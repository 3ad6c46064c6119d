import { MIN_DURATION_MIN } from '@foilio/domain/entities/scheduling';
import { getProcessingRange } from '@foilio/domain/scheduling/conflicts';
import { getFirstName } from '@foilio/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../core/session/useStylist';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import type { AppointmentWithClient } from '../../appointments/appointments.repository';
import { getClientName } from '../../appointments/getClientName';
import { GRID_FONT_SIZE_MULTIPLIER } from '../DayCell';
import { NESTED_INSET } from './dayLayout';

interface ProcessingGapButtonProps {
  appointment: AppointmentWithClient;
  top: number;
  height: number;
  /** False when the appointment's own text reaches into the gap. */
  hasLabel: boolean;
  onLongPress: () => void;
  delayLongPress: number;
}

/** Books another client into the gap. Renders nothing when no appointment is short enough. */
export function ProcessingGapButton({
  appointment,
  top,
  height,
  hasLabel,
  ...pressProps
}: ProcessingGapButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const start = getProcessingRange(appointment)?.start;
  const durationMin = appointment.processingDurationMin ?? 0;
  if (!start || durationMin < MIN_DURATION_MIN) return null;
  return (
    <Touchable
      {...pressProps}
      aria-label={t('appointments.calendar.bookGap', {
        time: formatTime(start),
        name: getFirstName(getClientName(appointment)),
      })}
      onPress={() => navigation.navigate('AppointmentEdit', { start, durationMin })}
      style={[styles.button, { top, height }]}
    >
      {hasLabel && (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_FONT_SIZE_MULTIPLIER}
          style={styles.label}
        >
          {t('appointments.calendar.processing')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
  label: { width: `${NESTED_INSET * 100}%`, paddingLeft: 13, fontSize: 12 },
});
