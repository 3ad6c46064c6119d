import { ENTITY_NAMES } from '@foilio/domain/entities/entities';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { Card } from '../../ui/components/Card';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { countAllRecords } from './dataExport.repository';

const GROUPS = [
  { name: 'clients', icon: 'account-multiple-outline', entities: ['client'] },
  { name: 'formulas', icon: 'flask-outline', entities: ['formula'] },
  { name: 'bookings', icon: 'calendar-blank-outline', entities: ['appointment', 'visit'] },
  { name: 'money', icon: 'wallet-outline', entities: ['payment', 'expense'] },
  { name: 'posts', icon: 'image-multiple-outline', entities: ['post'] },
  { name: 'supplies', icon: 'package-variant', entities: ['supplyItem'] },
] as const;

export function ExportContents() {
  const { t } = useTranslation();
  const counts = useLocalQuery({
    queryKey: ['recordCounts'],
    tables: ENTITY_NAMES,
    read: countAllRecords,
  });
  return (
    <Section title={t('dataExport.contents.title')}>
      <Card variant="list">
        {GROUPS.map(({ name, icon, entities }, index) => (
          <ListRow
            key={name}
            title={t(`dataExport.contents.${name}`)}
            leading={<IconCircle icon={icon} />}
            trailing={
              counts && (
                <Text variant="bodyMedium" color="textMuted" isTabular>
                  {t('dataExport.contents.total', {
                    total: entities
                      .map(entity => counts[entity])
                      .reduce((sum, count) => sum + count),
                  })}
                </Text>
              )
            }
            hasDivider={index < GROUPS.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}
