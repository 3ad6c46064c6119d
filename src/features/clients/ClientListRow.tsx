import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/components/Badge';
import { ListRow } from '../../ui/components/ListRow';
import { hasAllergy } from './allergies';
import { AllergyBadge } from './AllergyBadge';
import { ClientAvatar } from './ClientAvatar';
import type { ClientListItem } from './clientList.repository';

interface ClientListRowProps {
  client: ClientListItem;
  subtitle: string;
  onPress: (client: ClientListItem) => void;
}

export const ClientListRow = memo(function ClientListRow({
  client,
  subtitle,
  onPress,
}: ClientListRowProps) {
  const { t } = useTranslation();

  function renderBadge() {
    if (hasAllergy(client) || client.needsAllergyReview) return <AllergyBadge client={client} />;
    return client.isRebookDue && <Badge tone="warning" label={t('clients.list.rebookDue')} />;
  }

  return (
    <ListRow
      title={client.name}
      subtitle={subtitle}
      leading={<ClientAvatar client={client} />}
      trailing={renderBadge()}
      onPress={() => onPress(client)}
    />
  );
});
