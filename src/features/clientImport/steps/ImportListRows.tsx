import { formatBirthday } from '@foilio/domain/formatBirthday';
import { formatPhone } from '@foilio/domain/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStylist } from '../../../core/session/useStylist';
import { Avatar } from '../../../ui/components/Avatar';
import { IconCircle } from '../../../ui/components/IconCircle';
import { Text } from '../../../ui/components/Text';
import { Row } from '../../../ui/layout/Stacks';
import { createStyles } from '../../../ui/theme';
import { heights, spacing } from '../../../ui/tokens';
import { AllergyBadge } from '../../clients/AllergyBadge';
import type { ClientRow, ClientTable, SkippedRow } from '../clientImport.types';

interface RowLayoutProps {
  leading: ReactNode;
  title: string;
  badge?: ReactNode;
  children: ReactNode;
}

/** Unlike `ListRow`, it never truncates the lines that explain a problem. */
function RowLayout({ leading, title, badge, children }: RowLayoutProps) {
  const styles = useStyles();
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {children}
      </View>
    </Row>
  );
}

export function ImportedClientRow({ row: { client, warnings } }: { row: ClientRow }) {
  const { t } = useTranslation();
  const { country } = useStylist();
  const phone = client.phone && formatPhone(client.phone, country);
  const details = [phone, formatBirthday(client), client.email].filter(Boolean).join(' · ');
  return (
    <RowLayout
      leading={<Avatar name={client.name} />}
      title={client.name}
      badge={<AllergyBadge client={client} />}
    >
      {details !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {details}
        </Text>
      )}
      {client.notes !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {client.notes.replaceAll('\n', ' · ')}
        </Text>
      )}
      {warnings.map(warning => (
        <Text key={warning} variant="caption" color="warning">
          {t(`clientImport.warnings.${warning}`)}
        </Text>
      ))}
    </RowLayout>
  );
}

interface SkippedClientRowProps {
  row: SkippedRow;
  source: ClientTable['source'];
}

export function SkippedClientRow({ row, source }: SkippedClientRowProps) {
  const { t } = useTranslation();
  const { rowNumber, label, reason } = row;
  const position = t(`clientImport.list.position.${source}`, { rowNumber });
  const reasonText = t(`clientImport.skipReasons.${reason}`);
  const needsAttention = reason === 'existingWithAllergy';
  return (
    <RowLayout
      leading={
        <IconCircle
          size={44}
          icon={needsAttention ? 'alert-circle' : 'account-minus-outline'}
          tone={needsAttention ? 'warning' : 'neutral'}
        />
      }
      title={label || position}
    >
      <Text variant="caption" color={needsAttention ? 'warning' : 'textMuted'}>
        {label && source === 'spreadsheet' ? `${position} · ${reasonText}` : reasonText}
      </Text>
    </RowLayout>
  );
}

const useStyles = createStyles(colors => ({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { flex: 1, minHeight: heights.touchTarget, justifyContent: 'center', gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
