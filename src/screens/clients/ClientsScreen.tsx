import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { ClientList } from '../../features/clients/ClientList';
import { hasAnyClient, type ClientListView } from '../../features/clients/clientList.repository';
import { EmptyClientBook, NoClientMatches } from '../../features/clients/ClientListEmptyState';
import { useClientList } from '../../features/clients/useClientList';
import { useRebookDueClients } from '../../features/clients/useRebookDueClients';
import { useSyncRefresh } from '../../features/sync/useSyncRefresh';
import type { TabScreenProps } from '../../navigation/routes/root.routes';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { IconButton } from '../../ui/components/IconButton';
import { SearchField } from '../../ui/forms/SearchField';
import { TabHeader } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';

export function ClientsScreen({ navigation, route }: TabScreenProps<'Clients'>) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const refresh = useSyncRefresh();
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState<'lastVisit' | 'name'>('lastVisit');
  // The filter lives in the route, so that another screen can open the tab with it.
  const view = route.params?.filter ?? sortOrder;
  const { items, loadMore } = useClientList(view, searchText);
  const rebookDueCount = useRebookDueClients(0)?.totalCount ?? 0;
  const hasClients = useLocalQuery({
    queryKey: ['hasAnyClient'],
    tables: ['client'],
    read: hasAnyClient,
  });

  const openClient = useCallback(
    ({ id }: { id: string }) => navigation.navigate('ClientCard', { clientId: id }),
    [navigation],
  );

  function changeView(nextView: ClientListView): void {
    navigation.setParams({ filter: nextView === 'rebookDue' ? nextView : undefined });
    if (nextView !== 'rebookDue') setSortOrder(nextView);
  }

  const viewOptions: { value: ClientListView; label: string }[] = [
    { value: 'lastVisit', label: t('clients.list.byLastVisit') },
    { value: 'name', label: t('clients.list.byName') },
    {
      value: 'rebookDue',
      label:
        rebookDueCount > 0
          ? t('clients.list.rebookDueWithCount', { count: rebookDueCount })
          : t('clients.list.rebookDue'),
    },
  ];
  const header = (
    <TabHeader title={t('common.tabs.clients')}>
      {hasClients && (
        <IconButton
          icon="tray-arrow-down"
          label={t('clients.list.import')}
          variant="surface"
          onPress={() => navigation.navigate('ClientImport')}
        />
      )}
      <IconButton
        icon="plus"
        label={t('clients.list.add')}
        variant="primary"
        onPress={() => navigation.navigate('ClientEdit')}
      />
    </TabHeader>
  );

  if (!hasClients) {
    return (
      <Screen header={header} refresh={refresh}>
        {hasClients === false && <EmptyClientBook />}
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <Column style={{ paddingHorizontal: contentPadding.paddingHorizontal }}>
        <SearchField
          label={t('clients.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <View role="radiogroup" aria-label={t('clients.list.views')}>
          <ChipRow isScrollable>
            {viewOptions.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === view}
                onPress={() => changeView(value)}
              />
            ))}
          </ChipRow>
        </View>
      </Column>
      <ClientList
        {...refresh}
        data={items}
        resultKey={`${view}:${searchText}`}
        contentContainerStyle={contentPadding}
        onEndReached={loadMore}
        onPressClient={openClient}
        ListEmptyComponent={
          items && (
            <NoClientMatches
              searchText={searchText.trim()}
              isFiltered={view === 'rebookDue'}
              onClearFilter={() => changeView(sortOrder)}
            />
          )
        }
      />
    </Screen>
  );
}
