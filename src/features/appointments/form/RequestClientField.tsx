import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { Touchable } from '../../../ui/components/Touchable';
import { Field } from '../../../ui/forms/Field';
import { AllergyBadge } from '../../clients/AllergyBadge';
import { ClientPickerField } from '../../clients/ClientPickerField';
import type { ClientSummary } from '../../clients/clientSummary';
import type { AppointmentFormState } from './appointmentFormSchema';

interface ClientOptionProps {
  title: string;
  trailing?: ReactNode;
  isSelected: boolean;
  hasDivider: boolean;
  onPress: () => void;
}

function ClientOption({ isSelected, onPress, ...rowProps }: ClientOptionProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        {...rowProps}
        leading={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}

interface RequestClientFieldProps {
  form: AppointmentFormState;
  visitorName: string;
  /** The clients who have the visitor's phone. */
  suggestedClients: readonly ClientSummary[];
}

/** Chooses between an existing client and adding the visitor as a new one. */
export function RequestClientField({
  form,
  visitorName,
  suggestedClients,
}: RequestClientFieldProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { errors } = useFormState({ control, name: 'clientId' });
  const [clientId, addsClient] = useWatch({ control, name: ['clientId', 'addsClient'] });
  const newClientText = t('appointments.request.newClientNamed', { name: visitorName });
  const suggestionLabel = t('appointments.request.samePhone');

  function chooseClient(chosenId: string | null): void {
    setValue('addsClient', chosenId === null, { shouldDirty: true });
    setValue('clientId', chosenId, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <ClientPickerField
        label={t('appointments.form.client')}
        clientId={clientId}
        placeholder={addsClient ? newClientText : undefined}
        error={errors.clientId?.message}
        isOptional
        onChange={chooseClient}
      />
      {suggestedClients.length > 0 && (
        <Field label={suggestionLabel}>
          <Card variant="list">
            <View role="radiogroup" aria-label={suggestionLabel}>
              {suggestedClients.map(client => (
                <ClientOption
                  key={client.id}
                  title={client.name}
                  trailing={<AllergyBadge client={client} />}
                  isSelected={client.id === clientId}
                  hasDivider
                  onPress={() => chooseClient(client.id)}
                />
              ))}
              <ClientOption
                title={t('appointments.request.newClient')}
                isSelected={addsClient}
                hasDivider={false}
                onPress={() => chooseClient(null)}
              />
            </View>
          </Card>
        </Field>
      )}
    </>
  );
}
