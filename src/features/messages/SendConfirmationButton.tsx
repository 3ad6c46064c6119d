import type { Client } from '@foilio/domain/entities/clientBook';
import type { Appointment } from '@foilio/domain/entities/scheduling';
import { fillSmsTemplate } from '@foilio/domain/smsTemplate';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { Button, type ButtonProps } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { Column } from '../../ui/layout/Stacks';
import { markConfirmationSent } from './confirmations.repository';
import { useSendText } from './useSendText';

interface SendConfirmationButtonProps {
  appointment: Pick<Appointment, 'id' | 'start' | 'confirmationSentAt' | 'confirmedStart'>;
  client: Pick<Client, 'name' | 'phone'> | null;
  variant?: ButtonProps['variant'];
}

export function SendConfirmationButton({
  appointment,
  client,
  variant = 'secondary',
}: SendConfirmationButtonProps) {
  const { t } = useTranslation();
  const stylist = useStylist();
  const { formatDateTime } = useFormatters();
  const sendText = useSendText();
  const markSent = useWriteMutation(markConfirmationSent);
  const { start, confirmationSentAt, confirmedStart } = appointment;

  function sendConfirmation(): void {
    if (!client?.phone) return;
    const body = fillSmsTemplate(stylist.smsTemplate, stylist, { name: client.name, start });
    void sendText(client.phone, body, () => markSent.mutate(appointment));
  }

  function getHint(): string | null {
    if (!client?.phone) return t('today.messages.noPhone');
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
        variant={variant}
        isDisabled={!client?.phone}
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
