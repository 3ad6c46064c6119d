import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { FormTextField } from '../../ui/forms/FormTextField';
import { getPublicPageUrl } from '../shareLink/publicPageUrl';
import { suggestHandle, type ProfileFormInput } from './profileForm';

/** The business name and handle. For a new account, the handle follows the name until edited. */
export function NameFields() {
  const { t } = useTranslation();
  const { serverUrl } = useDevice().configuration;
  const { control, setValue, formState } = useFormContext<ProfileFormInput>();
  const [businessName, handle] = useWatch({ control, name: ['businessName', 'handle'] });
  const { defaultValues, isSubmitted } = formState;
  const savedHandle = defaultValues?.handle;

  function followName(name: string): void {
    if (savedHandle || handle !== suggestHandle(businessName)) return;
    setValue('handle', suggestHandle(name), { shouldValidate: isSubmitted });
  }

  const linkHint = t('account.profile.handleHint', {
    url: getPublicPageUrl(serverUrl, handle).replace(/^https?:\/\//, ''),
  });
  return (
    <>
      <FormTextField
        control={control}
        name="businessName"
        label={t('account.profile.businessName')}
        placeholder={t('account.profile.businessNamePlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        onChangeText={followName}
      />
      <FormTextField
        control={control}
        name="handle"
        label={t('account.profile.handle')}
        prefix="@"
        hint={
          savedHandle && handle !== savedHandle ? t('account.profile.handleChangeHint') : linkHint
        }
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={text =>
          setValue('handle', text.toLowerCase().replaceAll(' ', '-'), {
            shouldValidate: isSubmitted,
          })
        }
      />
    </>
  );
}
