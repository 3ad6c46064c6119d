import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { Banner } from '../../ui/components/Banner';
import { countFailedRecords } from './syncSummary.repository';

/** Renders only while a change has failed. */
export function FailedChangesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedCount = useLocalQuery({
    queryKey: ['failedRecordCount'],
    tables: ['syncOp'],
    read: countFailedRecords,
  });
  if (!failedCount) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={t('sync.failed.bannerTitle', { count: failedCount })}
      message={t('sync.failed.bannerMessage')}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
