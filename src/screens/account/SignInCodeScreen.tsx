import { SIGN_IN_CODE_LENGTH } from '@foilio/domain/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiErrorCode } from '../../core/api/apiClient';
import { CodeInput } from '../../features/signIn/CodeInput';
import { SignInErrorBanner } from '../../features/signIn/SignInErrorBanner';
import { useRequestCode, useVerifyCode } from '../../features/signIn/useSignIn';
import type { OnboardingScreenProps } from '../../navigation/routes/onboarding.routes';
import { Button } from '../../ui/components/Button';
import { IconCircle } from '../../ui/components/IconCircle';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { showToast } from '../../ui/overlays/toast';

function getCodeErrorKey(error: Error | null) {
  const errorCode = getApiErrorCode(error);
  if (errorCode === 'code_incorrect') return 'account.code.incorrect';
  return errorCode === 'code_expired' ? 'account.code.expired' : undefined;
}

export function SignInCodeScreen({ route }: OnboardingScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  const codeErrorKey = getCodeErrorKey(verifyCode.error);

  function changeCode(nextCode: string): void {
    if (nextCode === code || verifyCode.isPending) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate(nextCode);
    else verifyCode.reset();
  }

  function resendCode(): void {
    changeCode('');
    requestCode.mutate(email, { onSuccess: () => showToast(t('account.code.resent')) });
  }

  return (
    <Screen
      header={<Header title="" />}
      footer={
        <Button
          label={t('account.code.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      }
    >
      <IconCircle icon="email-outline" size={56} />
      <Text variant="display" role="heading">
        {t('account.code.title')}
      </Text>
      <Text color="textMuted">{t('account.code.message', { email })}</Text>
      <CodeInput code={code} error={codeErrorKey && t(codeErrorKey)} onChange={changeCode} />
      {!codeErrorKey && (
        <SignInErrorBanner error={verifyCode.error} onRetry={() => verifyCode.mutate(code)} />
      )}
      <SignInErrorBanner error={requestCode.error} onRetry={resendCode} />
      <TextButton
        label={t('account.code.resend')}
        isDisabled={requestCode.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
