import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../core/query/usePagedQuery';
import { ClientHeading } from '../../features/clients/ClientHeading';
import { useClientSummary } from '../../features/clients/useClientSummary';
import {
  listVisitHistory,
  VISIT_HISTORY_TABLES,
} from '../../features/visits/visitHistory.repository';
import { VisitRow } from '../../features/visits/VisitRow';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { EmptyState } from '../../ui/components/EmptyState';
import { VirtualList } from '../../ui/components/VirtualList';
import { Header } from '../../ui/layout/Header';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Screen, useContentPadding } from '../../ui/layout/Screen';

export function VisitHistoryScreen({ route }: ScreenProps<'VisitHistory'>) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const contentPadding = useContentPadding();
  const client = useClientSummary(clientId);
  const { items, loadMore } = usePagedQuery({
    queryKey: ['clientVisitHistory', clientId],
    tables: VISIT_HISTORY_TABLES,
    readPage: (database, page) => listVisitHistory(database, clientId, page),
  });
  if (!client || !items) return <RecordFallbackScreen isLoading={client !== null} />;

  return (
    <Screen header={<Header title={t('clients.visits.historyTitle')} />} isScrollable={false}>
      <VirtualList
        data={items}
        keyExtractor={visit => visit.id}
        renderItem={({ item }) => <VisitRow visit={item} />}
        contentContainerStyle={contentPadding}
        onEndReached={loadMore}
        ListHeaderComponent={<ClientHeading client={client} />}
        ListEmptyComponent={
          <EmptyState
            icon="content-cut"
            title={t('clients.list.noVisits')}
            message={t('clients.visits.historyEmpty')}
          />
        }
      />
    </Screen>
  );
}
