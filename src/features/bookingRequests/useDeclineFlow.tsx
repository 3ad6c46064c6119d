import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { getFirstName } from '@foilio/domain/text';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useNow } from '../../core/session/useNow';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { Column } from '../../ui/layout/Stacks';
import { Sheet } from '../../ui/overlays/Sheet';
import { showToast } from '../../ui/overlays/toast';
import { MessageBubble } from '../messages/MessageBubble';
import { useSendText } from '../messages/useSendText';
import { useSmsBody } from '../messages/useSmsBody';
import { setRequestStatus } from './bookingRequests.repository';

/** Render `declinedSheet` once. It opens after a decline, and offers the text and the undo. */
export function useDeclineFlow() {
  const { t } = useTranslation();
  const now = useNow();
  const sendText = useSendText();
  const createSmsBody = useSmsBody();
  const saveStatus = useWriteMutation(setRequestStatus);
  const [declinedRequest, setDeclinedRequest] = useState<BookingRequest | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actionAfterClose = useRef<((request: BookingRequest) => void) | null>(null);

  function createDeclineBody({ name, preferredStart }: BookingRequest): string {
    return createSmsBody(preferredStart > now ? 'decline' : 'declinePassed', name, preferredStart);
  }

  function sendDeclineText(request: BookingRequest): void {
    void sendText(request.phone, createDeclineBody(request));
  }

  function openSheet(request: BookingRequest): void {
    setDeclinedRequest(request);
    setIsSheetVisible(true);
  }

  function declineRequest({ id }: BookingRequest): void {
    saveStatus.mutate({ id, status: 'declined' }, { onSuccess: openSheet });
  }

  function undoDecline({ id }: BookingRequest): void {
    saveStatus.mutate(
      { id, status: 'pending' },
      { onSuccess: () => showToast(t('today.requests.restored')) },
    );
  }

  // Both actions can show a toast, which the sheet would cover.
  function closeSheet(action: typeof actionAfterClose.current): void {
    actionAfterClose.current = action;
    setIsSheetVisible(false);
  }

  const declinedSheet = declinedRequest && (
    <Sheet
      title={t('today.requests.declinedTitle')}
      isVisible={isSheetVisible}
      onClose={() => closeSheet(null)}
      onClosed={() => actionAfterClose.current?.(declinedRequest)}
    >
      <Text color="textMuted">
        {t('today.requests.replyHint', {
          firstName: getFirstName(declinedRequest.name),
        })}
      </Text>
      <MessageBubble body={createDeclineBody(declinedRequest)} />
      <Column>
        <Button
          label={t('today.requests.sendText')}
          icon="message-text-outline"
          onPress={() => closeSheet(sendDeclineText)}
        />
        <Button
          label={t('today.requests.undo')}
          variant="secondary"
          onPress={() => closeSheet(undoDecline)}
        />
      </Column>
    </Sheet>
  );

  return { declineRequest, undoDecline, sendDeclineText, declinedSheet };
}
