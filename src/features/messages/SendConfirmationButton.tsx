import type { Appointment } from '@foilio/domain/entities/scheduling';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useFormatters } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { Column } from '../../ui/layout/Stacks';
import { markConfirmationSent } from './confirmations.repository';
import type { ConfirmationText } from './confirmationText';
import { useSendText } from './useSendText';

interface SendConfirmationButtonProps {
  appointment: Pick<Appointment, 'id' | 'start' | 'confirmationSentAt' | 'confirmedStart'>;
  /** Null when the client has no phone. */
  text: ConfirmationText | null;
  isPrimary?: boolean;
}

export function SendConfirmationButton({
  appointment,
  text,
  isPrimary,
}: SendConfirmationButtonProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const sendText = useSendText();
  const markSent = useWriteMutation(markConfirmationSent);
  const { start, confirmationSentAt, confirmedStart } = appointment;

  function sendConfirmation(): void {
    if (text) void sendText(text.phone, text.body, () => markSent.mutate(appointment));
  }

  function getHint(): string | null {
    if (!text) return t('today.messages.noPhone');
    if (confirmationSentAt === null) return null;
    return confirmedStart === start
      ? t('today.messages.confirmationSent', { sentAt: formatDateTime(confirmationSentAt) })
      : t('today.messages.confirmationOutdated');
  }

  const hint = getHint();
  return (
    <Column gap="xs">
      <Button
        label={t('today.messages.sendConfirmation')}
        icon="message-text-outline"
        variant={isPrimary ? 'primary' : 'secondary'}
        isSmall={!isPrimary}
        isDisabled={!text}
        onPress={sendConfirmation}
      />
      {hint !== null && (
        <Text variant="caption" color="textMuted" isCentered aria-live="polite">
          {hint}
        </Text>
      )}
    </Column>
  );
}
