import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../core/session/useStylist';
import { Avatar } from '../../ui/components/Avatar';
import { ListRow } from '../../ui/components/ListRow';
import { Section } from '../../ui/components/Section';
import type { ClientSummary } from '../clients/clientSummary';
import { useFormatVisitDate } from '../clients/useFormatVisitDate';
import { useRebookDueClients } from '../clients/useRebookDueClients';
import { ClientTextRow } from './ClientTextRow';

const REBOOK_DUE_PREVIEW_COUNT = 3;

export function BirthdaySection({ clients }: { clients: ClientSummary[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('today.birthday.title')}>
      {clients.map((client, index) => (
        <ClientTextRow
          key={client.id}
          client={client}
          subtitle={t('today.birthday.subtitle')}
          templateName="birthday"
          hasDivider={index < clients.length - 1}
        />
      ))}
    </Section>
  );
}

export function PendingRequestSection({ requests }: { requests: BookingRequest[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const openRequests = () => navigation.navigate('BookingRequests');
  if (requests.length === 0) return null;
  return (
    <Section
      title={t('today.requests.sectionTitle')}
      action={{ label: t('today.requests.review'), onPress: openRequests }}
    >
      {requests.map((request, index) => (
        <ListRow
          key={request.id}
          title={request.name}
          subtitle={`${request.service} · ${formatDateTime(request.preferredStart)}`}
          leading={<Avatar name={request.name} />}
          hasChevron
          hasDivider={index < requests.length - 1}
          onPress={openRequests}
        />
      ))}
    </Section>
  );
}

export function RebookDueSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatVisitDate = useFormatVisitDate();
  const rebookDue = useRebookDueClients(REBOOK_DUE_PREVIEW_COUNT);
  if (!rebookDue || rebookDue.totalCount === 0) return null;

  const { clients, totalCount } = rebookDue;
  const action = {
    label:
      totalCount > clients.length
        ? t('today.rebookDue.seeAll', { count: totalCount })
        : t('common.seeAll'),
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Clients', params: { filter: 'rebookDue' } }),
  };
  return (
    <Section title={t('today.rebookDue.title')} action={action}>
      {clients.map((client, index) => (
        <ClientTextRow
          key={client.id}
          client={client}
          subtitle={[client.lastService, client.lastVisitAt && formatVisitDate(client.lastVisitAt)]
            .filter(Boolean)
            .join(' · ')}
          templateName="rebookDue"
          hasDivider={index < clients.length - 1}
        />
      ))}
    </Section>
  );
}
