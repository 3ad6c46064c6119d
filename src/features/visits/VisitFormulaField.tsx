import type { Visit } from '@foilio/domain/entities/clientBook';
import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { Text } from '../../ui/components/Text';
import { Field } from '../../ui/forms/Field';
import { useClientSummary } from '../clients/useClientSummary';
import { FormulaDetails } from '../formulas/FormulaDetails';
import { useClientFormulas } from '../formulas/useClientFormulas';
import { useAddedItem } from './useAddedItem';
import type { VisitForm } from './visitForm';

interface VisitFormulaFieldProps {
  form: VisitForm;
  /** The visit that is being edited. */
  visit: Visit | null;
}

/** A saved visit shows its own copy of its formula, even after that formula changed or is gone. */
export function VisitFormulaField({ form: { control }, visit }: VisitFormulaFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientId = useWatch({ control, name: 'clientId' });
  const { field: formulaId } = useController({ control, name: 'formulaId' });
  const clientFormulas = useClientFormulas(clientId);
  const expectAddedFormula = useAddedItem(clientFormulas, formulaId.onChange);
  const client = useClientSummary(clientId);
  if (!client || !clientFormulas) return null;

  const savedCopy =
    visit?.formulaCopy && visit.clientId === clientId
      ? { ...visit.formulaCopy, id: visit.formulaId }
      : null;
  const formulas = savedCopy
    ? [savedCopy, ...clientFormulas.filter(({ id }) => id !== savedCopy.id)]
    : clientFormulas;
  const chosenFormula = formulas.find(({ id }) => id === formulaId.value);
  const options = [...formulas, { id: null, title: t('clients.visits.form.noFormula') }];

  return (
    <Field label={t('clients.visits.form.formula')}>
      <ChipRow isScrollable>
        {options.map(({ id, title }) => (
          <Chip
            key={String(id)}
            role="radio"
            label={title}
            isSelected={id === formulaId.value}
            onPress={() => formulaId.onChange(id)}
          />
        ))}
        <Chip
          label={t('clients.formulas.form.newTitle')}
          icon="plus"
          onPress={() => {
            expectAddedFormula();
            navigation.navigate('FormulaEdit', { clientId: client.id });
          }}
        />
      </ChipRow>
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
    </Field>
  );
}
