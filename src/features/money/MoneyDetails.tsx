import { EXPENSE_CATEGORIES } from '@foilio/domain/entities/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MoneyLine } from './moneyLines';
import type { MoneyOverview } from './profit.repository';
import { ProfitLines } from './ProfitLines';
import { RankedAmounts } from './RankedAmounts';
import { RecentActivity } from './RecentActivity';

const TOP_SERVICE_COUNT = 5;

/** The lines, activity and rankings of a period. Each opens the records behind it. */
export function MoneyDetails({ overview }: { overview: MoneyOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { period, report, serviceTotals } = overview;
  const openLine = (line: MoneyLine) => navigation.navigate('MoneyRecords', { period, line });

  const topServices = serviceTotals.slice(0, TOP_SERVICE_COUNT);
  const serviceItems = topServices.map(({ service, visitCount, amountCents }) => ({
    label: service,
    detail: t('money.visitCount', { count: visitCount }),
    amountCents,
    onPress: () => navigation.navigate('MoneyRecords', { period, line: 'revenue', service }),
  }));
  const categoryItems = EXPENSE_CATEGORIES.filter(
    category => report.costCentsByCategory[category] > 0,
  ).map(category => ({
    label: t(`money.categories.${category}`),
    detail: `${Math.round((100 * report.costCentsByCategory[category]) / report.costCents)}%`,
    amountCents: report.costCentsByCategory[category],
    onPress: () => openLine(category),
  }));

  return (
    <>
      <ProfitLines overview={overview} onOpenLine={openLine} />
      <RecentActivity period={period} onSeeAll={() => openLine('activity')} />
      <RankedAmounts title={t('money.topServices')} items={serviceItems} />
      <RankedAmounts title={t('money.expensesByCategory')} items={categoryItems} />
    </>
  );
}
