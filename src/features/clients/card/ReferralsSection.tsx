import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui/components/ListRow';
import { Section } from '../../../ui/components/Section';
import { AllergyBadge } from '../AllergyBadge';
import { ClientAvatar } from '../ClientAvatar';
import type { ClientSummary } from '../clientSummary';
import { SectionPlaceholder } from '../SectionPlaceholder';

interface ReferralsSectionProps {
  clients: ClientSummary[];
  onPressClient: (clientId: string) => void;
}

export function ReferralsSection({ clients, onPressClient }: ReferralsSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('clients.card.referrals')}>
      {clients.length === 0 && (
        <SectionPlaceholder
          icon="account-heart-outline"
          message={t('clients.card.referralsEmpty')}
        />
      )}
      {clients.map((client, index) => (
        <ListRow
          key={client.id}
          title={client.name}
          leading={<ClientAvatar client={client} />}
          trailing={<AllergyBadge client={client} />}
          hasChevron
          hasDivider={index < clients.length - 1}
          onPress={() => onPressClient(client.id)}
        />
      ))}
    </Section>
  );
}
