import { getRecordKey } from '@foilio/domain/sync/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailedChangeCard } from '../../features/failedChanges/FailedChangeCard';
import { useFailedChanges } from '../../features/failedChanges/useFailedChanges';
import { useRestoreFlow } from '../../features/failedChanges/useRestoreFlow';
import { SyncGuide } from '../../features/sync/SyncGuide';
import { SyncStatusCard } from '../../features/sync/SyncStatusCard';
import { useSyncRefresh } from '../../features/sync/useSyncRefresh';
import { useSyncStatus } from '../../features/sync/useSyncStatus';
import { Button } from '../../ui/components/Button';
import { Section } from '../../ui/components/Section';
import { VirtualList } from '../../ui/components/VirtualList';
import { Header } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(true);
  const status = useSyncStatus();
  const { items: changes, loadMore } = useFailedChanges();
  const { refreshing: isSyncing, onRefresh: syncNow } = useSyncRefresh();
  const { restore, clientPicker } = useRestoreFlow();

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      isScrollable={false}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          variant={status?.failedCount ? 'secondary' : 'primary'}
          isLoading={isSyncing}
          isDisabled={status?.state === 'offline'}
          onPress={syncNow}
        />
      }
    >
      {status && changes && (
        <VirtualList
          data={changes}
          keyExtractor={({ entity, id }) => getRecordKey(entity, id)}
          onEndReached={loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={
            <Column gap="md">
              <SyncStatusCard status={status} />
              {status.failedCount > 0 ? (
                <Section title={t('sync.failedCount', { count: status.failedCount })} />
              ) : (
                <SyncGuide />
              )}
            </Column>
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              <FailedChangeCard change={item} onRestore={restore} />
            </View>
          )}
        />
      )}
      {clientPicker}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.sm } });
