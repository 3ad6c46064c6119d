import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { LegalLinks } from '../../features/plan/LegalLinks';
import { ManageSubscriptionButton } from '../../features/plan/ManageSubscriptionButton';
import { ProBenefits } from '../../features/plan/ProBenefits';
import { PurchaseNotice } from '../../features/plan/PurchaseNotice';
import { purchasePro, restorePro } from '../../features/plan/purchases.service';
import { useBillingStatus } from '../../features/plan/useBillingStatus';
import { useIsPro } from '../../features/plan/useIsPro';
import { useProUntilText } from '../../features/plan/useProUntilText';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { useIsOnline } from '../../stores/connectivity.store';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { HeroScreen } from '../../ui/layout/HeroScreen';
import { Column, Row } from '../../ui/layout/Stacks';
import { showToast } from '../../ui/overlays/toast';
import { spacing } from '../../ui/tokens';

export function UpsellScreen({ navigation, route }: ScreenProps<'Upsell'>) {
  const { t } = useTranslation();
  const { billing } = useDevice();
  const session = useSession();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const [wasPro] = useState(isPro);
  const proUntilText = useProUntilText();
  const billingStatus = useBillingStatus();
  const price = billingStatus.data?.displayPrice;
  const storeAction = useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      (action === 'purchase' ? purchasePro : restorePro)(session, billing),
  });

  // Pro can also arrive from an approved pending purchase, or from another device.
  const finishUpgrade = useEffectEvent(() => {
    showToast(
      t(storeAction.variables === 'restore' ? 'account.plan.restored' : 'account.plan.welcome'),
    );
    navigation.goBack();
  });
  useEffect(() => {
    if (isPro && !wasPro) finishUpgrade();
  }, [isPro, wasPro]);

  const headline = wasPro
    ? 'account.plan.active'
    : (`account.plan.reasons.${route.params.reason}` as const);
  const hero = (
    <Column gap="xs">
      <Row style={styles.closeRow}>
        <IconButton
          icon="close"
          variant="heroPlain"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </Row>
      <Text variant="overline" color="heroAccent">
        {t('account.plan.name')}
      </Text>
      <Text variant="display" color="onHero" role="heading">
        {t(`${headline}.title`)}
      </Text>
      <Text color="onHeroMuted">{t(`${headline}.message`, { date: proUntilText ?? '' })}</Text>
    </Column>
  );

  const purchaseFooter = (
    <>
      <PurchaseNotice outcome={storeAction.data} />
      {price ? (
        <Text variant="caption" color="textMuted" isCentered>
          <Text variant="heading">{t('account.plan.price', { price })}</Text>
          {`\n${t('account.plan.renewal')}`}
        </Text>
      ) : null}
      <Button
        label={t('account.plan.start')}
        isDisabled={!isOnline || !price || storeAction.isPending}
        isLoading={
          billingStatus.isLoading || (storeAction.isPending && storeAction.variables === 'purchase')
        }
        onPress={() => storeAction.mutate('purchase')}
      />
    </>
  );

  return (
    <HeroScreen hero={hero} footer={wasPro ? <ManageSubscriptionButton /> : purchaseFooter}>
      {!wasPro && <OfflineBanner message={t('account.plan.offline')} />}
      {!wasPro && isOnline && billingStatus.isFetched && !price && (
        <Banner tone="warning" icon="alert-circle" message={t('account.plan.priceUnavailable')}>
          <Button
            label={t('common.retry')}
            variant="secondary"
            isSmall
            onPress={billingStatus.refetch}
          />
        </Banner>
      )}
      {!isPro && proUntilText ? (
        <Banner
          tone="accent"
          icon="history"
          message={t('account.plan.lapsed', { date: proUntilText })}
        />
      ) : null}
      <Column style={styles.details}>
        <ProBenefits />
        {!wasPro && (
          <TextButton
            label={t('account.plan.restore')}
            isDisabled={!isOnline || storeAction.isPending}
            onPress={() => storeAction.mutate('restore')}
          />
        )}
        <LegalLinks />
      </Column>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  closeRow: { marginLeft: -spacing.sm, paddingTop: spacing.xs },
  details: { gap: 0 },
});
