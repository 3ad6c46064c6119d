import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/components/Card';
import { IconCircle } from '../../ui/components/IconCircle';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

const TOPICS = [
  { key: 'offline', icon: 'signal-off' },
  { key: 'merging', icon: 'tablet-cellphone' },
  { key: 'photos', icon: 'image-lock-outline' },
] as const;

export function SyncGuide() {
  const { t } = useTranslation();
  return (
    <Section title={t('sync.guide.title')}>
      <Card style={styles.card}>
        {TOPICS.map(({ key, icon }) => (
          <Row key={key} align="flex-start">
            <IconCircle icon={icon} />
            <Column isFlexible style={styles.text}>
              <Text variant="bodyStrong">{t(`sync.guide.${key}.title`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`sync.guide.${key}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, text: { gap: 2 } });
