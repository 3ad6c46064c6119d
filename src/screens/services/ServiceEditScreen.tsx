import type { EntityInput } from '@foilio/domain/entities/entities';
import type { Service } from '@foilio/domain/entities/scheduling';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useZodForm } from '../../core/forms/useZodForm';
import { useBaseline } from '../../core/forms/useBaseline';
import { useRecord } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { AmountField } from '../../features/money/AmountField';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import {
  createServiceFormSchema,
  getServiceFormValues,
  MAX_REBOOK_INTERVAL_WEEKS,
} from '../../features/services/serviceForm';
import { saveService } from '../../features/services/services.repository';
import { findSuggestedGap } from '../../features/services/starterServices';
import { TimingFields } from '../../features/services/TimingFields';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Card } from '../../ui/components/Card';
import { FormTextField } from '../../ui/forms/FormTextField';
import { StepperField } from '../../ui/forms/StepperField';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';

function ServiceForm({ baseline }: { baseline: Service | null }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useDevice().getLocaleSettings();
  const { control, handleSubmit, formState } = useZodForm(
    createServiceFormSchema(decimalSeparator),
    getServiceFormValues(baseline, decimalSeparator),
  );
  const name = useWatch({ control, name: 'name' });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveMutation = useWriteMutation((writer, input: EntityInput<'service'>) =>
    saveService(writer, input, baseline),
  );

  return (
    <RecordFormScreen
      title={t(baseline ? 'today.services.form.editTitle' : 'today.services.form.newTitle')}
      saveLabel={t('today.services.form.save')}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      onSave={handleSubmit(input => saveMutation.mutate(input, { onSuccess: () => leaveForm() }))}
      deletion={
        baseline && {
          label: t('today.services.form.delete'),
          confirmationTitle: t('today.services.form.deleteTitle', { name: baseline.name }),
          confirmationMessage: t('today.services.form.deleteMessage'),
          write: writer => writer.delete('service', baseline.id),
          onDeleted: leaveForm,
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('today.services.form.name')}
        placeholder={t('today.services.form.namePlaceholder')}
        returnKeyType="next"
      />
      <AmountField
        control={control}
        name="price"
        label={t('today.services.form.price')}
        hint={t('today.services.form.priceHint')}
        placeholder=""
      />
      <Controller
        control={control}
        name="timing"
        render={({ field }) => (
          <TimingFields
            timing={field.value}
            suggestedGap={findSuggestedGap(name)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="rebookIntervalWeeks"
        render={({ field }) => (
          <StepperField
            label={t('today.services.form.rebook')}
            hint={t('today.services.form.rebookHint')}
            value={field.value}
            min={0}
            max={MAX_REBOOK_INTERVAL_WEEKS}
            step={1}
            valueText={
              field.value === 0
                ? t('today.services.form.rebookNone')
                : t('today.services.form.rebookValue', { count: field.value })
            }
            onChange={field.onChange}
          />
        )}
      />
      <Card variant="list">
        <Controller
          control={control}
          name="isPublic"
          render={({ field }) => (
            <SwitchRow
              label={t('today.services.form.isPublic')}
              description={t('today.services.form.isPublicDescription')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </RecordFormScreen>
  );
}

export function ServiceEditScreen({ route }: ScreenProps<'ServiceEdit'>) {
  const serviceId = route.params?.serviceId;
  const baseline = useBaseline(useRecord('service', serviceId));
  if (serviceId && !baseline) return <RecordFallbackScreen isLoading={baseline === undefined} />;
  return <ServiceForm baseline={baseline ?? null} />;
}
