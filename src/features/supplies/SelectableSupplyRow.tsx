import { addQuantity } from '@foilio/domain/stock';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { spacing } from '../../ui/tokens';
import { QuantityStepper } from './QuantityStepper';

interface SelectableSupplyRowProps {
  name: string;
  subtitle: string;
  unit: string;
  /** Null while the row is not selected. */
  quantity: number | null;
  /** The quantity that selecting the row starts with. */
  initialQuantity: number;
  isDisabled?: boolean;
  onChange: (quantity: number | null) => void;
}

export function SelectableSupplyRow({
  name,
  subtitle,
  unit,
  quantity,
  initialQuantity,
  isDisabled,
  onChange,
}: SelectableSupplyRowProps) {
  const isSelected = quantity !== null;
  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onChange(isSelected ? null : initialQuantity)}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected || isDisabled ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textMuted'}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {isSelected && (
        <QuantityStepper
          name={name}
          unit={unit}
          quantity={quantity}
          onStep={delta => onChange(addQuantity(quantity, delta))}
          onSet={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
});
