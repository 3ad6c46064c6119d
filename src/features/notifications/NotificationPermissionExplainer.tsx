import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { PermissionExplainer } from '../../ui/components/PermissionExplainer';
import { useNotificationAccess } from './useNotificationAccess';

interface NotificationPermissionExplainerProps {
  /** Selects the text. The default names every kind of notification. */
  purpose?: 'general' | 'birthdays' | 'timer';
}

/** Renders nothing once notifications are allowed. */
export function NotificationPermissionExplainer({
  purpose = 'general',
}: NotificationPermissionExplainerProps) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationAccess();
  if (permission === undefined || permission === 'granted') return null;

  const content = {
    icon: 'bell-off-outline',
    title: t('clients.notifications.off'),
    message: t(`clients.notifications.purposes.${purpose}`),
  } as const;
  if (permission === 'denied') return <PermissionExplainer {...content} />;
  // iOS has no notification settings for an app until it has shown the prompt once.
  return (
    <Banner tone="accent" {...content}>
      <Button
        label={t('clients.notifications.allow')}
        variant="secondary"
        isSmall
        onPress={requestPermission}
      />
    </Banner>
  );
}
