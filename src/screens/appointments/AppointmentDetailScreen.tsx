import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { AppointmentActionSheet } from '../../features/appointments/detail/AppointmentActionSheet';
import {
  SecondaryButtons,
  StatusButton,
} from '../../features/appointments/detail/AppointmentButtons';
import { AppointmentClientRow } from '../../features/appointments/detail/AppointmentClientRow';
import { AppointmentSummaryCard } from '../../features/appointments/detail/AppointmentSummaryCard';
import { DetailOverlapBanner } from '../../features/appointments/detail/DetailOverlapBanner';
import { useAppointmentDetail } from '../../features/appointments/detail/useAppointmentDetail';
import { useAppointmentUpdate } from '../../features/appointments/useAppointmentUpdate';
import { AcceptedReplyCard } from '../../features/bookingRequests/AcceptedReplyCard';
import { ClientBriefing } from '../../features/clientBriefing/ClientBriefing';
import { AllergyBanner } from '../../features/clients/AllergyBanner';
import { createConfirmationText } from '../../features/messages/confirmationText';
import { SendCancellationButton } from '../../features/messages/SendCancellationButton';
import { SendConfirmationButton } from '../../features/messages/SendConfirmationButton';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { IconButton } from '../../ui/components/IconButton';
import { Header } from '../../ui/layout/Header';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Screen } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';

export function AppointmentDetailScreen({ route }: ScreenProps<'AppointmentDetail'>) {
  const { t } = useTranslation();
  const stylist = useStylist();
  const now = useNow();
  const today = useToday();
  const detail = useAppointmentDetail(route.params.appointmentId);
  const { applyUpdate, conflictSheet } = useAppointmentUpdate();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isFocused = useIsFocused();
  // After a delete the screen slides away, and must not announce a missing record meanwhile.
  if (!detail) return <RecordFallbackScreen isLoading={detail === undefined || !isFocused} />;

  const { appointment, overlap } = detail;
  const unansweredRequest = appointment.start > now ? detail.unansweredRequest : null;
  const { client } = appointment;
  const isBooked = appointment.status === 'booked';
  const confirmationText = createConfirmationText(stylist, appointment, unansweredRequest);
  const isOnLaterDate = toLocalDate(appointment.start, stylist.timeZone) > today;
  const isConfirmationPrimary = isBooked && (isOnLaterDate || unansweredRequest !== null);

  const menuButton = (
    <IconButton
      icon="dots-horizontal"
      label={t('common.moreActions')}
      onPress={() => setIsMenuVisible(true)}
    />
  );
  return (
    <Screen
      header={<Header title={t('appointments.detail.title')} action={menuButton} />}
      footer={
        isConfirmationPrimary ? (
          <SendConfirmationButton appointment={appointment} text={confirmationText} isPrimary />
        ) : (
          <StatusButton
            detail={detail}
            onRestore={() => applyUpdate(appointment, { status: 'booked' })}
          />
        )
      }
    >
      <AllergyBanner client={client} />
      {overlap && <DetailOverlapBanner overlap={overlap} />}
      {unansweredRequest && confirmationText && (
        <AcceptedReplyCard name={unansweredRequest.name} body={confirmationText.body} />
      )}
      <Column>
        {client && <AppointmentClientRow client={client} />}
        <AppointmentSummaryCard detail={detail} />
        <SecondaryButtons appointment={appointment} hasCheckOut={isConfirmationPrimary} />
        {isBooked && !isConfirmationPrimary && (
          <SendConfirmationButton appointment={appointment} text={confirmationText} />
        )}
        {appointment.status === 'cancelled' && client && (
          <SendCancellationButton start={appointment.start} client={client} />
        )}
      </Column>
      <ClientBriefing clientId={appointment.clientId} />
      <AppointmentActionSheet
        detail={detail}
        isOnLaterDate={isOnLaterDate}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onChangeStatus={status => applyUpdate(appointment, { status })}
      />
      {conflictSheet}
    </Screen>
  );
}
