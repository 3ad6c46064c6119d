import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { Section } from '../../ui/components/Section';
import { SectionPlaceholder } from '../clients/SectionPlaceholder';
import { listVisitHistory, VISIT_HISTORY_TABLES } from './visitHistory.repository';
import { VisitRow } from './VisitRow';

const RECENT_VISIT_COUNT = 3;

interface VisitHistorySectionProps {
  clientId: string;
  visitCount: number;
}

export function VisitHistorySection({ clientId, visitCount }: VisitHistorySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visits = useLocalQuery({
    queryKey: ['clientRecentVisits', clientId],
    tables: VISIT_HISTORY_TABLES,
    read: database =>
      listVisitHistory(database, clientId, { limit: RECENT_VISIT_COUNT, offset: 0 }),
  });
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('VisitHistory', { clientId }),
  };

  return (
    <Section
      title={t('clients.visits.historyTitle')}
      action={visitCount > RECENT_VISIT_COUNT ? seeAllAction : undefined}
    >
      {visitCount === 0 && (
        <SectionPlaceholder icon="content-cut" message={t('clients.visits.historyEmpty')} />
      )}
      {visits?.map((visit, index) => (
        <VisitRow key={visit.id} visit={visit} hasDivider={index < visits.length - 1} />
      ))}
    </Section>
  );
}
