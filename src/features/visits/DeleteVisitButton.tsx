import type { Visit } from '@foilio/domain/entities/clientBook';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { DeleteButton } from '../../ui/components/DeleteButton';
import { showToast } from '../../ui/overlays/toast';
import { deleteVisit } from './visits.repository';

export function DeleteVisitButton({ visit, onDeleted }: { visit: Visit; onDeleted: () => void }) {
  const { t } = useTranslation();
  const deletion = useWriteMutation(writer => deleteVisit(writer, visit));

  function finishDeletion(): void {
    showToast(t('clients.visits.deleted'));
    onDeleted();
  }

  return (
    <DeleteButton
      label={t('clients.visits.delete')}
      title={t('clients.visits.deleteTitle')}
      message={t(
        `clients.visits.${visit.appointmentId ? 'deleteCheckOutMessage' : 'deleteMessage'}`,
      )}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: finishDeletion })}
    />
  );
}
