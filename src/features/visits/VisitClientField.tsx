import type { Appointment } from '@foilio/domain/entities/scheduling';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../core/session/useStylist';
import { ClientHeading } from '../clients/ClientHeading';
import { ClientPickerField } from '../clients/ClientPickerField';
import { useClientSummary } from '../clients/useClientSummary';
import type { VisitForm } from './visitForm';

interface VisitClientFieldProps {
  form: VisitForm;
  /** Set for a check-out, whose client cannot change. */
  appointment: Appointment | null;
}

export function VisitClientField({
  form: { control, setValue },
  appointment,
}: VisitClientFieldProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const clientId = useWatch({ control, name: 'clientId' });
  const client = useClientSummary(clientId);

  function changeClient(chosenClientId: string | null): void {
    if (chosenClientId === clientId) return;
    setValue('clientId', chosenClientId, { shouldDirty: true });
    setValue('formulaId', null);
    setValue('postIds', []);
  }

  if (appointment) {
    return client && <ClientHeading client={client} subtitle={formatDateTime(appointment.start)} />;
  }
  return (
    <ClientPickerField
      label={t('clients.visits.form.client')}
      placeholder={t('common.walkIn')}
      clientId={clientId}
      isOptional
      canAddClient
      onChange={changeClient}
    />
  );
}
