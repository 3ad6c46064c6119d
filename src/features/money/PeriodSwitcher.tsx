import type { PeriodUnit } from '@foilio/domain/money/period';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/tokens';

interface PeriodSwitcherProps {
  unit: PeriodUnit;
  title: string;
  isNextDisabled?: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** The first row of a hero card. */
export function PeriodSwitcher({ unit, title, isNextDisabled, onStep }: PeriodSwitcherProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="heroPlain"
        label={t(`money.periods.${unit}.previous`)}
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" color="onHero" isCentered aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="heroPlain"
        label={t(`money.periods.${unit}.next`)}
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
