import { getYearPeriod } from '@foilio/domain/money/period';
import { formatLocalDate, getDateParts } from '@foilio/domain/time/localDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { LockedDocumentScreen } from '../../features/documents/LockedDocumentScreen';
import { formatPeriod } from '../../features/money/formatPeriod';
import { HeroAmount } from '../../features/money/HeroAmount';
import { PeriodSwitcher } from '../../features/money/PeriodSwitcher';
import { PROFIT_TABLES } from '../../features/money/profit.repository';
import { useIsPro } from '../../features/plan/useIsPro';
import { readAnnualStatement } from '../../features/statement/statement.repository';
import { StatementExportButtons } from '../../features/statement/StatementExportButtons';
import { StatementMonthRow } from '../../features/statement/StatementMonthRow';
import { StatementTable } from '../../features/statement/StatementTable';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Card } from '../../ui/components/Card';
import { EmptyState } from '../../ui/components/EmptyState';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

function Statement({ initialYearOffset }: { initialYearOffset: number }) {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const today = useToday();
  const [yearOffset, setYearOffset] = useState(initialYearOffset);
  const period = getYearPeriod(getDateParts(today).year + yearOffset, today);
  const statement = useLocalQuery({
    queryKey: ['annualStatement', period, timeZone],
    tables: PROFIT_TABLES,
    read: database => readAnnualStatement(database, period, timeZone),
    keepsPreviousData: true,
  });

  const header = <Header title={t('money.statement.title')} />;
  if (!statement) return <Screen header={header} />;
  const { total, months } = statement;
  const isEmpty = total.paymentCount === 0 && total.costCents === 0;

  return (
    <Screen header={header} footer={!isEmpty && <StatementExportButtons statement={statement} />}>
      <Card variant="hero">
        <PeriodSwitcher
          unit="year"
          title={formatPeriod(statement.period, today)}
          isNextDisabled={yearOffset === 0}
          onStep={direction => setYearOffset(yearOffset + direction)}
        />
        <View>
          <HeroAmount label={t('money.profit')} amountCents={total.profitCents} />
          <Text variant="caption" color="onHeroMuted">
            {t('money.statement.range', {
              lastDate: formatLocalDate(statement.period.lastDate, 'MMMM D'),
            })}
          </Text>
        </View>
      </Card>
      {isEmpty ? (
        <EmptyState
          icon="file-document-outline"
          title={t('money.statement.emptyTitle')}
          message={t('money.statement.emptyMessage')}
        />
      ) : (
        <>
          <StatementTable report={total} />
          <Section title={t('money.statement.byMonth')}>
            {months.map(month => (
              <StatementMonthRow key={month.firstDate} month={month} />
            ))}
          </Section>
          <Text variant="caption" color="textMuted">
            {t('money.statement.method')}
          </Text>
        </>
      )}
    </Screen>
  );
}

export function AnnualStatementScreen({ route }: ScreenProps<'AnnualStatement'>) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  if (isPro) return <Statement initialYearOffset={route.params?.yearOffset ?? 0} />;
  return (
    <LockedDocumentScreen
      screenTitle={t('money.statement.title')}
      reason="statement"
      icon="file-document-outline"
      sideIcons={['chart-bar', 'calculator-variant-outline']}
      title={t('money.statement.lockedTitle')}
      message={t('money.statement.lockedMessage')}
    />
  );
}
