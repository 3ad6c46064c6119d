import { formatLocalDate } from '@foilio/domain/time/localDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../core/session/useStylist';
import { Icon } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import { Touchable } from '../../ui/components/Touchable';
import { Row } from '../../ui/layout/Stacks';
import { AmountText } from '../money/AmountText';
import type { StatementMonth } from './statement.repository';
import { StatementTable } from './StatementTable';

/** A month's profit, which expands to every line of the statement. */
export function StatementMonthRow({ month: { firstDate, report } }: { month: StatementMonth }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={formatLocalDate(firstDate, 'MMMM')}
          subtitle={t('money.statement.monthSummary', {
            revenue: formatPrice(report.revenueCents),
            costs: formatPrice(report.costCents),
          })}
          trailing={
            <Row gap="xs">
              <AmountText
                amountCents={report.profitCents}
                color={report.profitCents < 0 ? 'danger' : 'text'}
              />
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
            </Row>
          }
          hasDivider={!isExpanded}
        />
      </Touchable>
      {isExpanded && <StatementTable report={report} />}
    </View>
  );
}
