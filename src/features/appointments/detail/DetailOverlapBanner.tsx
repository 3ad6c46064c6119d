import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../core/session/useStylist';
import { Banner } from '../../../ui/components/Banner';
import type { AppointmentWithClient } from '../appointments.repository';
import { getClientName } from '../getClientName';

/** Names and opens the other appointment of a double booking. */
export function DetailOverlapBanner({ overlap }: { overlap: AppointmentWithClient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t('appointments.detail.overlapTitle')}
      message={t('appointments.detail.overlapMessage', {
        name: getClientName(overlap),
        timeRange: formatTimeRange(overlap.start, overlap.durationMin),
      })}
      onPress={() =>
        navigation.dispatch(StackActions.push('AppointmentDetail', { appointmentId: overlap.id }))
      }
    />
  );
}
