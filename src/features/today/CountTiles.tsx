import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/components/Card';
import { Icon, type IconName } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { useLowStockCount } from '../supplies/useLowStockCount';

interface CountTileProps {
  count: number;
  label: string;
  icon: IconName;
  onPress?: () => void;
}

function CountTile({ count, label, icon, onPress }: CountTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap="xs" style={styles.countRow}>
        <Text variant="title" color={count > 0 ? 'text' : 'textMuted'}>
          {count}
        </Text>
        <Icon name={icon} size={20} color="accentText" />
      </Row>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

interface CountTilesProps {
  requestCount: number;
  birthdayCount: number;
  onPressBirthdays: () => void;
}

export function CountTiles({ requestCount, birthdayCount, onPressBirthdays }: CountTilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lowStockCount = useLowStockCount() ?? 0;
  return (
    <Row align="stretch" style={styles.tiles}>
      <CountTile
        count={requestCount}
        label={t('today.tiles.requests', { count: requestCount })}
        icon="inbox-arrow-down-outline"
        onPress={() => navigation.navigate('BookingRequests')}
      />
      <CountTile
        count={birthdayCount}
        label={t('today.tiles.birthdays', { count: birthdayCount })}
        icon="cake-variant-outline"
        onPress={birthdayCount > 0 ? onPressBirthdays : undefined}
      />
      <CountTile
        count={lowStockCount}
        label={t('today.tiles.lowStock')}
        icon="package-variant"
        onPress={() => navigation.navigate(lowStockCount > 0 ? 'ReorderList' : 'Supplies')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // With large text a label outgrows a third of the width, and its tile wraps.
  tiles: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, minWidth: '30%', gap: 0, paddingHorizontal: 12, paddingVertical: 12 },
  countRow: { justifyContent: 'space-between' },
});
