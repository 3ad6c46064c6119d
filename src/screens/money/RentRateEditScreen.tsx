import { centsSchema, localDateSchema } from '@foilio/domain/entities/fields';
import { RENT_PERIODS, type RentRate } from '@foilio/domain/entities/money';
import { findRentRateOn, getFirstRentDate, type RentTerms } from '@foilio/domain/money/rent';
import { formatAmountInput } from '@foilio/domain/parseAmount';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDevice } from '../../core/device/DeviceServices';
import { createAmountInputSchema } from '../../core/forms/inputSchemas';
import { useBaseline } from '../../core/forms/useBaseline';
import { useZodForm } from '../../core/forms/useZodForm';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { AmountField } from '../../features/money/AmountField';
import { FormDateField } from '../../features/money/FormDateField';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import { saveRentRate } from '../../features/rent/rent.repository';
import { useRentDescriptions } from '../../features/rent/useRentDescriptions';
import { useRentRates } from '../../features/rent/useRentRates';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { showToast } from '../../ui/overlays/toast';

function createRentFormSchema(decimalSeparator: string) {
  return z
    .object({
      amount: createAmountInputSchema(decimalSeparator).pipe(centsSchema),
      period: z.enum(RENT_PERIODS),
      effectiveDate: localDateSchema,
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountCents: amount }));
}

function RentRateForm({ rate, rates }: { rate: RentRate | null; rates: RentRate[] }) {
  const { t } = useTranslation();
  const { describeRate } = useRentDescriptions();
  const { decimalSeparator } = useDevice().getLocaleSettings();
  const stylist = useStylist();
  const today = useToday();
  const isFirstRate = !rate && rates.every(({ amountCents }) => amountCents === 0);
  const { control, handleSubmit, formState, setError } = useZodForm(
    createRentFormSchema(decimalSeparator),
    {
      amount: rate ? formatAmountInput(rate.amountCents, decimalSeparator) : '',
      period: (rate ?? findRentRateOn(rates, today))?.period ?? 'month',
      effectiveDate: rate?.effectiveDate ?? (isFirstRate ? getFirstRentDate(stylist) : today),
    },
  );
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveMutation = useWriteMutation((writer, terms: RentTerms) =>
    saveRentRate(writer, terms, rate),
  );

  function closeForm(message: string): void {
    showToast(message);
    leaveForm();
  }

  function handleOutcome(outcome: 'saved' | 'duplicateDate'): void {
    if (outcome === 'saved') closeForm(t('money.rent.saved'));
    else setError('effectiveDate', { message: t('money.rent.duplicateDate') });
  }

  const newRateMode = isFirstRate ? 'first' : 'change';
  const mode = rate ? 'edit' : newRateMode;
  return (
    <RecordFormScreen
      title={t(`money.rent.form.${mode}.title`)}
      saveLabel={t('money.rent.save')}
      isSaving={saveMutation.isPending || saveMutation.data === 'saved'}
      onSave={handleSubmit(terms => saveMutation.mutate(terms, { onSuccess: handleOutcome }))}
      deletion={
        rate && {
          label: t('money.rent.delete'),
          confirmationTitle: t('money.rent.deleteTitle', { rate: describeRate(rate) }),
          confirmationMessage: t('money.rent.deleteMessage'),
          write: writer => writer.delete('rentRate', rate.id),
          onDeleted: () => closeForm(t('money.rent.deleted')),
        }
      }
    >
      <Banner tone="accent" icon="chair-rolling" message={t(`money.rent.form.${mode}.note`)} />
      <AmountField
        control={control}
        name="amount"
        label={t('money.rent.amount')}
        hint={isFirstRate ? undefined : t('money.rent.amountHint')}
        autoFocus={!rate}
      />
      <Controller
        control={control}
        name="period"
        render={({ field }) => (
          <ChoiceField
            label={t('money.rent.period')}
            options={RENT_PERIODS.map(value => ({
              value,
              label: t(`money.rent.periods.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormDateField control={control} name="effectiveDate" label={t('money.rent.effectiveDate')} />
    </RecordFormScreen>
  );
}

export function RentRateEditScreen({ route }: ScreenProps<'RentRateEdit'>) {
  const rentRateId = route.params?.rentRateId;
  const rates = useBaseline(useRentRates());
  const rate = rates?.find(({ id }) => id === rentRateId) ?? null;
  if (!rates || (rentRateId && !rate)) return <RecordFallbackScreen isLoading={!rates} />;
  return <RentRateForm rate={rate} rates={rates} />;
}
