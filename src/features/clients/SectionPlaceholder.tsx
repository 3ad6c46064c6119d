import { Card } from '../../ui/components/Card';
import type { IconName } from '../../ui/components/Icon';
import { IconCircle } from '../../ui/components/IconCircle';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';

/** Says what belongs in an empty section of the client card. */
export function SectionPlaceholder({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={icon} />
        <Column isFlexible>
          <Text color="textMuted">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
