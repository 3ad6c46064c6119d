import type { SignInResponse } from '@foilio/domain/api/account';
import { RENT_PERIODS } from '@foilio/domain/entities/money';
import { DEFAULT_THEME_ID, getTheme, THEMES } from '@foilio/domain/themes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { z } from 'zod';
import { ApiError, getApiErrorCode } from '../../core/api/apiClient';
import { useDevice } from '../../core/device/DeviceServices';
import { createAmountInputSchema } from '../../core/forms/inputSchemas';
import { useZodForm } from '../../core/forms/useZodForm';
import { clearCredentials } from '../../features/account/credentials';
import { LogoField } from '../../features/logo/LogoField';
import { AmountField } from '../../features/money/AmountField';
import { BrandPreview } from '../../features/profile/BrandPreview';
import { NameFields } from '../../features/profile/NameFields';
import { completeBusinessSetup } from '../../features/profile/profile.service';
import { profileFormSchema } from '../../features/profile/profileForm';
import { RegionFields } from '../../features/profile/RegionFields';
import { SignInErrorBanner } from '../../features/signIn/SignInErrorBanner';
import { ThemeSwatch } from '../../features/themes/ThemeSwatch';
import { Button } from '../../ui/components/Button';
import { ChipRow } from '../../ui/components/ChipRow';
import { Section } from '../../ui/components/Section';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { Field } from '../../ui/forms/Field';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { ThemeContext } from '../../ui/theme';

const SWATCH_WIDTH = 84;

function createSetupSchema(decimalSeparator: string) {
  return profileFormSchema.extend({
    themeId: z.int(),
    rentAmount: createAmountInputSchema(decimalSeparator),
    rentPeriod: z.enum(RENT_PERIODS),
  });
}

export function BusinessSetupScreen({ credentials }: { credentials: SignInResponse }) {
  const { t } = useTranslation();
  const device = useDevice();
  const [{ decimalSeparator, ...locale }] = useState(() => device.getLocaleSettings());
  const form = useZodForm(createSetupSchema(decimalSeparator), {
    ...locale,
    businessName: '',
    handle: '',
    logoUri: null,
    themeId: DEFAULT_THEME_ID,
    rentAmount: '',
    rentPeriod: 'month',
  });
  const { control, setValue } = form;
  const [businessName, handle, logoUri, themeId, currency, rentPeriod] = useWatch({
    control,
    name: ['businessName', 'handle', 'logoUri', 'themeId', 'currency', 'rentPeriod'],
  });
  const theme = getTheme(themeId);

  const completeSetup = useMutation({
    mutationFn: ({
      rentAmount,
      rentPeriod: period,
      ...profile
    }: z.output<ReturnType<typeof createSetupSchema>>) =>
      completeBusinessSetup(device, credentials, profile, { amountCents: rentAmount ?? 0, period }),
    meta: { handlesError: true },
    async onError(error) {
      if (getApiErrorCode(error) === 'handle_taken')
        form.setError(
          'handle',
          { message: t('account.profile.handleTaken') },
          { shouldFocus: true },
        );
      if (error instanceof ApiError && error.status === 401) await clearCredentials(device);
    },
  });
  const submit = form.handleSubmit(values => completeSetup.mutate(values));

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.setup.leaveTitle'),
      message: t('common.discard.message'),
      confirmLabel: t('account.settings.signOut.label'),
    });
    if (isConfirmed) await clearCredentials(device);
  }

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <FormProvider {...form}>
        <Screen
          header={
            <Header title={t('account.setup.title')} backIcon="close" onBack={confirmSignOut} />
          }
          footer={
            <>
              {getApiErrorCode(completeSetup.error) !== 'handle_taken' && (
                <SignInErrorBanner error={completeSetup.error} onRetry={submit} />
              )}
              <Button
                label={t('account.setup.submit')}
                isLoading={completeSetup.isPending}
                onPress={submit}
              />
            </>
          }
        >
          <BrandPreview businessName={businessName} handle={handle} logoUri={logoUri} />
          <NameFields />
          <Field label={t('account.setup.theme')}>
            <ChipRow isScrollable>
              {THEMES.map(option => (
                <ThemeSwatch
                  key={option.id}
                  theme={option}
                  width={SWATCH_WIDTH}
                  isSelected={option === theme}
                  onPress={() => setValue('themeId', option.id)}
                />
              ))}
            </ChipRow>
          </Field>
          <LogoField
            businessName={businessName}
            uri={logoUri}
            onChange={uri => setValue('logoUri', uri)}
          />
          <Section title={t('account.profile.regionSection')} />
          <RegionFields />
          <Section title={t('account.setup.rentSection')} />
          <AmountField
            control={control}
            name="rentAmount"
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
            value={rentPeriod}
            onChange={period => setValue('rentPeriod', period)}
          />
        </Screen>
      </FormProvider>
    </ThemeContext>
  );
}
