import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import { useTomorrowReminders } from './useTomorrowReminders';

/** Renders nothing when tomorrow has no appointments. */
export function RemindersCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useTomorrowReminders();
  if (!reminders || reminders.length === 0) return null;

  const unsent = reminders.filter(({ isSent }) => !isSent);
  const sendableCount = unsent.filter(({ client }) => client.phone).length;

  function getSummary(): string {
    if (sendableCount > 0) return t('today.reminders.ready', { count: sendableCount });
    if (unsent.length > 0) return t('today.reminders.missingPhones', { count: unsent.length });
    return t('today.reminders.allReminded');
  }

  return (
    <Card variant="list" onPress={() => navigation.navigate('Reminders')}>
      <ListRow
        title={t('today.reminders.entry')}
        subtitle={getSummary()}
        leading={
          <Icon
            name={unsent.length === 0 ? 'message-check-outline' : 'message-text-outline'}
            size={24}
            color="accentText"
          />
        }
        hasChevron
        hasDivider={false}
      />
    </Card>
  );
}
