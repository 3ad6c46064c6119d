import { isLowStock } from '@foilio/domain/stock';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { Badge } from '../../ui/components/Badge';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { spacing } from '../../ui/tokens';
import { QuantityStepper } from './QuantityStepper';
import { setStockCount, stepStock, type Supply } from './supplies.repository';
import { formatUnit, getSupplyTitle } from './supplyText';

interface StockChange {
  supplyItemId: string;
  quantity: number;
}

export const SupplyRow = memo(function SupplyRow({ supply }: { supply: Supply }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepMutation = useWriteMutation((writer, change: StockChange) =>
    stepStock(writer, change.supplyItemId, change.quantity),
  );
  const countMutation = useWriteMutation((writer, change: StockChange) =>
    setStockCount(writer, change.supplyItemId, change.quantity),
  );
  const supplyItemId = supply.id;
  const title = getSupplyTitle(supply);
  const details = [
    supply.brand,
    formatUnit(supply.unit, 2),
    t('money.supplies.lowAt', { threshold: supply.lowThreshold }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Touchable
        accessibilityHint={t('money.supplies.editHint')}
        onPress={() => navigation.navigate('SupplyEdit', { supplyItemId })}
        style={styles.text}
      >
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {isLowStock(supply) && <Badge label={t('money.supplies.low')} tone="warning" />}
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {details.charAt(0).toUpperCase() + details.slice(1)}
        </Text>
      </Touchable>
      <QuantityStepper
        name={title}
        unit={supply.unit}
        quantity={supply.quantity}
        onStep={quantity => stepMutation.mutate({ supplyItemId, quantity })}
        onSet={quantity => countMutation.mutate({ supplyItemId, quantity })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
  // The minimum height is the badge's, so that a badge beside the title adds no height.
  titleRow: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
