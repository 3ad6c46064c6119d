import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { useFormatters } from '../../core/session/useStylist';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { formatPeriod } from './formatPeriod';
import { HeroAmount } from './HeroAmount';
import { getLineAmountCents, type MoneyLine } from './moneyLines';
import type { MoneyOverview } from './profit.repository';

interface LineSummaryProps {
  overview: MoneyOverview;
  line: MoneyLine;
  /** Replaces the line's total with that of one service. */
  service?: string;
}

/** The total of a line, and the parts that it consists of. */
export function LineSummary({ overview, line, service }: LineSummaryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const { period, report, serviceTotals } = overview;
  const serviceTotal = service
    ? (serviceTotals.find(total => total.service === service) ?? { visitCount: 0, amountCents: 0 })
    : undefined;

  const amounts = {
    revenue: formatMoney(report.revenueCents),
    costs: formatMoney(report.costCents),
    sales: formatMoney(report.salesCents),
    tips: formatMoney(report.tipCents),
    used: formatMoney(report.visitProductCents),
    bought: formatMoney(report.purchasedProductCents),
    prorated: formatMoney(report.chairRentCents),
    extra: formatMoney(report.extraRentCents),
  };
  function getCaption(): string | undefined {
    if (serviceTotal) return t('money.records.serviceCaption', { count: serviceTotal.visitCount });
    const hasParts =
      line === 'activity' || line === 'revenue' || line === 'products' || line === 'rent';
    return hasParts ? t(`money.records.captions.${line}`, amounts) : undefined;
  }

  const caption = getCaption();
  return (
    <Card variant="hero" style={styles.summary}>
      <HeroAmount
        label={formatPeriod(period, today)}
        amountCents={serviceTotal?.amountCents ?? getLineAmountCents(line, report)}
      />
      {caption ? (
        <Text variant="caption" color="onHeroMuted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: 0 } });
