import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { SelectField } from '../../ui/forms/SelectField';
import type { ProfileFormInput } from './profileForm';
import { listCountryOptions, listCurrencyOptions, listTimeZoneOptions } from './regionOptions';

const OPTION_LISTS = {
  country: listCountryOptions,
  currency: listCurrencyOptions,
  timeZone: listTimeZoneOptions,
};

function RegionSelectField({ name, hint }: { name: keyof typeof OPTION_LISTS; hint?: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormInput, typeof name>({ name });
  const country = useWatch<ProfileFormInput, 'country'>({ name: 'country' });
  return (
    <SelectField
      label={t(`account.profile.${name}`)}
      options={OPTION_LISTS[name](field.value, country)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      hint={hint}
    />
  );
}

export function RegionFields({ currencyHint }: { currencyHint?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <RegionSelectField name="country" />
      <RegionSelectField name="currency" hint={currencyHint} />
      <RegionSelectField name="timeZone" hint={t('account.profile.timeZoneHint')} />
    </>
  );
}

export function CalendarFormatFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormInput>();
  const clock = useController({ control, name: 'uses24HourClock' }).field;
  const weekStart = useController({ control, name: 'weekStartsOn' }).field;
  return (
    <>
      <ChoiceField
        label={t('account.profile.clock')}
        options={[
          { value: false, label: t('account.profile.clock12') },
          { value: true, label: t('account.profile.clock24') },
        ]}
        value={clock.value}
        onChange={clock.onChange}
      />
      <ChoiceField
        label={t('account.profile.weekStart')}
        options={[
          { value: 6, label: t('account.profile.weekdays.saturday') },
          { value: 0, label: t('account.profile.weekdays.sunday') },
          { value: 1, label: t('account.profile.weekdays.monday') },
        ]}
        value={weekStart.value}
        onChange={weekStart.onChange}
      />
    </>
  );
}
