import type { Visit } from '@foilio/domain/entities/clientBook';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { Column } from '../../ui/layout/Stacks';
import { FormulaDetails } from '../formulas/FormulaDetails';
import { useClientFormulas } from '../formulas/useClientFormulas';
import type { VisitForm } from './visitForm';

interface VisitFormulaFieldProps {
  form: VisitForm;
  /** The visit that is being edited. */
  visit: Visit | null;
}

/** A saved visit shows its own copy of its formula, even after that formula changed or is gone. */
export function VisitFormulaField({ form: { control }, visit }: VisitFormulaFieldProps) {
  const { t } = useTranslation();
  const clientId = useWatch({ control, name: 'clientId' });
  const { field: formulaId } = useController({ control, name: 'formulaId' });
  const clientFormulas = useClientFormulas(clientId) ?? [];
  const savedCopy =
    visit?.formulaCopy && visit.clientId === clientId
      ? { ...visit.formulaCopy, id: visit.formulaId }
      : null;
  const formulas = savedCopy
    ? [savedCopy, ...clientFormulas.filter(({ id }) => id !== savedCopy.id)]
    : clientFormulas;
  if (formulas.length === 0) return null;

  const chosenFormula = formulas.find(({ id }) => id === formulaId.value);
  return (
    <Column gap="xs">
      <ChoiceField
        label={t('clients.visits.form.formula')}
        options={[
          { value: null, label: t('clients.visits.form.noFormula') },
          ...formulas.map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={formulaId.value}
        isScrollable
        onChange={formulaId.onChange}
      />
      {chosenFormula && (
        <Card>
          <Text variant="overline" color="accentText">
            {t(
              chosenFormula === savedCopy
                ? 'clients.visits.form.formulaCopy'
                : 'clients.visits.form.formulaToCopy',
            )}
          </Text>
          <FormulaDetails formula={chosenFormula} />
        </Card>
      )}
    </Column>
  );
}
