import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../overlays/confirmation';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  label: string;
  /** The confirmation dialog's title and message. They name what is removed. */
  title: string;
  message: string;
  onConfirm: () => void;
}

/** A header action that asks before it deletes. */
export function DeleteButton({ label, title, message, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    const confirmLabel = t('common.delete');
    if (await askConfirmation({ title, message, confirmLabel, isDestructive: true })) onConfirm();
  }

  return (
    <IconButton icon="trash-can-outline" label={label} onPress={() => void confirmDeletion()} />
  );
}
