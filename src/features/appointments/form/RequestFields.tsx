import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { formatPhone } from '@foilio/domain/phone';
import { useTranslation } from 'react-i18next';
import { useFormatters, useStylist } from '../../../core/session/useStylist';
import { Banner } from '../../../ui/components/Banner';
import { Card } from '../../../ui/components/Card';
import { Text } from '../../../ui/components/Text';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { Column } from '../../../ui/layout/Stacks';
import { ClientPickerField } from '../../clients/ClientPickerField';
import type { ClientSummary } from '../../clients/clientSummary';

interface RequestFieldsProps {
  request: BookingRequest;
  /** The preferred start has passed. */
  isExpired: boolean;
  suggestedClients: readonly ClientSummary[];
  /** Null adds the visitor as a new client. */
  clientId: string | null;
  onChange: (clientId: string | null) => void;
}

/** The request as the visitor sent it, and the choice of the client to book it for. */
export function RequestFields({
  request,
  isExpired,
  suggestedClients,
  ...clientProps
}: RequestFieldsProps) {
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
          <Text color="onHero">{`${request.service} · ${formatDateTime(request.preferredStart)}`}</Text>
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
      <ClientPickerField
        {...clientProps}
        label={t('appointments.form.client')}
        placeholder={t('appointments.request.newClientNamed', { name: request.name })}
        isOptional
      />
      {suggestedClients.length > 0 && (
        <ChoiceField
          label={t('appointments.request.samePhone')}
          options={[
            ...suggestedClients.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('appointments.request.newClient') },
          ]}
          value={clientProps.clientId}
          onChange={clientProps.onChange}
        />
      )}
    </>
  );
}
