import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../ui/components/MenuRow';
import { DISPLAY_STATE_ICONS } from './displayState';
import { useSyncStatus } from './useSyncStatus';

export function SyncStatusRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();

  const subtitle =
    status &&
    (status.failedCount > 0
      ? t('sync.failedCount', { count: status.failedCount })
      : t(`sync.states.${status.state}.title`));
  return (
    <MenuRow
      icon={DISPLAY_STATE_ICONS[status?.state ?? 'syncing']}
      title={t('sync.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
