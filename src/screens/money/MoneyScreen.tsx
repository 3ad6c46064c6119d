import { getPeriod, PERIOD_UNITS, type PeriodUnit } from '@foilio/domain/money/period';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { AddTransactionButtons } from '../../features/money/AddTransactionButtons';
import { formatPeriod } from '../../features/money/formatPeriod';
import { HeroAmount } from '../../features/money/HeroAmount';
import { MoneyDetails } from '../../features/money/MoneyDetails';
import { PeriodSwitcher } from '../../features/money/PeriodSwitcher';
import { ProfitChange } from '../../features/money/ProfitChange';
import { RevenueChart } from '../../features/money/RevenueChart';
import { useMoneyOverview } from '../../features/money/useMoneyOverview';
import { useIsPro } from '../../features/plan/useIsPro';
import { useSyncRefresh } from '../../features/sync/useSyncRefresh';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Badge } from '../../ui/components/Badge';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

export function MoneyScreen({ navigation }: ScreenProps<'Money'>) {
  const { t } = useTranslation();
  const today = useToday();
  const isPro = useIsPro();
  const refresh = useSyncRefresh();
  const { weekStartsOn } = useStylist();
  const [{ unit, offset }, setSelection] = useState({ unit: 'week' as PeriodUnit, offset: 0 });
  const overview = useMoneyOverview(getPeriod(unit, offset, today, weekStartsOn));

  function openStatement(): void {
    const isPastYear = unit === 'year' && offset < 0;
    navigation.navigate('AnnualStatement', { yearOffset: isPastYear ? offset : 0 });
  }

  const statementLabel = t('money.statement.title');
  const statementButton = (
    <IconButton icon="file-document-outline" label={statementLabel} onPress={openStatement} />
  );
  return (
    <Screen
      header={<Header title={t('money.title')} action={statementButton} />}
      footer={<AddTransactionButtons />}
      refresh={refresh}
    >
      <SegmentedControl
        options={PERIOD_UNITS.map(value => ({ value, label: t(`money.periods.${value}.label`) }))}
        value={unit}
        onChange={selectedUnit => setSelection({ unit: selectedUnit, offset: 0 })}
      />
      {overview && (
        <>
          <Card variant="hero">
            <PeriodSwitcher
              unit={unit}
              title={formatPeriod(overview.period, today)}
              onStep={direction => setSelection({ unit, offset: offset + direction })}
            />
            <View>
              <HeroAmount label={t('money.profit')} amountCents={overview.report.profitCents} />
              <ProfitChange overview={overview} />
            </View>
            <RevenueChart unit={overview.period.unit} buckets={overview.revenueBuckets} />
          </Card>
          <MoneyDetails overview={overview} />
          <Card variant="list">
            <ListRow
              title={t('money.statement.promptTitle')}
              subtitle={t('money.statement.promptMessage')}
              leading={<IconCircle icon="file-document-outline" />}
              trailing={!isPro && <Badge label={t('common.pro')} />}
              hasChevron
              hasDivider={false}
              onPress={openStatement}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
