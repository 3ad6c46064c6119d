import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../core/query/usePagedQuery';
import { NotificationPermissionExplainer } from '../../features/notifications/NotificationPermissionExplainer';
import {
  listRequestItems,
  REQUEST_TABLES,
  type RequestStatus,
} from '../../features/bookingRequests/bookingRequests.repository';
import { RequestActions } from '../../features/bookingRequests/RequestActions';
import { RequestCard } from '../../features/bookingRequests/RequestCard';
import { useDeclineFlow } from '../../features/bookingRequests/useDeclineFlow';
import { usePendingRequests } from '../../features/bookingRequests/usePendingRequests';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import { useSyncRefresh } from '../../features/sync/useSyncRefresh';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Header } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { useGutter } from '../../ui/layout/useGutter';
import { spacing } from '../../ui/tokens';

const STATUSES = ['pending', 'accepted', 'declined'] as const;
const EMPTY_ICONS = {
  pending: 'inbox-arrow-down-outline',
  accepted: 'calendar-check-outline',
  declined: 'calendar-remove-outline',
} as const;

function RequestList({ status, onShareLink }: { status: RequestStatus; onShareLink: () => void }) {
  const { t } = useTranslation();
  const refresh = useSyncRefresh();
  const contentPadding = useContentPadding();
  const { declineRequest, undoDecline, sendDeclineText, declinedSheet } = useDeclineFlow();
  const { items, loadMore } = usePagedQuery({
    queryKey: ['bookingRequests', status],
    tables: REQUEST_TABLES,
    readPage: (database, page) => listRequestItems(database, status, page),
  });

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.request.id}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        {...refresh}
        ListHeaderComponent={
          <Column>
            <OfflineBanner message={t('today.requests.offline')} />
            {status === 'pending' && <NotificationPermissionExplainer />}
          </Column>
        }
        ListEmptyComponent={
          items && (
            <Column style={styles.emptyState}>
              <EmptyState
                icon={EMPTY_ICONS[status]}
                sideIcons={['image-outline', 'link-variant']}
                title={t(`today.requests.empty.${status}.title`)}
                message={t(`today.requests.empty.${status}.message`)}
              >
                {status === 'pending' && (
                  <Button label={t('today.requests.empty.action')} onPress={onShareLink} />
                )}
              </EmptyState>
            </Column>
          )
        }
        renderItem={({ item }) => (
          <RequestCard item={item}>
            <RequestActions
              item={item}
              onDecline={declineRequest}
              onUndoDecline={undoDecline}
              onSendDeclineText={sendDeclineText}
            />
          </RequestCard>
        )}
      />
      {declinedSheet}
    </>
  );
}

export function BookingRequestsScreen({ navigation }: ScreenProps<'BookingRequests'>) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const [status, setStatus] = useState<RequestStatus>('pending');
  const pendingCount = usePendingRequests()?.totalCount ?? 0;
  const options = STATUSES.map(value => ({
    value,
    label:
      value === 'pending' && pendingCount > 0
        ? t('today.requests.pendingWithCount', { count: pendingCount })
        : t(`today.requests.status.${value}`),
  }));

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <Header title={t('today.requests.title')} />
          <Column style={[styles.statusControl, { paddingHorizontal: gutter }]}>
            <SegmentedControl options={options} value={status} onChange={setStatus} />
          </Column>
        </>
      }
    >
      <RequestList
        key={status}
        status={status}
        onShareLink={() => navigation.navigate('ShareLink')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusControl: { paddingBottom: spacing.xs },
  emptyState: { paddingTop: 2 * spacing.xl },
});
