import { formatPhone } from '@foilio/domain/phone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../../core/session/useStylist';
import { IconButton } from '../../../ui/components/IconButton';
import { ListRow } from '../../../ui/components/ListRow';
import { Column, Row } from '../../../ui/layout/Stacks';
import { useContactClient } from '../../clients/card/useContactClient';
import { ClientAvatar } from '../../clients/ClientAvatar';
import type { ClientSummary } from '../../clients/clientSummary';

export function AppointmentClientRow({ client }: { client: ClientSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useStylist();
  const { sendText, startCall } = useContactClient();
  const { id: clientId, name, phone } = client;
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          title={name}
          subtitle={phone ? formatPhone(phone, country) : t('appointments.detail.noPhone')}
          leading={<ClientAvatar client={client} size={52} />}
          hasChevron={!phone}
          hasDivider={false}
          onPress={() => navigation.navigate('ClientCard', { clientId })}
        />
      </Column>
      {phone ? (
        <>
          <IconButton
            icon="message-text-outline"
            label={t('clients.card.text', { name })}
            variant="surface"
            onPress={() => void sendText(phone)}
          />
          <IconButton
            icon="phone-outline"
            label={t('clients.card.call', { name })}
            variant="surface"
            onPress={() => void startCall(phone)}
          />
        </>
      ) : null}
    </Row>
  );
}
