import { fillSmsTemplate } from '@foilio/domain/smsTemplate';
import { addDays } from '@foilio/domain/time/localDate';
import { resolveOrShiftLocalDateTime } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { Avatar } from '../../ui/components/Avatar';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { MessageBubble } from './MessageBubble';

export function TemplatePreview({ template }: { template: string }) {
  const { t } = useTranslation();
  const stylist = useStylist();
  const date = addDays(useToday(), 1);
  const recipient = {
    name: t('today.messages.template.exampleName'),
    start: resolveOrShiftLocalDateTime({ date, time: '10:00' }, stylist.timeZone),
  };
  return (
    <Card>
      <Row>
        <Avatar name={recipient.name} size={36} />
        <Column isFlexible>
          <Text variant="overline" color="accentText">
            {t('today.messages.template.preview')}
          </Text>
        </Column>
      </Row>
      <MessageBubble body={fillSmsTemplate(template, stylist, recipient).trim() || '…'} />
    </Card>
  );
}
