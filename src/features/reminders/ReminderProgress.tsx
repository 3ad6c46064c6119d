import { addDays, formatLocalDate } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { Banner } from '../../ui/components/Banner';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { Column } from '../../ui/layout/Stacks';
import type { Reminder } from './reminders.repository';

export function ReminderProgress({ reminders }: { reminders: Reminder[] }) {
  const { t } = useTranslation();
  const date = formatLocalDate(addDays(useToday(), 1), 'MMMM D');
  const remindedCount = reminders.filter(({ isSent }) => isSent).length;
  const label = t('today.reminders.progress', { remindedCount, totalCount: reminders.length });
  return (
    <Column gap="xs">
      <Text variant="overline" color="accentText">
        {t('today.reminders.tomorrow', { date })}
      </Text>
      <Text variant="title" aria-live="polite">
        {label}
      </Text>
      <ProgressBar progress={remindedCount / reminders.length} label={label} />
    </Column>
  );
}

export function FinishedBanner({ unsentCount }: { unsentCount: number }) {
  const { t } = useTranslation();
  return unsentCount === 0 ? (
    <Banner tone="success" icon="check-circle" message={t('today.reminders.finished.all')} />
  ) : (
    <Banner
      tone="accent"
      icon="information-outline"
      message={t('today.reminders.finished.partial', { count: unsentCount })}
    />
  );
}
