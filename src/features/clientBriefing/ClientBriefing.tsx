import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { PinnedReminders } from '../clients/card/PinnedReminders';
import { SectionPlaceholder } from '../clients/SectionPlaceholder';
import { useClientCard } from '../clients/useClientCard';
import { FormulaCard } from '../formulas/FormulaCard';
import { useClientFormulas } from '../formulas/useClientFormulas';
import { VisitHistorySection } from '../visits/VisitHistorySection';

function LastFormulaSection({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formulas = useClientFormulas(clientId);
  if (!formulas) return null;

  const [lastFormula] = formulas;
  const addAction = {
    label: t('clients.formulas.add'),
    onPress: () => navigation.navigate('FormulaEdit', { clientId }),
  };
  return (
    <Section title={t('appointments.detail.lastFormula')} action={addAction}>
      {lastFormula ? (
        <FormulaCard formula={lastFormula} />
      ) : (
        <SectionPlaceholder icon="flask-outline" message={t('clients.formulas.empty')} />
      )}
    </Section>
  );
}

/** The parts of a client's card that the stylist reads before an appointment starts. */
export function ClientBriefing({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const card = useClientCard(clientId);
  if (!card) return null;

  return (
    <>
      <PinnedReminders
        reminders={card.reminders}
        onPressReminder={() => navigation.navigate('ClientCard', { clientId })}
      />
      <LastFormulaSection clientId={clientId} />
      {card.client.notes ? (
        <Section title={t('clients.card.notes')}>
          <Text selectable>{card.client.notes}</Text>
        </Section>
      ) : null}
      <VisitHistorySection clientId={clientId} visitCount={card.statistics.visitCount} />
    </>
  );
}
