import { formatShortDate } from '@foilio/domain/formatters';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../core/session/useStylist';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { AmountText } from './AmountText';
import type { ExpenseEntry, LedgerEntry, PaymentEntry, VisitEntry } from './ledger.repository';
import { EXPENSE_CATEGORY_ICONS, PAYMENT_METHOD_ICONS } from './moneyIcons';

interface RowProps<Entry> {
  entry: Entry;
  today: LocalDate;
}

const VISIT_ICONS = { visitProducts: 'flask-outline', service: 'content-cut' } as const;

function joinDetails(details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function ExpenseRow({ entry, today }: RowProps<ExpenseEntry>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, date, category, note, amountCents, isChairRentPayment } = entry;
  const categoryLabel = t(`money.categories.${category}`);
  const detail = isChairRentPayment ? t('money.records.rentPayment') : note && categoryLabel;
  return (
    <ListRow
      title={note || categoryLabel}
      subtitle={joinDetails([formatShortDate(date, today), detail])}
      leading={<IconCircle icon={EXPENSE_CATEGORY_ICONS[category]} tone="neutral" />}
      trailing={
        isChairRentPayment ? (
          <AmountText amountCents={amountCents} variant="body" color="textMuted" />
        ) : (
          <AmountText amountCents={-amountCents} />
        )
      }
      onPress={() => navigation.navigate('ExpenseEdit', { expenseId: id })}
    />
  );
}

function ClientRow({ entry, today }: RowProps<PaymentEntry | VisitEntry>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { id, visitId, clientId, clientName, amountCents } = entry;
  const isPayment = entry.kind === 'payment';
  const isCost = entry.kind === 'visitProducts';

  function getTitle(): string {
    if (clientId) return clientName ?? t('common.deletedClient');
    return t(visitId ? 'common.walkIn' : 'money.records.payment');
  }

  function openRecord(): void {
    if (visitId) navigation.navigate('VisitLog', { visitId });
    else navigation.navigate('PaymentEdit', { paymentId: id });
  }

  return (
    <ListRow
      title={getTitle()}
      subtitle={joinDetails([
        formatShortDate(entry.date, today),
        entry.service || (isPayment && t(`money.methods.${entry.method}`)),
      ])}
      leading={
        <IconCircle
          icon={isPayment ? PAYMENT_METHOD_ICONS[entry.method] : VISIT_ICONS[entry.kind]}
          tone={isCost ? 'neutral' : 'accent'}
        />
      }
      trailing={
        <View style={styles.amounts}>
          <AmountText amountCents={isCost ? -amountCents : amountCents} />
          {isPayment && entry.tipCents > 0 && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
              {t('money.records.tip', { amount: formatPrice(entry.tipCents) })}
            </Text>
          )}
        </View>
      }
      onPress={openRecord}
    />
  );
}

/** Opens the entry's record. A payment that belongs to a visit opens that visit. */
export const LedgerRow = memo(function LedgerRow({ entry, today }: RowProps<LedgerEntry>) {
  return entry.kind === 'expense' ? (
    <ExpenseRow entry={entry} today={today} />
  ) : (
    <ClientRow entry={entry} today={today} />
  );
});

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end', gap: 2 } });
