import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

interface ProHeadingProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** For the `hero` of a `HeroScreen`. */
export function ProHeading({ title, message, onClose }: ProHeadingProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row style={styles.closeRow}>
        <IconButton icon="close" variant="heroPlain" label={t('common.close')} onPress={onClose} />
      </Row>
      <Text variant="overline" color="heroAccent">
        {t('account.plan.name')}
      </Text>
      <Text variant="display" color="onHero" role="heading">
        {title}
      </Text>
      <Text color="onHeroMuted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ closeRow: { marginLeft: -spacing.sm, paddingTop: spacing.xs } });
