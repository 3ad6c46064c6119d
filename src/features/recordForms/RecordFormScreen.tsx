import type { ReactNode } from 'react';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import type { RecordWriter } from '../../core/sync/RecordWriter';
import { Button } from '../../ui/components/Button';
import { DeleteButton } from '../../ui/components/DeleteButton';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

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

function RecordDeleteButton({ deletion }: { deletion: RecordDeletion }) {
  const { mutate } = useWriteMutation(deletion.write);
  return (
    <DeleteButton
      label={deletion.label}
      title={deletion.confirmationTitle}
      message={deletion.confirmationMessage}
      onConfirm={() => mutate(undefined, { onSuccess: () => deletion.onDeleted() })}
    />
  );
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
  const deleteButton = deletion && <RecordDeleteButton deletion={deletion} />;
  return (
    <Screen
      header={<Header title={title} backIcon="close" action={deleteButton} />}
      footer={<Button label={saveLabel} isDisabled={isSaving} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}
