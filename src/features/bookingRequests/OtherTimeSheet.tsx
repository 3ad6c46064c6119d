import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import type { Instant } from '@foilio/domain/time/instant';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useNow } from '../../core/session/useNow';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import type { AppointmentEditParams } from '../../navigation/routes/appointments.routes';
import { Button } from '../../ui/components/Button';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { Text } from '../../ui/components/Text';
import { Field } from '../../ui/forms/Field';
import { Sheet } from '../../ui/overlays/Sheet';
import { listAlternativeDays } from './alternativeSlots';

interface AlternativeSlotsProps {
  request: BookingRequest;
  onChoose: (start: Instant) => void;
}

function AlternativeSlots({ request, onChoose }: AlternativeSlotsProps) {
  const stylist = useStylist();
  const now = useNow();
  const { formatTime } = useFormatters();
  const days = useLocalQuery({
    queryKey: ['alternativeSlots', request.id, now],
    tables: ['appointment', 'service', 'stylist', 'timeOff'],
    read: database => listAlternativeDays(database, request, stylist, now),
    keepsPreviousData: true,
  });
  return days?.map(({ date, slots }) => (
    <Field key={date} label={formatLocalDate(date, 'dddd, MMMM D')}>
      <ChipRow>
        {slots.map(slot => (
          <Chip key={slot} label={formatTime(slot)} onPress={() => onChoose(slot)} />
        ))}
      </ChipRow>
    </Field>
  ));
}

interface OtherTimeSheetProps {
  request: BookingRequest;
  isVisible: boolean;
  onClose: () => void;
}

/** Lists the available slots around a request, and opens the accept form on the chosen one. */
export function OtherTimeSheet({ request, isVisible, onClose }: OtherTimeSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const formParams = useRef<AppointmentEditParams | null>(null);

  function closeAndOpenForm(start?: Instant): void {
    formParams.current = { bookingRequestId: request.id, start };
    onClose();
  }

  function openForm(): void {
    if (formParams.current) navigation.navigate('AppointmentEdit', formParams.current);
    formParams.current = null;
  }

  return (
    <Sheet
      title={t('today.requests.otherTimeSheet.title')}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={openForm}
    >
      <Text color="textMuted">
        {t('today.requests.otherTimeSheet.message', {
          name: request.name,
          service: request.service,
          dateTime: formatDateTime(request.preferredStart),
        })}
      </Text>
      <AlternativeSlots request={request} onChoose={closeAndOpenForm} />
      <Button
        label={t('today.requests.otherTimeSheet.custom')}
        icon="calendar-edit"
        variant="secondary"
        onPress={() => closeAndOpenForm()}
      />
    </Sheet>
  );
}
