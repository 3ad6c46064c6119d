import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { useClientCard } from '../clients/useClientCard';

/** The client's pinned reminders, on the hero color. */
export function FeaturedReminders({ clientId }: { clientId: string }) {
  const reminders = useClientCard(clientId)?.reminders ?? [];
  if (reminders.length === 0) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="pin" size={18} color="heroAccent" />
      <Text variant="caption" color="onHero" numberOfLines={3} style={styles.text}>
        {reminders.map(({ text }) => text).join('\n')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
