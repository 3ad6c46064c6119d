import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { NotificationPermissionExplainer } from '../notifications/NotificationPermissionExplainer';
import { useNotificationAccess } from '../notifications/useNotificationAccess';

/** Asks for whichever permission a timer lacks to alert on time. */
export function TimerAlertNotice() {
  const { t } = useTranslation();
  const { permission, canScheduleExactly, requestExactAlarms } = useNotificationAccess();

  if (permission !== 'granted') return <NotificationPermissionExplainer purpose="timer" />;
  if (canScheduleExactly) return null;
  return (
    <Banner
      tone="warning"
      icon="alarm"
      title={t('clients.formulas.timer.inexactTitle')}
      message={t('clients.formulas.timer.inexactMessage')}
    >
      <Button
        label={t('clients.formulas.timer.allowExactAlarms')}
        variant="secondary"
        isSmall
        onPress={requestExactAlarms}
      />
    </Banner>
  );
}
