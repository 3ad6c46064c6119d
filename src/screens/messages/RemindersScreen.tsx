import { useTranslation } from 'react-i18next';
import { MessageBubble } from '../../features/messages/MessageBubble';
import { useSmsBody } from '../../features/messages/useSmsBody';
import { ReminderButtons } from '../../features/reminders/ReminderButtons';
import { FinishedBanner, ReminderProgress } from '../../features/reminders/ReminderProgress';
import { ReminderRow } from '../../features/reminders/ReminderRow';
import type { Reminder } from '../../features/reminders/reminders.repository';
import { useReminderSteps } from '../../features/reminders/useReminderSteps';
import { useTomorrowReminders } from '../../features/reminders/useTomorrowReminders';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { EmptyState } from '../../ui/components/EmptyState';
import { Section } from '../../ui/components/Section';
import { TextButton } from '../../ui/components/TextButton';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const reminders = useTomorrowReminders();
  const { currentReminder, selectReminder, skipReminder, setReminderSent } = useReminderSteps(
    reminders ?? [],
  );
  const createSmsBody = useSmsBody();
  const header = <Header title={t('today.reminders.title')} />;

  if (!reminders) return <Screen header={header} />;
  if (reminders.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="message-text-outline"
          sideIcons={['calendar-blank-outline', 'clock-outline']}
          title={t('today.reminders.empty.title')}
          message={t('today.reminders.empty.message')}
        />
      </Screen>
    );
  }

  function createBody({ client, appointment }: Reminder): string {
    return createSmsBody('reminder', client.name, appointment.start);
  }

  return (
    <Screen
      // A new step starts at the top, also after a tap far down the list.
      key={currentReminder?.appointment.id}
      header={header}
      footer={
        currentReminder ? (
          <ReminderButtons
            reminder={currentReminder}
            body={createBody(currentReminder)}
            onSkip={() => skipReminder(currentReminder)}
            onSent={() => setReminderSent(currentReminder, true)}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <ReminderProgress reminders={reminders} />
      {currentReminder ? (
        <Card variant="list">
          <Column gap="xs">
            <ReminderRow reminder={currentReminder} hasDivider={false} />
            <MessageBubble body={createBody(currentReminder)} />
            <TextButton
              label={t(
                currentReminder.isSent
                  ? 'today.reminders.markNotReminded'
                  : 'today.reminders.markReminded',
              )}
              onPress={() => setReminderSent(currentReminder, !currentReminder.isSent)}
            />
          </Column>
        </Card>
      ) : (
        <FinishedBanner unsentCount={reminders.filter(({ isSent }) => !isSent).length} />
      )}
      <Section title={t('today.reminders.everyone')}>
        {reminders.map((reminder, index) => (
          <ReminderRow
            key={reminder.appointment.id}
            reminder={reminder}
            hasDivider={index < reminders.length - 1}
            onPress={() => selectReminder(reminder)}
          />
        ))}
      </Section>
    </Screen>
  );
}
