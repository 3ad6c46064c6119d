import type { Client } from '@foilio/domain/entities/clientBook';
import { getDateParts } from '@foilio/domain/time/localDate';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBaseline } from '../../core/forms/useBaseline';
import { useZodForm } from '../../core/forms/useZodForm';
import { useRecord } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { AllergyFields } from '../../features/clients/AllergyFields';
import { BirthdayFields } from '../../features/clients/BirthdayFields';
import {
  createClientFormSchema,
  toClientFormValues,
  toNameOrPhone,
  type ClientFormFields,
} from '../../features/clients/clientForm';
import { ClientPickerField } from '../../features/clients/ClientPickerField';
import { saveClient } from '../../features/clients/clients.repository';
import { ContactFields } from '../../features/clients/ContactFields';
import { useNotificationAccess } from '../../features/notifications/useNotificationAccess';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { FormTextField } from '../../ui/forms/FormTextField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Column } from '../../ui/layout/Stacks';

interface ClientFormProps extends ScreenProps<'ClientEdit'> {
  client: Client | null;
}

function ClientForm({ client, navigation, route }: ClientFormProps) {
  const { t } = useTranslation();
  const { country } = useStylist();
  const { requestPermission } = useNotificationAccess();
  const searchText = route.params?.searchText;
  const { control, handleSubmit, formState } = useZodForm(
    createClientFormSchema(country, getDateParts(useToday()).year),
    { ...toClientFormValues(client, country), ...(searchText && toNameOrPhone(searchText)) },
  );
  const { field: referrerId } = useController({ control, name: 'referredByClientId' });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saving = useWriteMutation((writer, fields: ClientFormFields) =>
    saveClient(writer, fields, client),
  );

  function finishSaving({ id: clientId, birthDay }: Client): void {
    if (birthDay !== null) requestPermission();
    leaveForm(client ? undefined : () => navigation.replace('ClientCard', { clientId }));
  }

  const allergySection = (
    <Section title={t('clients.form.allergies')}>
      <AllergyFields control={control} />
    </Section>
  );
  return (
    <RecordFormScreen
      title={t(client ? 'clients.form.editTitle' : 'clients.form.newTitle')}
      saveLabel={t('clients.form.save')}
      isSaving={formState.isSubmitting || saving.isPending || saving.isSuccess}
      onSave={handleSubmit(fields => saving.mutate(fields, { onSuccess: finishSaving }))}
      deletion={null}
    >
      {client?.needsAllergyReview && (
        <>
          <Banner
            tone="warning"
            icon="text-box-search-outline"
            title={t('clients.allergy.reviewHeading')}
            message={t('clients.allergy.reviewHint')}
          >
            <Text selectable>{client.notes}</Text>
          </Banner>
          {allergySection}
        </>
      )}
      <ContactFields
        control={control}
        clientId={client?.id}
        onPressPhoneMatch={clientId => navigation.push('ClientCard', { clientId })}
      />
      {!client?.needsAllergyReview && allergySection}
      <Section title={t('clients.form.birthday')}>
        <BirthdayFields control={control} />
      </Section>
      <Section title={t('clients.form.about')}>
        <Column gap="md">
          <ClientPickerField
            label={t('clients.form.referredBy')}
            placeholder={t('clients.form.referredByPlaceholder')}
            clientId={referrerId.value}
            excludedClientId={client?.id}
            isOptional
            onChange={referrerId.onChange}
          />
          <FormTextField
            control={control}
            name="notes"
            label={t('clients.form.notes')}
            placeholder={t('clients.form.notesPlaceholder')}
            autoFocus={route.params?.focusesNotes}
            multiline
          />
        </Column>
      </Section>
    </RecordFormScreen>
  );
}

export function ClientEditScreen(props: ScreenProps<'ClientEdit'>) {
  const clientId = props.route.params?.clientId;
  const client = useBaseline(useRecord('client', clientId));
  if (client === undefined || (clientId && !client)) {
    return <RecordFallbackScreen isLoading={client === undefined} />;
  }
  return <ClientForm {...props} client={client} />;
}
