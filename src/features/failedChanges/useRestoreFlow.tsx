import type { RecordReference } from '@foilio/domain/sync/protocol';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { showToast } from '../../ui/overlays/toast';
import { getClientName } from '../appointments/getClientName';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';
import { restoreCopy, type RestoreRequest, type RestoreResult } from './restoreCopy';

/** Restores a copy, and asks the stylist for whatever stands in the way. Render `clientPicker`. */
export function useRestoreFlow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useStylist();
  const { formatTimeRange } = useFormatters();
  const restoration = useWriteMutation(restoreCopy);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const pendingRequest = useRef<RestoreRequest | null>(null);

  async function offerAnotherTime({
    conflict,
    clientId,
  }: Extract<RestoreResult, { outcome: 'conflict' }>): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('appointments.conflict.title'),
      message: t('appointments.conflict.message', {
        name: getClientName(conflict),
        timeRange: formatTimeRange(conflict.start, conflict.durationMin),
      }),
      confirmLabel: t('sync.failed.bookAnotherTime'),
    });
    if (isConfirmed) navigation.navigate('AppointmentEdit', { clientId });
  }

  function handleResult(result: RestoreResult, request: RestoreRequest): void {
    switch (result.outcome) {
      case 'restored':
        return showToast(t('sync.failed.restored'));
      case 'alreadyCheckedOut':
        return showToast(t('sync.failed.alreadyCheckedOut'), 'error');
      case 'limitReached':
        return navigation.navigate('Upsell', { reason: `${result.entity}Limit` });
      case 'conflict':
        return void offerAnotherTime(result);
      case 'needsClient':
        pendingRequest.current = { ...request, clientId: undefined };
        return setIsPickerVisible(true);
    }
  }

  function restore({ entity, id }: RecordReference): void {
    if (restoration.isPending) return;
    restoration.mutate({ entity, id, timeZone }, { onSuccess: handleResult });
  }

  function chooseClient(clientId: string | null): void {
    if (pendingRequest.current && clientId) pendingRequest.current.clientId = clientId;
    setIsPickerVisible(false);
  }

  /** The result can open a dialog, which iOS cannot present above the sheet. */
  function resumeAfterPicker(): void {
    const request = pendingRequest.current;
    pendingRequest.current = null;
    if (request?.clientId) restoration.mutate(request, { onSuccess: handleResult });
  }

  const clientPicker = (
    <ClientPickerSheet
      title={t('sync.failed.chooseClient')}
      isVisible={isPickerVisible}
      canAddClient
      onChoose={chooseClient}
      onClose={() => setIsPickerVisible(false)}
      onClosed={resumeAfterPicker}
    />
  );
  return { restore, clientPicker };
}
