import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../core/query/usePagedQuery';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { VirtualList } from '../../ui/components/VirtualList';
import { useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';
import { useSyncRefresh } from '../sync/useSyncRefresh';
import { listRequestItems, REQUEST_TABLES, type RequestStatus } from './bookingRequests.repository';
import { OtherTimeSheet } from './OtherTimeSheet';
import { RequestActions } from './RequestActions';
import { RequestCard } from './RequestCard';
import { useDeclineFlow } from './useDeclineFlow';

const EMPTY_ICONS = {
  pending: 'inbox-arrow-down-outline',
  accepted: 'calendar-check-outline',
  declined: 'calendar-remove-outline',
} as const;

function RequestsEmptyState({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column style={styles.emptyState}>
      <EmptyState
        icon={EMPTY_ICONS[status]}
        sideIcons={['image-outline', 'link-variant']}
        title={t(`today.requests.empty.${status}.title`)}
        message={t(`today.requests.empty.${status}.message`)}
      >
        {status === 'pending' && (
          <Button
            label={t('today.requests.empty.action')}
            onPress={() => navigation.navigate('ShareLink')}
          />
        )}
      </EmptyState>
    </Column>
  );
}

export function RequestList({ status, header }: { status: RequestStatus; header: ReactElement }) {
  const refresh = useSyncRefresh();
  const contentPadding = useContentPadding();
  const { declineRequest, undoDecline, sendDeclineText, declinedSheet } = useDeclineFlow();
  const [otherTimeSheet, setOtherTimeSheet] = useState<{
    request: BookingRequest;
    isVisible: boolean;
  } | null>(null);
  const { items, loadMore } = usePagedQuery({
    queryKey: ['bookingRequests', status],
    tables: REQUEST_TABLES,
    readPage: (database, page) => listRequestItems(database, status, page),
  });

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={item => item.request.id}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        {...refresh}
        ListHeaderComponent={header}
        ListEmptyComponent={items && <RequestsEmptyState status={status} />}
        renderItem={({ item }) => (
          <RequestCard item={item}>
            <RequestActions
              item={item}
              onChooseOtherTime={request => setOtherTimeSheet({ request, isVisible: true })}
              onDecline={declineRequest}
              onUndoDecline={undoDecline}
              onSendDeclineText={sendDeclineText}
            />
          </RequestCard>
        )}
      />
      {declinedSheet}
      {otherTimeSheet && (
        <OtherTimeSheet
          {...otherTimeSheet}
          onClose={() => setOtherTimeSheet({ ...otherTimeSheet, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingTop: 2 * spacing.xl } });
