import { getFirstName } from '@foilio/domain/text';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { IconCircle } from '../../ui/components/IconCircle';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { MessageBubble } from '../messages/MessageBubble';

/** Previews the text that tells the visitor `name` that their request was accepted. */
export function AcceptedReplyCard({ name, body }: { name: string; body: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconCircle icon="check" tone="success" />
        <Column isFlexible gap="xs">
          <Text variant="heading" role="heading">
            {t('today.requests.acceptedTitle')}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('today.requests.replyHint', { firstName: getFirstName(name) })}
          </Text>
        </Column>
      </Row>
      <MessageBubble body={body} />
    </Card>
  );
}
