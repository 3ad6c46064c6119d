import type { Client } from '@foilio/domain/entities/clientBook';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../../core/query/useLocalQuery';
import { Button } from '../../../ui/components/Button';
import { SwitchRow } from '../../../ui/forms/SwitchRow';
import { Dialog } from '../../../ui/overlays/Dialog';
import { listPublicPosts } from '../clients.repository';

interface DeleteClientDialogProps {
  client: Client;
  isVisible: boolean;
  onClose: () => void;
  /** Runs after the dialog has left the screen. */
  onConfirm: (options: { unpublishesPosts: boolean }) => void;
}

export function DeleteClientDialog({
  client,
  isVisible,
  onClose,
  onConfirm,
}: DeleteClientDialogProps) {
  const { t } = useTranslation();
  const [unpublishesPosts, setUnpublishesPosts] = useState(true);
  const isConfirmed = useRef(false);
  const publicPostCount =
    useLocalQuery({
      queryKey: ['clientPublicPosts', client.id],
      tables: ['post'],
      read: database => listPublicPosts(database, client.id),
    })?.length ?? 0;

  function confirmDeletion(): void {
    isConfirmed.current = true;
    onClose();
  }

  function reportConfirmation(): void {
    if (isConfirmed.current) onConfirm({ unpublishesPosts });
    isConfirmed.current = false;
  }

  return (
    <Dialog
      title={t('clients.deletion.title', { name: client.name })}
      message={t('clients.deletion.message')}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={reportConfirmation}
    >
      {publicPostCount > 0 && (
        <SwitchRow
          label={t('clients.deletion.unpublish', { count: publicPostCount })}
          value={unpublishesPosts}
          onChange={setUnpublishesPosts}
        />
      )}
      <Button label={t('clients.card.delete')} variant="danger" onPress={confirmDeletion} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
