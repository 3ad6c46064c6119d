import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClientPickerField } from '../../clients/ClientPickerField';
import type { AppointmentFormState } from './appointmentFormSchema';
import type { AppointmentDraft } from './loadAppointmentDraft';
import { RequestClientField } from './RequestClientField';
import { RequestSummary } from './RequestSummary';

export function ClientFields({
  form,
  draft,
}: {
  form: AppointmentFormState;
  draft: AppointmentDraft;
}) {
  const { t } = useTranslation();
  if (draft.mode === 'accept') {
    return (
      <>
        <RequestSummary request={draft.request} isExpired={draft.isExpired} />
        <RequestClientField
          form={form}
          visitorName={draft.request.name}
          suggestedClients={draft.suggestedClients}
        />
      </>
    );
  }
  return (
    <Controller
      control={form.control}
      name="clientId"
      render={({ field, fieldState }) => (
        <ClientPickerField
          label={t('appointments.form.client')}
          clientId={field.value}
          error={fieldState.error?.message}
          canAddClient
          onChange={field.onChange}
        />
      )}
    />
  );
}
