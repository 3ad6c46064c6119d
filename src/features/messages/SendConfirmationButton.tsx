import type { Appointment } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useFormatters } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { TextButton } from '../../ui/components/TextButton';
import { Column } from '../../ui/layout/Stacks';
import { markConfirmationSent } from './confirmations.repository';
import type { ConfirmationText } from './confirmationText';
import { useSendText } from './useSendText';

interface SendConfirmationButtonProps {
  appointment: Pick<
    Appointment,
    'id' | 'clientId' | 'start' | 'confirmationSentAt' | 'confirmedStart'
  >;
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
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const sendText = useSendText();
  const markSent = useWriteMutation(markConfirmationSent);
  const { clientId, start, confirmationSentAt, confirmedStart } = appointment;

  function sendConfirmation(): void {
    if (text) void sendText(text.phone, text.body, () => markSent.mutate(appointment));
  }

  function getHint(): string | null {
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
      {!text && (
        <TextButton
          label={t('today.messages.noPhone')}
          onPress={() => navigation.navigate('ClientEdit', { clientId })}
        />
      )}
      {hint !== null && (
        <Text variant="caption" color="textMuted" isCentered aria-live="polite">
          {hint}
        </Text>
      )}
    </Column>
  );
}
