import { OTHER_EXPENSE_CATEGORIES } from '@foilio/domain/money/profit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../core/session/useStylist';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { useRentDescriptions } from '../rent/useRentDescriptions';
import { AmountText } from './AmountText';
import type { MoneyLine } from './moneyLines';
import type { MoneyOverview } from './profit.repository';

interface ProfitLinesProps {
  overview: MoneyOverview;
  onOpenLine: (line: MoneyLine) => void;
}

export function ProfitLines({ overview: { report, rentSegments }, onOpenLine }: ProfitLinesProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { describeSegment } = useRentDescriptions();

  function describeRevenue(): string {
    const { paymentCount: count, tipCents } = report;
    if (count === 0) return t('money.summaries.noPayments');
    return tipCents > 0
      ? t('money.summaries.paymentsWithTips', { count, tips: formatPrice(tipCents) })
      : t('money.summaries.payments', { count });
  }

  function describeRent(): string {
    const parts = rentSegments.map(describeSegment);
    if (report.extraRentCents > 0) {
      parts.push(t('money.summaries.extraRent', { amount: formatPrice(report.extraRentCents) }));
    }
    return parts.join(' + ') || t('money.summaries.noRent');
  }

  const otherCategoryLabels = OTHER_EXPENSE_CATEGORIES.filter(
    category => report.costCentsByCategory[category] > 0,
  ).map(category => t(`money.categories.${category}`));

  const rows = [
    { line: 'revenue', icon: 'cash-plus', subtitle: describeRevenue(), cents: report.revenueCents },
    {
      line: 'products',
      icon: 'flask-outline',
      subtitle: t('money.summaries.products', {
        used: formatPrice(report.visitProductCents),
        bought: formatPrice(report.purchasedProductCents),
      }),
      cents: -report.costCentsByCategory.products,
    },
    {
      line: 'rent',
      icon: 'chair-rolling',
      subtitle: describeRent(),
      cents: -report.costCentsByCategory.rent,
    },
    {
      line: 'otherExpenses',
      icon: 'receipt-text-outline',
      subtitle: otherCategoryLabels.join(', ') || t('money.summaries.noExpenses'),
      cents: -report.otherExpenseCents,
    },
  ] as const;

  return (
    <View>
      {rows.map(({ line, icon, subtitle, cents }, index) => (
        <ListRow
          key={line}
          title={t(`money.lines.${line}`)}
          subtitle={subtitle}
          leading={<IconCircle icon={icon} />}
          trailing={<AmountText amountCents={cents} />}
          hasDivider={index < rows.length - 1}
          onPress={() => onOpenLine(line)}
        />
      ))}
    </View>
  );
}
