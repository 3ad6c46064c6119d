import { formatBirthday } from '@foilio/domain/formatBirthday';
import { getDateParts } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../core/session/useNow';
import { Card } from '../../../ui/components/Card';
import { HeroCard } from '../../../ui/components/HeroCard';
import { MenuRow } from '../../../ui/components/MenuRow';
import { Header } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';
import { DATE_ORDERS, parseBirthday, type DateOrder } from '../values/parseBirthday';

interface DateOrderStepProps {
  dateText: string;
  onChoose: (dateOrder: DateOrder) => void;
}

export function DateOrderStep({ dateText, onChoose }: DateOrderStepProps) {
  const { t } = useTranslation();
  const currentYear = getDateParts(useToday()).year;
  return (
    <Screen header={<Header title={t('clientImport.dateOrder.title')} />}>
      <HeroCard
        icon="cake-variant-outline"
        title={t('clientImport.dateOrder.question', { value: dateText })}
        message={t('clientImport.dateOrder.message')}
      />
      <Card variant="list">
        {DATE_ORDERS.map((dateOrder, index) => (
          <MenuRow
            key={dateOrder}
            icon="calendar-outline"
            title={formatBirthday(parseBirthday(dateText, dateOrder, currentYear))}
            subtitle={t(`clientImport.dateOrder.${dateOrder}`)}
            isLast={index === DATE_ORDERS.length - 1}
            onPress={() => onChoose(dateOrder)}
          />
        ))}
      </Card>
    </Screen>
  );
}
