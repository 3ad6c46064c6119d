import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../core/session/useStylist';
import { Badge } from '../../ui/components/Badge';
import { ListRow } from '../../ui/components/ListRow';
import { ClientAvatar } from '../clients/ClientAvatar';
import type { Reminder } from './reminders.repository';

interface ReminderRowProps {
  reminder: Reminder;
  hasDivider: boolean;
  onPress?: () => void;
}

function ReminderBadge({ reminder: { client, isSent } }: { reminder: Reminder }) {
  const { t } = useTranslation();
  if (isSent)
    return <Badge tone="success" icon="check" label={t('today.reminders.status.reminded')} />;
  return client.phone ? null : <Badge tone="warning" label={t('today.reminders.status.noPhone')} />;
}

export function ReminderRow({ reminder, ...rowProps }: ReminderRowProps) {
  const { formatTime } = useFormatters();
  const { appointment, client } = reminder;
  return (
    <ListRow
      title={client.name}
      subtitle={[formatTime(appointment.start), appointment.service].filter(Boolean).join(' · ')}
      leading={<ClientAvatar client={client} />}
      trailing={<ReminderBadge reminder={reminder} />}
      {...rowProps}
    />
  );
}
