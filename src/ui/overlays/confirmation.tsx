import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { Button } from '../components/Button';
import { Dialog } from './Dialog';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request?: ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };
  /** Undefined while the dialog is open. */
  isConfirmed?: boolean;
}

const useConfirmationStore = create<ConfirmationState>(() => ({}));

/** Resolves after the dialog has closed. On iOS it cannot open while a sheet is open. */
export function askConfirmation(request: ConfirmationRequest): Promise<boolean> {
  // A dialog that has been answered is still closing, and its answer must not be lost.
  if (useConfirmationStore.getState().isConfirmed !== undefined) return Promise.resolve(false);
  cancelRequest();
  Keyboard.dismiss();
  return new Promise(resolve =>
    useConfirmationStore.setState({ request: { ...request, resolve } }),
  );
}

function setAnswer(isConfirmed: boolean): void {
  useConfirmationStore.setState({ isConfirmed });
}

function resolveRequest(): void {
  const { request, isConfirmed = false } = useConfirmationStore.getState();
  useConfirmationStore.setState({}, true);
  request?.resolve(isConfirmed);
}

function cancelRequest(): void {
  setAnswer(false);
  resolveRequest();
}

export function ConfirmationHost() {
  const { t } = useTranslation();
  const { request, isConfirmed } = useConfirmationStore();
  // A question of one account must not stay open after its session ends.
  useEffect(() => cancelRequest, []);
  if (!request) return null;
  return (
    <Dialog
      title={request.title}
      message={request.message}
      isVisible={isConfirmed === undefined}
      onClose={() => setAnswer(false)}
      onClosed={resolveRequest}
    >
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        onPress={() => setAnswer(true)}
      />
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => setAnswer(false)}
      />
    </Dialog>
  );
}
