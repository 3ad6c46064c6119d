import type { Instant } from '@foilio/domain/time/instant';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../core/session/useNow';
import { Button } from '../../ui/components/Button';
import type { ClientSummary } from '../clients/clientSummary';
import { useSendText } from './useSendText';
import { useSmsBody } from './useSmsBody';

interface SendCancellationButtonProps {
  start: Instant;
  client: Pick<ClientSummary, 'name' | 'phone'>;
}

/** Renders nothing without a phone, or once `start` has passed. */
export function SendCancellationButton({
  start,
  client: { name, phone },
}: SendCancellationButtonProps) {
  const { t } = useTranslation();
  const now = useNow();
  const sendText = useSendText();
  const createSmsBody = useSmsBody();
  if (!phone || start < now) return null;
  return (
    <Button
      label={t('today.messages.sendCancellation')}
      icon="message-text-outline"
      variant="secondary"
      isSmall
      onPress={() => void sendText(phone, createSmsBody('cancellation', name, start))}
    />
  );
}
