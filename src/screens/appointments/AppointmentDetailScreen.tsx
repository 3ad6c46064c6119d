import { isActiveAppointment } from '@foilio/domain/scheduling/conflicts';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { AppointmentActionSheet } from '../../features/appointments/detail/AppointmentActionSheet';
import { AppointmentClientCard } from '../../features/appointments/detail/AppointmentClientCard';
import { AppointmentSummaryCard } from '../../features/appointments/detail/AppointmentSummaryCard';
import { useAppointmentDetail } from '../../features/appointments/detail/useAppointmentDetail';
import { getClientName } from '../../features/appointments/getClientName';
import { useAppointmentUpdate } from '../../features/appointments/useAppointmentUpdate';
import { AllergyBanner } from '../../features/clients/AllergyBanner';
import { LastFormulaSheet } from '../../features/formulas/LastFormulaSheet';
import { SendConfirmationButton } from '../../features/messages/SendConfirmationButton';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { Button, type ButtonProps } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Screen } from '../../ui/layout/Screen';
import { Row } from '../../ui/layout/Stacks';

export function AppointmentDetailScreen({ route, navigation }: ScreenProps<'AppointmentDetail'>) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { timeZone } = useStylist();
  const today = useToday();
  const { appointmentId } = route.params;
  const detail = useAppointmentDetail(appointmentId);
  const { applyUpdate, conflictSheet } = useAppointmentUpdate();
  const [openSheet, setOpenSheet] = useState<'actions' | 'formula' | null>(null);
  const isFocused = useIsFocused();
  // After a delete the screen slides away, and must not announce a missing record meanwhile.
  if (!detail) return <RecordFallbackScreen isLoading={detail === undefined || !isFocused} />;

  const { appointment, visitId, overlap } = detail;
  const { client, clientId } = appointment;
  const isBooked = appointment.status === 'booked';
  // Before the day of the appointment, the next step is the text and not the check-out.
  const isConfirmationPrimary =
    isBooked && Boolean(client?.phone) && toLocalDate(appointment.start, timeZone) > today;

  function getStatusAction(): ButtonProps {
    if (visitId) {
      return {
        label: t('appointments.detail.viewVisit'),
        icon: 'receipt-text-outline',
        onPress: () => navigation.push('VisitLog', { visitId }),
      };
    }
    if (isActiveAppointment(appointment)) {
      return {
        label: t('appointments.detail.checkOut'),
        icon: 'check',
        onPress: () => navigation.push('VisitLog', { appointmentId }),
      };
    }
    return {
      label: t('appointments.detail.restore'),
      icon: 'restore',
      onPress: () => applyUpdate(appointment, { status: 'booked' }),
    };
  }

  return (
    <Screen
      header={
        <Header
          title={t('appointments.detail.title')}
          action={
            <IconButton
              icon="dots-horizontal"
              label={t('common.moreActions')}
              onPress={() => setOpenSheet('actions')}
            />
          }
        />
      }
      footer={
        isConfirmationPrimary ? (
          <SendConfirmationButton appointment={appointment} client={client} variant="primary" />
        ) : (
          <Button {...getStatusAction()} />
        )
      }
    >
      <AllergyBanner client={client} />
      {overlap && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={t('appointments.detail.overlapTitle')}
          message={t('appointments.detail.overlapMessage', {
            name: getClientName(overlap),
            timeRange: formatTimeRange(overlap.start, overlap.durationMin),
          })}
          onPress={() => navigation.push('AppointmentDetail', { appointmentId: overlap.id })}
        />
      )}
      {client && <AppointmentClientCard client={client} />}
      <AppointmentSummaryCard appointment={appointment} />
      {isBooked && !isConfirmationPrimary && (
        <SendConfirmationButton appointment={appointment} client={client} />
      )}
      {appointment.note ? (
        <Card>
          <Text variant="overline" color="textMuted">
            {t('appointments.form.note')}
          </Text>
          <Text selectable>{appointment.note}</Text>
        </Card>
      ) : null}
      <Row align="stretch">
        <Button
          label={t('common.edit')}
          icon="pencil-outline"
          variant="secondary"
          isFlexible
          onPress={() => navigation.push('AppointmentEdit', { appointmentId })}
        />
        <Button
          label={t('appointments.detail.rebook')}
          icon="calendar-refresh-outline"
          variant="secondary"
          isFlexible
          onPress={() =>
            navigation.push('AppointmentEdit', {
              clientId,
              isRebook: true,
              sourceAppointmentId: appointmentId,
            })
          }
        />
      </Row>
      <Button
        label={t('appointments.detail.lastFormula')}
        icon="flask-outline"
        variant="secondary"
        onPress={() => setOpenSheet('formula')}
      />
      {isConfirmationPrimary && <Button {...getStatusAction()} variant="secondary" />}
      <LastFormulaSheet
        clientId={clientId}
        isVisible={openSheet === 'formula'}
        onClose={() => setOpenSheet(null)}
      />
      <AppointmentActionSheet
        detail={detail}
        isVisible={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        onChangeStatus={status => applyUpdate(appointment, { status })}
      />
      {conflictSheet}
    </Screen>
  );
}
