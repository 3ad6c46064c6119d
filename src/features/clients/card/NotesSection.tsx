import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
import { SectionPlaceholder } from '../SectionPlaceholder';

export function NotesSection({ notes, onEdit }: { notes: string; onEdit: () => void }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('clients.card.notes')}
      action={{ label: t(`clients.card.${notes ? 'editNotes' : 'addNotes'}`), onPress: onEdit }}
    >
      {notes ? (
        <Text selectable>{notes}</Text>
      ) : (
        <SectionPlaceholder icon="note-text-outline" message={t('clients.card.notesEmpty')} />
      )}
    </Section>
  );
}
