import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { useFormatters } from '../../core/session/useStylist';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import type { MoneyOverview } from './profit.repository';

/** A percentage of a loss or of zero has no meaning, so those changes are shown as an amount. */
export function ProfitChange({ overview }: { overview: MoneyOverview }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const { period, report, previousReport } = overview;
  // The first rent rate can start before the account did, so rent alone is no basis for comparison.
  const isPreviousEmpty =
    previousReport.paymentCount === 0 && previousReport.costCents === previousReport.chairRentCents;
  if (isPreviousEmpty || period.firstDate > today) return null;

  const changeCents = report.profitCents - previousReport.profitCents;
  const percent = Math.round((100 * Math.abs(changeCents)) / previousReport.profitCents);
  const hasPercent = previousReport.profitCents > 0 && report.profitCents >= 0 && percent > 0;
  const trend = changeCents === 0 ? 'neutral' : changeCents > 0 ? 'up' : 'down';
  const isPartialYear = period.unit === 'year' && !period.lastDate.endsWith('12-31');
  const summary = t(`money.change.${trend}`, {
    change: hasPercent ? `${percent}%` : formatMoney(Math.abs(changeCents)),
    comparison: t(`money.change.comparisons.${isPartialYear ? 'partialYear' : period.unit}`),
  });

  return (
    <View style={styles.row}>
      <Icon name={`trending-${trend}`} size={16} color="onHeroMuted" />
      <Text variant="caption" color="onHeroMuted" style={styles.text}>
        {period.lastDate > today ? t('money.change.inProgress', { summary }) : summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flex: 1 },
});
