import type { Service } from '@foilio/domain/entities/scheduling';
import { pickTiming } from '@foilio/domain/scheduling/processingGap';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { FormTextField } from '../../../ui/forms/FormTextField';
import type { AppointmentFormState } from './appointmentFormSchema';

interface ServiceFieldProps {
  form: AppointmentFormState;
  services: readonly Service[];
}

/** Chips for the service menu, and free text for anything else. */
export function ServiceField({ form: { control, setValue }, services }: ServiceFieldProps) {
  const { t } = useTranslation();
  const [serviceId, serviceName] = useWatch({ control, name: ['serviceId', 'service'] });
  const selectedService = services.find(service => service.id === serviceId);
  const [initialServiceId] = useState(serviceId);
  const [isCustom, setIsCustom] = useState(!selectedService && serviceName !== '');

  function chooseService(service: Service | null): void {
    setIsCustom(service === null);
    if (service === (selectedService ?? null)) return;
    setValue('serviceId', service?.id ?? null, { shouldDirty: true });
    setValue('service', service?.name ?? '', { shouldDirty: true });
    if (service) setValue('timing', pickTiming(service), { shouldDirty: true });
  }

  // The prefilled service comes first, so that it is visible without scrolling.
  const options = [
    ...services.filter(service => service.id === initialServiceId),
    ...services.filter(service => service.id !== initialServiceId),
  ].map(service => ({ value: service.id, label: service.name }));
  const hasMenu = services.length > 0;

  return (
    <>
      {hasMenu && (
        <ChoiceField
          label={t('appointments.form.service')}
          isScrollable
          options={[...options, { value: 'custom', label: t('appointments.form.otherService') }]}
          value={isCustom ? 'custom' : selectedService?.id}
          onChange={id => chooseService(services.find(service => service.id === id) ?? null)}
        />
      )}
      {(isCustom || !hasMenu) && (
        <FormTextField
          control={control}
          name="service"
          label={t(hasMenu ? 'appointments.form.serviceName' : 'appointments.form.service')}
          placeholder={t('appointments.form.servicePlaceholder')}
          returnKeyType="done"
        />
      )}
    </>
  );
}
