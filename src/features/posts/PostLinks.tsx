import type { Post } from '@foilio/domain/entities/post';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../core/query/useLocalQuery';
import { Card } from '../../ui/components/Card';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { AllergyBadge } from '../clients/AllergyBadge';
import { useClientSummary } from '../clients/useClientSummary';

/** The post's service and client. */
export function PostLinks({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const service = useRecord('service', post.serviceId);
  const client = useClientSummary(post.clientId);
  if (!service && !client) return null;
  return (
    <Card variant="list">
      {service && (
        <ListRow
          title={service.name}
          subtitle={t('portfolio.postDetail.service')}
          leading={<IconCircle icon="content-cut" />}
          hasDivider={Boolean(client)}
        />
      )}
      {client && (
        <ListRow
          title={client.name}
          subtitle={t('portfolio.postDetail.client')}
          leading={<IconCircle icon="account-outline" />}
          trailing={<AllergyBadge client={client} />}
          hasChevron
          hasDivider={false}
          onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
        />
      )}
    </Card>
  );
}
