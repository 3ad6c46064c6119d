import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../core/session/useStylist';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { ClientAvatar } from '../clients/ClientAvatar';
import { useTodayVisits } from './useTodayVisits';

/** Renders nothing before the day's first visit or payment. */
export function RevenueCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { visitCount = 0, revenueCents = 0 } = useTodayVisits() ?? {};
  if (visitCount === 0 && revenueCents === 0) return null;
  return (
    <Card variant="list" onPress={() => navigation.navigate('Money')}>
      <ListRow
        title={t('today.visits.revenueTitle')}
        subtitle={t('today.visits.visitCount', { count: visitCount })}
        leading={<Icon name="cash-multiple" size={24} color="accentText" />}
        trailing={<Text variant="title">{formatPrice(revenueCents)}</Text>}
        hasChevron
        hasDivider={false}
      />
    </Card>
  );
}

export function WalkInSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, formatTime } = useFormatters();
  const walkIns = useTodayVisits()?.walkIns ?? [];
  if (walkIns.length === 0) return null;
  return (
    <Section title={t('today.visits.walkIns')}>
      {walkIns.map(({ id: visitId, client, date, service, priceChargedCents }, index) => (
        <ListRow
          key={visitId}
          title={client?.name ?? (service || t('clients.visits.untitled'))}
          subtitle={[formatTime(date), client && service].filter(Boolean).join(' · ')}
          leading={client ? <ClientAvatar client={client} /> : <IconCircle icon="walk" size={44} />}
          trailing={
            <Text variant="bodyStrong" isTabular>
              {formatPrice(priceChargedCents)}
            </Text>
          }
          hasDivider={index < walkIns.length - 1}
          onPress={() => navigation.navigate('VisitLog', { visitId })}
        />
      ))}
    </Section>
  );
}
