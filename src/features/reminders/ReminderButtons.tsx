import { getFirstName } from '@foilio/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/components/Button';
import { Row } from '../../ui/layout/Stacks';
import { useSendText } from '../messages/useSendText';
import type { Reminder } from './reminders.repository';

interface ReminderButtonsProps {
  reminder: Reminder;
  body: string;
  onSkip: () => void;
  onSent: () => void;
}

export function ReminderButtons({ reminder, body, onSkip, onSent }: ReminderButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendText = useSendText();
  const { id: clientId, name, phone } = reminder.client;
  return (
    <Row align="stretch">
      <Button label={t('today.reminders.skip')} variant="secondary" onPress={onSkip} />
      {phone ? (
        <Button
          label={t(reminder.isSent ? 'today.reminders.sendAgain' : 'today.reminders.send', {
            firstName: getFirstName(name),
          })}
          icon="message-text-outline"
          isFlexible
          onPress={() => void sendText(phone, body, onSent)}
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
