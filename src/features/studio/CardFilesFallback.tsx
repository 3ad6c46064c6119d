import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { useColor } from '../../ui/theme';
import type { useCardFiles } from './useCardFiles';

/** Stands in for the preview while the post's photos are not on this device. */
export function CardFilesFallback({ query }: { query: ReturnType<typeof useCardFiles> }) {
  const { t } = useTranslation();
  const spinnerColor = useColor('accent');
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('portfolio.studio.loading')}
        size="large"
        color={spinnerColor}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('portfolio.studio.loadFailedTitle')}
        message={t('portfolio.studio.loadFailedMessage')}
      >
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cellphone-lock"
      title={t('portfolio.studio.onAnotherPhoneTitle')}
      message={t('portfolio.studio.onAnotherPhoneMessage')}
    />
  );
}
