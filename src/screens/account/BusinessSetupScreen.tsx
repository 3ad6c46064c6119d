import type { SignInResponse } from '@foilio/domain/api/account';
import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { ApiError, getApiErrorCode } from '../../core/api/apiClient';
import { useDevice } from '../../core/device/DeviceServices';
import { useZodForm } from '../../core/forms/useZodForm';
import { signOut } from '../../features/account/account.service';
import { clearCredentials } from '../../features/account/credentials';
import { LogoField } from '../../features/logo/LogoField';
import { BrandPreview } from '../../features/profile/BrandPreview';
import { NameFields } from '../../features/profile/NameFields';
import { completeBusinessSetup } from '../../features/profile/profile.service';
import { createSetupFormSchema, type SetupFormOutput } from '../../features/profile/profileForm';
import { RegionFields } from '../../features/profile/RegionFields';
import { RentFields } from '../../features/profile/RentFields';
import { SignInErrorBanner } from '../../features/signIn/SignInErrorBanner';
import { ThemeField } from '../../features/themes/ThemeField';
import { Button } from '../../ui/components/Button';
import { Section } from '../../ui/components/Section';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { ThemeContext } from '../../ui/theme';

export function BusinessSetupScreen({ credentials }: { credentials: SignInResponse }) {
  const { t } = useTranslation();
  const device = useDevice();
  const [{ decimalSeparator, ...locale }] = useState(() => device.getLocaleSettings());
  const form = useZodForm(createSetupFormSchema(decimalSeparator), {
    ...locale,
    businessName: '',
    handle: '',
    logoUri: null,
    themeId: DEFAULT_THEME_ID,
    rent: { amountCents: '', period: 'month' },
  });
  const { control, setValue } = form;
  const [businessName, handle, logoUri, themeId] = useWatch({
    control,
    name: ['businessName', 'handle', 'logoUri', 'themeId'],
  });
  const theme = getTheme(themeId);

  const completeSetup = useMutation({
    mutationFn: (values: SetupFormOutput) => completeBusinessSetup(device, credentials, values),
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
    if (isConfirmed) await signOut(device, credentials.token);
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
          <ThemeField themeId={themeId} onChange={id => setValue('themeId', id)} />
          <LogoField
            businessName={businessName}
            uri={logoUri}
            onChange={uri => setValue('logoUri', uri)}
          />
          <Section title={t('account.profile.regionSection')} />
          <RegionFields />
          <Section title={t('account.setup.rentSection')} />
          <RentFields />
        </Screen>
      </FormProvider>
    </ThemeContext>
  );
}
