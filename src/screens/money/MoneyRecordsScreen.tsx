import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../core/query/usePagedQuery';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { AddTransactionButtons } from '../../features/money/AddTransactionButtons';
import {
  LEDGER_TABLES,
  listLedgerEntries,
  type LedgerFilter,
} from '../../features/money/ledger.repository';
import { LedgerRow } from '../../features/money/LedgerRow';
import { LineSummary } from '../../features/money/LineSummary';
import { MethodTotals } from '../../features/money/MethodTotals';
import { getLineFilter } from '../../features/money/moneyLines';
import { RentBreakdown } from '../../features/money/RentBreakdown';
import { useMoneyOverview } from '../../features/money/useMoneyOverview';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Text } from '../../ui/components/Text';
import { VirtualList } from '../../ui/components/VirtualList';
import { Header } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

const PRODUCT_PARTS = ['visits', 'purchases'] as const;

export function MoneyRecordsScreen({ navigation, route }: ScreenProps<'MoneyRecords'>) {
  const { period, line, service } = route.params;
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const today = useToday();
  const contentPadding = useContentPadding(true);
  const overview = useMoneyOverview(period);
  const [productPart, setProductPart] = useState<(typeof PRODUCT_PARTS)[number]>(
    overview?.report.visitProductCents === 0 ? 'purchases' : 'visits',
  );

  function getFilter(): LedgerFilter {
    if (service !== undefined) return { source: 'service', service };
    if (line === 'products' && productPart === 'visits') return { source: 'visitProducts' };
    return getLineFilter(line);
  }
  const query = { filter: getFilter(), range: period, timeZone };
  const { items, loadMore } = usePagedQuery({
    queryKey: ['ledger', query],
    tables: LEDGER_TABLES,
    readPage: (database, page) => listLedgerEntries(database, query, page),
  });

  function renderFooter() {
    if (line === 'activity') return <AddTransactionButtons />;
    if (line === 'revenue') {
      const openForm = () => navigation.navigate('PaymentEdit');
      return <Button label={t('money.payment.add')} onPress={openForm} />;
    }
    const category = line === 'otherExpenses' ? undefined : line;
    const openForm = () => navigation.navigate('ExpenseEdit', { category });
    return <Button label={t('money.expense.add')} onPress={openForm} />;
  }

  const listHeader = overview && (
    <Column gap="md" style={styles.listHeader}>
      <LineSummary overview={overview} line={line} service={service} />
      {line === 'revenue' && service === undefined && <MethodTotals period={period} />}
      {line === 'rent' && <RentBreakdown overview={overview} />}
      {line === 'products' && (
        <SegmentedControl
          options={PRODUCT_PARTS.map(value => ({
            value,
            label: t(`money.records.parts.${value}`),
          }))}
          value={productPart}
          onChange={setProductPart}
        />
      )}
    </Column>
  );
  const emptyState =
    line === 'rent' ? (
      <Text variant="caption" color="textMuted" style={styles.rentNote}>
        {t('money.records.rentNote')}
      </Text>
    ) : (
      <EmptyState
        icon="receipt-text-outline"
        title={t('money.records.emptyTitle')}
        message={t(`money.records.emptyMessages.${query.filter.source}`)}
      />
    );

  return (
    <Screen
      header={<Header title={service ?? t(`money.lines.${line}`)} />}
      footer={renderFooter()}
      isScrollable={false}
    >
      {items && (
        <VirtualList
          data={items}
          keyExtractor={entry => entry.id}
          getItemType={entry => entry.kind}
          renderItem={({ item }) => <LedgerRow entry={item} today={today} />}
          onEndReached={loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={listHeader}
          ListEmptyComponentStyle={line !== 'rent' && styles.emptyState}
          ListEmptyComponent={emptyState}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: 4, paddingBottom: spacing.xs },
  emptyState: { paddingTop: spacing.xl },
  rentNote: { marginTop: spacing.xs },
});
