import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

/** Stands in for a screen whose record is still loading, or was deleted. */
export function RecordFallbackScreen({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title="" />}>
      {!isLoading && (
        <EmptyState
          icon="archive-off-outline"
          title={t('common.missingRecord.title')}
          message={t('common.missingRecord.message')}
        />
      )}
    </Screen>
  );
}
