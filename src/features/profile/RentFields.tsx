import { RENT_PERIODS } from '@foilio/domain/entities/money';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { AmountField } from '../money/AmountField';
import type { SetupFormInput } from './profileForm';

export function RentFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SetupFormInput>();
  const currency = useWatch({ control, name: 'currency' });
  const { field: period } = useController({ control, name: 'rent.period' });
  return (
    <>
      <AmountField
        control={control}
        name="rent.amountCents"
        currency={currency}
        label={t('account.setup.rentAmount')}
        hint={t('account.setup.rentHint')}
      />
      <ChoiceField
        label={t('account.setup.rentPeriod')}
        options={RENT_PERIODS.map(value => ({
          value,
          label: t(`account.setup.rentPeriods.${value}`),
        }))}
        value={period.value}
        onChange={period.onChange}
      />
    </>
  );
}
