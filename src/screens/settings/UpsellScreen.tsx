import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegalLinks } from '../../features/plan/LegalLinks';
import { ManageSubscriptionButton } from '../../features/plan/ManageSubscriptionButton';
import { ProBenefits } from '../../features/plan/ProBenefits';
import { ProHeading } from '../../features/plan/ProHeading';
import { PurchaseFooter } from '../../features/plan/PurchaseFooter';
import { useIsPro } from '../../features/plan/useIsPro';
import { useProUntilText } from '../../features/plan/useProUntilText';
import { useUpgrade } from '../../features/plan/useUpgrade';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { useIsOnline } from '../../stores/connectivity.store';
import { Banner } from '../../ui/components/Banner';
import { TextButton } from '../../ui/components/TextButton';
import { HeroScreen } from '../../ui/layout/HeroScreen';

export function UpsellScreen({ navigation, route }: ScreenProps<'Upsell'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const proUntilText = useProUntilText();
  const upgrade = useUpgrade(navigation.goBack);
  const { wasPro } = upgrade;
  const headingKey = wasPro ? 'active' : (`reasons.${route.params.reason}` as const);

  return (
    <HeroScreen
      hero={
        <ProHeading
          title={t(`account.plan.${headingKey}.title`)}
          message={t(`account.plan.${headingKey}.message`, { date: proUntilText ?? '' })}
          onClose={navigation.goBack}
        />
      }
      footer={wasPro ? <ManageSubscriptionButton /> : <PurchaseFooter upgrade={upgrade} />}
    >
      {!wasPro && <OfflineBanner message={t('account.plan.offline')} />}
      {!isPro && proUntilText !== null && (
        <Banner
          tone="accent"
          icon="history"
          message={t('account.plan.lapsed', { date: proUntilText })}
        />
      )}
      <View>
        <ProBenefits />
        {!wasPro && (
          <TextButton
            label={t('account.plan.restore')}
            isDisabled={!isOnline || upgrade.pendingAction !== null}
            onPress={upgrade.restore}
          />
        )}
        <LegalLinks />
      </View>
    </HeroScreen>
  );
}
