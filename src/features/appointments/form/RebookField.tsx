import { formatShortDate } from '@foilio/domain/formatters';
import { addWeeks, type RebookOptions } from '@foilio/domain/scheduling/recurrence';
import type { LocalDate } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../core/session/useNow';
import { ChoiceField } from '../../../ui/forms/ChoiceField';

interface RebookFieldProps {
  options: RebookOptions;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function RebookField({ options, date, onChange }: RebookFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { baseDate, weekCounts } = options;
  return (
    <ChoiceField
      label={
        baseDate === today
          ? t('appointments.form.rebookFromToday')
          : t('appointments.form.rebookFromDate', { date: formatShortDate(baseDate, today) })
      }
      options={weekCounts.map(count => ({
        value: addWeeks(baseDate, count),
        label: t('appointments.weekCount', { count }),
      }))}
      value={date}
      onChange={onChange}
    />
  );
}
