import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../stores/connectivity.store';
import { Banner } from '../../ui/components/Banner';

/** Renders only while offline. `message` says what on this screen needs a connection. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    />
  );
}
