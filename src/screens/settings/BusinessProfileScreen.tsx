import { stylistSchema } from '@foilio/domain/entities/stylist';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError, getApiErrorCode } from '../../core/api/apiClient';
import { useDevice } from '../../core/device/DeviceServices';
import { useZodForm } from '../../core/forms/useZodForm';
import { useSession } from '../../core/session/useSession';
import { useStylist } from '../../core/session/useStylist';
import { BusinessLogo } from '../../features/logo/BusinessLogo';
import { LOGO_FIELD_SIZE, LogoField } from '../../features/logo/LogoField';
import { useLogo } from '../../features/logo/useLogo';
import { NameFields } from '../../features/profile/NameFields';
import { saveProfile } from '../../features/profile/profile.service';
import { profileFormSchema } from '../../features/profile/profileForm';
import { CalendarFormatFields, RegionFields } from '../../features/profile/RegionFields';
import { useSyncStore } from '../../stores/sync.store';
import { Button } from '../../ui/components/Button';
import { Section } from '../../ui/components/Section';
import { FormTextField } from '../../ui/forms/FormTextField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { showToast } from '../../ui/overlays/toast';

const schema = profileFormSchema.extend({
  bio: stylistSchema.shape.bio.unwrap(),
  location: stylistSchema.shape.location.unwrap(),
});

export function BusinessProfileScreen() {
  const { t } = useTranslation();
  const device = useDevice();
  const session = useSession();
  const syncNow = useSyncStore(state => state.syncNow);
  const [baseline] = useState(useStylist());
  const savedLogo = useLogo();
  const form = useZodForm(schema, baseline);
  const { control } = form;
  const [businessName, logoUri, currency] = useWatch({
    control,
    name: ['businessName', 'logoUri', 'currency'],
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty || logoUri !== undefined);

  const saving = useMutation({
    /** Resolves to the message for a handle that the server did not accept. */
    async mutationFn(values: z.output<typeof schema>): Promise<string | null> {
      try {
        await saveProfile(session, device, baseline, values);
      } catch (error) {
        if (getApiErrorCode(error) === 'handle_taken') return t('account.profile.handleTaken');
        if (error instanceof ApiError && error.isTransient)
          return t('account.profile.handleOffline');
        throw error;
      }
      // A new handle reaches this device's copy through sync.
      void syncNow();
      return null;
    },
  });

  function finishSaving(handleError: string | null): void {
    if (handleError) {
      form.setError('handle', { message: handleError }, { shouldFocus: true });
      return;
    }
    showToast(t('account.profile.saved'));
    leaveForm();
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={t('account.profile.title')} backIcon="close" />}
        footer={
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={form.handleSubmit(values =>
              saving.mutate(values, { onSuccess: finishSaving }),
            )}
          />
        }
      >
        <LogoField
          businessName={businessName}
          uri={logoUri}
          currentLogo={savedLogo ? <BusinessLogo size={LOGO_FIELD_SIZE} /> : undefined}
          onChange={uri => form.setValue('logoUri', uri)}
        />
        <NameFields />
        <Section title={t('account.profile.publicSection')} />
        <FormTextField
          control={control}
          name="bio"
          label={t('account.profile.bio')}
          placeholder={t('account.profile.bioPlaceholder')}
          multiline
        />
        <FormTextField
          control={control}
          name="location"
          label={t('account.profile.location')}
          placeholder={t('account.profile.locationPlaceholder')}
          autoCapitalize="words"
        />
        <Section title={t('account.profile.regionSection')} />
        <RegionFields
          currencyHint={
            currency === baseline.currency ? undefined : t('account.profile.currencyChangeHint')
          }
        />
        <CalendarFormatFields />
      </Screen>
    </FormProvider>
  );
}
