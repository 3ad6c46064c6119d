import type { Formula } from '@foilio/domain/entities/clientBook';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { IconButton } from '../../ui/components/IconButton';
import { Section } from '../../ui/components/Section';
import { TextButton } from '../../ui/components/TextButton';
import { Column } from '../../ui/layout/Stacks';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { SectionPlaceholder } from '../clients/SectionPlaceholder';
import { FormulaCard } from './FormulaCard';
import { useClientFormulas } from './useClientFormulas';
import { useProcessingTimers } from './useProcessingTimers';

const COLLAPSED_FORMULA_COUNT = 2;

function FormulaMenu({ formula: { id: formulaId, clientId, title } }: { formula: Formula }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useWriteMutation(writer => writer.delete('formula', formulaId));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('clients.formulas.deleteTitle', { title }),
      message: t('clients.formulas.deleteMessage'),
      confirmLabel: t('clients.formulas.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('clients.formulas.actions', { title })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('clients.formulas.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('FormulaEdit', { clientId, formulaId }),
          },
          {
            label: t('clients.formulas.duplicate'),
            description: t('clients.formulas.duplicateDescription'),
            icon: 'content-copy',
            onPress: () =>
              navigation.navigate('FormulaEdit', { clientId, formulaId, isDuplicate: true }),
          },
          {
            label: t('clients.formulas.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}

export function FormulaSection({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formulas = useClientFormulas(clientId);
  const timers = useProcessingTimers();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!formulas) return null;

  const visibleFormulas = formulas.filter(
    ({ id }, index) =>
      isExpanded || index < COLLAPSED_FORMULA_COUNT || timers.some(timer => timer.formulaId === id),
  );
  return (
    <Section
      title={t('clients.formulas.sectionTitle')}
      action={{
        label: t('clients.formulas.add'),
        onPress: () => navigation.navigate('FormulaEdit', { clientId }),
      }}
    >
      <Column>
        {formulas.length === 0 && (
          <SectionPlaceholder icon="flask-outline" message={t('clients.formulas.empty')} />
        )}
        {visibleFormulas.map(formula => (
          <FormulaCard
            key={formula.id}
            formula={formula}
            menuButton={<FormulaMenu formula={formula} />}
          />
        ))}
        {visibleFormulas.length < formulas.length && (
          <TextButton
            label={t('clients.formulas.showAll', { count: formulas.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </Section>
  );
}
