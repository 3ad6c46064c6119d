import { codeRequestSchema } from '@foilio/domain/api/account';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getApiErrorCode } from '../../core/api/apiClient';
import { useZodForm } from '../../core/forms/useZodForm';
import { PhotoCollage } from '../../features/signIn/PhotoCollage';
import { SessionEndBanner } from '../../features/signIn/SessionEndBanner';
import { SignInErrorBanner } from '../../features/signIn/SignInErrorBanner';
import { SocialSignInButtons } from '../../features/signIn/SocialSignInButtons';
import { useRequestCode } from '../../features/signIn/useSignIn';
import type { OnboardingScreenProps } from '../../navigation/routes/onboarding.routes';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { Wordmark } from '../../ui/components/Wordmark';
import { FormTextField } from '../../ui/forms/FormTextField';
import { HeroScreen } from '../../ui/layout/HeroScreen';

const HERO_HEIGHT_RATIO = 0.45;

export function SignInScreen({ navigation }: OnboardingScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const form = useZodForm(codeRequestSchema, { email: '' });
  const requestCode = useRequestCode();

  const submit = form.handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) }),
  );
  const openCodeEntry = form.handleSubmit(({ email }) =>
    navigation.navigate('SignInCode', { email }),
  );

  return (
    <HeroScreen
      heroMinHeight={height * HERO_HEIGHT_RATIO}
      heroBackground={<PhotoCollage />}
      hero={
        <>
          <Wordmark />
          <Text color="onHeroMuted">{t('account.signIn.tagline')}</Text>
        </>
      }
    >
      <SessionEndBanner />
      <FormTextField
        control={form.control}
        name="email"
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => !requestCode.isPending && submit()}
      />
      <SignInErrorBanner error={requestCode.error} onRetry={submit} />
      {getApiErrorCode(requestCode.error) === 'too_many_codes' && (
        <TextButton label={t('account.signIn.enterCode')} onPress={openCodeEntry} />
      )}
      <Button
        label={t('account.signIn.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submit}
      />
      <SocialSignInButtons />
    </HeroScreen>
  );
}
