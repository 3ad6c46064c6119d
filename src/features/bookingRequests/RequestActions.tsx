import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../core/session/useNow';
import { useFormatters } from '../../core/session/useStylist';
import { Banner } from '../../ui/components/Banner';
import { Button, type ButtonProps } from '../../ui/components/Button';
import { Row } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';
import { getClientName } from '../appointments/getClientName';
import type { RequestListItem } from './bookingRequests.repository';

interface RequestActionsProps {
  item: RequestListItem;
  onChooseOtherTime: (request: BookingRequest) => void;
  onDecline: (request: BookingRequest) => void;
  onUndoDecline: (request: BookingRequest) => void;
  onSendDeclineText: (request: BookingRequest) => void;
}

interface ActionButtonProps extends Pick<ButtonProps, 'variant' | 'onPress'> {
  action:
    'accept' | 'otherTime' | 'decline' | 'undo' | 'sendText' | 'viewAppointment' | 'bookAgain';
  request: BookingRequest;
}

function ActionButton({ action, request, variant = 'secondary', onPress }: ActionButtonProps) {
  const { t } = useTranslation();
  const label = t(`today.requests.${action}`);
  return (
    <Button
      label={label}
      accessibilityLabel={t('today.requests.actionLabel', { action: label, name: request.name })}
      variant={variant}
      isSmall
      style={styles.button}
      onPress={onPress}
    />
  );
}

function PendingActions({
  item: { request, conflict },
  onChooseOtherTime,
  onDecline,
}: RequestActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  const hasPassed = request.preferredStart <= useNow();
  const isAvailable = !hasPassed && !conflict;
  const openForm = () => navigation.navigate('AppointmentEdit', { bookingRequestId: request.id });

  return (
    <>
      {hasPassed && (
        <Banner tone="warning" icon="clock-alert-outline" title={t('today.requests.passed')} />
      )}
      {!hasPassed && conflict && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={t('today.requests.taken')}
          message={t('appointments.conflict.message', {
            name: getClientName(conflict),
            timeRange: formatTimeRange(conflict.start, conflict.durationMin),
          })}
        />
      )}
      <Row gap="xs" style={styles.buttons}>
        <ActionButton action="decline" request={request} onPress={() => onDecline(request)} />
        <ActionButton
          action="otherTime"
          request={request}
          variant={isAvailable ? 'secondary' : 'primary'}
          onPress={() => onChooseOtherTime(request)}
        />
        {isAvailable && (
          <ActionButton action="accept" request={request} variant="primary" onPress={openForm} />
        )}
      </Row>
    </>
  );
}

function AcceptedActions({ item: { request, appointment } }: RequestActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {!appointment && (
        <Banner
          tone="warning"
          icon="calendar-remove-outline"
          message={t('today.requests.appointmentDeleted')}
        />
      )}
      <Row>
        {appointment ? (
          <ActionButton
            action="viewAppointment"
            request={request}
            onPress={() =>
              navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
            }
          />
        ) : (
          <ActionButton
            action="bookAgain"
            request={request}
            onPress={() => navigation.navigate('AppointmentEdit', { bookingRequestId: request.id })}
          />
        )}
      </Row>
    </>
  );
}

export function RequestActions(props: RequestActionsProps) {
  const { request } = props.item;
  if (request.status === 'pending') return <PendingActions {...props} />;
  if (request.status === 'accepted') return <AcceptedActions {...props} />;
  return (
    <Row gap="xs" style={styles.buttons}>
      <ActionButton action="undo" request={request} onPress={() => props.onUndoDecline(request)} />
      <ActionButton
        action="sendText"
        request={request}
        onPress={() => props.onSendDeclineText(request)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
