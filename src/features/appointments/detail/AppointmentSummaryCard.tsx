import { formatDuration } from '@foilio/domain/formatters';
import { addMinutes } from '@foilio/domain/time/instant';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../../core/query/useLocalQuery';
import { useToday } from '../../../core/session/useNow';
import { useFormatters, useStylist } from '../../../core/session/useStylist';
import { Badge } from '../../../ui/components/Badge';
import { Card } from '../../../ui/components/Card';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Row } from '../../../ui/layout/Stacks';
import { spacing } from '../../../ui/tokens';
import { StatusBadge } from '../StatusBadge';
import type { AppointmentDetail } from './loadAppointmentDetail';

function SummaryLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color="heroAccent" />
      <Text color="onHero" style={styles.lineText}>
        {text}
      </Text>
    </Row>
  );
}

export function AppointmentSummaryCard({ detail }: { detail: AppointmentDetail }) {
  const { appointment, earlierNoShowCount } = detail;
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const { formatTimeRange, formatPrice } = useFormatters();
  const today = useToday();
  const priceCents = useRecord('service', appointment.serviceId)?.priceCents ?? null;
  const { start, durationMin, processingOffsetMin, processingDurationMin, status } = appointment;
  const date = toLocalDate(start, timeZone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const serviceParts = [
    appointment.service,
    formatDuration(durationMin),
    priceCents === null ? '' : formatPrice(priceCents),
  ];

  return (
    <Card variant="hero" style={styles.card}>
      <Text variant="overline" color="heroAccent">
        {formatLocalDate(date, isThisYear ? 'dddd, MMMM D' : 'dddd, MMMM D, YYYY')}
      </Text>
      <Text variant="title" color="onHero" style={styles.time}>
        {formatTimeRange(start, durationMin)}
      </Text>
      <SummaryLine icon="content-cut" text={serviceParts.filter(Boolean).join(' · ')} />
      {processingOffsetMin !== null && processingDurationMin !== null && (
        <SummaryLine
          icon="timer-sand"
          text={t('appointments.detail.processing', {
            timeRange: formatTimeRange(
              addMinutes(start, processingOffsetMin),
              processingDurationMin,
            ),
          })}
        />
      )}
      {appointment.note ? <SummaryLine icon="note-text-outline" text={appointment.note} /> : null}
      <Row gap="xs" style={styles.badges}>
        {status === 'booked' && appointment.confirmedStart === start ? (
          <Badge tone="success" icon="check" label={t('appointments.detail.confirmed')} />
        ) : (
          <StatusBadge status={status} />
        )}
        {appointment.seriesId !== null && (
          <Badge tone="neutral" icon="repeat" label={t('appointments.detail.repeats')} />
        )}
        {appointment.bookingRequestId !== null && (
          <Badge tone="neutral" icon="web" label={t('appointments.detail.bookedOnline')} />
        )}
        {earlierNoShowCount > 0 && (
          <Badge
            tone="warning"
            icon="account-off-outline"
            label={t('appointments.detail.noShowCount', { count: earlierNoShowCount })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
  time: { fontSize: 24, lineHeight: 30 },
  lineText: { flex: 1 },
  badges: { flexWrap: 'wrap', marginTop: 2 },
});
