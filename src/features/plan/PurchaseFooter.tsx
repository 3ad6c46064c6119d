import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../stores/connectivity.store';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { PurchaseNotice } from './PurchaseNotice';
import { useBillingStatus } from './useBillingStatus';
import type { Upgrade } from './useUpgrade';

/** The footer is pinned, and must leave room for the screen above it. */
const MAX_FONT_SCALE = 1.4;

/** The store's price and renewal terms, the buy button, and the outcome of the last attempt. */
export function PurchaseFooter({ upgrade }: { upgrade: Upgrade }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isLoading, isFetched, refetch } = useBillingStatus();
  const price = data?.displayPrice;

  return (
    <>
      {isOnline && <PurchaseNotice outcome={upgrade.outcome} />}
      {isOnline && isFetched && !price && (
        <Banner tone="warning" icon="alert-circle" message={t('account.plan.priceUnavailable')}>
          <Button label={t('common.retry')} variant="secondary" isSmall onPress={refetch} />
        </Banner>
      )}
      {price ? (
        <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
          <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('account.plan.price', { price })}
          </Text>
          {`\n${t('account.plan.renewal')}`}
        </Text>
      ) : null}
      <Button
        label={t('account.plan.start')}
        isDisabled={!isOnline || !price || upgrade.pendingAction !== null}
        isLoading={isLoading || upgrade.pendingAction === 'purchase'}
        onPress={upgrade.purchase}
      />
    </>
  );
}
