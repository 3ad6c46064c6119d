import { View } from 'react-native';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { Row } from '../../ui/layout/Stacks';
import { createStyles } from '../../ui/theme';
import { heights, radii, spacing } from '../../ui/tokens';
import { AmountText } from './AmountText';

interface RankedAmount {
  label: string;
  detail: string;
  amountCents: number;
  onPress: () => void;
}

/** Bars in descending order of amount. Renders nothing without `items`. */
export function RankedAmounts({ title, items }: { title: string; items: RankedAmount[] }) {
  const styles = useStyles();
  const rankedItems = [...items].sort((left, right) => right.amountCents - left.amountCents);
  const largestCents = rankedItems[0]?.amountCents;
  if (!largestCents) return null;

  return (
    <Section title={title}>
      {rankedItems.map(({ label, detail, amountCents, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.item}>
          <Row>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
              {label}
              <Text variant="caption" color="textMuted">{` · ${detail}`}</Text>
            </Text>
            <AmountText amountCents={amountCents} />
          </Row>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * amountCents) / largestCents}%` }]} />
          </View>
        </Touchable>
      ))}
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  item: { minHeight: heights.touchTarget, gap: spacing.xs, paddingVertical: spacing.sm },
  label: { flex: 1 },
  track: { borderRadius: radii.full, backgroundColor: colors.surface },
  fill: { height: 6, minWidth: 6, borderRadius: radii.full, backgroundColor: colors.accent },
}));
