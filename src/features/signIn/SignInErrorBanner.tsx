import { useTranslation } from 'react-i18next';
import { ApiError } from '../../core/api/apiClient';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';

function getMessageKey(error: Error) {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.code === 'too_many_codes') return 'tooManyCodes';
  if (error.code === 'mail_unavailable') return 'mailUnavailable';
  return error.isTransient ? 'unreachable' : 'failed';
}

export function SignInErrorBanner({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  if (!error) return null;
  const messageKey = getMessageKey(error);
  return (
    <Banner tone="danger" icon="alert-circle" message={t(`account.signIn.errors.${messageKey}`)}>
      {messageKey !== 'tooManyCodes' && (
        <Button label={t('common.retry')} variant="secondary" isSmall onPress={onRetry} />
      )}
    </Banner>
  );
}
