import type { Service } from '@foilio/domain/entities/scheduling';
import { formatAmountInput } from '@foilio/domain/parseAmount';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { FormTextField } from '../../ui/forms/FormTextField';
import { Column } from '../../ui/layout/Stacks';
import { FormDateField } from '../money/FormDateField';
import { useServices } from '../services/useServices';
import type { VisitForm } from './visitForm';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface VisitServiceFieldsProps {
  form: VisitForm;
  decimalSeparator: string;
}

export function VisitServiceFields({ form, decimalSeparator }: VisitServiceFieldsProps) {
  const { t } = useTranslation();
  const { control, formState, setValue } = form;
  // The prefilled service comes first, so that its chip is in view.
  const isPrefilled = ({ name }: Service) => name === formState.defaultValues?.service;
  const services = [...(useServices() ?? [])].sort(
    (left, right) => Number(isPrefilled(right)) - Number(isPrefilled(left)),
  );
  const serviceName = useWatch({ control, name: 'service' });

  function chooseService({ name, priceCents }: Service): void {
    setValue('service', name, SET_OPTIONS);
    if (priceCents === null) return;
    setValue('priceChargedCents', formatAmountInput(priceCents, decimalSeparator), SET_OPTIONS);
  }

  return (
    <>
      <Column gap="xs">
        <FormTextField
          control={control}
          name="service"
          label={t('clients.visits.form.service')}
          placeholder={t('clients.visits.form.servicePlaceholder')}
          returnKeyType="next"
        />
        {services.length > 0 && (
          <ChipRow isScrollable>
            {services.map(service => (
              <Chip
                key={service.id}
                role="radio"
                label={service.name}
                isSelected={service.name === serviceName}
                onPress={() => chooseService(service)}
              />
            ))}
          </ChipRow>
        )}
      </Column>
      <FormDateField control={control} name="date" label={t('clients.visits.form.date')} />
    </>
  );
}
