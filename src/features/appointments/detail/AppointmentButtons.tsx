import type { Appointment } from '@foilio/domain/entities/scheduling';
import { isActiveAppointment } from '@foilio/domain/scheduling/conflicts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppointmentEditParams } from '../../../navigation/routes/appointments.routes';
import { Button } from '../../../ui/components/Button';
import { Row } from '../../../ui/layout/Stacks';
import { spacing } from '../../../ui/tokens';
import type { AppointmentDetail } from './loadAppointmentDetail';

interface StatusButtonProps {
  detail: AppointmentDetail;
  onRestore: () => void;
}

/** The next step for the appointment's status. */
export function StatusButton({ detail: { appointment, visitId }, onRestore }: StatusButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (visitId) {
    return (
      <Button
        label={t('appointments.detail.viewVisit')}
        icon="receipt-text-outline"
        onPress={() => navigation.navigate('VisitLog', { visitId })}
      />
    );
  }
  if (isActiveAppointment(appointment)) {
    return (
      <Button
        label={t('appointments.detail.checkOut')}
        icon="check"
        onPress={() => navigation.navigate('VisitLog', { appointmentId: appointment.id })}
      />
    );
  }
  return <Button label={t('appointments.detail.restore')} icon="restore" onPress={onRestore} />;
}

interface SecondaryButtonsProps {
  appointment: Appointment;
  hasCheckOut: boolean;
}

export function SecondaryButtons({ appointment, hasCheckOut }: SecondaryButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: appointmentId, clientId } = appointment;
  const buttonProps = { variant: 'secondary', isSmall: true, style: styles.button } as const;
  const openForm = (params: AppointmentEditParams) =>
    navigation.navigate('AppointmentEdit', params);

  return (
    <Row align="stretch" style={styles.row}>
      <Button
        {...buttonProps}
        label={t('common.edit')}
        icon="pencil-outline"
        onPress={() => openForm({ appointmentId })}
      />
      <Button
        {...buttonProps}
        label={t('appointments.detail.rebook')}
        icon="calendar-refresh-outline"
        onPress={() => openForm({ clientId, isRebook: true, sourceAppointmentId: appointmentId })}
      />
      {hasCheckOut && (
        <Button
          {...buttonProps}
          label={t('appointments.detail.checkOut')}
          icon="check"
          onPress={() => navigation.navigate('VisitLog', { appointmentId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
