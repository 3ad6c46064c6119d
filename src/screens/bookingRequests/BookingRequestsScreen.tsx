import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NotificationPermissionExplainer } from '../../features/notifications/NotificationPermissionExplainer';
import type { RequestStatus } from '../../features/bookingRequests/bookingRequests.repository';
import { RequestList } from '../../features/bookingRequests/RequestList';
import { usePendingRequests } from '../../features/bookingRequests/usePendingRequests';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { useGutter } from '../../ui/layout/useGutter';
import { spacing } from '../../ui/tokens';

const STATUSES = ['pending', 'accepted', 'declined'] as const;

export function BookingRequestsScreen() {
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
        header={
          <Column>
            <OfflineBanner message={t('today.requests.offline')} />
            {status === 'pending' && <NotificationPermissionExplainer />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusControl: { paddingBottom: spacing.xs },
});
