import { formatPhone } from '@foilio/domain/phone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../../core/session/useStylist';
import { Card } from '../../../ui/components/Card';
import { ListRow } from '../../../ui/components/ListRow';
import { ClientAvatar } from '../../clients/ClientAvatar';
import type { ClientSummary } from '../../clients/clientSummary';

export function AppointmentClientCard({ client }: { client: ClientSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useStylist();
  return (
    <Card variant="list">
      <ListRow
        title={client.name}
        subtitle={
          client.phone ? formatPhone(client.phone, country) : t('appointments.detail.noPhone')
        }
        leading={<ClientAvatar client={client} size={52} />}
        hasChevron
        hasDivider={false}
        onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
      />
    </Card>
  );
}
