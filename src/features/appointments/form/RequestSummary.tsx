import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { formatPhone } from '@foilio/domain/phone';
import { useTranslation } from 'react-i18next';
import { useFormatters, useStylist } from '../../../core/session/useStylist';
import { Banner } from '../../../ui/components/Banner';
import { Card } from '../../../ui/components/Card';
import { Text } from '../../../ui/components/Text';
import { Column } from '../../../ui/layout/Stacks';
import { mentionsAllergy } from '../../clients/mentionsAllergy';

interface RequestSummaryProps {
  request: BookingRequest;
  /** The preferred start has passed. */
  isExpired: boolean;
}

/** The request as the visitor sent it. */
export function RequestSummary({ request, isExpired }: RequestSummaryProps) {
  const { t } = useTranslation();
  const { country } = useStylist();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <Card variant="hero">
        <Text variant="overline" color="heroAccent">
          {t('appointments.request.heading')}
        </Text>
        <Text variant="title" color="onHero">
          {request.name}
        </Text>
        <Column gap="xs">
          <Text color="onHero">{`${request.service} · ${t('today.requests.originalTime', { dateTime: formatDateTime(request.preferredStart) })}`}</Text>
          <Text variant="caption" color="onHeroMuted">
            {formatPhone(request.phone, country)}
          </Text>
          {request.message ? <Text color="onHeroMuted">{`“${request.message}”`}</Text> : null}
        </Column>
      </Card>
      {isExpired && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          message={t('appointments.request.expired')}
        />
      )}
      {mentionsAllergy(request.message) && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={t('appointments.request.mentionsAllergy')}
        />
      )}
    </>
  );
}
