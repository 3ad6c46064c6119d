import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/components/Badge';
import { IconButton } from '../../ui/components/IconButton';
import { ListRow } from '../../ui/components/ListRow';
import { Row } from '../../ui/layout/Stacks';
import { createStyles } from '../../ui/theme';
import { AllergyBadge } from '../clients/AllergyBadge';
import { ClientAvatar } from '../clients/ClientAvatar';
import type { ClientSummary } from '../clients/clientSummary';
import { useSendText } from '../messages/useSendText';
import { useSmsBody } from '../messages/useSmsBody';

interface ClientTextRowProps {
  client: ClientSummary;
  subtitle: string;
  templateName: 'birthday' | 'rebookDue';
  hasDivider: boolean;
}

/** Opens the client's card, and has a button that composes the template for them. */
export function ClientTextRow({ client, subtitle, templateName, hasDivider }: ClientTextRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const sendText = useSendText();
  const createSmsBody = useSmsBody();
  const { id: clientId, name, phone } = client;

  return (
    <Row style={hasDivider && styles.divider}>
      <View style={styles.client}>
        <ListRow
          title={name}
          subtitle={subtitle}
          leading={<ClientAvatar client={client} />}
          trailing={<AllergyBadge client={client} />}
          hasDivider={false}
          onPress={() => navigation.navigate('ClientCard', { clientId })}
        />
      </View>
      {phone ? (
        <IconButton
          icon="message-text-outline"
          label={t(`today.${templateName}.send`, { name })}
          variant="surface"
          onPress={() => void sendText(phone, createSmsBody(templateName, name))}
        />
      ) : (
        <Badge label={t('today.noPhone')} tone="neutral" />
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  client: { flex: 1 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
