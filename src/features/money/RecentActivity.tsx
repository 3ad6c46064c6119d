import type { Period } from '@foilio/domain/money/period';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { Card } from '../../ui/components/Card';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { LEDGER_TABLES, listLedgerEntries } from './ledger.repository';
import { LedgerRow } from './LedgerRow';

const RECENT_PAGE = { limit: 4, offset: 0 };

export function RecentActivity({ period, onSeeAll }: { period: Period; onSeeAll: () => void }) {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const today = useToday();
  const query = { filter: { source: 'all' }, range: period, timeZone } as const;
  const entries = useLocalQuery({
    queryKey: ['recentLedger', query],
    tables: LEDGER_TABLES,
    read: database => listLedgerEntries(database, query, RECENT_PAGE),
    keepsPreviousData: true,
  });
  if (!entries) return null;

  const isEmpty = entries.length === 0;
  return (
    <Section
      title={t('money.lines.activity')}
      action={isEmpty ? undefined : { label: t('common.seeAll'), onPress: onSeeAll }}
    >
      {entries.map(entry => (
        <LedgerRow key={entry.id} entry={entry} today={today} />
      ))}
      {isEmpty && (
        <Card>
          <Text color="textMuted">{t('money.noActivity')}</Text>
        </Card>
      )}
    </Section>
  );
}
