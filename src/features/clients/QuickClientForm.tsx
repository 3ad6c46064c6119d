import { nameSchema } from '@foilio/domain/entities/fields';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createPhoneInputSchema } from '../../core/forms/inputSchemas';
import { useZodForm } from '../../core/forms/useZodForm';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useStylist } from '../../core/session/useStylist';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { TextButton } from '../../ui/components/TextButton';
import { FormTextField } from '../../ui/forms/FormTextField';
import { toNameOrPhone } from './clientForm';
import { PhoneMatchNotice } from './PhoneMatchNotice';
import { SectionPlaceholder } from './SectionPlaceholder';

interface QuickClientFormProps {
  searchText: string;
  onChoose: (clientId: string) => void;
  onCancel: () => void;
}

/** Adds a client by name and phone, inside the client picker. */
export function QuickClientForm({ searchText, onChoose, onCancel }: QuickClientFormProps) {
  const { t } = useTranslation();
  const { country } = useStylist();
  const { control, handleSubmit, watch, formState } = useZodForm(
    z.object({ name: nameSchema, phone: createPhoneInputSchema(country) }),
    toNameOrPhone(searchText),
  );
  const creation = useWriteMutation((writer, fields: { name: string; phone: string | null }) =>
    writer.create('client', fields),
  );
  const submitForm = handleSubmit(fields =>
    creation.mutate(fields, { onSuccess: client => onChoose(client.id) }),
  );

  return (
    <>
      <SectionPlaceholder icon="account-plus-outline" message={t('clients.picker.newClientHint')} />
      <FormTextField
        control={control}
        name="name"
        label={t('clients.form.name')}
        placeholder={t('clients.form.namePlaceholder')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('clients.form.phone')}
        keyboardType="phone-pad"
      />
      <PhoneMatchNotice phoneText={watch('phone')} onPressClient={onChoose} />
      {/* The sheet covers the toast that reports a failed write. */}
      {creation.isError && (
        <Banner tone="danger" icon="alert-circle" message={t('common.errors.generic')} />
      )}
      <Button
        label={t('clients.picker.addClient')}
        isDisabled={formState.isSubmitting || creation.isPending || creation.isSuccess}
        onPress={submitForm}
      />
      <TextButton label={t('clients.picker.backToSearch')} onPress={onCancel} />
    </>
  );
}
