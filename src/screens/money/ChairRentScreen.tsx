import type { RentRate } from '@foilio/domain/entities/money';
import { getPeriod } from '@foilio/domain/money/period';
import { calculateChairRent, findRentRateOn } from '@foilio/domain/money/rent';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { useRentDescriptions } from '../../features/rent/useRentDescriptions';
import { useRentRates } from '../../features/rent/useRentRates';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Badge } from '../../ui/components/Badge';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { EmptyState } from '../../ui/components/EmptyState';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

interface RentHistoryProps {
  rates: RentRate[];
  onEditRate: (rentRateId: string) => void;
}

function RentHistory({ rates, onEditRate }: RentHistoryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeRate } = useRentDescriptions();
  const { weekStartsOn } = useStylist();
  const today = useToday();
  const currentRate = findRentRateOn(rates, today);
  const formatCurrentRent = (unit: 'week' | 'month') =>
    formatMoney(calculateChairRent(rates, getPeriod(unit, 0, today, weekStartsOn)));

  function renderStatus(rate: RentRate) {
    if (rate === currentRate) return <Badge label={t('money.rent.current')} tone="success" />;
    return rate.effectiveDate > today && <Badge label={t('money.rent.upcoming')} />;
  }

  return (
    <>
      <Card variant="hero">
        <Text variant="overline" color="heroAccent">
          {t('money.rent.currentTitle')}
        </Text>
        <Text variant="display" color="onHero">
          {currentRate ? describeRate(currentRate) : t('money.rent.none')}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t('money.rent.currentCaption', {
            week: formatCurrentRent('week'),
            month: formatCurrentRent('month'),
          })}
        </Text>
      </Card>
      <Section title={t('money.rent.history')}>
        {[...rates].reverse().map(rate => (
          <ListRow
            key={rate.id}
            title={describeRate(rate)}
            subtitle={t('money.rent.from', {
              date: formatLocalDate(rate.effectiveDate, 'MMM D, YYYY'),
            })}
            leading={
              <IconCircle icon="chair-rolling" tone={rate === currentRate ? 'accent' : 'neutral'} />
            }
            trailing={renderStatus(rate)}
            hasChevron
            onPress={() => onEditRate(rate.id)}
          />
        ))}
      </Section>
      <Text variant="caption" color="textMuted">
        {t('money.rent.explanation')}
      </Text>
    </>
  );
}

export function ChairRentScreen({ navigation }: ScreenProps<'ChairRent'>) {
  const { t } = useTranslation();
  const rates = useRentRates();
  const hasRates = rates !== undefined && rates.length > 0;
  const openForm = (rentRateId?: string) => navigation.navigate('RentRateEdit', { rentRateId });

  return (
    <Screen
      header={<Header title={t('money.lines.rent')} />}
      footer={hasRates && <Button label={t('money.rent.change')} onPress={openForm} />}
    >
      {hasRates && <RentHistory rates={rates} onEditRate={openForm} />}
      {rates?.length === 0 && (
        <EmptyState
          icon="chair-rolling"
          sideIcons={['calendar-blank-outline', 'cash']}
          title={t('money.rent.emptyTitle')}
          message={t('money.rent.emptyMessage')}
        >
          <Button label={t('money.rent.add')} onPress={openForm} />
        </EmptyState>
      )}
    </Screen>
  );
}
