import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { BusinessLogo } from '../../features/logo/BusinessLogo';
import { useIsPro } from '../../features/plan/useIsPro';
import { useLowStockCount } from '../../features/supplies/useLowStockCount';
import { FailedChangesBanner } from '../../features/sync/FailedChangesBanner';
import type { TabScreenProps } from '../../navigation/routes/root.routes';
import { Badge } from '../../ui/components/Badge';
import { Card } from '../../ui/components/Card';
import type { IconName } from '../../ui/components/Icon';
import { IconCircle } from '../../ui/components/IconCircle';
import { MenuRow } from '../../ui/components/MenuRow';
import { Text } from '../../ui/components/Text';
import { TabHeader } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Column, Row } from '../../ui/layout/Stacks';

const MENU_ITEMS = [
  { key: 'studio', icon: 'view-split-vertical', route: 'Studio' },
  { key: 'requests', icon: 'inbox-arrow-down-outline', route: 'BookingRequests' },
  { key: 'services', icon: 'content-cut', route: 'Services' },
  { key: 'hours', icon: 'clock-outline', route: 'WorkingHours' },
  { key: 'settings', icon: 'cog-outline', route: 'Settings' },
] as const;

interface TileProps {
  icon: IconName;
  title: string;
  detail: string;
  isWarning?: boolean;
  onPress: () => void;
}

function Tile({ icon, title, detail, isWarning, onPress }: TileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconCircle icon={icon} />
      <Column style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text variant="caption" color={isWarning ? 'warning' : 'textMuted'}>
          {detail}
        </Text>
      </Column>
    </Card>
  );
}

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { t } = useTranslation();
  const { businessName, handle } = useStylist();
  const isPro = useIsPro();
  const lowStockCount = useLowStockCount() ?? 0;

  return (
    <Screen header={<TabHeader title={t('common.tabs.more')} />}>
      <FailedChangesBanner />
      <Card variant="hero" onPress={() => navigation.navigate('BusinessProfile')}>
        <Row gap="md">
          <BusinessLogo size={56} />
          <Column isFlexible style={styles.text}>
            <Text variant="title" color="onHero" numberOfLines={2}>
              {businessName}
            </Text>
            <Text variant="caption" color="onHeroMuted" numberOfLines={1}>{`@${handle}`}</Text>
          </Column>
          <Badge label={t(isPro ? 'common.pro' : 'account.settings.freePlan')} />
        </Row>
      </Card>
      <Row align="stretch">
        <Tile
          icon="chart-bar"
          title={t('account.settings.more.money.title')}
          detail={t('account.settings.more.money.detail')}
          onPress={() => navigation.navigate('Money')}
        />
        <Tile
          icon="package-variant"
          title={t('account.settings.more.supplies.title')}
          detail={
            lowStockCount > 0
              ? t('account.settings.more.lowStock', { count: lowStockCount })
              : t('account.settings.more.supplies.detail')
          }
          isWarning={lowStockCount > 0}
          onPress={() => navigation.navigate('Supplies')}
        />
      </Row>
      <Card variant="list">
        {MENU_ITEMS.map(({ key, icon, route }, index) => (
          <MenuRow
            key={key}
            icon={icon}
            title={t(`account.settings.more.${key}.title`)}
            subtitle={t(`account.settings.more.${key}.detail`)}
            isLast={index === MENU_ITEMS.length - 1}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 }, text: { gap: 2 } });
