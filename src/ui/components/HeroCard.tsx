import { Column, Row } from '../layout/Stacks';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HeroCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The headline of a task, at the top of its screen. */
export function HeroCard({ icon, title, message }: HeroCardProps) {
  return (
    <Card variant="hero">
      <Row gap="md">
        <Icon name={icon} size={36} color="heroAccent" />
        <Column gap="xs" isFlexible>
          <Text variant="title" color="onHero" role="heading">
            {title}
          </Text>
          <Text color="onHeroMuted">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}
