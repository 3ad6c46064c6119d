import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/forms/FormTextField';
import type { ClientFormControl } from './clientForm';
import { PhoneMatchNotice } from './PhoneMatchNotice';

interface ContactFieldsProps {
  control: ClientFormControl;
  /** Undefined for a new client. */
  clientId: string | undefined;
  /** Receives the id of another client who has the typed phone number. */
  onPressPhoneMatch: (clientId: string) => void;
}

export function ContactFields({ control, clientId, onPressPhoneMatch }: ContactFieldsProps) {
  const { t } = useTranslation();
  const phoneText = useWatch({ control, name: 'phone' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('clients.form.name')}
        placeholder={t('clients.form.namePlaceholder')}
        autoFocus={!clientId}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('clients.form.phone')}
        keyboardType="phone-pad"
        returnKeyType="next"
      />
      <PhoneMatchNotice
        phoneText={phoneText}
        excludedClientId={clientId}
        onPressClient={onPressPhoneMatch}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('clients.form.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
