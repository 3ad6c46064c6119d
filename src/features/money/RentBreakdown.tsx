import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { Card } from '../../ui/components/Card';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { useRentDescriptions } from '../rent/useRentDescriptions';
import { formatDateRange } from './formatPeriod';
import type { MoneyOverview } from './profit.repository';

/** The rates that applied in the overview's period. */
export function RentBreakdown({ overview }: { overview: MoneyOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { describeSegment } = useRentDescriptions();
  const { rentSegments } = overview;
  const rows =
    rentSegments.length > 0
      ? rentSegments.map(segment => ({
          title: describeSegment(segment),
          subtitle: formatDateRange(segment, today),
        }))
      : [{ title: t('money.rent.none'), subtitle: t('money.records.noRentHint') }];

  return (
    <Card variant="list">
      {rows.map((row, index) => (
        <ListRow
          key={row.subtitle}
          {...row}
          leading={<IconCircle icon="chair-rolling" />}
          hasChevron
          hasDivider={index < rows.length - 1}
          onPress={() => navigation.navigate('ChairRent')}
        />
      ))}
    </Card>
  );
}
