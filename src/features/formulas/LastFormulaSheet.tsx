import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/components/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { AllergyBanner } from '../clients/AllergyBanner';
import { SectionPlaceholder } from '../clients/SectionPlaceholder';
import { useClientSummary } from '../clients/useClientSummary';
import { FormulaCard } from './FormulaCard';
import { useClientFormulas } from './useClientFormulas';

interface LastFormulaSheetProps {
  clientId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Keep it mounted while it closes, because it navigates only after it has left the screen. */
export function LastFormulaSheet({ clientId, isVisible, onClose }: LastFormulaSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClientSummary(clientId);
  const formulas = useClientFormulas(clientId);
  const nextRoute = useRef<'FormulaEdit' | 'ClientCard' | null>(null);
  const lastFormula = formulas?.[0];

  function closeAndOpen(route: 'FormulaEdit' | 'ClientCard'): void {
    nextRoute.current = route;
    onClose();
  }

  function openNextRoute(): void {
    if (nextRoute.current) navigation.navigate(nextRoute.current, { clientId });
    nextRoute.current = null;
  }

  return (
    <Sheet
      title={client?.name ?? t('clients.formulas.lastFormula')}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={openNextRoute}
    >
      <AllergyBanner client={client} />
      {lastFormula && <FormulaCard formula={lastFormula} />}
      {formulas?.length === 0 && (
        <>
          <SectionPlaceholder icon="flask-outline" message={t('clients.formulas.empty')} />
          <Button
            label={t('clients.formulas.add')}
            icon="plus"
            onPress={() => closeAndOpen('FormulaEdit')}
          />
        </>
      )}
      <Button
        label={t('clients.formulas.openCard')}
        variant="secondary"
        onPress={() => closeAndOpen('ClientCard')}
      />
    </Sheet>
  );
}
