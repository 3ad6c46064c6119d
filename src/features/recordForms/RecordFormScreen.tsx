import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { askConfirmation } from '../../ui/overlays/confirmation';

interface RecordDeletion {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  write: (writer: RecordWriter) => Promise<void>;
  onDeleted: () => void;
}

interface RecordFormScreenProps {
  title: string;
  saveLabel: string;
  isSaving: boolean;
  onSave: () => void;
  /** Null for a new record. */
  deletion: RecordDeletion | null;
  children: ReactNode;
}

function DeleteButton({ deletion }: { deletion: RecordDeletion }) {
  const { t } = useTranslation();
  const { mutate } = useWriteMutation(deletion.write);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: deletion.confirmationTitle,
      message: deletion.confirmationMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: () => deletion.onDeleted() });
  }

  return <IconButton icon="trash-can-outline" label={deletion.label} onPress={confirmDeletion} />;
}

/** A form with a pinned save button, and a confirmed delete in its header. */
export function RecordFormScreen({
  title,
  saveLabel,
  isSaving,
  onSave,
  deletion,
  children,
}: RecordFormScreenProps) {
  const deleteButton = deletion && <DeleteButton deletion={deletion} />;
  return (
    <Screen
      header={<Header title={title} backIcon="close" action={deleteButton} />}
      footer={<Button label={saveLabel} isDisabled={isSaving} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}
