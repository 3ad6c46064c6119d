import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { countRecords } from '../../core/database/readRecords';
import { useDevice } from '../../core/device/DeviceServices';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useSession } from '../../core/session/useSession';
import { useStylist } from '../../core/session/useStylist';
import { deleteAccount } from '../../features/account/account.service';
import { ManageSubscriptionButton } from '../../features/plan/ManageSubscriptionButton';
import { useIsPro } from '../../features/plan/useIsPro';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { useIsOnline } from '../../stores/connectivity.store';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { showToast } from '../../ui/overlays/toast';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.settings.deletion' });
  const device = useDevice();
  const session = useSession();
  const { businessName } = useStylist();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const counts = useLocalQuery({
    queryKey: ['accountDeletionCounts'],
    tables: ['client', 'post'],
    read: async database => ({
      clientCount: await countRecords(database, 'client'),
      postCount: await countRecords(database, 'post'),
    }),
  });
  const deletion = useMutation({
    mutationFn: () => deleteAccount(session, device),
    onSuccess: () => showToast(t('done')),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('confirmTitle', { businessName }),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      header={<Header title={t('label')} />}
      footer={
        <Button
          label={t('label')}
          variant="danger"
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      <Text variant="display" role="heading">
        {t('title')}
      </Text>
      <Text color="textMuted">{t('message', { businessName })}</Text>
      {counts && (
        <Card variant="list">
          <ListRow
            leading={<IconCircle icon="account-multiple-outline" tone="danger" />}
            title={t('clients', { count: counts.clientCount })}
            subtitle={t('clientsDetail')}
          />
          <ListRow
            leading={<IconCircle icon="image-multiple-outline" tone="danger" />}
            title={t('posts', { count: counts.postCount })}
            subtitle={t('postsDetail')}
          />
          <ListRow
            leading={<IconCircle icon="cash-multiple" tone="danger" />}
            title={t('money')}
            subtitle={t('moneyDetail')}
            hasDivider={false}
          />
        </Card>
      )}
      {isPro && (
        <Banner tone="warning" icon="crown-outline" message={t('subscription')}>
          <ManageSubscriptionButton isSmall />
        </Banner>
      )}
      <Button
        label={t('exportFirst')}
        icon="tray-arrow-up"
        variant="secondary"
        onPress={() => navigation.navigate('DataExport')}
      />
    </Screen>
  );
}
