import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { PinnedReminders } from '../clients/card/PinnedReminders';
import { useClientCard } from '../clients/useClientCard';
import { FormulaCard } from '../formulas/FormulaCard';
import { useClientFormulas } from '../formulas/useClientFormulas';
import { VisitHistorySection } from '../visits/VisitHistorySection';

/** The parts of a client's card that the stylist reads before an appointment starts. */
export function ClientBriefing({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useClientCard(clientId);
  const lastFormula = useClientFormulas(clientId)?.[0];
  if (!card) return null;

  return (
    <>
      <PinnedReminders
        reminders={card.reminders}
        onPressReminder={() => navigation.navigate('ClientCard', { clientId })}
      />
      {lastFormula && (
        <Section title={t('appointments.detail.lastFormula')}>
          <FormulaCard formula={lastFormula} />
        </Section>
      )}
      {card.client.notes ? (
        <Section title={t('clients.card.notes')}>
          <Text selectable>{card.client.notes}</Text>
        </Section>
      ) : null}
      <VisitHistorySection clientId={clientId} visitCount={card.statistics.visitCount} />
    </>
  );
}
