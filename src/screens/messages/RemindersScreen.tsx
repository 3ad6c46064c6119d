import { getFirstName } from '@foilio/domain/text';
import { addDays, formatLocalDate } from '@foilio/domain/time/localDate';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { MessageBubble } from '../../features/messages/MessageBubble';
import { useSendText } from '../../features/messages/useSendText';
import { useSmsBody } from '../../features/messages/useSmsBody';
import { ReminderRow } from '../../features/reminders/ReminderRow';
import type { Reminder } from '../../features/reminders/reminders.repository';
import { useReminderSteps } from '../../features/reminders/useReminderSteps';
import { useTomorrowReminders } from '../../features/reminders/useTomorrowReminders';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { EmptyState } from '../../ui/components/EmptyState';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Column, Row } from '../../ui/layout/Stacks';

function ReminderProgress({ reminders }: { reminders: Reminder[] }) {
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

function FinishedBanner({ unsentCount }: { unsentCount: number }) {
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

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const reminders = useTomorrowReminders();
  const { currentReminder, selectReminder, skipReminder, setReminderSent } = useReminderSteps(
    reminders ?? [],
  );
  const sendText = useSendText();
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

  function renderStepActions(reminder: Reminder) {
    const { id: clientId, name, phone } = reminder.client;
    return (
      <Row align="stretch">
        <Button
          label={t('today.reminders.skip')}
          variant="secondary"
          onPress={() => skipReminder(reminder)}
        />
        {phone ? (
          <Button
            label={t(reminder.isSent ? 'today.reminders.sendAgain' : 'today.reminders.send', {
              firstName: getFirstName(name),
            })}
            icon="message-text-outline"
            isFlexible
            onPress={() =>
              void sendText(phone, createBody(reminder), () => setReminderSent(reminder, true))
            }
          />
        ) : (
          <Button
            label={t('today.reminders.addPhone')}
            icon="phone-plus-outline"
            isFlexible
            onPress={() => navigation.navigate('ClientEdit', { clientId })}
          />
        )}
      </Row>
    );
  }

  return (
    <Screen
      // A new step starts at the top, also after a tap far down the list.
      key={currentReminder?.appointment.id}
      header={header}
      footer={
        currentReminder ? (
          renderStepActions(currentReminder)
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
